// Moves bytes into and out of Skia.
import { withDisposal } from './withDisposal';

/** Returns SkData of `bytes`. The caller disposes it. */
export function createData(skia, bytes) {
  // Native Skia reads a typed array's whole buffer, whatever its offset and length.
  const isWholeBuffer = bytes.byteLength === bytes.buffer.byteLength;
  return skia.Skia.Data.fromBytes(isWholeBuffer ? bytes : new Uint8Array(bytes));
}

function createRgbaInfo({ skia }, { width, height }) {
  return {
    width,
    height,
    colorType: skia.ColorType.RGBA_8888,
    alphaType: skia.AlphaType.Unpremul,
  };
}

/** Returns the unpremultiplied RGBA bytes of the top left `size` pixels of `image`. */
export function readPixels(renderer, image, size) {
  const pixels = image.readPixels(0, 0, createRgbaInfo(renderer, size));
  if (!pixels) {
    throw new Error(`Skia could not read ${size.width}×${size.height} pixels from the image.`);
  }
  return pixels;
}

/** Returns a raster image of the RGBA bytes `pixels`. The caller disposes it. */
export function createImageFromPixels(renderer, { width, height, pixels }) {
  const info = createRgbaInfo(renderer, { width, height });
  return withDisposal((track) =>
    renderer.skia.Skia.Image.MakeImage(info, track(createData(renderer.skia, pixels)), width * 4),
  );
}
