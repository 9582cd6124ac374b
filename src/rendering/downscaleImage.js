// Area-averaged reduction on the CPU.
import { renderToImage } from './renderToImage';
import { getImageSize, getLongEdge, scaleSize } from './sizes';
import { withDisposal } from './withDisposal';

// A crop is often 2047 px, which would otherwise be resampled at four times the area of 2048 px.
const OCTAVE_TOLERANCE = 0.002;

/**
 * Returns a raster image of `size`, sampled bilinearly from the nearest of Skia's mipmaps, which are
 * fast box filters. The caller disposes it.
 */
export function resampleImage(renderer, image, size) {
  const { FilterMode, MipmapMode } = renderer.skia;
  return renderToImage(renderer, size, (canvas) => {
    // drawImageRectOptions would ignore the mipmap mode, because its source rect is strict.
    canvas.scale(size.width / image.width(), size.height / image.height());
    canvas.drawImageOptions(image, 0, 0, FilterMode.Linear, MipmapMode.Nearest);
  });
}

/**
 * Returns a raster image of `size`, each pixel the mean of the area of `image` that it covers.
 * The caller disposes it.
 *
 * A bilinear reduction by any ratio but two skips pixels. So the image is halved to between two and
 * four times `size`, enlarged to an exact power-of-two multiple of `size`, and halved from there.
 */
export function downscaleImage(renderer, image, size) {
  const imageSize = getImageSize(image);
  const octaveCount = Math.log2(getLongEdge(imageSize) / getLongEdge(size));
  const halvingCount = Math.max(0, Math.floor(octaveCount + OCTAVE_TOLERANCE) - 1);
  const mipmapSize = scaleSize(imageSize, 2 ** -halvingCount, Math.floor);
  const multiple = 2 ** Math.ceil(octaveCount - halvingCount);

  return withDisposal((track) => {
    const halved = track(resampleImage(renderer, image, mipmapSize));
    const aligned = track(resampleImage(renderer, halved, scaleSize(size, multiple)));
    return resampleImage(renderer, aligned, size);
  });
}
