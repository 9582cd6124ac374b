// Draws offscreen and encodes the result.
import { renderToImage, renderToTexture } from './renderToImage';
import { withDisposal } from './withDisposal';

const JPEG_QUALITY = 95;

/**
 * Runs `draw(canvas)` and returns the bytes of a 'png' or 'jpeg' file without metadata.
 * Set `prefersGpu` when `draw` runs a shader over more than a thumbnail's area.
 */
export function renderToBytes(renderer, { width, height, format, prefersGpu = false }, draw) {
  const { ImageFormat } = renderer.skia;
  const renderOffscreen = prefersGpu ? renderToTexture : renderToImage;
  const bytes = withDisposal((track) => {
    const image = track(renderOffscreen(renderer, { width, height }, draw));
    return format === 'jpeg'
      ? image.encodeToBytes(ImageFormat.JPEG, JPEG_QUALITY)
      : image.encodeToBytes(ImageFormat.PNG);
  });
  if (!bytes) throw new Error(`Skia could not encode a ${width}×${height} ${format} image.`);
  return bytes;
}
