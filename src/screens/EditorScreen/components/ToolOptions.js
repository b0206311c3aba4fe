import { useMemo, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useDispatch, useSelector } from 'react-redux';
import { Button, IconButton } from '../../../components/controls/Button';
import { Dialog } from '../../../components/controls/Dialog';
import { layout, Row } from '../../../components/controls/layout';
import { Slider } from '../../../components/controls/Slider';
import { Swatch } from '../../../components/controls/Swatch';
import { colors, radius, TOUCH_TARGET } from '../../../constants/theme';
import { colorsIn } from '../../../design/design';
import { clearPanel } from '../../../design/edits';
import { selectDesign } from '../../../store/openDesign/designSlice';
import { edit } from '../../../store/openDesign/editThunks';
import { widthChosen } from '../../../store/openDesign/toolsSlice';
import { COLORS_LISTED } from '../constants';
import { asSwatches, RowTitle, SwatchRow } from './SwatchRow';

function StrokeSize({ tool, colorHex }) {
  const dispatch = useDispatch();
  const width = useSelector((state) => state.tools.widths[tool.id]);
  return (
    <Row>
      <RowTitle>{width} px</RowTitle>
      <Slider
        testID="stroke-size"
        label="Size"
        value={width}
        {...tool.widths}
        onChange={(next) => dispatch(widthChosen(next))}
      />
      <View style={styles.sizeWell}>
        <View testID="size-preview" style={[styles.dot, { width, height: width, backgroundColor: colorHex }]} />
      </View>
    </Row>
  );
}

function ClearPanel() {
  const dispatch = useDispatch();
  const panelId = useSelector((state) => state.tools.panelId);
  const { strokes } = useSelector(selectDesign);
  const hasStrokes = strokes.some((stroke) => stroke.panelId === panelId);
  return (
    <Button
      testID="clear-panel"
      kind="quiet"
      icon="broom"
      title="Clear panel"
      disabled={!hasStrokes}
      onPress={() => dispatch(edit(clearPanel(panelId)))}
    />
  );
}

function ShoeColors({ colorHex, onPick, onReplace }) {
  const design = useSelector(selectDesign);
  const hexes = useMemo(() => colorsIn(design).slice(0, COLORS_LISTED), [design]);
  const [isChoosing, setIsChoosing] = useState(false);
  const replace = (hex) => {
    setIsChoosing(false);
    onReplace(hex);
  };
  return (
    <SwatchRow testID="shoe-colors" title="In shoe" swatches={asSwatches(hexes)} current={colorHex} onPick={onPick}>
      <IconButton
        testID="replace-color"
        icon="swap-horizontal"
        tone="action"
        label="Replace a colour everywhere"
        onPress={() => setIsChoosing(true)}
      />
      {isChoosing && (
        <Dialog
          title="Colours in this shoe"
          message="Pick one to replace everywhere."
          onClose={() => setIsChoosing(false)}
        >
          <Row style={layout.wrap}>
            {hexes.map((hex) => (
              <Swatch key={hex} hex={hex} onPick={replace} />
            ))}
          </Row>
        </Dialog>
      )}
    </SwatchRow>
  );
}

const ROWS = { colors: ShoeColors, width: StrokeSize, clear: ClearPanel };

/** The one row that changes with the tool. */
export function ToolOptions(props) {
  const Options = ROWS[props.tool.options];
  return <Options {...props} />;
}

const styles = StyleSheet.create({
  sizeWell: {
    width: TOUCH_TARGET,
    height: TOUCH_TARGET,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.pill,
    backgroundColor: colors.stage,
  },
  dot: { borderRadius: radius.pill },
});
