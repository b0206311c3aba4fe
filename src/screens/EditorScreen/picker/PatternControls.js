import { useCallback, useMemo } from 'react';
import { StyleSheet, View } from 'react-native';
import { useDispatch, useSelector } from 'react-redux';
import { SWATCHES } from '../../../catalog/swatches';
import { IconButton } from '../../../components/controls/Button';
import { Row } from '../../../components/controls/layout';
import { Slider } from '../../../components/controls/Slider';
import { PATTERN_SCALE } from '../../../constants/limits';
import { colors, space } from '../../../constants/theme';
import { styleOf } from '../../../design/design';
import { restylePatterns } from '../../../design/edits';
import { tintOf } from '../../../design/panelStyle';
import { selectShown } from '../../../store/openDesign/designSlice';
import { edit, preview } from '../../../store/openDesign/editThunks';
import { standoutTint } from '../../../utils/color';
import { RowTitle, SwatchRow } from '../components/SwatchRow';

/** Shows the tint and scale of `style`, and sets those of all the `panelIds`. */
export function PatternControls({ panelIds, style, onMixTint }) {
  const dispatch = useDispatch();
  const scale = useSelector((state) => styleOf(selectShown(state), style.panelId).patternScale);
  const automatic = standoutTint(style.colorHex);
  const tints = useMemo(
    () => [{ name: 'Automatic', hex: automatic }, ...SWATCHES.filter(({ hex }) => hex !== automatic)],
    [automatic],
  );
  const pickTint = useCallback(
    (hex) => dispatch(edit(restylePatterns(panelIds, { patternTintHex: hex === automatic ? null : hex }))),
    [dispatch, panelIds, automatic],
  );
  const scaleTo = (patternScale) => restylePatterns(panelIds, { patternScale });

  return (
    <View style={styles.controls}>
      <SwatchRow testID="pattern-tints" title="Tint" swatches={tints} current={tintOf(style)} onPick={pickTint}>
        <IconButton testID="mix-tint" icon="palette" tone="action" label="Mix a tint" onPress={onMixTint} />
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
          onCommit={(value) => dispatch(edit(scaleTo(value)))}
        />
      </Row>
    </View>
  );
}

const styles = StyleSheet.create({
  controls: { paddingHorizontal: space.md, paddingTop: space.xs, borderTopWidth: 1, borderTopColor: colors.divider },
  scale: { gap: 0 },
});
