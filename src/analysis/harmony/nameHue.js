// Names a color in a painter's plain words: a hue of the wheel, or the earth color that it reads as.
import { calculateChroma } from '../../color/conversions';
import { normalizeAngle } from '../../color/paintersWheel';
import { HUE_NAMES } from '../../content/harmonySentences';

export function nameHue({ angle, lab }) {
  const chroma = calculateChroma(lab);
  const { name, variants = [] } = HUE_NAMES.find(
    ({ endAngle }) => normalizeAngle(angle) < endAngle,
  );
  const variant = variants.find(
    ({ minLightness = -Infinity, maxLightness = Infinity, maxChroma = Infinity }) =>
      lab[0] >= minLightness && lab[0] < maxLightness && chroma < maxChroma,
  );
  return variant?.name ?? name;
}
