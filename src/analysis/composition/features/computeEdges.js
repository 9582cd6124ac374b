// Finds the strength and direction of the edges in one level, from the color structure tensor.
import { averageWindows, blurMap, computeGradient, halveMap } from './maps';

// In ΔE per pixel. Weaker gradients are shading or compression noise.
const MAGNITUDE_FLOOR = 1.5;
const SURROUND_RADIUS = 3;
const SURROUND_WEIGHT = 0.4;

function computeStructureTensor(level) {
  const pixelCount = level.width * level.height;
  const energy = new Float32Array(pixelCount);
  const axial = new Float32Array(pixelCount);
  const oblique = new Float32Array(pixelCount);
  const gradients = [level.lightness, level.a, level.b].map((map) => computeGradient(map, level));
  const { gradientX: lightnessX, gradientY: lightnessY } = gradients[0];
  const { gradientX: aX, gradientY: aY } = gradients[1];
  const { gradientX: bX, gradientY: bY } = gradients[2];
  for (let i = 0; i < pixelCount; i++) {
    const lx = lightnessX[i];
    const ly = lightnessY[i];
    const ax = aX[i];
    const ay = aY[i];
    const bx = bX[i];
    const by = bY[i];
    const xx = lx * lx + ax * ax + bx * bx;
    const yy = ly * ly + ay * ay + by * by;
    energy[i] = xx + yy;
    axial[i] = yy - xx;
    oblique[i] = -2 * (lx * ly + ax * ay + bx * by);
  }
  return { energy, axial: blurMap(axial, level), oblique: blurMap(oblique, level), gradients };
}

/**
 * Returns maps of the level's size:
 * - `magnitude`: the color gradient, in ΔE per pixel.
 * - `weight`: 0-1, high where the gradient keeps one direction and stands out from its
 *   surroundings, so that a soft contour counts for more than busy texture.
 * - `directionX`, `directionY`: the unit vector along the edge, with `directionX` >= 0.
 * - `lightnessGradient`: `{ gradientX, gradientY }` of L* alone.
 */
export function computeEdges(level) {
  const { width, height } = level;
  const { sqrt } = Math;
  const { energy, axial, oblique, gradients } = computeStructureTensor(level);
  const smoothEnergy = blurMap(energy, level);
  const halfSize = { width: width / 2, height: height / 2 };
  const surround = averageWindows(halveMap(energy, level), halfSize, SURROUND_RADIUS);
  const [magnitude, weight, directionX, directionY] = [0, 1, 2, 3].map(
    () => new Float32Array(width * height),
  );
  const floorEnergy = MAGNITUDE_FLOOR * MAGNITUDE_FLOOR;
  for (let y = 0, i = 0; y < height; y++) {
    const surroundRow = (y >> 1) * halfSize.width;
    for (let x = 0; x < width; x++, i++) {
      const axialPart = axial[i];
      const obliquePart = oblique[i];
      const directed = sqrt(axialPart * axialPart + obliquePart * obliquePart) + 1e-9;
      const coherence = directed / (smoothEnergy[i] + 1e-6);
      const competing = surround[surroundRow + (x >> 1)] * SURROUND_WEIGHT + floorEnergy;
      magnitude[i] = sqrt(energy[i]);
      weight[i] = (coherence * coherence * directed) / (directed + competing);
      // The tensor holds twice the edge's angle; these are the half-angle formulas.
      const halfCosine = axialPart / (2 * directed);
      directionX[i] = sqrt(0.5 + halfCosine);
      directionY[i] = obliquePart < 0 ? -sqrt(0.5 - halfCosine) : sqrt(0.5 - halfCosine);
    }
  }
  return {
    width,
    height,
    magnitude,
    weight,
    directionX,
    directionY,
    lightnessGradient: gradients[0],
  };
}

const MIN_RIDGE_WEIGHT = 0.1;
const SINE_OF_22_5_DEGREES = 0.3827;

/** Thins the edges by non-maximum suppression and returns the indices of the remaining pixels. */
export function findRidgePixels({ width, height, magnitude, weight, directionX, directionY }) {
  const indices = [];
  for (let y = 1; y < height - 1; y++) {
    for (let i = y * width + 1, end = i + width - 2; i < end; i++) {
      if (weight[i] < MIN_RIDGE_WEIGHT) continue;
      let across = directionX[i] > SINE_OF_22_5_DEGREES ? width : 0;
      const sine = directionY[i];
      if (sine > SINE_OF_22_5_DEGREES) across -= 1;
      else if (sine < -SINE_OF_22_5_DEGREES) across += 1;
      const value = magnitude[i];
      // One comparison is strict, or an edge exactly between two pixels would count twice.
      if (value >= magnitude[i + across] && value > magnitude[i - across]) indices.push(i);
    }
  }
  return indices;
}
