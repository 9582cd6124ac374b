// Area-averaged reduction on the CPU.
import { createEffectShader, createImageShader, fillWithShader } from './paints';
import { renderToImage } from './renderToImage';
import { getBounds, getImageSize, getLongEdge } from './sizes';
import { withDisposal } from './withDisposal';

/** Returns mipmap `level` of `image`. Skia's mipmaps are symmetric box filters, and fast. */
function extractMipmap(renderer, image, level) {
  const { FilterMode, MipmapMode } = renderer.skia;
  const size = {
    width: Math.max(1, image.width() >> level),
    height: Math.max(1, image.height() >> level),
  };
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

/**
 * Returns a raster image of `size`, each pixel the mean of the area of `image` that it covers.
 * The caller disposes it.
 */
export function downscaleImage(renderer, image, size) {
  // The shader averages fewer than four source pixels each way; a mipmap does the rest.
  const reduction = getLongEdge(getImageSize(image)) / getLongEdge(size);
  const level = Math.floor(Math.log2(reduction)) - 1;

  return withDisposal((track) => {
    const source = level > 0 ? track(extractMipmap(renderer, image, level)) : image;
    const cellSize = [source.width() / size.width, source.height() / size.height];
    const shader = track(
      createEffectShader(renderer, 'areaAverage', { cellSize }, [
        track(createImageShader(renderer, source)),
      ]),
    );
    return renderToImage(renderer, size, (canvas) =>
      fillWithShader(renderer, canvas, getBounds(size), shader),
    );
  });
}
