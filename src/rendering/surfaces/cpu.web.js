import { JsiSkSurface } from '@shopify/react-native-skia/lib/module/skia/web/JsiSkSurface';

/** Premultiplied, as a phone's are. CanvasKit's own aren't, which makes them thirty times slower to copy. */
export function makeCpuSurface(width, height) {
  const { CanvasKit } = globalThis;
  const { AlphaType, ColorSpace, ColorType } = CanvasKit;
  const format = {
    width,
    height,
    colorType: ColorType.RGBA_8888,
    alphaType: AlphaType.Premul,
    colorSpace: ColorSpace.SRGB,
  };
  const pixels = CanvasKit.Malloc(Uint8Array, width * height * 4);
  const surface = CanvasKit.MakeRasterDirectSurface(format, pixels, width * 4);
  surface.getCanvas().clear(CanvasKit.TRANSPARENT);
  surface.dispose = () => {
    surface.delete();
    CanvasKit.Free(pixels);
  };
  return new JsiSkSurface(CanvasKit, surface);
}
