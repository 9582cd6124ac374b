// Tests the histogram, thresholds and bands together, against the pixels that they summarize.
import * as fc from 'fast-check';

import {
  createFlatSample,
  createGradientSample,
  createSample,
  PROPERTY_OPTIONS,
  rgbArbitrary,
} from '../../../tests/support/pixelSamples';
import { convertPixelsToLab } from '../../color/convertPixelsToLab';
import { THRESHOLD_METHODS } from '../../constants/identifiers';
import { sumValues } from '../arithmetic';
import { analyzeValues } from './analyzeValues';
import { findThresholds, getHistogramBars, measureBands } from './index';

const STEP_COUNTS = [2, 3, 4, 5, 6, 7, 8, 9];

function analyzeSample(rgbaBytes) {
  const { lightness } = convertPixelsToLab(rgbaBytes);
  return { lightnesses: [...lightness], ...analyzeValues(rgbaBytes, lightness) };
}

function findBands(rgbaBytes, stepCount, method) {
  const { lightnessHistogram } = analyzeSample(rgbaBytes);
  return measureBands(lightnessHistogram, findThresholds(lightnessHistogram, stepCount, method));
}

/** Divides `lightnesses` as the shader does. */
function groupByThresholds(lightnesses, thresholds) {
  const groups = [[], ...thresholds.map(() => [])];
  for (const lightness of lightnesses) {
    groups[thresholds.filter((threshold) => lightness >= threshold).length].push(lightness);
  }
  return groups;
}

function sumSquaredDeviations(lightnesses, thresholds) {
  return sumValues(
    groupByThresholds(lightnesses, thresholds).flatMap((group) => {
      const mean = sumValues(group) / group.length;
      return group.map((lightness) => (lightness - mean) ** 2);
    }),
  );
}

function listCombinations(items, count) {
  if (count === 0) return [[]];
  return items.flatMap((item, index) =>
    listCombinations(items.slice(index + 1), count - 1).map((rest) => [item, ...rest]),
  );
}

describe.each([
  ['a gray ramp', createGradientSample(4000, (x) => [255 * x, 255 * x, 255 * x])],
  [
    'a low-key ramp with a highlight',
    createGradientSample(4000, (x) =>
      x < 0.99 ? [9 + 31 * x, 6 + 23 * x, 17 * x] : [250, 240, 230],
    ),
  ],
  [
    'a high-key ramp',
    createGradientSample(4000, (x) => [224 + 31 * x, 220 + 29 * x, 210 + 40 * x]),
  ],
])('equal areas of %s', (_, sample) => {
  const { lightnesses, lightnessHistogram } = analyzeSample(sample);

  test.each(STEP_COUNTS)('%d bands each cover 1/N, as reported', (stepCount) => {
    const thresholds = findThresholds(lightnessHistogram, stepCount, 'equalAreas');
    const bands = measureBands(lightnessHistogram, thresholds);
    expect(bands).toHaveLength(stepCount);
    groupByThresholds(lightnesses, thresholds).forEach((group, index) => {
      expect(Math.abs(group.length / lightnesses.length - 1 / stepCount)).toBeLessThan(0.02);
      expect(bands[index].areaFraction).toBeCloseTo(group.length / lightnesses.length, 2);
      expect(bands[index].meanLightness).toBeCloseTo(sumValues(group) / group.length, 1);
    });
  });
});

