// Tests the title and the sentence of the harmony card.
import * as fc from 'fast-check';

import {
  createFlatSample,
  createPalette,
  PROPERTY_OPTIONS,
  rgbArbitrary,
} from '../../tests/support/pixelSamples';
import { convertRgbToHex } from '../color/conversions';
import { describeHarmony } from './describeHarmony';
import { analyzeHarmony } from './harmony/analyzeHarmony';
import { buildColorCloud } from './harmony/buildColorCloud';
import { binColors } from './palette/binColors';

function describeColors(weightsByHex, colorCloud = []) {
  const palette = createPalette(weightsByHex);
  return describeHarmony({ palette, colorCloud, ...analyzeHarmony(palette) });
}

test.each([
  [{ '#202020': 0.5, '#E0E0E0': 0.5 }, 'Its main colors are all neutral, so value does the work.'],
  [{ '#808080': 0.95, '#D82020': 0.05 }, 'Red is the only hue among its main colors.'],
  [{ '#5E4228': 0.6, '#E0CBAA': 0.4 }, 'Brown and cream are variations on one hue.'],
  [{ '#2E9D32': 0.3, '#1F5FBF': 0.7 }, 'Blue leads, with green on the same side of the wheel.'],
  [
    { '#F08020': 0.8, '#1F5FBF': 0.2 },
    'Orange leads. A smaller blue answers it from across the wheel.',
  ],
  [
    { '#C62828': 0.55, '#2E7D32': 0.45 },
    'Red and green cover similar areas, and meet from across the wheel.',
  ],
  [
    { '#D82020': 0.4, '#8FC030': 0.3, '#159A8A': 0.3 },
    'Red stands against yellow-green and blue-green, which lie on either side of its opposite.',
  ],
  [
    { '#D82020': 0.34, '#F5E020': 0.33, '#1F4FBF': 0.33 },
    'Red, yellow and blue divide the wheel roughly into thirds.',
  ],
  [
    { '#D82020': 0.25, '#F08820': 0.25, '#2E9D32': 0.25, '#1F55BF': 0.25 },
    'Two pairs face each other across the wheel: red with green, and orange with blue.',
  ],
])('describes %j', (weightsByHex, expectedSentence) => {
  expect(describeColors(weightsByHex).sentence).toBe(expectedSentence);
});

test('the larger area leads, even when the smaller one is more vivid', () => {
  expect(describeColors({ '#6F8499': 0.75, '#FF7A00': 0.25 }).sentence).toMatch(/^Blue leads/);
});

test('a strong fit is titled with its type', () => {
  expect(describeColors({ '#FF0000': 0.5, '#00FF00': 0.5 }).title).toBe('Complementary');
});

test('a weak fit is worded as weak, and its hues are not called opposite', () => {
  expect(describeColors({ '#1F4FBF': 0.7, '#F5E020': 0.3 })).toEqual({
    title: 'Closest to complementary',
    sentence: 'Blue leads. A smaller yellow answers it from partway around the wheel.',
  });
});

test('mentions a hue of the image that the palette is too short to hold', () => {
  const colorCloud = buildColorCloud(binColors(createFlatSample({ '#5E4228': 98, '#1F5FBF': 2 })));
  expect(describeColors({ '#5E4228': 1 }, colorCloud).sentence).toBe(
    'Brown is the only hue among its main colors. There is also some blue.',
  );
});

test('any palette gets complete sentences', () => {
  const weightsArbitrary = fc.dictionary(
    rgbArbitrary.map(convertRgbToHex),
    fc.double({ min: 0.02, max: 1, noNaN: true }),
    { minKeys: 1, maxKeys: 6 },
  );
  fc.assert(
    fc.property(weightsArbitrary, (weightsByHex) => {
      const { sentence } = describeColors(weightsByHex);
      expect(sentence).toMatch(/^[A-Z][A-Za-z ,.:-]+\.$/);
      expect(sentence).not.toMatch(/undefined| {2}|^\S+ (lie|divide|are) /);
    }),
    { ...PROPERTY_OPTIONS, numRuns: 500 },
  );
});
