import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import { Icon } from '../../../components/controls/Icon';
import { colors, radius, shadows } from '../../../constants/theme';
import { inkOn } from '../../../utils/color';

export const MARKER_SIZE = 28;
const LOCKED_SIZE = 20;

/** A dot of colour, centred on a point of its parent. */
export const Marker = memo(function Marker({ hex, x, y, isLocked }) {
  const size = isLocked ? LOCKED_SIZE : MARKER_SIZE;
  const place = { left: x - size / 2, top: y - size / 2, width: size, height: size };
  return (
    <View testID={`marker-${hex}`} style={[styles.marker, place, { backgroundColor: hex }, isLocked && styles.locked]}>
      {isLocked && <Icon name="lock" size={11} color={inkOn(hex)} />}
    </View>
  );
});

const styles = StyleSheet.create({
  marker: {
    position: 'absolute',
    zIndex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.pill,
    borderWidth: 3,
    borderColor: colors.card,
    pointerEvents: 'none',
    ...shadows.handle,
  },
  locked: { zIndex: 0, borderWidth: 1 },
});
