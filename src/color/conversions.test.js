// Holds the single conversions and the pixel loop to the ColorChecker and to each other.
import * as fc from 'fast-check';

import { createSample, PROPERTY_OPTIONS, rgbArbitrary } from '../../tests/support/pixelSamples';
import { readColorFixture } from '../../tests/support/readColorFixture';
import {
  convertHexToLab,
  convertHexToRgb,
  convertLabToHex,
  convertLabToRgb,
  convertRgbToLab,
} from './conversions';
import { convertPixelsToLab } from './convertPixelsToLab';

const PATCHES = readColorFixture('colorChecker.csv');

const calculateDistance = (firstLab, secondLab) =>
  Math.hypot(...firstLab.map((channel, index) => channel - secondLab[index]));

test.each(PATCHES)('converts the ColorChecker patch $name to CIELAB D65', ({ hex, L, a, b }) => {
  expect(calculateDistance(convertHexToLab(hex), [L, a, b])).toBeLessThan(0.002);
});

test('converts any sRGB color to CIELAB and back unchanged', () => {
  fc.assert(
    fc.property(rgbArbitrary, (rgb) => {
      expect(convertLabToRgb(convertRgbToLab(rgb))).toEqual(rgb);
    }),
    PROPERTY_OPTIONS,
  );
});

test('clamps a color outside sRGB, and formats it in upper case', () => {
  expect(convertLabToHex([53, 110, 95])).toBe('#FF0000');
});

test('rejects an invalid hex color', () => {
  expect(() => convertHexToRgb('#12345')).toThrow('"#12345"');
});

test('converts pixels to within 0.001 ΔE76 of culori across the sRGB cube', () => {
  const levels = [0, 1, 5, 10, 11, 23, 24, 50, 90, 128, 170, 210, 254, 255];
  const rgbs = levels.flatMap((r) => levels.flatMap((g) => levels.map((b) => [r, g, b])));
  const { lightness, a, b } = convertPixelsToLab(createSample(rgbs));
  const distances = rgbs.map((rgb, i) =>
    calculateDistance([lightness[i], a[i], b[i]], convertRgbToLab(rgb)),
  );
  expect(Math.max(...distances)).toBeLessThan(0.001);
});
