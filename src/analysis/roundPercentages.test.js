// Tests the rounding of displayed percentages.
import * as fc from 'fast-check';

import { PROPERTY_OPTIONS } from '../../tests/support/pixelSamples';
import { sumValues } from './arithmetic';
import { roundPercentages } from './roundPercentages';

test('gives the remaining points to the largest remainders', () => {
  expect(roundPercentages([0.604, 0.127, 0.269])).toEqual([60, 13, 27]);
});

test('keeps an empty share at 0', () => {
  expect(roundPercentages([1 / 3, 0, 2 / 3])).toEqual([33, 0, 67]);
  expect(roundPercentages([0, 0])).toEqual([0, 0]);
});

test('sums to 100, each within one point of its share', () => {
  const countsArbitrary = fc.array(fc.integer({ min: 1, max: 1000 }), { minLength: 1 });
  fc.assert(
    fc.property(countsArbitrary, (counts) => {
      const fractions = counts.map((count) => count / sumValues(counts));
      const percentages = roundPercentages(fractions);
      expect(sumValues(percentages)).toBe(100);
      fractions.forEach((fraction, i) =>
        expect(Math.abs(percentages[i] - 100 * fraction)).toBeLessThan(1),
      );
    }),
    PROPERTY_OPTIONS,
  );
});
