// Lloyd's k-means over weighted CIELAB points, each `{ lightness, a, b, weight }`.

export function calculateSquaredDistance(first, second) {
  const deltaL = first.lightness - second.lightness;
  const deltaA = first.a - second.a;
  const deltaB = first.b - second.b;
  return deltaL * deltaL + deltaA * deltaA + deltaB * deltaB;
}

/** Assigns each point to its nearest center, and returns the centroids of the non-empty clusters. */
function updateCenters(points, centers) {
  const totals = centers.map(() => ({ lightnessSum: 0, aSum: 0, bSum: 0, weight: 0 }));
  let squaredError = 0;
  for (let i = 0; i < points.length; i++) {
    const point = points[i];
    let nearestIndex = 0;
    let minSquaredDistance = Infinity;
    for (let centerIndex = 0; centerIndex < centers.length; centerIndex++) {
      const squaredDistance = calculateSquaredDistance(point, centers[centerIndex]);
      if (squaredDistance < minSquaredDistance) {
        minSquaredDistance = squaredDistance;
        nearestIndex = centerIndex;
      }
    }
    const total = totals[nearestIndex];
    total.lightnessSum += point.weight * point.lightness;
    total.aSum += point.weight * point.a;
    total.bSum += point.weight * point.b;
    total.weight += point.weight;
    squaredError += point.weight * minSquaredDistance;
  }
  const centroids = totals
    .filter(({ weight }) => weight > 0)
    .map(({ lightnessSum, aSum, bSum, weight }) => ({
      lightness: lightnessSum / weight,
      a: aSum / weight,
      b: bSum / weight,
      weight,
    }));
  return { centers: centroids, squaredError };
}

/**
 * Returns `{ centers, squaredError }`. It stops when an iteration lowers the error by less than the
 * fraction `tolerance`, or after `maxIterationCount` iterations.
 */
export function runKMeans(points, initialCenters, { tolerance, maxIterationCount }) {
  let result = { centers: initialCenters, squaredError: Infinity };
  for (let i = 0; i < maxIterationCount; i++) {
    const previousError = result.squaredError;
    result = updateCenters(points, result.centers);
    if (result.squaredError >= previousError * (1 - tolerance)) break;
  }
  return result;
}
