import { useMemo } from 'react';
import { StyleSheet, View } from 'react-native';
import { useDispatch, useSelector } from 'react-redux';
import { NEUTRALS, STAPLES } from '../../../catalog/swatches';
import { IconButton } from '../../../components/controls/Button';
import { Row } from '../../../components/controls/layout';
import { Slider } from '../../../components/controls/Slider';
import { PATTERN_SCALE } from '../../../constants/limits';
import { colors, space } from '../../../constants/theme';
import { styleOf } from '../../../design/design';
import { restylePanel } from '../../../design/edits';
import { tintOf } from '../../../design/panelStyle';
import { selectShown } from '../../../store/openDesign/designSlice';
import { edit, preview } from '../../../store/openDesign/editThunks';
import { standoutTint } from '../../../utils/color';
import { RowTitle, SwatchRow } from '../components/SwatchRow';

export function PatternControls({ style, onMixTint }) {
  const { panelId, colorHex } = style;
  const dispatch = useDispatch();
  const scale = useSelector((state) => styleOf(selectShown(state), panelId).patternScale);
  const tint = tintOf(style);
  const tints = useMemo(() => {
    const suggested = standoutTint(colorHex);
    return [{ name: 'Suggested', hex: suggested }, ...[...NEUTRALS, ...STAPLES].filter(({ hex }) => hex !== suggested)];
  }, [colorHex]);

  const scaleTo = (value) => restylePanel(panelId, { patternScale: value });
  function commitScale(value) {
    dispatch(edit(scaleTo(value)));
    dispatch(preview(null));
  }

  return (
    <View style={styles.controls}>
      <SwatchRow
        testID="pattern-tints"
        title="Tint"
        swatches={tints}
        current={tint}
        onPick={(hex) => dispatch(edit(restylePanel(panelId, { patternTintHex: hex })))}
      >
        <IconButton
          testID="mix-tint"
          icon="palette"
          tone="action"
          label="Mix a tint"
          onPress={() => onMixTint(panelId, tint)}
        />
      </SwatchRow>
      <Row style={styles.scale}>
        <RowTitle>{scale}%</RowTitle>
        <Slider
          testID="pattern-scale"
          label="Pattern scale"
          value={scale}
          min={PATTERN_SCALE.min}
          max={PATTERN_SCALE.max}
          onChange={(value) => dispatch(preview(scaleTo(value)))}
          onCommit={commitScale}
        />
      </Row>
    </View>
  );
}

const styles = StyleSheet.create({
  controls: { paddingHorizontal: space.md, paddingTop: space.xs, borderTopWidth: 1, borderTopColor: colors.divider },
  scale: { gap: 0 },
});
