// Resamples the RGBA grid to three CIELAB levels whose areas do not depend on the image's size.
import { clampValue } from '../../arithmetic';
import { convertPixelsToLab } from '../../../color/convertPixelsToLab';
import { halveMap } from './maps';

// 128×96 at 4:3. A fixed area keeps the run time and every length in pixels comparable.
const FINE_PIXEL_COUNT = 12288;
const MAX_ASPECT_RATIO = 12;

function chooseFineSize(grid) {
  const aspectRatio = clampValue(grid.width / grid.height, 1 / MAX_ASPECT_RATIO, MAX_ASPECT_RATIO);
  // Multiples of 8 keep every level even, so that a mirrored image gives mirrored levels.
  const roundEdge = (ratio) => 8 * Math.round(Math.sqrt(FINE_PIXEL_COUNT * ratio) / 8);
  return { width: roundEdge(aspectRatio), height: roundEdge(1 / aspectRatio) };
}

/** Returns the two source indices and the blend weight of each target index along one axis. */
function listTaps(sourceLength, targetLength) {
  return Array.from({ length: targetLength }, (_, index) => {
    const center = ((index + 0.5) * sourceLength) / targetLength - 0.5;
    const position = clampValue(center, 0, sourceLength - 1);
    const first = Math.floor(position);
    return { first, second: Math.ceil(position), blend: position - first };
  });
}

// Bilinear sampling is enough: a grid is at most about twice as wide as the fine level.
function resamplePixels(grid, { width, height }) {
  const { pixels } = grid;
  const resampled = new Uint8ClampedArray(width * height * 4).fill(255);
  const columnTaps = listTaps(grid.width, width);
  let target = 0;
  for (const rowTap of listTaps(grid.height, height)) {
    const upper = rowTap.first * grid.width * 4;
    const toLower = rowTap.second * grid.width * 4 - upper;
    const lowerWeight = rowTap.blend;
    const upperWeight = 1 - lowerWeight;
    for (let x = 0; x < width; x++, target++) {
      const { first, second, blend } = columnTaps[x];
      let left = upper + first * 4;
      let right = upper + second * 4;
      for (const end = target + 3; target < end; target++, left++, right++) {
        const leftValue = pixels[left] * upperWeight + pixels[left + toLower] * lowerWeight;
        const rightValue = pixels[right] * upperWeight + pixels[right + toLower] * lowerWeight;
        resampled[target] = leftValue + (rightValue - leftValue) * blend;
      }
    }
  }
  return resampled;
}

function halveLevel(level) {
  return {
    width: level.width / 2,
    height: level.height / 2,
    lightness: halveMap(level.lightness, level),
    a: halveMap(level.a, level),
    b: halveMap(level.b, level),
  };
}

/** Returns `{ fine, medium, coarse }`, each `{ width, height, lightness, a, b }`. */
export function buildPyramid(grid) {
  const size = chooseFineSize(grid);
  const fine = { ...size, ...convertPixelsToLab(resamplePixels(grid, size)) };
  const medium = halveLevel(fine);
  return { fine, medium, coarse: halveLevel(medium) };
}