describe.each(THRESHOLD_METHODS)('the method %s', (method) => {
  test('shows three flat tones exactly, however unequal their areas', () => {
    const bands = findBands(
      createFlatSample({ '#202020': 90, '#808080': 7, '#818181': 3 }),
      3,
      method,
    );
    expect(bands.map(({ grayHex, areaFraction }) => [grayHex, areaFraction])).toEqual([
      ['#202020', 0.9],
      ['#808080', 0.07],
      ['#818181', 0.03],
    ]);
  });

  test('shows fewer bands for fewer tones', () => {
    const bands = findBands(createFlatSample({ '#1F4FBF': 5, '#F5E020': 5 }), 9, method);
    expect(bands.map(({ tintHex }) => tintHex)).toEqual(['#1F4FBF', '#F5E020']);
  });

  test('puts a threshold midway between two tones', () => {
    const { lightnessHistogram } = analyzeSample(createFlatSample({ '#000000': 1, '#FFFFFF': 9 }));
    expect(findThresholds(lightnessHistogram, 2, method)).toEqual([50]);
  });

  test('keeps two hues of equal L* in one band', () => {
    const bands = findBands(
      createFlatSample({ '#000000': 10, '#777777': 45, '#EF001E': 45 }),
      3,
      method,
    );
    expect(bands.map(({ areaFraction }) => areaFraction)).toEqual([0.1, 0.9]);
  });

  test('gives ascending thresholds and non-empty bands for any sample', () => {
    const rgbsArbitrary = fc.array(rgbArbitrary, { minLength: 1, maxLength: 400, size: 'max' });
    fc.assert(
      fc.property(rgbsArbitrary, fc.constantFrom(...STEP_COUNTS), (rgbs, stepCount) => {
        const { lightnessHistogram } = analyzeSample(createSample(rgbs));
        const thresholds = findThresholds(lightnessHistogram, stepCount, method);
        const fractions = measureBands(lightnessHistogram, thresholds).map(
          (band) => band.areaFraction,
        );
        expect(thresholds).toEqual(
          [...new Set(thresholds)].sort((first, second) => first - second),
        );
        expect(Math.min(...fractions)).toBeGreaterThan(0);
        expect(sumValues(fractions)).toBeCloseTo(1, 9);
      }),
      PROPERTY_OPTIONS,
    );
  });
});

test.each(STEP_COUNTS)('%d natural bands have the variance that brute force finds', (stepCount) => {
  const tonesArbitrary = fc.uniqueArray(fc.tuple(fc.nat(255), fc.integer({ min: 1, max: 8 })), {
    minLength: 11,
    maxLength: 11,
    selector: ([gray]) => gray,
  });
  fc.assert(
    fc.property(tonesArbitrary, (tones) => {
      const rgbs = tones.flatMap(([gray, count]) => new Array(count).fill([gray, gray, gray]));
      const { lightnesses, lightnessHistogram } = analyzeSample(createSample(rgbs));
      const candidates = [...new Set(lightnesses)].sort((first, second) => first - second).slice(1);
      const minimum = Math.min(
        ...listCombinations(candidates, stepCount - 1).map((thresholds) =>
          sumSquaredDeviations(lightnesses, thresholds),
        ),
      );
      const thresholds = findThresholds(lightnessHistogram, stepCount, 'natural');
      expect(sumSquaredDeviations(lightnesses, thresholds)).toBeCloseTo(minimum, 6);
    }),
    { ...PROPERTY_OPTIONS, numRuns: 8 },
  );
});

test('natural bands keep a small light figure apart from a dark ground, and equal areas do not', () => {
  const sample = createGradientSample(2000, (x) => new Array(3).fill(x < 0.95 ? 10 + 70 * x : 200));
  expect(findBands(sample, 3, 'natural')[2].grayHex).toBe('#C8C8C8');
  expect(findBands(sample, 3, 'equalAreas')[2].meanLightness).toBeLessThan(40);
});

test('a band without pixels has no area and the gray of the middle of its range', () => {
  const { lightnessHistogram } = analyzeSample(createFlatSample({ '#000000': 1, '#FFFFFF': 1 }));
  expect(measureBands(lightnessHistogram, [40, 60])[1]).toEqual({
    meanLightness: 50,
    areaFraction: 0,
    meanRgb: [119, 119, 119],
    grayHex: '#777777',
    tintHex: '#777777',
  });
});

test('black and white fill the first and last histogram bars', () => {
  const { lightnessHistogram } = analyzeSample(createFlatSample({ '#000000': 1, '#FFFFFF': 3 }));
  const expectedBars = [0.25, 0, 0, 0.75].map((fraction) => expect.closeTo(fraction, 9));
  expect(getHistogramBars(lightnessHistogram, 4)).toEqual(expectedBars);
});

test.each([
  ['#303030', 'low'],
  ['#777777', 'middle'],
  ['#C8C8C8', 'high'],
])('an image of %s is in a %s key', (hex, expectedKey) => {
  expect(analyzeSample(createFlatSample({ [hex]: 4 })).valueKey).toBe(expectedKey);
});
