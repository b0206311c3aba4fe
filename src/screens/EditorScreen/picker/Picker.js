import { useRef, useState } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { useDispatch, useSelector } from 'react-redux';
import { MATERIALS } from '../../../catalog/materials';
import { PATTERNS } from '../../../catalog/patterns';
import { findPanel } from '../../../catalog/silhouettes';
import { IconButton } from '../../../components/controls/Button';
import { Chip } from '../../../components/controls/Chip';
import { layout, Row } from '../../../components/controls/layout';
import { Txt } from '../../../components/controls/Txt';
import { UpgradeOffer } from '../../../components/paywall/UpgradeOffer';
import { BAR_FONT_SCALE, space } from '../../../constants/theme';
import { styleOf } from '../../../design/design';
import { setItem } from '../../../design/edits';
import { decide } from '../../../design/plan';
import { useSingleTask } from '../../../hooks/useSingleTask';
import { selectDesign } from '../../../store/openDesign/designSlice';
import { edit } from '../../../store/openDesign/editThunks';
import { selectPlan } from '../../../store/plan/planSlice';
import { tryItem } from '../../../store/plan/rewardThunks';
import { ItemTile } from './ItemTile';
import { PatternControls } from './PatternControls';
import { useKeepInView } from './useKeepInView';

const NONE = { id: null, name: 'None' };
const GROUPS = [
  { kind: 'material', title: 'Materials', items: [NONE, ...MATERIALS] },
  { kind: 'pattern', title: 'Patterns', items: [NONE, ...PATTERNS] },
];

export function Picker({ onMixTint, onDone }) {
  const dispatch = useDispatch();
  const design = useSelector(selectDesign);
  const plan = useSelector(selectPlan);
  const panelId = useSelector((state) => state.tools.panelId);
  const { run } = useSingleTask();
  const [offer, setOffer] = useState(null);
  const list = useRef(null);
  const offsets = useRef({});
  const tileFeet = useRef({});
  const { follow, listProps } = useKeepInView(list);
  const style = styleOf(design, panelId);
  const { name, finish } = findPanel(design.silhouetteId, panelId);

  function renderTile(kind, item) {
    const change = setItem(panelId, kind, item.id);
    const { colorHex, materialId, patternId, patternTintHex } = styleOf(change(design), panelId);
    const selected = style[`${kind}Id`] === item.id;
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
        sample={kind === 'material' ? { colorHex, materialId } : { colorHex, patternId, patternTintHex }}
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
      <Row style={styles.header}>
        <Txt
          role="heading"
          aria-level={2}
          variant="strong"
          numberOfLines={1}
          maxFontSizeMultiplier={BAR_FONT_SCALE}
          style={layout.fill}
        >
          {name}
        </Txt>
        {GROUPS.map(({ kind, title }) => (
          <Chip key={kind} title={title} onPress={() => list.current.scrollTo({ y: offsets.current[kind] })} />
        ))}
        <IconButton testID="close-sheet" icon="check" tone="action" label="Done" onPress={onDone} />
      </Row>
      <ScrollView ref={list} {...listProps} contentContainerStyle={styles.body}>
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
      {style.patternId && <PatternControls style={style} onMixTint={onMixTint} />}
      {offer && (
        <UpgradeOffer
          title={`${offer.item.name} comes with Pro`}
          message="A video unlocks it to try in this design. Exporting it then takes Pro, or another video for one 4K picture."
          watchTitle="Watch video to try"
          onWatch={() => run(() => dispatch(tryItem(offer.item.id, offer.change)))}
          onClose={() => setOffer(null)}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  header: { gap: space.xs, paddingLeft: space.md },
  body: { paddingHorizontal: space.sm },
  groupTitle: { width: '100%', padding: space.xs },
  grid: { flexDirection: 'row', flexWrap: 'wrap' },
});
