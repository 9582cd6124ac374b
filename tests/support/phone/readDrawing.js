// Reads the pixels of an on-screen <SkiaDrawing>.
import { AlphaType, ColorType, Skia } from '@shopify/react-native-skia';
import { waitFor } from '@testing-library/react-native';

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

/** Resolves like `readDrawing` once the drawing has been laid out and drawn. */
export function waitForDrawing(element) {
  return waitFor(() => {
    const drawing = readDrawing(element);
    if (!drawing.pixels.some(Boolean)) throw new Error('The drawing in element is empty.');
    return drawing;
  });
}

/** A drawing follows a change on the next frame. Await this before asserting that it is unchanged. */
export function waitForNextFrame() {
  return new Promise((resolve) => requestAnimationFrame(resolve));
}
