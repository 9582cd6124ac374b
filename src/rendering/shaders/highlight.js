// Shaders that show where one palette color or band lies.
import { MAX_PALETTE_COLOR_COUNT } from '../../constants/limits';
import { LAB_SKSL } from './common';

/** A Lab color that is never the nearest, for the unused entries of `paletteLabs`. */
export const UNUSED_LAB = [1000, 0, 0];

/** White where the nearest palette color in Lab is `selectedIndex`, as k-means assigns pixels. */
export const PALETTE_MASK_SKSL = `
uniform shader source;
uniform float3 paletteLabs[${MAX_PALETTE_COLOR_COUNT}];
uniform float selectedIndex;
${LAB_SKSL}
half4 main(float2 position) {
  float3 lab = convertRgbToLab(source.eval(position).rgb);
  float nearestDistance = 1000;
  float nearestIndex = 0;
  for (int i = 0; i < ${MAX_PALETTE_COLOR_COUNT}; i++) {
    float deltaE = distance(lab, paletteLabs[i]);
    if (deltaE < nearestDistance) {
      nearestDistance = deltaE;
      nearestIndex = float(i);
    }
  }
  return half4(half3(nearestIndex == selectedIndex ? 1 : 0), 1);
}
`;

/** Keeps `view` where `mask` is white; elsewhere compresses it to the grays of `dimmedRange`. */
export const HIGHLIGHT_SKSL = `
uniform shader view;
uniform shader mask;
uniform float2 dimmedRange;
half4 main(float2 position) {
  float3 rgb = view.eval(position).rgb;
  float dimmedGray = mix(dimmedRange.x, dimmedRange.y, dot(rgb, float3(0.299, 0.587, 0.114)));
  return half4(mix(float3(dimmedGray), rgb, mask.eval(position).r), 1);
}
`;
