// Builds the stored L* histogram, whose bins are narrow where the image has many pixels.
import { roundToDecimals } from '../arithmetic';

// Pixels are first counted in cells of equal width; neighboring cells then merge into bins.
const CELLS_PER_LIGHTNESS_UNIT = 20;

/** The widest L* range that a bin spans. */
export const MAX_BIN_WIDTH = 0.5;

// Only a single tone makes a bin larger than this fraction of the pixels.
const MAX_BIN_FRACTION = 1 / 128;

// Tones closer than this count as equal, so no boundary is within a shader's error of a tone.
const MIN_TONE_GAP = 0.02;

const createTotals = () => ({ pixelCount: 0, lightnessSum: 0, redSum: 0, greenSum: 0, blueSum: 0 });

const getMeanLightness = (totals) => totals.lightnessSum / totals.pixelCount;

function countCells(rgbaBytes, lightness) {
  const cells = new Array(100 * CELLS_PER_LIGHTNESS_UNIT + 1).fill(null);
  const pixelCount = lightness.length;
  for (let i = 0; i < pixelCount; i++) {
    const pixelLightness = lightness[i];
    const cellIndex = (pixelLightness * CELLS_PER_LIGHTNESS_UNIT) | 0;
    const cell = cells[cellIndex] ?? (cells[cellIndex] = createTotals());
    cell.pixelCount++;
    cell.lightnessSum += pixelLightness;
    cell.redSum += rgbaBytes[4 * i];
    cell.greenSum += rgbaBytes[4 * i + 1];
    cell.blueSum += rgbaBytes[4 * i + 2];
  }
  return cells.filter(Boolean);
}

function mergeCells(cells, maxBinPixelCount) {
  let bin = createTotals();
  let binStart = getMeanLightness(cells[0]);
  let previousLightness = binStart;
  const bins = [bin];
  const boundaries = [];

  for (const cell of cells) {
    const cellLightness = getMeanLightness(cell);
    const isBinFull =
      bin.pixelCount + cell.pixelCount > maxBinPixelCount ||
      cellLightness - binStart >= MAX_BIN_WIDTH;
    if (isBinFull && cellLightness - previousLightness >= MIN_TONE_GAP) {
      boundaries.push((previousLightness + cellLightness) / 2);
      bin = createTotals();
      bins.push(bin);
      binStart = cellLightness;
    }
    bin.pixelCount += cell.pixelCount;
    bin.lightnessSum += cell.lightnessSum;
    bin.redSum += cell.redSum;
    bin.greenSum += cell.greenSum;
    bin.blueSum += cell.blueSum;
    previousLightness = cellLightness;
  }
  return { bins, boundaries };
}

/**
 * Returns parallel arrays with one entry for each non-empty bin, dark first. `boundaries[i]` is the
 * L* midway between the lightest tone of bin i and the darkest tone of bin i + 1.
 */
export function buildLightnessHistogram(rgbaBytes, lightness) {
  const cells = countCells(rgbaBytes, lightness);
  const { bins, boundaries } = mergeCells(cells, lightness.length * MAX_BIN_FRACTION);
  return {
    pixelCounts: bins.map((bin) => bin.pixelCount),
    meanLightnesses: bins.map((bin) => roundToDecimals(getMeanLightness(bin), 2)),
    meanRgbs: bins.map(({ redSum, greenSum, blueSum, pixelCount }) =>
      [redSum, greenSum, blueSum].map((sum) => Math.round(sum / pixelCount)),
    ),
    boundaries: boundaries.map((boundary) => roundToDecimals(boundary, 3)),
  };
}
