// Reads the pixels of an on-screen <SkiaDrawing>.
import { AlphaType, ColorType, Skia } from '@shopify/react-native-skia';

import { estimateSize } from './native/layout';

/**
 * Returns `{ width, height, pixels }` (RGBA, a pixel per point) of the picture that the one drawing
 * in `element` shows now. Pixels that it leaves undrawn are transparent.
 */
export function readDrawing(element) {
  const pictureElements = element.queryAll(({ type }) => type === 'skPicture');
  if (pictureElements.length !== 1) {
    throw new Error(`element must contain one drawing; it contains ${pictureElements.length}.`);
  }
  const [pictureElement] = pictureElements;
  const { width, height } = estimateSize(pictureElement.parent.parent.props.style);
  const size = { width: Math.round(width), height: Math.round(height) };

  const surface = Skia.Surface.Make(size.width, size.height);
  const canvas = surface.getCanvas();
  canvas.clear(Skia.Color('transparent'));
  canvas.drawPicture(pictureElement.props.picture.get());
  const pixels = canvas.readPixels(0, 0, {
    ...size,
    colorType: ColorType.RGBA_8888,
    alphaType: AlphaType.Unpremul,
  });
  surface.dispose();
  return { ...size, pixels };
}
