import { Image, StyleSheet, useWindowDimensions, View } from 'react-native';
import { SAMPLES } from '../../../catalog/baked/samples';
import { Icon } from '../../../components/controls/Icon';
import { Touchable } from '../../../components/controls/Touchable';
import { Txt } from '../../../components/controls/Txt';
import { BAR_FONT_SCALE, colors, radius, space } from '../../../constants/theme';
import { tintOf } from '../../../design/panelStyle';
import { clamp } from '../../../utils/numbers';

// Room for the longest name.
const NARROWEST_TILE = 74;

const Layer = ({ id, ...props }) => (
  <Image source={SAMPLES[id]} alt="" aria-hidden fadeDuration={0} {...props} style={styles.layer} />
);

/** A material or pattern, magnified, in the panel's colour. */
export function ItemTile({ name, label = name, sample, finish, isLocked, selected, ...props }) {
  const { width, fontScale } = useWindowDimensions();
  const columns = clamp(
    Math.floor((width - 2 * space.sm) / NARROWEST_TILE / clamp(fontScale, 1, BAR_FONT_SCALE)),
    3,
    7,
  );
  return (
    <Touchable
      label={isLocked ? `${label}, Pro, locked` : label}
      selected={selected}
      {...props}
      style={[styles.tile, { width: `${Math.floor(1e4 / columns) / 100}%` }]}
    >
      <View style={[styles.ring, selected && styles.selected]}>
        <View style={[styles.sample, { backgroundColor: sample.colorHex }]}>
          {sample.patternId && <Layer id={sample.patternId} tintColor={tintOf(sample)} />}
          <Layer id={sample.materialId ?? finish} />
        </View>
        {isLocked && (
          <View style={styles.lock}>
            <Icon name="lock" size={12} />
          </View>
        )}
      </View>
      <Txt variant="tag" tone={selected ? 'selected' : 'text'} center maxFontSizeMultiplier={BAR_FONT_SCALE}>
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
  layer: { position: 'absolute', width: '100%', height: '100%' },
  lock: {
    position: 'absolute',
    top: 5,
    right: 5,
    padding: 3,
    borderRadius: radius.pill,
    backgroundColor: colors.badge,
  },
});
