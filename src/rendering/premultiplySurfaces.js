/**
 * Makes CanvasKit's CPU surfaces premultiplied, as a phone's are. Its own aren't, which misses Skia's fast paths:
 * copying a stroke layer takes thirty times as long.
 */
export function premultiplySurfaces(canvasKit) {
  const { AlphaType, ColorSpace, ColorType } = canvasKit;
  canvasKit.MakeSurface = (width, height) => {
    const pixels = canvasKit.Malloc(Uint8Array, width * height * 4);
    const format = {
      width,
      height,
      colorType: ColorType.RGBA_8888,
      alphaType: AlphaType.Premul,
      colorSpace: ColorSpace.SRGB,
    };
    const surface = canvasKit.MakeRasterDirectSurface(format, pixels, width * 4);
    surface.getCanvas().clear(canvasKit.TRANSPARENT);
    surface.dispose = () => {
      surface.delete();
      canvasKit.Free(pixels);
    };
    return surface;
  };
}
