// Synthetic RGBA pixel samples for the tests of the color analysis.
import * as fc from 'fast-check';

import { convertHexToLab, convertHexToRgb } from '../../src/color/conversions';

export const PROPERTY_OPTIONS = { seed: 20240611, numRuns: 100 };

export const rgbArbitrary = fc.tuple(fc.nat(255), fc.nat(255), fc.nat(255));

export const createSample = (rgbs) => Uint8Array.from(rgbs.flatMap((rgb) => [...rgb, 255]));

/** `pixelCountsByHex` is, for example, `{ '#FF0000': 30, '#00FF00': 70 }`. */
export const createFlatSample = (pixelCountsByHex) =>
  createSample(
    Object.entries(pixelCountsByHex).flatMap(([hex, pixelCount]) =>
      new Array(pixelCount).fill(convertHexToRgb(hex)),
    ),
  );

/** `getRgb` receives each pixel's position in [0, 1). */
export const createGradientSample = (pixelCount, getRgb) =>
  createSample(
    Array.from({ length: pixelCount }, (_, i) => getRgb(i / pixelCount).map(Math.round)),
  );

/** `weightsByHex` is, for example, `{ '#FF0000': 0.3, '#00FF00': 0.7 }`. */
export const createPalette = (weightsByHex) =>
  Object.entries(weightsByHex).map(([hex, weight]) => ({ hex, lab: convertHexToLab(hex), weight }));
