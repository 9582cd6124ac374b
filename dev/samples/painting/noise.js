// Deterministic random numbers, noise and interpolation.
import { lerp } from 'culori/fn';

function hashIntegers(x, y) {
  let hash = Math.imul(x, 374761393) + Math.imul(y, 668265263);
  hash = Math.imul(hash ^ (hash >>> 13), 1274126177);
  return ((hash ^ (hash >>> 16)) >>> 0) / 2 ** 32;
}

/** Returns `getRandom(min = 0, max = 1)`. */
export function createRandom(seed) {
  let index = 0;
  return (min = 0, max = 1) => lerp(min, max, hashIntegers(index++, seed));
}

export function mixVectors(first, second, fraction) {
  return first.map((value, index) => lerp(value, second[index], fraction));
}

/** Rises smoothly from 0 at `start` to 1 at `end`. */
export function smoothStep(start, end, value) {
  const fraction = Math.min(1, Math.max(0, (value - start) / (end - start)));
  return fraction * fraction * (3 - 2 * fraction);
}

/** Value noise from 0 to 1, with features about one unit apart. */
export function sampleNoise(x, y) {
  const [column, row] = [Math.floor(x), Math.floor(y)];
  const fractionX = smoothStep(0, 1, x - column);
  return lerp(
    lerp(hashIntegers(column, row), hashIntegers(column + 1, row), fractionX),
    lerp(hashIntegers(column, row + 1), hashIntegers(column + 1, row + 1), fractionX),
    smoothStep(0, 1, y - row),
  );
}

/** Five octaves of `sampleNoise`, from 0 to 1. */
export function sampleFractalNoise(x, y) {
  let sum = 0;
  for (let frequency = 1; frequency <= 16; frequency *= 2) {
    sum += sampleNoise(x * frequency + 7 * frequency, y * frequency) / frequency;
  }
  return sum / 1.9375;
}
