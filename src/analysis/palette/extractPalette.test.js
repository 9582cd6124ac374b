// Tests the palette of synthetic samples with known colors and counts.
import * as fc from 'fast-check';

import {
  findReferencePalette,
  listDistinctColors,
  measurePaletteError,
} from '../../../scripts/benchmark/paletteError';
import {
  createFlatSample,
  createGradientSample,
  createSample,
  PROPERTY_OPTIONS,
  rgbArbitrary,
} from '../../../tests/support/pixelSamples';
import { convertHexToRgb, convertRgbToHex } from '../../color/conversions';
import { binColors } from './binColors';
import { extractPalette } from './extractPalette';

const findPalette = (sample) => extractPalette(binColors(sample));
const listHexes = (sample) => findPalette(sample).map(({ hex }) => hex);
const listWeights = (sample) => findPalette(sample).map(({ hex, weight }) => [hex, weight]);

const SMOOTH_SAMPLE = createGradientSample(1500, (x) => [
  255 * x,
  128 + 100 * Math.sin(9 * x),
  120 + 90 * Math.cos(14 * x),
]);

test('returns up to six flat colors exactly, heaviest first', () => {
  const hexesArbitrary = fc.uniqueArray(rgbArbitrary.map(convertRgbToHex), {
    minLength: 1,
    maxLength: 6,
  });
  fc.assert(
    fc.property(hexesArbitrary, (hexes) => {
      const sample = createFlatSample(Object.fromEntries(hexes.map((hex, i) => [hex, 20 - i])));
      expect(listHexes(sample)).toEqual(hexes);
    }),
    PROPERTY_OPTIONS,
  );
});

test('keeps two flat colors that share a 4-bit bin', () => {
  expect(listWeights(createFlatSample({ '#818181': 60, '#8E8E8E': 40 }))).toEqual([
    ['#818181', 0.6],
    ['#8E8E8E', 0.4],
  ]);
});

test('reports red beside yellow, blended along their edge, without an orange', () => {
  const sample = createGradientSample(8000, (x) => [
    255,
    Math.min(255, Math.max(0, 25500 * (x - 0.6))),
    0,
  ]);
  expect(listHexes(sample)).toEqual(['#FF0000', '#FFFF00']);
});

test('keeps six flat colors exact when blended edge pixels join their clusters', () => {
  const hexes = ['#FF0000', '#00FF00', '#0000FF', '#FFFF00', '#FFFFFF', '#000000'];
  const rgbs = hexes.flatMap((hex, i) => new Array(500 - i * 10).fill(convertHexToRgb(hex)));
  const edgeRgbs = [
    [100, 155, 0],
    [0, 155, 100],
    [100, 100, 155],
    [155, 155, 155],
  ];
  expect(listHexes(createSample([...rgbs, ...edgeRgbs]))).toEqual(hexes);
});

test('merges a color under 2% into its nearest, and keeps one of exactly 2%', () => {
  const sample = createFlatSample({ '#FFFF00': 60, '#000080': 37, '#FF8000': 1, '#00C0C0': 2 });
  expect(listWeights(sample)).toEqual([
    ['#FFFF00', 0.61],
    ['#000080', 0.37],
    ['#00C0C0', 0.02],
  ]);
});

test('gives the same palette for the same pixels, at any byte offset', () => {
  const unalignedSample = Uint8Array.from([0, ...SMOOTH_SAMPLE]).subarray(1);
  expect(findPalette(unalignedSample)).toEqual(findPalette(SMOOTH_SAMPLE));
});

test('ignores alpha', () => {
  expect(listWeights(Uint8Array.of(10, 20, 30, 255, 10, 20, 30, 0))).toEqual([['#0A141E', 1]]);
});

test('is within 3% of the error of best-of-30 k-means++ on noisy color masses', () => {
  const massRgbs = ['#261F15', '#5E5139', '#A98D65', '#E1C7AB', '#3C4B58', '#90A1AC'].map(
    convertHexToRgb,
  );
  const sample = createSample(
    Array.from({ length: 900 }, (_, i) =>
      massRgbs[i % 6].map((channel, index) =>
        Math.round(channel + 9 * Math.sin(i * (index + 1.7))),
      ),
    ),
  );
  const colors = listDistinctColors(sample);
  const referenceError = measurePaletteError(colors, findReferencePalette(colors));
  expect(measurePaletteError(colors, listHexes(sample))).toBeLessThan(1.03 * referenceError);
});
