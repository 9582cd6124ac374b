// Reads the two small inputs of the analysis from a working copy.
import { GRID_EDGE, MAX_SAMPLE_PIXEL_COUNT } from '../constants/limits';
import { downscaleImage } from './downscaleImage';
import { readPixels } from './pixels';
import { getImageSize, limitLongEdge } from './sizes';
import { withDisposal } from './withDisposal';

// Park and Miller's minimal standard generator; its products are exact in a double.
const RANDOM_MULTIPLIER = 48271;
const RANDOM_MODULUS = 2 ** 31 - 1;

/**
 * Takes one pixel from each of `MAX_SAMPLE_PIXEL_COUNT` equal runs of `pixels`. The position in the
 * run is pseudorandom, with a fixed seed, because a constant stride aliases with stripes or weave.
 */
function selectSample(pixels) {
  const pixelCount = pixels.length / 4;
  if (pixelCount <= MAX_SAMPLE_PIXEL_COUNT) return pixels;

  const source = new Uint32Array(pixels.buffer, pixels.byteOffset, pixelCount);
  const sample = new Uint32Array(MAX_SAMPLE_PIXEL_COUNT);
  const runLength = pixelCount / sample.length;
  let randomState = 1;
  for (let i = 0; i < sample.length; i++) {
    randomState = (randomState * RANDOM_MULTIPLIER) % RANDOM_MODULUS;
    sample[i] = source[Math.floor((i + randomState / RANDOM_MODULUS) * runLength)];
  }
  return new Uint8Array(sample.buffer);
}

function readGrid(renderer, image) {
  const size = limitLongEdge(getImageSize(image), GRID_EDGE);
  return withDisposal((track) => ({
    ...size,
    pixels: readPixels(renderer, track(downscaleImage(renderer, image, size)), size),
  }));
}

/**
 * Returns `{ samplePixels, grid }` for `analyzeImage`: the RGBA bytes of a deterministic sample of
 * unaveraged pixels, and an area-averaged `{ width, height, pixels }` of at most `GRID_EDGE`.
 */
export function readAnalysisInput(renderer, image) {
  return {
    samplePixels: selectSample(readPixels(renderer, image, getImageSize(image))),
    grid: readGrid(renderer, image),
  };
}
