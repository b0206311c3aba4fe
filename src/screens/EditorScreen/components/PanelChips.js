import { memo, useCallback, useEffect, useRef } from 'react';
import { StyleSheet } from 'react-native';
import { useDispatch, useSelector } from 'react-redux';
import { findSilhouette } from '../../../catalog/silhouettes';
import { Chip } from '../../../components/controls/Chip';
import { Strip } from '../../../components/controls/layout';
import { space } from '../../../constants/theme';
import { styleOf } from '../../../design/design';
import { selectDesign } from '../../../store/openDesign/designSlice';
import { selectOutlined } from '../../../store/openDesign/toolsSlice';
import { choosePanels, togglePanel } from '../../../store/openDesign/toolThunks';

// Leaves part of the chip before it in view.
const LEAD = 96;
const ACTIONS = [{ name: 'toggle', label: 'Add to or remove from the selection' }];

const PanelChip = memo(function PanelChip({ panel: { panelId, name }, onPlaced }) {
  const dispatch = useDispatch();
  const colorHex = useSelector((state) => styleOf(selectDesign(state), panelId).colorHex);
  const selected = useSelector((state) => selectOutlined(state).includes(panelId));
  const toggle = () => dispatch(togglePanel(panelId));
  return (
    <Chip
      testID={`panel-${panelId}`}
      repeats
      title={name}
      label={`${name}, ${colorHex}`}
      dot={colorHex}
      selected={selected}
      accessibilityActions={ACTIONS}
      onAccessibilityAction={toggle}
      onLongPress={toggle}
      onPress={() => dispatch(choosePanels([panelId]))}
      onLayout={({ nativeEvent }) => onPlaced(panelId, nativeEvent.layout.x)}
    />
  );
});

export const PanelChips = memo(function PanelChips() {
  const { panels } = useSelector((state) => findSilhouette(selectDesign(state).silhouetteId));
  const alone = useSelector((state) => (selectOutlined(state).length === 1 ? selectOutlined(state)[0] : null));
  const wasTapped = useSelector((state) => state.tools.sought[0] === alone);
  const strip = useRef(null);
  const offsets = useRef({});
  const place = useCallback((panelId, x) => (offsets.current[panelId] = x), []);

  // A chip that was tapped stays under the finger, or the next tap would land on another.
  useEffect(() => {
    if (!wasTapped && alone in offsets.current)
      strip.current.scrollTo({ x: Math.max(0, offsets.current[alone] - LEAD) });
  }, [alone, wasTapped]);

  return (
    <Strip ref={strip} contentStyle={styles.chips}>
      {panels.map((panel) => (
        <PanelChip key={panel.panelId} panel={panel} onPlaced={place} />
      ))}
    </Strip>
  );
});

const styles = StyleSheet.create({ chips: { gap: 6, paddingHorizontal: space.md } });
