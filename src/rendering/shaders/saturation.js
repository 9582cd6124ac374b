// The glow ramp of Saturation mode.
import { saturationRamp } from '../../constants/theme';
import { FULL_SCALE_CHROMA } from '../../constants/thresholds';
import { formatColor, formatFloat, LAB_SKSL } from './common';

// Below 1, so that the modest chroma of most paintings reaches beyond the ramp's darkest stops.
const CHROMA_EXPONENT = 0.75;

const [firstStop, ...laterStops] = saturationRamp.map(formatColor);
const rampStatements = laterStops.map(
  (stop, i) => `color = mix(color, ${stop}, saturate(stopPosition - ${formatFloat(i)}));`,
);

export const SATURATION_SKSL = `
uniform shader source;
${LAB_SKSL}
half4 main(float2 position) {
  float chroma = length(convertRgbToLab(source.eval(position).rgb).yz);
  float stopPosition = ${formatFloat(laterStops.length)} * pow(chroma / ${formatFloat(FULL_SCALE_CHROMA)}, ${formatFloat(CHROMA_EXPONENT)});
  float3 color = ${firstStop};
  ${rampStatements.join('\n')}
  return half4(color, 1);
}
`;
