import { Canvas, Picture, Skia } from '@shopify/react-native-skia';
import { memo, useImperativeHandle, useState } from 'react';
import { StyleSheet } from 'react-native';
import { useSharedValue } from 'react-native-reanimated';

// The UI thread may still be about to show a frame that has just been replaced.
const FRAME_LIFETIME = 1000;

function record({ width, height }, paint) {
  const recorder = Skia.PictureRecorder();
  paint(recorder.beginRecording({ x: 0, y: 0, width, height }));
  const picture = recorder.finishRecordingAsPicture();
  recorder.dispose();
  return picture;
}

/** `ref.show(paint)` records a frame, in screen points, for the UI thread's GPU to draw. React hears nothing of it. */
export const Display = memo(function Display({ ref, size }) {
  const [blank] = useState(() => record(size, () => {}));
  const picture = useSharedValue(blank);

  useImperativeHandle(ref, () => {
    let frame = null;
    return {
      show(paint) {
        const replaced = frame;
        frame = record(size, paint);
        picture.set(frame);
        if (replaced) setTimeout(() => replaced.dispose(), FRAME_LIFETIME);
      },
    };
  }, [picture, size]);

  return (
    <Canvas colorSpace="srgb" style={styles.canvas}>
      <Picture picture={picture} />
    </Canvas>
  );
});

const styles = StyleSheet.create({ canvas: { ...StyleSheet.absoluteFill, pointerEvents: 'none' } });
