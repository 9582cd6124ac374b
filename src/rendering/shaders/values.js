// The shaders of Values mode.
import { MAX_VALUE_STEPS } from '../../constants/limits';
import { LAB_SKSL } from './common';

export const GRAYSCALE_SKSL = `
uniform shader source;
${LAB_SKSL}
half4 main(float2 position) {
  float luminance = getLuminance(linearizeRgb(source.eval(position).rgb));
  float gray = luminance > 0.0031308 ? 1.055 * pow(luminance, 1.0 / 2.4) - 0.055 : 12.92 * luminance;
  return half4(half3(gray), 1);
}
`;

/** A threshold that no L* reaches, for the unused entries of `thresholds`. */
export const UNUSED_THRESHOLD = 1000;

export const BANDS_SKSL = `
uniform shader source;
uniform float thresholds[${MAX_VALUE_STEPS - 1}];
uniform float3 bandColors[${MAX_VALUE_STEPS}];
${LAB_SKSL}
half4 main(float2 position) {
  float lightness = convertRgbToLightness(source.eval(position).rgb);
  float3 color = bandColors[0];
  for (int i = 0; i < ${MAX_VALUE_STEPS - 1}; i++) {
    color = lightness >= thresholds[i] ? bandColors[i + 1] : color;
  }
  return half4(color, 1);
}
`;
