// Finds the strongest level edge in the upper and in the lower half of the image.
import { findMaximumBy, sumValues } from '../../arithmetic';

// The cosine of about 8°.
const MIN_DIRECTION_X = 0.99;
const MARGIN_FRACTION = 0.25;
const ROW_OFFSETS = [-2, -1, 0, 1, 2];

/** Returns two `{ y, coverage }`, with `y` in 0-1. `coverage` is the edge weight per column. */
export function findHorizons({ width, height, weight, directionX }, ridgePixels) {
  const rowWeights = new Float32Array(height);
  for (const i of ridgePixels) {
    if (directionX[i] > MIN_DIRECTION_X) rowWeights[(i / width) | 0] += weight[i] / width;
  }
  const bands = [];
  for (let row = height * MARGIN_FRACTION; row < height * (1 - MARGIN_FRACTION); row++) {
    const weights = ROW_OFFSETS.map((offset) => rowWeights[row + offset]);
    const total = sumValues(weights);
    const shift = sumValues(weights.map((value, i) => value * ROW_OFFSETS[i])) / (total + 1e-6);
    bands.push({ y: (row + 0.5 + shift) / height, total });
  }
  return [bands.slice(0, bands.length / 2), bands.slice(bands.length / 2)].map((half) => {
    const { y, total } = findMaximumBy(half, (band) => band.total);
    return { y, coverage: Math.min(1, total) };
  });
}
