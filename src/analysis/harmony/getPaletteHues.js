// The palette colors that have a hue, as weighted angles on the painter's wheel.
import { calculateChroma } from '../../color/conversions';
import { getWheelPosition } from '../../color/paintersWheel';
import { NEUTRAL_CHROMA } from '../../constants/thresholds';
import { sumValues } from '../arithmetic';

/** Returns `{ angle, lab, area, weight }`; `weight` is area × chroma, normalized to sum to 1. */
export function getPaletteHues(palette) {
  const colors = palette.filter(({ lab }) => calculateChroma(lab) >= NEUTRAL_CHROMA);
  const strengths = colors.map(({ lab, weight }) => weight * calculateChroma(lab));
  const totalStrength = sumValues(strengths);
  return colors.map(({ lab, weight }, index) => ({
    angle: getWheelPosition(lab).angle,
    lab,
    area: weight,
    weight: strengths[index] / totalStrength,
  }));
}
