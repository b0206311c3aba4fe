import { useMemo, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';
import { Pixels } from '../../../components/designs/Pixels';
import { radius } from '../../../constants/theme';
import { colorOfPixel } from '../../../design/palette/photoColors';
import { useDrag } from '../../../hooks/useDrag';
import { clamp } from '../../../utils/numbers';
import { Marker, MARKER_SIZE } from './Marker';

/** Fitted into a square. `onTake(hex)` gets the exact colour under the finger when it lifts. */
export function Photo({ pixels, side, onTake }) {
  const scale = side / Math.max(pixels.width, pixels.height);
  const size = useMemo(() => ({ width: pixels.width * scale, height: pixels.height * scale }), [pixels, scale]);
  const [finger, setFinger] = useState(null);
  const colorAt = ({ x, y }) =>
    colorOfPixel(
      pixels,
      clamp(Math.floor(x / scale), 0, pixels.width - 1),
      clamp(Math.floor(y / scale), 0, pixels.height - 1),
    );
  const { element, detector } = useDrag({
    onMove: (touch) => setFinger(touch),
    onEnd(touch) {
      setFinger(null);
      onTake(colorAt(touch));
    },
  });

  return (
    <GestureDetector {...detector}>
      <View ref={element} testID="palette-picture" accessible role="img" aria-label="Your photo" style={size}>
        <View style={styles.frame}>
          <Pixels pixels={pixels} size={size} />
        </View>
        {finger && <Marker hex={colorAt(finger)} x={finger.x} y={finger.y - 1.5 * MARKER_SIZE} />}
      </View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({
  frame: { flex: 1, borderRadius: radius.tile, overflow: 'hidden', pointerEvents: 'none' },
});
