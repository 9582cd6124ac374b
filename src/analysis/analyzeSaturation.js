// The mean chroma of a pixel sample, and its shares of muted, moderate and vivid pixels.
import { MODERATE_CHROMA, VIVID_CHROMA } from '../constants/thresholds';
import { roundToDecimals } from './arithmetic';

export function analyzeSaturation({ a, b }) {
  const pixelCount = a.length;
  const { sqrt } = Math;
  let chromaSum = 0;
  let mutedCount = 0;
  let vividCount = 0;
  for (let i = 0; i < pixelCount; i++) {
    const pixelA = a[i];
    const pixelB = b[i];
    const chroma = sqrt(pixelA * pixelA + pixelB * pixelB);
    chromaSum += chroma;
    if (chroma < MODERATE_CHROMA) mutedCount++;
    else if (chroma >= VIVID_CHROMA) vividCount++;
  }
  return {
    meanChroma: roundToDecimals(chromaSum / pixelCount, 2),
    saturationFractions: {
      muted: roundToDecimals(mutedCount / pixelCount, 6),
      moderate: roundToDecimals((pixelCount - mutedCount - vividCount) / pixelCount, 6),
      vivid: roundToDecimals(vividCount / pixelCount, 6),
    },
  };
}
