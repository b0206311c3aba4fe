import { useEffect, useRef } from 'react';
import { StyleSheet, View } from 'react-native';
import { useDispatch, useSelector } from 'react-redux';
import { findPanel } from '../../../catalog/silhouettes';
import { Chip } from '../../../components/controls/Chip';
import { Strip } from '../../../components/controls/layout';
import { space } from '../../../constants/theme';
import { selectDesign } from '../../../store/openDesign/designSlice';
import { panelSelected } from '../../../store/openDesign/toolsSlice';

// Leaves part of the chip before it in view.
const LEAD = 96;

export function PanelChips() {
  const dispatch = useDispatch();
  const silhouetteId = useSelector((state) => selectDesign(state).silhouetteId);
  const panels = useSelector((state) => selectDesign(state).panels);
  const selected = useSelector((state) => state.tools.panelId);
  const strip = useRef(null);
  const offsets = useRef({});

  useEffect(() => {
    if (selected in offsets.current) strip.current.scrollTo({ x: Math.max(0, offsets.current[selected] - LEAD) });
  }, [selected]);

  return (
    <Strip ref={strip} contentStyle={styles.chips}>
      {panels.map(({ panelId, colorHex }) => {
        const { name } = findPanel(silhouetteId, panelId);
        return (
          <View key={panelId} onLayout={({ nativeEvent }) => (offsets.current[panelId] = nativeEvent.layout.x)}>
            <Chip
              testID={`panel-${panelId}`}
              title={name}
              label={`${name}, ${colorHex}`}
              dot={colorHex}
              selected={panelId === selected}
              onPress={() => dispatch(panelSelected(panelId))}
            />
          </View>
        );
      })}
    </Strip>
  );
}

const styles = StyleSheet.create({ chips: { gap: 6, paddingHorizontal: space.md } });
