import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import { useDispatch, useSelector } from 'react-redux';
import { Button } from '../../../components/controls/Button';
import { Row } from '../../../components/controls/layout';
import { Slider } from '../../../components/controls/Slider';
import { colors, radius, space, TOUCH_TARGET } from '../../../constants/theme';
import { clearPanel } from '../../../design/edits';
import { selectDesign } from '../../../store/openDesign/designSlice';
import { edit } from '../../../store/openDesign/editThunks';
import { selectOutlined, selectTool, selectView, widthChosen } from '../../../store/openDesign/toolsSlice';
import { GroupChips } from './GroupChips';
import { RowTitle } from './SwatchRow';

function StrokeSize({ tool }) {
  const dispatch = useDispatch();
  const colorHex = useSelector((state) => state.tools.colorHex);
  const width = useSelector((state) => state.tools.widths[tool.id]);
  return (
    <Row style={styles.size}>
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
  const [panelId] = useSelector(selectOutlined);
  const { strokes } = useSelector(selectDesign);
  const hasStrokes = useSelector(selectView) === 'side' && strokes.some((stroke) => stroke.panelId === panelId);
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

const ROWS = { groups: GroupChips, width: StrokeSize, clear: ClearPanel };

/** The one row that changes with the tool. */
export const ToolOptions = memo(function ToolOptions() {
  const tool = useSelector(selectTool);
  const Options = ROWS[tool.options];
  return <Options tool={tool} />;
});

const styles = StyleSheet.create({
  size: { paddingLeft: space.md, paddingRight: space.sm },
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
