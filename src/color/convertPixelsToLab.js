// Converts many sRGB pixels to CIELAB D65, without allocating an object for each.
// Formulas: https://www.w3.org/TR/css-color-4/#color-conversion-code
import { convertRgbToLrgb } from 'culori/fn';

import { createRgbColor } from './conversions';

const LINEAR_BY_BYTE = Array.from(
  { length: 256 },
  (_, byte) => convertRgbToLrgb(createRgbColor([byte, 0, 0])).r,
);

// At and below LINEAR_LIMIT, CIELAB replaces the cube root with a straight line.
const LINEAR_LIMIT = 216 / 24389;
const LINEAR_SLOPE = 841 / 108;
const LINEAR_OFFSET = 4 / 29;

/** Returns one Float32Array for each channel. The alpha bytes of `rgbaBytes` are ignored. */
export function convertPixelsToLab(rgbaBytes) {
  const pixelCount = rgbaBytes.length / 4;
  const lightness = new Float32Array(pixelCount);
  const a = new Float32Array(pixelCount);
  const b = new Float32Array(pixelCount);
  const { cbrt } = Math;

  for (let i = 0; i < pixelCount; i++) {
    const red = LINEAR_BY_BYTE[rgbaBytes[4 * i]];
    const green = LINEAR_BY_BYTE[rgbaBytes[4 * i + 1]];
    const blue = LINEAR_BY_BYTE[rgbaBytes[4 * i + 2]];

    // The sRGB-to-XYZ matrix, with each row divided by the D65 white point.
    const x = 0.43388735 * red + 0.37622401 * green + 0.18988864 * blue;
    const y = 0.21263901 * red + 0.71516868 * green + 0.07219231 * blue;
    const z = 0.01775004 * red + 0.10944762 * green + 0.87280234 * blue;

    const compressedX = x > LINEAR_LIMIT ? cbrt(x) : LINEAR_SLOPE * x + LINEAR_OFFSET;
    const compressedY = y > LINEAR_LIMIT ? cbrt(y) : LINEAR_SLOPE * y + LINEAR_OFFSET;
    const compressedZ = z > LINEAR_LIMIT ? cbrt(z) : LINEAR_SLOPE * z + LINEAR_OFFSET;

    lightness[i] = 116 * compressedY - 16;
    a[i] = 500 * (compressedX - compressedY);
    b[i] = 200 * (compressedY - compressedZ);
  }
  return { lightness, a, b };
}
