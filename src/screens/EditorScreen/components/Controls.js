import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { colors, space, TOUCH_TARGET } from '../../../constants/theme';
import { ColorRows } from './ColorRows';
import { PanelChips } from './PanelChips';
import { ToolBar } from './ToolBar';
import { ToolOptions } from './ToolOptions';

export function Controls({ isCovered, onLayout }) {
  const { bottom } = useSafeAreaInsets();
  return (
    <View
      aria-hidden={isCovered}
      inert={isCovered}
      onLayout={onLayout}
      style={[styles.dock, { paddingBottom: bottom }]}
    >
      <View style={styles.column}>
        <ColorRows />
        <PanelChips />
        <View style={styles.options}>
          <ToolOptions />
        </View>
        <ToolBar />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  dock: { backgroundColor: colors.card, paddingTop: space.sm, borderTopWidth: 1, borderTopColor: colors.divider },
  column: { width: '100%', maxWidth: 760, alignSelf: 'center' },
  // A fixed height, so that changing tool never resizes the canvas.
  options: { height: TOUCH_TARGET, justifyContent: 'center' },
});
