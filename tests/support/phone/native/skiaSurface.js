// Native Skia's Display P3 surface. CanvasKit's `MakeOffscreen` ignores the `colorSpace` option.
import { AlphaType, ColorType, Skia } from '@shopify/react-native-skia';

/** Returns the P3 values of `surface` untagged, because native Skia never converts them back. */
function snapshotAsDisplayP3(surface) {
  const { CanvasKit } = globalThis;
  const size = { width: surface.width(), height: surface.height() };
  const pixels = surface.ref.getCanvas().readPixels(0, 0, {
    ...size,
    colorType: CanvasKit.ColorType.RGBA_8888,
    alphaType: CanvasKit.AlphaType.Unpremul,
    colorSpace: CanvasKit.ColorSpace.DISPLAY_P3,
  });
  const imageInfo = { ...size, colorType: ColorType.RGBA_8888, alphaType: AlphaType.Unpremul };
  return Skia.Image.MakeImage(imageInfo, Skia.Data.fromBytes(pixels), size.width * 4);
}

export function installDisplayP3Surface() {
  Skia.Surface.MakeOffscreen = (width, height, { colorSpace } = {}) => {
    const surface = Skia.Surface.Make(width, height);
    if (colorSpace === 'display-p3') surface.makeImageSnapshot = () => snapshotAsDisplayP3(surface);
    return surface;
  };
}
