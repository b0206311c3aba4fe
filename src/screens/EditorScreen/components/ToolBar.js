import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import { useDispatch, useSelector } from 'react-redux';
import { TOOLS } from '../../../catalog/tools';
import { BarButton } from '../../../components/controls/BarButton';
import { colors, space } from '../../../constants/theme';
import { toolChosen } from '../../../store/openDesign/toolsSlice';
import { openPicker } from '../../../store/openDesign/toolThunks';

export const ToolButton = memo(function ToolButton({ tool: { id, title, label, icon } }) {
  const dispatch = useDispatch();
  const selected = useSelector((state) => state.tools.tool === id);
  return (
    <BarButton
      testID={`tool-${id}`}
      repeats
      {...{ title, label, icon, selected }}
      onPress={() => dispatch(toolChosen(id))}
    />
  );
});

export const ToolBar = memo(function ToolBar() {
  const dispatch = useDispatch();
  return (
    <View style={styles.bar}>
      {TOOLS.map((tool) => !tool.isBesideMix && <ToolButton key={tool.id} tool={tool} />)}
      <BarButton
        testID="open-picker"
        title="Material"
        label="Material, pattern, fade and lettering"
        icon="texture-box"
        onPress={() => dispatch(openPicker())}
      />
    </View>
  );
});

const styles = StyleSheet.create({
  bar: { height: 57, flexDirection: 'row', padding: space.xs, borderTopWidth: 1, borderTopColor: colors.divider },
});
