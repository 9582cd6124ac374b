// The warm and cool overlays of Temperature mode.
import { colors } from '../../constants/theme';
import {
  COOL_HUE_END,
  COOL_HUE_START,
  NEUTRAL_CHROMA,
  TEMPERATURE_OVERLAY_OPACITY,
  WARM_HUE_END,
  WARM_HUE_START,
  WARMTH_AXIS_HUE,
} from '../../constants/thresholds';
import { formatColor, formatFloat, LAB_SKSL } from './common';

const OVERLAY_SKSL = `
half4 blendOverlay(float3 rgb, bool isWarm, bool isCool) {
  float3 overlay = isWarm ? ${formatColor(colors.warm)} : ${formatColor(colors.cool)};
  return half4(mix(rgb, overlay, isWarm || isCool ? ${formatFloat(TEMPERATURE_OVERLAY_OPACITY)} : 0.0), 1);
}
`;

export const HUE_TEMPERATURE_SKSL = `
uniform shader source;
${LAB_SKSL}
${OVERLAY_SKSL}
half4 main(float2 position) {
  float3 rgb = source.eval(position).rgb;
  float3 lab = convertRgbToLab(rgb);
  if (length(lab.yz) < ${formatFloat(NEUTRAL_CHROMA)}) return half4(rgb, 1);
  float hue = mod(degrees(atan(lab.z, lab.y)), 360.0);
  return blendOverlay(
    rgb,
    hue > ${formatFloat(WARM_HUE_START)} || hue <= ${formatFloat(WARM_HUE_END)},
    hue >= ${formatFloat(COOL_HUE_START)} && hue <= ${formatFloat(COOL_HUE_END)}
  );
}
`;

export const RELATIVE_TEMPERATURE_SKSL = `
uniform shader source;
uniform float meanWarmth;
uniform float neutralMargin;
${LAB_SKSL}
${OVERLAY_SKSL}
half4 main(float2 position) {
  float3 rgb = source.eval(position).rgb;
  const float axisAngle = radians(${formatFloat(WARMTH_AXIS_HUE)});
  float warmth = dot(convertRgbToLab(rgb).yz, float2(cos(axisAngle), sin(axisAngle)));
  return blendOverlay(rgb, warmth > meanWarmth + neutralMargin, warmth < meanWarmth - neutralMargin);
}
`;
