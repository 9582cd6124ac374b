// The passes of Simplify, a majority vote between bands. renderBandVotes.js explains the method.
import { MAX_VALUE_STEPS } from '../../constants/limits';
import { LAB_SKSL } from './common';

/** One image holds the votes for this many thresholds, in its color channels. */
export const THRESHOLDS_PER_VOTE_IMAGE = 3;
export const VOTE_IMAGE_COUNT = 3;

// Eight bits would move a flat tone across a nearby threshold, so L* takes two channels: its
// integer part in red and its fraction in green.
export const LIGHTNESS_MAP_SKSL = `
uniform shader source;
${LAB_SKSL}
half4 main(float2 position) {
  float lightness = max(convertRgbToLightness(source.eval(position).rgb), 0.0);
  return half4(floor(lightness) / 255.0, fract(lightness), 0, 1);
}
`;

// A blurred threshold mask is the share of the neighborhood at or above that threshold, and its
// alpha is the share inside the image. A band's votes are the difference of two such shares.
export const SIMPLIFIED_BANDS_SKSL = `
uniform shader source;
uniform shader lowVotes;
uniform shader middleVotes;
uniform shader highVotes;
uniform float2 voteScale;
uniform float ownVoteWeight;
uniform float thresholds[${MAX_VALUE_STEPS - 1}];
uniform float3 bandColors[${MAX_VALUE_STEPS}];
${LAB_SKSL}
half4 main(float2 position) {
  float2 votePosition = position * voteScale;
  float4 low = lowVotes.eval(votePosition);
  float3 middle = middleVotes.eval(votePosition).rgb;
  float3 high = highVotes.eval(votePosition).rgb;

  float shares[${MAX_VALUE_STEPS + 1}];
  shares[0] = low.a;
  shares[1] = low.r;
  shares[2] = low.g;
  shares[3] = low.b;
  shares[4] = middle.r;
  shares[5] = middle.g;
  shares[6] = middle.b;
  shares[7] = high.r;
  shares[8] = high.g;
  shares[9] = 0;

  if (ownVoteWeight > 0) {
    float lightness = convertRgbToLightness(source.eval(position).rgb);
    shares[0] += ownVoteWeight;
    for (int i = 0; i < ${MAX_VALUE_STEPS - 1}; i++) {
      shares[i + 1] += ownVoteWeight * step(thresholds[i], lightness);
    }
  }

  float3 color = bandColors[0];
  float mostVotes = 0;
  for (int i = 0; i < ${MAX_VALUE_STEPS}; i++) {
    float votes = shares[i] - shares[i + 1];
    if (votes > mostVotes) {
      mostVotes = votes;
      color = bandColors[i];
    }
  }
  return half4(color, 1);
}
`;
