// Sorts the edges into four directions, per pixel of the coarse level.
import { computeRamp } from '../math';

const getSine = (degrees) => Math.sin((degrees * Math.PI) / 180);
// An edge turns from horizontal to oblique, and from oblique to vertical, between these angles.
const HORIZONTAL_RANGE = [14, 4].map(getSine);
const VERTICAL_RANGE = [68, 82].map(getSine);

/** Returns the maps `{ horizontal, vertical, rising, falling }`; rising is up to the right. */
export function summarizeDirections({ width, weight, directionY }, ridgePixels, coarse) {
  const [horizontal, vertical, rising, falling] = [0, 1, 2, 3].map(
    () => new Float32Array(coarse.width * coarse.height),
  );
  for (let ridgeIndex = 0; ridgeIndex < ridgePixels.length; ridgeIndex++) {
    const i = ridgePixels[ridgeIndex];
    const cell = ((i / width) >> 2) * coarse.width + ((i % width) >> 2);
    const sine = Math.abs(directionY[i]);
    const value = weight[i] * weight[i];
    const horizontalValue = value * computeRamp(sine, HORIZONTAL_RANGE[0], HORIZONTAL_RANGE[1]);
    const verticalValue = value * computeRamp(sine, VERTICAL_RANGE[0], VERTICAL_RANGE[1]);
    horizontal[cell] += horizontalValue;
    vertical[cell] += verticalValue;
    (directionY[i] < 0 ? rising : falling)[cell] += Math.max(
      0,
      value - horizontalValue - verticalValue,
    );
  }
  return { horizontal, vertical, rising, falling };
}
