// Finds up to three non-overlapping peaks of the L* standard deviation in a sliding window.
import { averageWindows, halveMap } from '../composition/features/maps';
import { computeRamp, roundFraction } from '../composition/math';

const MAX_REGION_COUNT = 3;
// In pixels of the medium level, which is 64×48 at 4:3.
const WINDOW_RADIUS = 2;
const BORDER_WIDTH = 4;
const RING_RADIUS = 5;
const RING_GAP = 1;
// The deviation of a window that is half black and half white.
const MAX_DEVIATION = 50;
// A plain black-to-white gradient reaches about 5.2 at 4:3.
const MIN_DEVIATION = 5.5;
const MIN_FRACTION_OF_STRONGEST = 0.25;

// Two passes weight the window toward its center, so that a small accent has one peak.
function averageTwice(map, level) {
  return averageWindows(averageWindows(map, level, WINDOW_RADIUS), level, WINDOW_RADIUS);
}

// A reproduction often has a strip of frame or paper at its border, which should not win.
function listBorderWeights(length) {
  return Array.from({ length }, (_, i) =>
    computeRamp(Math.min(i, length - 1 - i), -BORDER_WIDTH / 2, BORDER_WIDTH),
  );
}

/** Returns the deviation of the fine level's pixels around each pixel of the medium level. */
function computeDeviations({ fine, medium }) {
  const squares = new Float32Array(fine.lightness.length);
  for (let i = 0, count = squares.length; i < count; i++) {
    const value = fine.lightness[i];
    squares[i] = value * value;
  }
  const meanSquares = averageTwice(halveMap(squares, fine), medium);
  const columnWeights = listBorderWeights(medium.width);
  const rowWeights = listBorderWeights(medium.height);
  return averageTwice(medium.lightness, medium).map((mean, i) => {
    const variance = meanSquares[i] - mean * mean;
    const weight = columnWeights[i % medium.width] * rowWeights[(i / medium.width) | 0];
    return variance > 0 ? weight * Math.sqrt(variance) : 0;
  });
}

function findPeakIndex(map) {
  let peakIndex = 0;
  let peakValue = map[0];
  for (let i = 1, count = map.length; i < count; i++) {
    if (map[i] <= peakValue) continue;
    peakIndex = i;
    peakValue = map[i];
  }
  return peakIndex;
}

/** Returns `{ rank, cx, cy, radius, strength }[]`. `radius` is a fraction of the short edge. */
export function findContrastRegions(pyramid) {
  const { width, height } = pyramid.medium;
  const deviations = computeDeviations(pyramid);
  const regions = [];
  let threshold = MIN_DEVIATION;
  while (regions.length < MAX_REGION_COUNT) {
    const peak = findPeakIndex(deviations);
    const deviation = deviations[peak];
    if (deviation < threshold) break;
    threshold = Math.max(threshold, deviation * MIN_FRACTION_OF_STRONGEST);
    const peakX = peak % width;
    const peakY = Math.floor(peak / width);
    regions.push({
      rank: regions.length + 1,
      cx: roundFraction((peakX + 0.5) / width),
      cy: roundFraction((peakY + 0.5) / height),
      radius: roundFraction(RING_RADIUS / Math.min(width, height)),
      strength: roundFraction(Math.min(1, deviation / MAX_DEVIATION)),
    });
    const spacing = 2 * RING_RADIUS + RING_GAP;
    for (let y = Math.max(0, peakY - spacing); y < Math.min(height, peakY + spacing); y++) {
      for (let x = Math.max(0, peakX - spacing); x < Math.min(width, peakX + spacing); x++) {
        if (Math.hypot(x - peakX, y - peakY) < spacing) deviations[y * width + x] = 0;
      }
    }
  }
  return regions;
}
