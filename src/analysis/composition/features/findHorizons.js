// Finds the level edges that could be a horizon.
import { sumValues } from '../../arithmetic';
import { computeRamp } from '../math';

// Sines of the angle to the horizontal at which an edge stops counting, and counts fully.
const MAX_TILT = 0.2;
const LEVEL_TILT = 0.08;
const MARGIN_FRACTION = 0.25;
const ROW_OFFSETS = [-1, 0, 1];

/** Returns `{ y, coverage }` per band of rows: its centroid in 0-1, and edge weight per column. */
export function findHorizons({ width, height, weight, directionY }, ridgePixels) {
  const rowWeights = new Float32Array(height);
  for (const i of ridgePixels) {
    const sine = directionY[i];
    if (sine >= MAX_TILT || sine <= -MAX_TILT) continue;
    const levelness = computeRamp(Math.abs(sine), MAX_TILT, LEVEL_TILT);
    rowWeights[(i / width) | 0] += (levelness * weight[i]) / width;
  }
  const horizons = [];
  for (let row = height * MARGIN_FRACTION; row < height * (1 - MARGIN_FRACTION); row++) {
    const weights = ROW_OFFSETS.map((offset) => rowWeights[row + offset]);
    const total = sumValues(weights);
    const shift = sumValues(weights.map((value, i) => value * ROW_OFFSETS[i])) / (total + 1e-6);
    horizons.push({ y: (row + 0.5 + shift) / height, coverage: Math.min(1, total) });
  }
  return horizons;
}
