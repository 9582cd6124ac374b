// The pixel sizes of an import: how large to decode the source, and how large its thumbnail is.
import { MAX_DECODED_PIXEL_COUNT, WORKING_COPY_EDGE } from '../../constants/limits';

// Covers a Library card at 3x density: about 190 points wide, and up to twice as tall.
const THUMBNAIL_WIDTH = 600;
const THUMBNAIL_HEIGHT = 1200;

/** Returns the long edge at which the whole image fits the card. */
export function calculateThumbnailEdge({ width, height }) {
  const scale = Math.min(THUMBNAIL_WIDTH / width, THUMBNAIL_HEIGHT / height);
  // Android's decoder fails when the short edge rounds to zero pixels.
  const minScale = 1 / Math.min(width, height);
  return Math.round(Math.max(width, height) * Math.max(scale, minScale));
}

/**
 * Returns the long edge at which to decode the source so that `crop` fills the working copy,
 * within MAX_DECODED_PIXEL_COUNT. A source of unknown size counts as square, the safe bound.
 */
export function calculateDecodeEdge(sourceSize, crop) {
  const isSizeKnown = sourceSize.width > 0 && sourceSize.height > 0;
  const edges = isSizeKnown ? [sourceSize.width, sourceSize.height] : [1, 1];
  const [width, height] = crop.quarterTurns % 2 ? edges.reverse() : edges;

  const longEdge = Math.max(width, height);
  const cropFraction = Math.max(crop.rect.width * width, crop.rect.height * height) / longEdge;
  const maxEdge = longEdge * Math.sqrt(MAX_DECODED_PIXEL_COUNT / (width * height));
  return Math.floor(Math.min(WORKING_COPY_EDGE / cropFraction, maxEdge));
}
