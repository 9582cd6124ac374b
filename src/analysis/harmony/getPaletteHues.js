// The palette colors that have a hue, as weighted angles on the painter's wheel.
import { calculateChroma } from '../../color/conversions';
import { getWheelPosition } from '../../color/paintersWheel';
import { NEUTRAL_CHROMA } from '../../constants/thresholds';
import { sumValues } from '../arithmetic';

// Among muted colors, a large tinted gray that is not near black reads as a hue, such as a pale sky.
const TINTED_GRAY = { minChroma: 5, minChromaRatio: 1 / 6, minArea: 0.12, minLightness: 30 };

// A color within these limits reads as black, and its hue is mostly the reproduction's.
const NEAR_BLACK = { maxLightness: 10, maxChroma: 15 };

// Subtracted from chroma in the weights, so that off-white paper or varnish counts for little.
const BASELINE_CHROMA = 4;

export const isChromatic = ({ lab, chroma }) =>
  chroma >= (lab[0] < NEAR_BLACK.maxLightness ? NEAR_BLACK.maxChroma : NEUTRAL_CHROMA);

const isTintedGray = ({ lab, chroma, area }, meanChroma) =>
  chroma >= Math.max(TINTED_GRAY.minChroma, TINTED_GRAY.minChromaRatio * meanChroma) &&
  area >= TINTED_GRAY.minArea &&
  lab[0] >= TINTED_GRAY.minLightness;

const calculateStrength = ({ area, chroma }) => area * (chroma - BASELINE_CHROMA);

/**
 * Returns `{ angle, lab, chroma, area, weight }` for each color with a hue, or [] if all are gray.
 * `area` is the color's share of the image; `weight` grows with area and chroma, and sums to 1.
 */
export function getPaletteHues(palette) {
  const colors = palette.map(({ lab, weight }) => ({
    lab,
    chroma: calculateChroma(lab),
    area: weight,
  }));
  const chromaticColors = colors.filter(isChromatic);
  if (chromaticColors.length === 0) return [];

  const meanChroma =
    sumValues(chromaticColors.map(({ area, chroma }) => area * chroma)) /
    sumValues(chromaticColors.map(({ area }) => area));
  const hues = colors.filter((color) => isChromatic(color) || isTintedGray(color, meanChroma));
  const totalStrength = sumValues(hues.map(calculateStrength));
  return hues.map((hue) => ({
    ...hue,
    angle: getWheelPosition(hue.lab).angle,
    weight: calculateStrength(hue) / totalStrength,
  }));
}
