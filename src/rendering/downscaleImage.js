// Area-averaged reduction on the CPU.
import { renderToImage } from './renderToImage';
import { getBounds, getImageSize, getLongEdge } from './sizes';
import { withDisposal } from './withDisposal';

/** A reduction by a power of two reads one of Skia's mipmaps, which are fast box filters. */
function resampleImage(renderer, image, size) {
  const { FilterMode, MipmapMode } = renderer.skia;
  return renderToImage(renderer, size, (canvas) =>
    canvas.drawImageRectOptions(
      image,
      getBounds(getImageSize(image)),
      getBounds(size),
      FilterMode.Linear,
      MipmapMode.Nearest,
    ),
  );
}

function scaleSize({ width, height }, scale) {
  return {
    width: Math.max(1, Math.floor(width * scale)),
    height: Math.max(1, Math.floor(height * scale)),
  };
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
  const halvingCount = Math.max(0, Math.floor(octaveCount) - 1);
  const multiple = 2 ** Math.ceil(octaveCount - halvingCount);

  return withDisposal((track) => {
    const halved = track(resampleImage(renderer, image, scaleSize(imageSize, 2 ** -halvingCount)));
    const aligned = track(resampleImage(renderer, halved, scaleSize(size, multiple)));
    return resampleImage(renderer, aligned, size);
  });
}
