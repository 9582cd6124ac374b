// The shares of warm, neutral and cool pixels: by hue, and relative to the image's own mean.
import {
  COOL_HUE_END,
  COOL_HUE_START,
  NEUTRAL_CHROMA,
  WARM_HUE_END,
  WARM_HUE_START,
  WARMTH_AXIS_HUE,
} from '../constants/thresholds';
import { calculateMeanAndDeviation, roundToDecimals } from './arithmetic';

function getHueDirection(hue) {
  const radians = (hue * Math.PI) / 180;
  return [Math.cos(radians), Math.sin(radians)];
}

const [WARMTH_AXIS_A, WARMTH_AXIS_B] = getHueDirection(WARMTH_AXIS_HUE);
const [WARM_START_A, WARM_START_B] = getHueDirection(WARM_HUE_START);
const [WARM_END_A, WARM_END_B] = getHueDirection(WARM_HUE_END);
const [COOL_START_A, COOL_START_B] = getHueDirection(COOL_HUE_START);
const [COOL_END_A, COOL_END_B] = getHueDirection(COOL_HUE_END);

// The neutral margin scales with the spread of warmth. Its floor, about one just noticeable
// difference, keeps the compression noise of a gray or flat image neutral.
const NEUTRAL_MARGIN_DEVIATIONS = 0.3;
const MIN_NEUTRAL_MARGIN = 2;

const calculateFractions = (warmCount, coolCount, pixelCount) => ({
  warm: roundToDecimals(warmCount / pixelCount, 6),
  neutral: roundToDecimals((pixelCount - warmCount - coolCount) / pixelCount, 6),
  cool: roundToDecimals(coolCount / pixelCount, 6),
});

function measureHueTemperature({ a, b }) {
  const pixelCount = a.length;
  let warmCount = 0;
  let coolCount = 0;
  for (let i = 0; i < pixelCount; i++) {
    const pixelA = a[i];
    const pixelB = b[i];
    if (pixelA * pixelA + pixelB * pixelB < NEUTRAL_CHROMA * NEUTRAL_CHROMA) continue;
    // Each hue range spans under 180°, so two cross products test it without an arctangent.
    if (
      WARM_START_A * pixelB > WARM_START_B * pixelA &&
      WARM_END_A * pixelB <= WARM_END_B * pixelA
    ) {
      warmCount++;
    } else if (
      COOL_START_A * pixelB >= COOL_START_B * pixelA &&
      COOL_END_A * pixelB <= COOL_END_B * pixelA
    ) {
      coolCount++;
    }
  }
  return calculateFractions(warmCount, coolCount, pixelCount);
}

function measureRelativeTemperature({ a, b }) {
  const pixelCount = a.length;
  const warmths = new Float32Array(pixelCount);
  for (let i = 0; i < pixelCount; i++) warmths[i] = a[i] * WARMTH_AXIS_A + b[i] * WARMTH_AXIS_B;

  // Rounded before counting, so that the fractions match a shader that reads the stored values.
  const { mean, deviation } = calculateMeanAndDeviation(warmths);
  const meanWarmth = roundToDecimals(mean, 2);
  const neutralMargin = roundToDecimals(
    Math.max(MIN_NEUTRAL_MARGIN, NEUTRAL_MARGIN_DEVIATIONS * deviation),
    2,
  );

  let warmCount = 0;
  let coolCount = 0;
  for (let i = 0; i < pixelCount; i++) {
    const difference = warmths[i] - meanWarmth;
    if (difference > neutralMargin) warmCount++;
    else if (difference < -neutralMargin) coolCount++;
  }
  const fractions = calculateFractions(warmCount, coolCount, pixelCount);
  return { meanWarmth, neutralMargin, fractions };
}

export const analyzeTemperature = (labPixels) => ({
  temperatureFractions: measureHueTemperature(labPixels),
  relativeTemperature: measureRelativeTemperature(labPixels),
});
