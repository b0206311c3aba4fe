import { useCallback } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useDispatch, useSelector } from 'react-redux';
import { MORE_NEUTRALS, NEUTRALS, STAPLES } from '../../../catalog/swatches';
import { Icon } from '../../../components/controls/Icon';
import { layout } from '../../../components/controls/layout';
import { Touchable } from '../../../components/controls/Touchable';
import { Txt } from '../../../components/controls/Txt';
import { colors, radius, space, TOUCH_TARGET } from '../../../constants/theme';
import { chooseColor } from '../../../store/openDesign/editThunks';
import { selectTool, toolChosen } from '../../../store/openDesign/toolsSlice';
import { inkOn } from '../../../utils/color';
import { PanelChips } from './PanelChips';
import { SwatchRow } from './SwatchRow';
import { ToolBar } from './ToolBar';
import { ToolOptions } from './ToolOptions';

const ALL_NEUTRALS = [...NEUTRALS, ...MORE_NEUTRALS];

export function Controls({ sheets, isCovered, onLayout }) {
  const dispatch = useDispatch();
  const { bottom } = useSafeAreaInsets();
  const tool = useSelector(selectTool);
  const colorHex = useSelector((state) => state.tools.colorHex);
  const pick = useCallback((hex) => dispatch(chooseColor(hex)), [dispatch]);
  const ink = inkOn(colorHex);

  return (
    <View
      aria-hidden={isCovered}
      inert={isCovered}
      onLayout={onLayout}
      style={[styles.dock, { paddingBottom: bottom }]}
    >
      <View style={styles.column}>
        <PanelChips />
        <View style={styles.palette}>
          <Touchable
            testID="open-mixer"
            label={`Mix a colour. Active: ${colorHex}`}
            onPress={sheets.mixActiveColor}
            style={[styles.active, { backgroundColor: colorHex }]}
          >
            <Icon name="palette" color={ink} />
            <Txt variant="tag" maxFontSizeMultiplier={1} style={{ color: ink }}>
              Mix
            </Txt>
          </Touchable>
          <View style={layout.fill}>
            <SwatchRow swatches={STAPLES} current={colorHex} onPick={pick} />
            <SwatchRow swatches={ALL_NEUTRALS} current={colorHex} onPick={pick} />
          </View>
        </View>
        <View style={styles.options}>
          <ToolOptions tool={tool} colorHex={colorHex} onPick={pick} onReplace={sheets.mixReplacement} />
        </View>
        <ToolBar tool={tool.id} onChoose={(id) => dispatch(toolChosen(id))} onOpenPicker={sheets.openPicker} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  dock: { backgroundColor: colors.card, paddingTop: space.xs, borderTopWidth: 1, borderTopColor: colors.divider },
  column: { width: '100%', maxWidth: 760, alignSelf: 'center' },
  palette: { flexDirection: 'row', gap: space.xs, paddingLeft: space.md },
  active: {
    width: 52,
    marginVertical: 3.5,
    alignItems: 'center',
    justifyContent: 'center',
    gap: 2,
    borderRadius: radius.tile,
    borderWidth: 1,
    borderColor: colors.hairline,
  },
  // A fixed height, so that changing tool never resizes the canvas.
  options: { height: TOUCH_TARGET + space.xs, justifyContent: 'center', paddingLeft: space.md, paddingRight: space.sm },
});
