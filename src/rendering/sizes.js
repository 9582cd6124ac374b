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

/** Returns the side of a square with the area of the size. */
export function getMeanSide({ width, height }) {
  return Math.sqrt(width * height);
}

/** Scales a size to whole pixels, at least 1 each way. */
export function scaleSize({ width, height }, scale, roundLength = Math.round) {
  return {
    width: Math.max(1, roundLength(width * scale)),
    height: Math.max(1, roundLength(height * scale)),
  };
}

export function scaleToLongEdge(size, longEdge) {
  return scaleSize(size, longEdge / getLongEdge(size));
}

/** Like `scaleToLongEdge`, but never enlarges. */
export function limitLongEdge(size, maxLongEdge) {
  return scaleToLongEdge(size, Math.min(maxLongEdge, getLongEdge(size)));
}
