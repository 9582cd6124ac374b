// Offscreen drawing.
import { getBounds } from './sizes';

/**
 * Runs `draw(canvas)` on the CPU and returns a raster image, which the caller disposes. Unlike a
 * texture, which belongs to the thread that made it, the image may go into an on-screen picture.
 */
export function renderToImage(renderer, { width, height }, draw) {
  const surface = renderer.skia.Skia.Surface.Make(width, height);
  if (!surface) throw new Error(`Skia could not allocate a ${width}×${height} surface.`);
  try {
    draw(surface.getCanvas());
    return surface.makeImageSnapshot();
  } finally {
    surface.dispose();
  }
}

/**
 * Like `renderToImage`, but on the GPU where there is one, for shaders over a whole working copy.
 * The result is a texture of the calling thread: encode or read it, but never display it.
 */
export function renderToTexture(renderer, size, draw) {
  const surface = renderer.getGpuSurface();
  if (!surface || size.width > surface.width() || size.height > surface.height()) {
    return renderToImage(renderer, size, draw);
  }
  const { Skia, ClipOp } = renderer.skia;
  const canvas = surface.getCanvas();
  const saveCount = canvas.save();
  try {
    canvas.clipRect(getBounds(size), ClipOp.Intersect, false);
    canvas.clear(Skia.Color('transparent'));
    draw(canvas);
  } finally {
    canvas.restoreToCount(saveCount);
  }
  surface.flush();
  return surface.makeImageSnapshot(getBounds(size));
}
