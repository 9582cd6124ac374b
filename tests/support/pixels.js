// Creates and measures bitmaps: `{ width, height, pixels }`, with RGBA bytes.

/** `getRgb(x, y)` returns the `[r, g, b]` of each pixel. */
export function createBitmap(width, height, getRgb) {
  const pixels = new Uint8Array(4 * width * height);
  for (let y = 0; y < height; y++) {
    for (let x = 0; x < width; x++) {
      pixels.set([...getRgb(x, y).map(Math.round), 255], 4 * (y * width + x));
    }
  }
  return { width, height, pixels };
}

/** Vertical stripes of equal width, one for each of `rgbs`. */
export function createStripes(rgbs, stripeWidth = 8, height = 8) {
  return createBitmap(rgbs.length * stripeWidth, height, (x) => rgbs[Math.floor(x / stripeWidth)]);
}

export const createGray = (level) => [level, level, level];

export function getPixel({ width, pixels }, x, y) {
  const offset = 4 * (Math.floor(y) * width + Math.floor(x));
  return [pixels[offset], pixels[offset + 1], pixels[offset + 2]];
}

/** The colors in the middle of `stripeCount` vertical stripes of equal width. */
export function readStripes(bitmap, stripeCount) {
  return Array.from({ length: stripeCount }, (_, i) =>
    getPixel(bitmap, ((i + 0.5) * bitmap.width) / stripeCount, bitmap.height / 2),
  );
}

/** Returns `{ x, y }` of every pixel for which `isMatch(rgb, x, y)` holds. */
export function findPixels(bitmap, isMatch) {
  const points = [];
  for (let y = 0; y < bitmap.height; y++) {
    for (let x = 0; x < bitmap.width; x++) {
      if (isMatch(getPixel(bitmap, x, y), x, y)) points.push({ x, y });
    }
  }
  return points;
}

export function cropBitmap(bitmap, rect) {
  return createBitmap(rect.width, rect.height, (x, y) => getPixel(bitmap, rect.x + x, rect.y + y));
}

/** The largest difference between corresponding numbers of two (nested or typed) arrays. */
export function getMaxDifference(actual, expected) {
  let maxDifference = 0;
  for (let i = 0; i < expected.length; i++) {
    const difference = Array.isArray(expected[i])
      ? getMaxDifference(actual[i], expected[i])
      : Math.abs(actual[i] - expected[i]);
    maxDifference = Math.max(maxDifference, difference);
  }
  return maxDifference;
}

/** The fraction of pixels that differ by more than `tolerance` in a channel. */
export function measureMismatch(bitmap, expectedBitmap, tolerance = 0) {
  const mismatches = findPixels(
    bitmap,
    (rgb, x, y) => getMaxDifference(rgb, getPixel(expectedBitmap, x, y)) > tolerance,
  );
  return mismatches.length / (bitmap.width * bitmap.height);
}

/** The number of 4-connected areas of one exact color. */
export function countRegions({ width, height, pixels }) {
  const colors = new Uint32Array(Uint8Array.from(pixels).buffer);
  const isVisited = new Uint8Array(width * height);
  let regionCount = 0;
  for (let start = 0; start < colors.length; start++) {
    if (isVisited[start]) continue;
    regionCount += 1;
    const stack = [start];
    while (stack.length > 0) {
      const index = stack.pop();
      if (isVisited[index] || colors[index] !== colors[start]) continue;
      isVisited[index] = 1;
      stack.push(index - width, index + width);
      if (index % width > 0) stack.push(index - 1);
      if (index % width < width - 1) stack.push(index + 1);
    }
  }
  return regionCount;
}
