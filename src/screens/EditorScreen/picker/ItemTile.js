import { useCallback } from 'react';
import { Image, PixelRatio, StyleSheet, useWindowDimensions, View } from 'react-native';
import { Icon } from '../../../components/controls/Icon';
import { Touchable } from '../../../components/controls/Touchable';
import { Txt } from '../../../components/controls/Txt';
import { BAR_FONT_SCALE, colors, radius, space } from '../../../constants/theme';
import { takenOff } from '../../../design/panelStyle';
import { useLoaded } from '../../../hooks/useLoaded';
import { drawPngUri } from '../../../rendering/offscreen';
import { paintSample } from '../../../rendering/sample';
import { loadSurfaces } from '../../../rendering/surfaces';
import { clamp } from '../../../utils/numbers';

const SAMPLE_SIZE = Math.min(168, PixelRatio.getPixelSizeForLayoutSize(80));
// Room for the longest name.
const NARROWEST_TILE = 76;

function useSample({ colorHex, materialId = null, patternId = null, patternTintHex = null }, finish) {
  const draw = useCallback(
    (signal) => {
      const style = { ...takenOff('patternId'), colorHex, materialId, patternId, patternTintHex };
      const paint = async (canvas) => paintSample(canvas, await loadSurfaces(), style, finish, SAMPLE_SIZE);
      return drawPngUri({ width: SAMPLE_SIZE, height: SAMPLE_SIZE, signal }, paint);
    },
    [colorHex, materialId, patternId, patternTintHex, finish],
  );
  return useLoaded(draw).value;
}

/** A material or pattern, magnified, in the panel's colour. */
export function ItemTile({ name, label = name, sample, finish, isLocked, selected, ...props }) {
  const uri = useSample(sample, finish);
  const { width, fontScale } = useWindowDimensions();
  const columns = clamp(Math.floor(width / NARROWEST_TILE / clamp(fontScale, 1, BAR_FONT_SCALE)), 3, 7);
  return (
    <Touchable
      label={isLocked ? `${label}, Pro, locked` : label}
      selected={selected}
      {...props}
      style={[styles.tile, { width: `${Math.floor(1e4 / columns) / 100}%` }]}
    >
      <View style={[styles.ring, selected && styles.selected]}>
        <View style={[styles.sample, { backgroundColor: sample.colorHex }]}>
          {uri && <Image source={{ uri }} alt="" aria-hidden fadeDuration={0} style={StyleSheet.absoluteFill} />}
        </View>
        {isLocked && (
          <View style={styles.lock}>
            <Icon name="lock" size={12} />
          </View>
        )}
      </View>
      <Txt
        variant="tag"
        tone={selected ? 'selected' : 'text'}
        center
        numberOfLines={1}
        maxFontSizeMultiplier={BAR_FONT_SCALE}
      >
        {name}
      </Txt>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  tile: { paddingBottom: space.sm },
  ring: { padding: 2, borderWidth: 2, borderColor: 'transparent', borderRadius: radius.card },
  selected: { borderColor: colors.selected },
  sample: {
    aspectRatio: 1,
    borderRadius: radius.tile,
    borderWidth: 1,
    borderColor: colors.hairline,
    overflow: 'hidden',
  },
  lock: {
    position: 'absolute',
    top: 5,
    right: 5,
    padding: 3,
    borderRadius: radius.pill,
    backgroundColor: colors.badge,
  },
});
