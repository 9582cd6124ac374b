// Tests the pigment table and the search in it.
import * as fc from 'fast-check';

import { PROPERTY_OPTIONS, rgbArbitrary } from '../../tests/support/pixelSamples';
import PIGMENTS from '../content/pigments.json';
import { calculateDeltaE } from './calculateDeltaE';
import { convertHexToLab, convertRgbToLab } from './conversions';
import { describePigmentMatch, findNearestPigment, getPigment } from './pigments';

test('the table has at least 80 pigments, each with its own id', () => {
  expect(PIGMENTS.length).toBeGreaterThanOrEqual(80);
  expect(new Set(PIGMENTS.map(({ id }) => id)).size).toBe(PIGMENTS.length);
});

test('every colorIndex is one Colour Index code or "Mixture"', () => {
  const pattern = /^([PN](Bk|Br|[BGORVWY])\d+(:\d)?|CI \d{5}|Mixture)$/;
  expect(PIGMENTS.filter(({ colorIndex }) => !pattern.test(colorIndex))).toEqual([]);
});

test('returns a pigment by id', () => {
  expect(getPigment('mars-black')).toMatchObject({ name: 'Mars Black', colorIndex: 'PBk11' });
});

test('rejects an unknown id', () => {
  expect(() => getPigment('unknown')).toThrow('"unknown"');
});

test('finds the same difference as an exhaustive search', () => {
  fc.assert(
    fc.property(rgbArbitrary.map(convertRgbToLab), (lab) => {
      const { pigmentId, deltaE } = findNearestPigment(lab);
      expect(deltaE).toBe(
        Math.min(...PIGMENTS.map((pigment) => calculateDeltaE(lab, pigment.lab))),
      );
      expect(deltaE).toBe(calculateDeltaE(lab, getPigment(pigmentId).lab));
    }),
    PROPERTY_OPTIONS,
  );
});

test('matches a sky blue to a blue, not to a white', () => {
  expect(findNearestPigment(convertHexToLab('#87CEEB')).pigmentId).toContain('blue');
});

test.each([
  [4, 'close match'],
  [8, 'near match'],
  [8.01, 'loose match'],
])('words a difference of %d as "%s"', (deltaE, expectedText) => {
  expect(describePigmentMatch(deltaE)).toBe(expectedText);
});
