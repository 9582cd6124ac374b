// Arithmetic on `{ width, height }` sizes.

export function getImageSize(image) {
  return { width: image.width(), height: image.height() };
}

export function getLongEdge({ width, height }) {
  return Math.max(width, height);
}

/** Returns the rect of `size` at the origin. */
export function getBounds({ width, height }) {
  return { x: 0, y: 0, width, height };
}

/** Scales `size` to whole pixels, at least 1 each way, with a long edge of exactly `longEdge`. */
export function scaleToLongEdge(size, longEdge) {
  const scale = longEdge / getLongEdge(size);
  return {
    width: Math.max(1, Math.round(size.width * scale)),
    height: Math.max(1, Math.round(size.height * scale)),
  };
}

/** Like `scaleToLongEdge`, but never enlarges. */
export function limitLongEdge(size, maxLongEdge) {
  return scaleToLongEdge(size, Math.min(maxLongEdge, getLongEdge(size)));
}
