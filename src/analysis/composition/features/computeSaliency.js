// Estimates how much each pixel belongs to a subject rather than to the background.
import { computeMean } from '../math';
import { subtractRowMedians } from './maps';

// Light and shade vary within one surface more than hue does, so L* counts for less.
const LIGHTNESS_WEIGHT = 0.8;
const MARGIN_ROW_RADIUS = 4;
const GEODESIC_PASS_COUNT = 2;
const SALIENCY_EXPONENT = 0.42;

// Backgrounds run in horizontal bands (sky, horizon, ground), and a subject interrupts them.
function computeRowContrast(level) {
  const [lightness, a, b] = [level.lightness, level.a, level.b].map((map) =>
    subtractRowMedians(map, level),
  );
  return lightness.map((value, i) => Math.hypot(value, a[i], b[i]));
}

/** Returns the distance to the nearest color in the side margins, at about the same height. */
function computeMarginContrast({ width, height, lightness, a, b }) {
  const contrast = new Float32Array(width * height).fill(Infinity);
  for (let y = 0; y < height; y++) {
    const start = Math.max(0, y - MARGIN_ROW_RADIUS) * width;
    const end = Math.min(height, y + MARGIN_ROW_RADIUS + 1) * width;
    for (const x of [0, width - 1]) {
      const marginLightness = lightness[y * width + x];
      const marginA = a[y * width + x];
      const marginB = b[y * width + x];
      for (let i = start; i < end; i++) {
        const deltaLightness = lightness[i] - marginLightness;
        const deltaA = a[i] - marginA;
        const deltaB = b[i] - marginB;
        const squared = deltaLightness * deltaLightness + deltaA * deltaA + deltaB * deltaB;
        if (squared < contrast[i]) contrast[i] = squared;
      }
    }
  }
  return contrast.map(Math.sqrt);
}

/** Returns the color distance from each pixel to the one `offset` after it. */
function computeSteps({ lightness, a, b }, offset) {
  const pixelCount = lightness.length;
  const steps = new Float32Array(pixelCount);
  for (let i = 0, j = offset; j < pixelCount; i++, j++) {
    steps[i] = Math.hypot(lightness[i] - lightness[j], a[i] - a[j], b[i] - b[j]);
  }
  return steps;
}

function relaxDistances(distances, costs, offset) {
  const pixelCount = distances.length;
  for (let i = 0, j = offset; j < pixelCount; i++, j++) {
    const distance = distances[i] + costs[i];
    if (distance < distances[j]) distances[j] = distance;
  }
  for (let j = pixelCount - 1, i = j - offset; i >= 0; i--, j--) {
    const distance = distances[j] + costs[i];
    if (distance < distances[i]) distances[i] = distance;
  }
}

/**
 * Returns the color change along the cheapest path from the top or a side, after Wei et al.,
 * "Geodesic saliency using background priors", 2012. Subjects often touch the bottom.
 */
function computeEnclosure(level) {
  const { width, height } = level;
  const rowSteps = computeSteps(level, 1);
  const columnSteps = computeSteps(level, width);
  // Steps up to this size are texture or shading, and cost nothing.
  const freeStep = 0.5 + 0.4 * computeMean(columnSteps);
  const [rowCosts, columnCosts] = [rowSteps, columnSteps].map((steps) =>
    steps.map((step) => (step > freeStep ? step - freeStep : 0)),
  );
  const distances = new Float32Array(width * height).fill(Infinity).fill(0, 0, width);
  for (let y = 0; y < height; y++) distances[y * width] = distances[(y + 1) * width - 1] = 0;
  for (let pass = 0; pass < GEODESIC_PASS_COUNT; pass++) {
    relaxDistances(distances, rowCosts, 1);
    relaxDistances(distances, columnCosts, width);
  }
  return distances;
}

/**
 * Returns two maps of the level's size: `saliency`, with a mean of 1, and `marginContrast`, in ΔE,
 * which also covers a subject's plain interior. `detail` is the gradient magnitude.
 */
export function computeSaliency(level, detail) {
  const colors = { ...level, lightness: level.lightness.map((value) => value * LIGHTNESS_WEIGHT) };
  const marginContrast = computeMarginContrast(colors);
  const cues = [
    marginContrast,
    computeRowContrast(colors),
    computeEnclosure(colors),
    subtractRowMedians(detail, level).map((value) => (value > 0 ? value : 0)),
  ];
  // A product needs the cues to agree; the offset keeps one cue from vetoing the others.
  const product = new Float32Array(detail.length).fill(1);
  for (const cue of cues) {
    const offset = 0.3 * computeMean(cue) + 0.2;
    for (let i = 0, count = product.length; i < count; i++) product[i] *= cue[i] + offset;
  }
  const saliency = product.map((value) => value ** SALIENCY_EXPONENT);
  const mean = computeMean(saliency);
  return { saliency: saliency.map((value) => value / mean), marginContrast };
}
