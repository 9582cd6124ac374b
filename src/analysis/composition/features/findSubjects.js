// Locates subjects: modes of the saliency map, found by mean shift with a Gaussian kernel.
import { computeGaussian } from '../math';

// Kernel deviations, as fractions of the width and the height. Subjects tend to be upright.
const SIDE_KERNEL = { width: 0.14, height: 0.2, iterationCount: 10 };
const COLUMN_KERNEL = { ...SIDE_KERNEL, height: 1, iterationCount: 1 };
// Wide enough to take a building or a group as one subject.
const CENTRAL_KERNEL = { width: 0.2, height: 0.3, iterationCount: 3 };

function listKernelWeights(length, center, deviation) {
  const weights = new Float32Array(length);
  for (let i = 0; i < length; i++) {
    weights[i] = computeGaussian((i + 0.5) / length - center, deviation);
  }
  return weights;
}

/** Returns the centroid of `map` under a kernel at `center`, and the weighted `mass` per pixel. */
export function measureCentroid(map, { width, height }, center, kernel) {
  const columnWeights = listKernelWeights(width, center.x, kernel.width);
  const rowWeights = listKernelWeights(height, center.y, kernel.height);
  let total = 1e-9;
  let sumX = 0;
  let sumY = 0;
  for (let y = 0, i = 0; y < height; y++) {
    let rowTotal = 0;
    let rowSumX = 0;
    for (let x = 0; x < width; x++, i++) {
      const value = map[i] * columnWeights[x];
      rowTotal += value;
      rowSumX += value * x;
    }
    total += rowTotal * rowWeights[y];
    sumX += rowSumX * rowWeights[y];
    sumY += rowTotal * rowWeights[y] * y;
  }
  return {
    x: (sumX / total + 0.5) / width,
    y: (sumY / total + 0.5) / height,
    mass: total / map.length,
  };
}

function shiftToMode(saliency, level, start, kernel) {
  let mode = start;
  for (let i = 0; i < kernel.iterationCount; i++) {
    mode = measureCentroid(saliency, level, mode, kernel);
  }
  return mode;
}

/** Returns `{ sideSubjects: [left, right], centralSubject }`, each subject `{ x, y, mass }`. */
export function findSubjects(saliency, level) {
  const sideSubjects = [0.3, 0.7].map((x) => {
    const start = shiftToMode(saliency, level, { x, y: 0.5 }, COLUMN_KERNEL);
    return shiftToMode(saliency, level, start, SIDE_KERNEL);
  });
  const centralSubject = shiftToMode(saliency, level, { x: 0.5, y: 0.5 }, CENTRAL_KERNEL);
  return { sideSubjects, centralSubject };
}
