import { useCallback, useEffect, useRef, useState } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { useDispatch, useSelector } from 'react-redux';
import { MATERIALS } from '../../../catalog/materials';
import { PATTERNS } from '../../../catalog/patterns';
import { findPanel } from '../../../catalog/silhouettes';
import { Txt } from '../../../components/controls/Txt';
import { UpgradeOffer } from '../../../components/paywall/UpgradeOffer';
import { VideoOffer } from '../../../components/paywall/VideoOffer';
import { space } from '../../../constants/theme';
import { itemChange, setItem } from '../../../design/edits';
import { decide } from '../../../design/plan';
import { edit } from '../../../store/openDesign/editThunks';
import { selectPlan } from '../../../store/plan/planSlice';
import { tryItem } from '../../../store/plan/rewardThunks';
import { ItemTile } from './ItemTile';
import { PatternControls } from './PatternControls';
import { useKeepInView } from './useKeepInView';
import { useSelection } from './useSelection';

const NONE = { id: null, name: 'None' };
const GROUPS = [
  { kind: 'material', title: 'Materials', items: [NONE, ...MATERIALS] },
  { kind: 'pattern', title: 'Patterns', items: [NONE, ...PATTERNS] },
];

/** Materials and patterns, in one list. `onScrolledTo(kind)` hears which is at its top. */
export function ItemsTab({ sheet, onMix, onScrolledTo }) {
  const dispatch = useDispatch();
  const { design, panelIds, styles: worn } = useSelection();
  const plan = useSelector(selectPlan);
  const [offer, setOffer] = useState(null);
  const list = useRef(null);
  const offsets = useRef({});
  const tileFeet = useRef({});
  const { follow, listProps } = useKeepInView(list, (y) =>
    onScrolledTo(y > offsets.current.pattern / 2 ? 'pattern' : 'material'),
  );
  const [first] = worn;
  const patterned = worn.find(({ patternId }) => patternId);
  const { finish } = findPanel(design.silhouetteId, first.panelId);

  const showTab = useCallback(
    () => list.current.scrollTo({ y: offsets.current[sheet.tab] ?? 0, animated: false }),
    [sheet],
  );
  useEffect(() => {
    showTab();
  }, [showTab]);

  function renderTile(kind, item) {
    const change = setItem(panelIds, kind, item.id);
    const selected = worn.every((style) => style[`${kind}Id`] === item.id);
    const isLocked = !decide(plan, { item: item.id, design }).allowed;
    const apply = () => {
      // A first pattern brings up its controls, which would cover the tile.
      follow(kind === 'pattern' && item.id ? offsets.current.pattern + tileFeet.current[item.id] : 0);
      dispatch(edit(change));
    };
    return (
      <ItemTile
        key={item.name}
        testID={`${kind}-${item.id ?? 'none'}`}
        name={item.name}
        label={item.id ? item.name : `No ${kind}`}
        sample={{ colorHex: first.colorHex, ...itemChange(first, kind, item.id) }}
        finish={kind === 'material' ? finish : 'smooth'}
        isLocked={isLocked}
        selected={selected}
        onLayout={({ nativeEvent }) => (tileFeet.current[item.id] = nativeEvent.layout.y + nativeEvent.layout.height)}
        onPress={isLocked ? () => setOffer({ item, change }) : apply}
      />
    );
  }

  return (
    <>
      <ScrollView ref={list} {...listProps} onContentSizeChange={showTab} contentContainerStyle={styles.body}>
        {GROUPS.map(({ kind, title, items }) => (
          <View
            key={kind}
            style={styles.grid}
            onLayout={({ nativeEvent }) => (offsets.current[kind] = nativeEvent.layout.y)}
          >
            <Txt variant="caption" tone="muted" style={styles.groupTitle}>
              {title}
            </Txt>
            {items.map((item) => renderTile(kind, item))}
          </View>
        ))}
      </ScrollView>
      {patterned && (
        <PatternControls panelIds={panelIds} style={patterned} onMixTint={() => onMix({ part: 'tint' }, 'pattern')} />
      )}
      {offer && (
        <UpgradeOffer
          title={`${offer.item.name} comes with Pro`}
          message="A video unlocks it to try in this design. Exporting it then takes Pro, or another video for one 4K picture."
          onClose={() => setOffer(null)}
        >
          <VideoOffer
            title="Watch video to try"
            trial={{ item: offer.item.id, design }}
            onWatch={(watching) => dispatch(tryItem(offer.item.id, offer.change, watching))}
            onClose={() => setOffer(null)}
          />
        </UpgradeOffer>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  body: { paddingHorizontal: space.sm },
  groupTitle: { width: '100%', padding: space.xs },
  grid: { flexDirection: 'row', flexWrap: 'wrap' },
});
