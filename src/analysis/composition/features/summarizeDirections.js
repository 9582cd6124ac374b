// Sorts the edges into four directions, per pixel of the coarse level.
import { computeRamp } from '../math';

const getSine = (degrees) => Math.sin((degrees * Math.PI) / 180);
// An edge turns from horizontal to oblique, and from oblique to vertical, between these angles.
const [HORIZONTAL_START, HORIZONTAL_FULL] = [14, 4].map(getSine);
const [VERTICAL_START, VERTICAL_FULL] = [68, 82].map(getSine);

/** Returns the maps `{ horizontal, vertical, rising, falling }`; rising is up to the right. */
export function summarizeDirections({ width, weight, directionY }, ridgePixels, coarse) {
  const [horizontal, vertical, rising, falling] = [0, 1, 2, 3].map(
    () => new Float32Array(coarse.width * coarse.height),
  );
  for (let ridgeIndex = 0; ridgeIndex < ridgePixels.length; ridgeIndex++) {
    const i = ridgePixels[ridgeIndex];
    const cell = ((i / width) >> 2) * coarse.width + ((i % width) >> 2);
    const signedSine = directionY[i];
    const sine = signedSine < 0 ? -signedSine : signedSine;
    const value = weight[i] * weight[i];
    let axialValue = 0;
    if (sine < HORIZONTAL_START) {
      axialValue = value * computeRamp(sine, HORIZONTAL_START, HORIZONTAL_FULL);
      horizontal[cell] += axialValue;
    } else if (sine > VERTICAL_START) {
      axialValue = value * computeRamp(sine, VERTICAL_START, VERTICAL_FULL);
      vertical[cell] += axialValue;
    }
    (signedSine < 0 ? rising : falling)[cell] += value - axialValue;
  }
  return { horizontal, vertical, rising, falling };
}
