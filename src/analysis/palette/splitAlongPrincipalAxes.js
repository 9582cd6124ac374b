// Deterministic initial centers for k-means, from repeated splits along principal axes.
// M. Orchard and C. Bouman, "Color quantization of images", IEEE Trans. Signal Processing, 1991.
import { findMaximumBy } from '../arithmetic';

const POWER_ITERATION_COUNT = 8;

function calculateCentroid(points) {
  let weight = 0;
  let lightnessSum = 0;
  let aSum = 0;
  let bSum = 0;
  for (let i = 0; i < points.length; i++) {
    const point = points[i];
    weight += point.weight;
    lightnessSum += point.weight * point.lightness;
    aSum += point.weight * point.a;
    bSum += point.weight * point.b;
  }
  return { lightness: lightnessSum / weight, a: aSum / weight, b: bSum / weight, weight };
}

function calculateScatterMatrix(points, centroid) {
  let [sumLL, sumLA, sumLB, sumAA, sumAB, sumBB] = [0, 0, 0, 0, 0, 0];
  for (let i = 0; i < points.length; i++) {
    const { lightness, a, b, weight } = points[i];
    const deltaL = lightness - centroid.lightness;
    const deltaA = a - centroid.a;
    const deltaB = b - centroid.b;
    sumLL += weight * deltaL * deltaL;
    sumLA += weight * deltaL * deltaA;
    sumLB += weight * deltaL * deltaB;
    sumAA += weight * deltaA * deltaA;
    sumAB += weight * deltaA * deltaB;
    sumBB += weight * deltaB * deltaB;
  }
  return [
    [sumLL, sumLA, sumLB],
    [sumLA, sumAA, sumAB],
    [sumLB, sumAB, sumBB],
  ];
}

/** Returns the dominant eigenvector and eigenvalue of a symmetric 3×3 matrix, by power iteration. */
function findPrincipalAxis(matrix) {
  let axis = findMaximumBy(matrix, (row) => Math.hypot(...row));
  let eigenvalue = Math.hypot(...axis);
  for (let i = 0; i < POWER_ITERATION_COUNT && eigenvalue > 0; i++) {
    const [x, y, z] = axis;
    const scale = 1 / eigenvalue;
    axis = matrix.map((row) => scale * (row[0] * x + row[1] * y + row[2] * z));
    eigenvalue = Math.hypot(...axis);
  }
  return { axis, eigenvalue };
}

function createCluster(points) {
  const centroid = calculateCentroid(points);
  return { points, centroid, ...findPrincipalAxis(calculateScatterMatrix(points, centroid)) };
}

function splitCluster({ points, centroid, axis: [axisL, axisA, axisB] }) {
  const offset = centroid.lightness * axisL + centroid.a * axisA + centroid.b * axisB;
  const lowerPoints = [];
  const upperPoints = [];
  for (let i = 0; i < points.length; i++) {
    const point = points[i];
    const projection = point.lightness * axisL + point.a * axisA + point.b * axisB;
    (projection < offset ? lowerPoints : upperPoints).push(point);
  }
  return [createCluster(lowerPoints), createCluster(upperPoints)];
}

/** Returns `centerCount` weighted centers for distinct `points`, or one for each point if fewer. */
export function splitAlongPrincipalAxes(points, centerCount) {
  const clusters = [createCluster(points)];
  while (clusters.length < Math.min(centerCount, points.length)) {
    const widestCluster = findMaximumBy(clusters, (cluster) => cluster.eigenvalue);
    clusters.splice(clusters.indexOf(widestCluster), 1, ...splitCluster(widestCluster));
  }
  return clusters.map((cluster) => cluster.centroid);
}
