// The value statistics of a pixel sample: histogram, mean, spread and key.
import { calculateMeanAndDeviation, roundToDecimals } from '../arithmetic';
import { buildLightnessHistogram } from './buildLightnessHistogram';
import { measureBands } from './measureBands';

const MIDDLE_KEY_MIN_LIGHTNESS = 38;
const HIGH_KEY_MIN_LIGHTNESS = 62;

function classifyValueKey(meanLightness) {
  if (meanLightness < MIDDLE_KEY_MIN_LIGHTNESS) return 'low';
  return meanLightness < HIGH_KEY_MIN_LIGHTNESS ? 'middle' : 'high';
}

export function analyzeValues(rgbaBytes, lightness) {
  const lightnessHistogram = buildLightnessHistogram(rgbaBytes, lightness);
  const [{ meanRgb }] = measureBands(lightnessHistogram, []);
  const { mean, deviation } = calculateMeanAndDeviation(lightness);
  return {
    meanRgb,
    lightnessHistogram,
    meanLightness: roundToDecimals(mean, 2),
    lightnessDeviation: roundToDecimals(deviation, 2),
    valueKey: classifyValueKey(mean),
  };
}
