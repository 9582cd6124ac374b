// Names colors in a painter's plain words: a hue of the wheel, or the earth color that it reads as.
import { HUE_NAMES } from '../../content/harmonySentences';
import { sumValues } from '../arithmetic';

function nameHue({ angle, lab: [lightness], chroma }) {
  const { name, variants } = HUE_NAMES.find(({ endAngle }) => angle < endAngle);
  const variant = variants.find(
    ({ minAngle = 0, minLightness = -Infinity, maxLightness = Infinity, maxChroma }) =>
      angle >= minAngle &&
      lightness >= minLightness &&
      lightness < maxLightness &&
      chroma < maxChroma,
  );
  return variant?.name ?? name;
}

/** Merges the `hues` that share a name, and returns `{ name, area, weight }`, heaviest first. */
export function nameHues(hues) {
  const namedHues = hues.map((hue) => ({ ...hue, name: nameHue(hue) }));
  return [...new Set(namedHues.map(({ name }) => name))]
    .map((name) => {
      const members = namedHues.filter((hue) => hue.name === name);
      return {
        name,
        area: sumValues(members.map(({ area }) => area)),
        weight: sumValues(members.map(({ weight }) => weight)),
      };
    })
    .sort((first, second) => second.weight - first.weight);
}
