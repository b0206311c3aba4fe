import { useCallback } from 'react';
import { StyleSheet, View } from 'react-native';
import { useDispatch, useSelector } from 'react-redux';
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
import { RowTitle } from '../components/SwatchRow';
import { ColorChoices } from './ColorChoices';

/** Shows the tint and scale of `style`, and sets those of all the `panelIds`. */
export function PatternControls({ panelIds, style, onMixTint }) {
  const dispatch = useDispatch();
  const scale = useSelector((state) => styleOf(selectShown(state), style.panelId).patternScale);
  const automatic = standoutTint(style.colorHex);
  const pickTint = useCallback(
    (hex) => dispatch(edit(restylePatterns(panelIds, { patternTintHex: hex === automatic ? null : hex }))),
    [dispatch, panelIds, automatic],
  );
  const scaleTo = (patternScale) => restylePatterns(panelIds, { patternScale });

  return (
    <View style={styles.controls}>
      <ColorChoices
        part="tint"
        title="Tint"
        leading={[{ name: 'Automatic', hex: automatic }]}
        current={tintOf(style)}
        onPick={pickTint}
        onMix={onMixTint}
      />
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
