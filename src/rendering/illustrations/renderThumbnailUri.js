// An illustration as a small image, so that a list of them needs no live canvas.
import { renderToImage } from '../renderToImage';
import { getBounds } from '../sizes';
import { withDisposal } from '../withDisposal';
import { drawIllustration } from './drawIllustration';

const THUMBNAIL_SIZE = { width: 176, height: 132 };

/** Returns a `data:` URI of a PNG. */
export function renderThumbnailUri(renderer, entryId) {
  const options = { entryId, rect: getBounds(THUMBNAIL_SIZE), isThumbnail: true };
  return withDisposal((track) => {
    const image = track(
      renderToImage(renderer, THUMBNAIL_SIZE, (canvas) =>
        drawIllustration(renderer, canvas, options),
      ),
    );
    return `data:image/png;base64,${image.encodeToBase64(renderer.skia.ImageFormat.PNG)}`;
  });
}
