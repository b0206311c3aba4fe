import { Skia } from '@shopify/react-native-skia';

export function recordPicture({ width, height }, paint) {
  const recorder = Skia.PictureRecorder();
  paint(recorder.beginRecording({ x: 0, y: 0, width, height }));
  const picture = recorder.finishRecordingAsPicture();
  recorder.dispose();
  return picture;
}
