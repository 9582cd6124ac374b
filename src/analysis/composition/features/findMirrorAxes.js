// Correlates the image with its reflection about each horizontal and each vertical axis.
import { computeMean } from '../math';
import { blurMap, transposeMap } from './maps';

// Axes lie at least this far from the border. A waterline may be further off-center.
const HORIZONTAL_AXIS_MARGIN = 0.3;
const VERTICAL_AXIS_MARGIN = 0.375;
// In L* per pixel. Gradients above this count alike, so that a dim reflection matches its source.
const GRADIENT_SOFTNESS = 2.5;
// Added to each pixel's energy, so that empty areas do not correlate.
const ENERGY_FLOOR = 0.012;

/**
 * Returns the `height`×`height` matrix of the signed dot products of two rows, over all `channels`.
 * It is filled only for rows whose axis is at least `firstHalfRow` half rows from both borders.
 */
function multiplyRows(channels, { width, height }, firstHalfRow) {
  const products = new Float64Array(height * height);
  for (const { map, sign } of channels) {
    // Two rows against two rows halves the reads: every level's width and height are even.
    for (let y = 0; y < height; y += 2) {
      const firstMirrorY = Math.max(y + 2, (firstHalfRow - y - 2) & ~1);
      const endMirrorY = Math.min(height, 2 * height - firstHalfRow - y);
      for (let mirrorY = firstMirrorY; mirrorY < endMirrorY; mirrorY += 2) {
        let upperByUpper = 0;
        let upperByLower = 0;
        let lowerByUpper = 0;
        let lowerByLower = 0;
        for (let i = y * width, j = mirrorY * width, end = i + width; i < end; i++, j++) {
          const upper = map[i];
          const lower = map[i + width];
          const mirrorUpper = map[j];
          const mirrorLower = map[j + width];
          upperByUpper += upper * mirrorUpper;
          upperByLower += upper * mirrorLower;
          lowerByUpper += lower * mirrorUpper;
          lowerByLower += lower * mirrorLower;
        }
        const target = y * height + mirrorY;
        products[target] += sign * upperByUpper;
        products[target + 1] += sign * upperByLower;
        products[target + height] += sign * lowerByUpper;
        products[target + height + 1] += sign * lowerByLower;
      }
    }
  }
  return products;
}

/**
 * Returns the normalized correlation about horizontal axes, one per half row from `margin` to
 * 1 - `margin`. Each of `channels` is `{ map, sign }`; `sign` is -1 if reflection negates the map.
 */
function correlateRows(channels, { width, height }, margin) {
  const rowEnergies = new Float32Array(height);
  for (const { map } of channels) {
    for (let y = 0, i = 0; y < height; y++) {
      let energy = 0;
      for (const end = i + width; i < end; i++) {
        const value = map[i];
        energy += value * value;
      }
      rowEnergies[y] += energy;
    }
  }
  const firstHalfRow = Math.ceil(2 * margin * height);
  const products = multiplyRows(channels, { width, height }, firstHalfRow);
  const correlations = [];
  for (let halfRow = firstHalfRow; halfRow <= 2 * height - firstHalfRow; halfRow++) {
    let product = 0;
    let energy = ENERGY_FLOOR * width * height;
    // Rows next to the axis match in any smooth image, so they are skipped.
    for (let y = Math.max(0, halfRow - height); 2 * y + 2 < halfRow; y++) {
      const mirrorY = halfRow - 1 - y;
      energy += (rowEnergies[y] + rowEnergies[mirrorY]) / 2;
      product += products[y * height + mirrorY];
    }
    correlations.push({ position: halfRow / 2 / height, value: product / energy });
  }
  return correlations;
}

function interpolateCorrelation(correlations, position) {
  const [first, second] = correlations;
  const index = (position - first.position) / (second.position - first.position);
  const lower = Math.max(0, Math.min(correlations.length - 2, Math.floor(index)));
  const blend = Math.max(0, Math.min(1, index - lower));
  return correlations[lower].value * (1 - blend) + correlations[lower + 1].value * blend;
}

function normalizeGradient({ gradientX, gradientY }) {
  const { sqrt } = Math;
  const unitX = new Float32Array(gradientX.length);
  const unitY = new Float32Array(gradientX.length);
  for (let i = 0, count = unitX.length; i < count; i++) {
    const x = gradientX[i];
    const y = gradientY[i];
    const length = sqrt(x * x + y * y + GRADIENT_SOFTNESS * GRADIENT_SOFTNESS);
    unitX[i] = x / length;
    unitY[i] = y / length;
  }
  return { unitX, unitY };
}

function subtractColumnMeans(map, { width, height }) {
  const differences = new Float32Array(width * height);
  for (let x = 0, end = width * height; x < width; x++) {
    let sum = 0;
    for (let i = x; i < end; i += width) sum += map[i];
    for (let i = x; i < end; i += width) differences[i] = map[i] - sum / height;
  }
  return differences;
}

function scanAxes({ medium, coarse }, maps, isVertical) {
  // A vertical axis is a horizontal axis of the transposed image.
  const orientMap = (map, level) => (isVertical ? transposeMap(map, level) : map);
  const orientSize = ({ width, height }) =>
    isVertical ? { width: height, height: width } : { width, height };
  const margin = isVertical ? VERTICAL_AXIS_MARGIN : HORIZONTAL_AXIS_MARGIN;
  const [along, across] = isVertical ? [maps.unitY, maps.unitX] : [maps.unitX, maps.unitY];
  const gradients = correlateRows(
    [
      { map: orientMap(along, medium), sign: 1 },
      { map: orientMap(across, medium), sign: -1 },
    ],
    orientSize(medium),
    margin,
  );
  const slants = correlateRows(
    [{ map: orientMap(maps.slant, coarse), sign: -1 }],
    orientSize(coarse),
    margin,
  );
  const hues = correlateRows(
    [coarse.a, coarse.b].map((map) => ({
      map: subtractColumnMeans(orientMap(map, coarse), orientSize(coarse)),
      sign: 1,
    })),
    orientSize(coarse),
    margin,
  );
  const [gradientMean, slantMean] = [gradients, slants].map((list) =>
    computeMean(list.map(({ value }) => value)),
  );
  return gradients.map(({ position, value }) => ({
    position,
    gradientMatch: value,
    gradientPeak: value - gradientMean,
    slantMatch: interpolateCorrelation(slants, position),
    slantPeak: interpolateCorrelation(slants, position) - slantMean,
    hueMatch: interpolateCorrelation(hues, position),
  }));
}

/**
 * Returns `{ horizontalAxes, verticalAxes }`. Each axis has a `position` in 0-1 and the correlation
 * of the L* gradients, of the oblique edges (`slant`) and of a* and b* (`hue`) across it. A `Peak`
 * is the excess over the mean of all axes: stripes match about any axis, and so have no peak.
 */
export function findMirrorAxes(pyramid, mediumEdges, { rising, falling }) {
  const slant = blurMap(
    rising.map((value, i) => value - falling[i]),
    pyramid.coarse,
  );
  const maps = { ...normalizeGradient(mediumEdges.lightnessGradient), slant };
  return {
    horizontalAxes: scanAxes(pyramid, maps, false),
    verticalAxes: scanAxes(pyramid, maps, true),
  };
}
