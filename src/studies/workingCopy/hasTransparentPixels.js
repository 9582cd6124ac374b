// Tells whether a decoded image uses its alpha channel, without a JavaScript loop over its pixels.
import { readPixels } from '../../rendering/pixels';
import { renderToImage } from '../../rendering/renderToImage';
import { getImageSize } from '../../rendering/sizes';
import { withDisposal } from '../../rendering/withDisposal';

// Maps an opaque pixel to all zeros, and any other pixel to opaque black.
// prettier-ignore
const TRANSPARENCY_MASK_MATRIX = [
  0, 0, 0, 0, 0,
  0, 0, 0, 0, 0,
  0, 0, 0, 0, 0,
  0, 0, 0, -256, 256,
];

export function hasTransparentPixels(renderer, image) {
  const { Skia } = renderer.skia;
  const size = getImageSize(image);
  return withDisposal((track) => {
    const paint = track(Skia.Paint());
    paint.setColorFilter(track(Skia.ColorFilter.MakeMatrix(TRANSPARENCY_MASK_MATRIX)));
    const mask = track(
      renderToImage(renderer, size, (canvas) => canvas.drawImage(image, 0, 0, paint)),
    );
    return readPixels(renderer, mask, size).includes(255);
  });
}
