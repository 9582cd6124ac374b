// SkSL functions that the shaders share. All color math is `float`: `half` is 16-bit on phones.
import { convertHexToRgb } from '../../color/conversions';

/** sRGB to CIELAB with the D65 white point (IEC 61966-2-1; CIE 15:2004, section 8.2.1). */
export const LAB_SKSL = `
float3 linearizeRgb(float3 rgb) {
  return mix(rgb / 12.92, pow((rgb + 0.055) / 1.055, float3(2.4)), step(0.04045, rgb));
}

float compressRatio(float ratio) {
  return ratio > 216.0 / 24389.0 ? pow(ratio, 1.0 / 3.0) : (24389.0 / 27.0 * ratio + 16.0) / 116.0;
}

float getLuminance(float3 linearRgb) {
  return dot(linearRgb, float3(0.2126390, 0.7151687, 0.0721923));
}

float convertRgbToLightness(float3 rgb) {
  return 116.0 * compressRatio(getLuminance(linearizeRgb(rgb))) - 16.0;
}

float3 convertRgbToLab(float3 rgb) {
  float3 linearRgb = linearizeRgb(rgb);
  // The X and Z rows of the sRGB matrix, divided by the white point's X and Z.
  float x = compressRatio(dot(linearRgb, float3(0.4338873, 0.3762240, 0.1898887)));
  float y = compressRatio(getLuminance(linearRgb));
  float z = compressRatio(dot(linearRgb, float3(0.0177500, 0.1094476, 0.8728024)));
  return float3(116.0 * y - 16.0, 500.0 * (x - y), 200.0 * (y - z));
}
`;

/** Formats a number as an SkSL float literal. */
export function formatFloat(value) {
  return value.toFixed(6);
}

/** Formats "#RRGGBB" as an SkSL float3 literal. */
export function formatColor(hex) {
  return `float3(${convertHexToUnitRgb(hex).map(formatFloat).join(', ')})`;
}

/** Returns `[r, g, b]` from 0 to 1, as a float3 uniform takes a color. */
export function convertHexToUnitRgb(hex) {
  return convertHexToRgb(hex).map((channel) => channel / 255);
}

/** Extends `values` with `filler` to the fixed `length` of a uniform array. */
export function padUniformArray(values, length, filler) {
  return Array.from({ length }, (_, i) => values[i] ?? filler);
}
