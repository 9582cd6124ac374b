// Fits an upright triangle to the figure: the area that has detail and differs from the margins.
import { calculateMeanAndDeviation } from '../../arithmetic';
import { computeMean, listCombinations, maximizeParameters } from '../math';
import { createSumTable } from './maps';

const STARTS = listCombinations({
  apexX: [0.35, 0.5, 0.65],
  top: [0.1, 0.35],
  halfWidth: [0.2, 0.34],
  bottom: [0.7, 0.98],
}).map(({ apexX, top, halfWidth, bottom }) => ({
  apexX,
  top,
  left: apexX - halfWidth,
  right: apexX + halfWidth,
  bottom,
}));
// Removing part of each row's mean keeps a level band, such as a field, from counting as a figure.
const ROW_MEAN_FRACTION = 0.6;
const OUTSIDE_MARGIN = 0.05;
// The contrast loses these fractions per squared unit that the apex is off the center of the
// image, and off the center of the base.
const OFF_CENTER_PENALTY = 5;
const SKEW_PENALTY = 2;

function compressMap(map) {
  const mean = computeMean(map) + 1e-3;
  return map.map((value) => value / (value + mean));
}

function computeFigureMap({ marginContrast, detail }, { width }) {
  const compressedDetail = compressMap(detail);
  const figure = compressMap(marginContrast).map((value, i) => value + compressedDetail[i]);
  for (let start = 0; start < figure.length; start += width) {
    const rowMean = computeMean(figure.subarray(start, start + width));
    for (let i = start; i < start + width; i++) figure[i] -= ROW_MEAN_FRACTION * rowMean;
  }
  return figure;
}

/**
 * Returns `sumRows(startY, endY, x)`: the integral of `map` from 0 to `x`, with `x` in 0-1, over the
 * rows from `startY` up to `endY`.
 */
function createRowIntegrator(map, level) {
  const { width } = level;
  const table = createSumTable(map, level);
  return (startY, endY, x) => {
    const position = x * (width - 1e-6);
    const column = position | 0;
    const upper = startY * (width + 1) + column;
    const lower = endY * (width + 1) + column;
    const before = table[lower] - table[upper];
    const after = table[lower + 1] - table[upper + 1];
    return (before + (position - column) * (after - before)) / width;
  };
}

/** Returns how far the figure inside the triangle exceeds that on the busier of its two flanks. */
function measureContrast(sumRows, height, { apexX, top, left, right, bottom }) {
  const isInImage = top >= 0 && bottom <= 1 && left >= 0 && right <= 1;
  const isLarge = bottom - top >= 0.245 && right - left >= 0.295 && bottom >= 0.545;
  if (!isInImage || !isLarge || apexX < left || apexX > right) return -Infinity;

  const outerLeft = Math.max(0, left - OUTSIDE_MARGIN);
  const outerRight = Math.min(1, right + OUTSIDE_MARGIN);
  let leftSum = 0;
  let rightSum = 0;
  let fractionSum = 0;
  const startY = Math.round(top * height);
  const endY = Math.round(bottom * height);
  for (let y = startY; y < endY; y++) {
    const fraction = ((y + 0.5) / height - top) / (bottom - top);
    leftSum += sumRows(y, y + 1, apexX + (left - apexX) * fraction);
    rightSum += sumRows(y, y + 1, apexX + (right - apexX) * fraction);
    fractionSum += fraction;
  }
  const rowCount = endY - startY;
  const insideSum = rightSum - leftSum;
  const leftFlankSum = leftSum - sumRows(startY, endY, outerLeft);
  const rightFlankSum = sumRows(startY, endY, outerRight) - rightSum;
  const insideArea = (right - left) * fractionSum;
  const leftArea = (apexX - outerLeft) * rowCount - (apexX - left) * fractionSum + 1e-6;
  const rightArea = (outerRight - apexX) * rowCount - (right - apexX) * fractionSum + 1e-6;
  const contrast =
    insideSum / insideArea - Math.max(leftFlankSum / leftArea, rightFlankSum / rightArea);
  const penalty =
    OFF_CENTER_PENALTY * (apexX - 0.5) ** 2 + SKEW_PENALTY * (apexX - (left + right) / 2) ** 2;
  return contrast * Math.sqrt(insideArea / height) * Math.max(0, 1 - penalty);
}

/** Returns `{ contrast, vertices }`, with the apex first and coordinates in 0-1. */
export function fitMassTriangle(maps, level) {
  const figure = computeFigureMap(maps, level);
  const sumRows = createRowIntegrator(figure, level);
  const rateTriangle = (triangle) => measureContrast(sumRows, level.height, triangle);
  const { parameters, value } = maximizeParameters(rateTriangle, STARTS, [0.08, 0.03], 3);
  const { apexX, top, left, right, bottom } = parameters;
  return {
    contrast: value / (calculateMeanAndDeviation(figure).deviation + 1e-3),
    vertices: [
      { x: apexX, y: top },
      { x: left, y: bottom },
      { x: right, y: bottom },
    ],
  };
}
