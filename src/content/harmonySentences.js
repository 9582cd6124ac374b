// The words of the harmony card: names of hues, and the sentences that use them.
import { joinNames } from './formatText';

const BROWN = { name: 'brown', maxLightness: 48, maxChroma: 46 };
const RED_BROWN = { name: 'red-brown', maxLightness: 48, maxChroma: 36 };
const OLIVE = { name: 'olive', maxLightness: 62, maxChroma: 50 };
const CREAM = { name: 'cream', minLightness: 78, maxChroma: 28 };
const PINK = { name: 'pink', minLightness: 62, maxChroma: 60 };
const WARM_GRAY = { name: 'warm gray', minLightness: 40, maxLightness: 78, maxChroma: 12 };
const GRAY_GREEN = { name: 'gray-green', minLightness: 40, maxChroma: 13 };
const BLUE_GRAY = { name: 'blue-gray', minLightness: 40, maxChroma: 11 };
const VIOLET_GRAY = { name: 'violet-gray', minLightness: 40, maxChroma: 11 };
const RED = { name: 'red', variants: [WARM_GRAY, PINK] };

/**
 * Arcs of the painter's wheel, each up to `endAngle`. The first variant whose CIELAB limits hold a
 * color replaces `name`, because nobody calls a dark, dull orange "orange".
 */
export const HUE_NAMES = [
  { endAngle: 21, ...RED },
  {
    endAngle: 42,
    name: 'red-orange',
    variants: [WARM_GRAY, RED_BROWN, { ...PINK, maxChroma: 40 }],
  },
  {
    endAngle: 72,
    name: 'orange',
    variants: [
      WARM_GRAY,
      BROWN,
      CREAM,
      { name: 'tan', minAngle: 57, maxChroma: 32 },
      { name: 'salmon', maxChroma: 32 },
    ],
  },
  {
    endAngle: 102,
    name: 'yellow-orange',
    variants: [
      WARM_GRAY,
      { name: 'olive-brown', minAngle: 84, maxLightness: 48, maxChroma: 30 },
      BROWN,
      CREAM,
      { name: 'ochre', maxLightness: 78, maxChroma: 58 },
    ],
  },
  {
    endAngle: 130,
    name: 'yellow',
    variants: [CREAM, { ...GRAY_GREEN, minAngle: 115 }, WARM_GRAY, OLIVE],
  },
  {
    endAngle: 148,
    name: 'yellow-green',
    variants: [GRAY_GREEN, { name: 'moss green', maxLightness: 58, maxChroma: 32 }],
  },
  { endAngle: 202, name: 'green', variants: [GRAY_GREEN] },
  { endAngle: 225, name: 'blue-green', variants: [BLUE_GRAY] },
  { endAngle: 262, name: 'blue', variants: [BLUE_GRAY] },
  { endAngle: 284, name: 'blue-violet', variants: [VIOLET_GRAY] },
  { endAngle: 314, name: 'violet', variants: [VIOLET_GRAY] },
  { endAngle: 342, name: 'red-violet', variants: [VIOLET_GRAY, PINK] },
  { endAngle: 360, ...RED },
];

const OPPOSITION_PHRASES = {
  opposite: 'across the wheel',
  nearlyOpposite: 'most of the way across the wheel',
  distant: 'partway around the wheel',
};

/** Each template gives one or two sentences; the caller capitalizes the first letter. */
export const HARMONY_TEMPLATES = {
  allNeutral: () => 'its main colors are all neutral, so value does the work.',
  onlyHue: (name) => `${name} is the only hue among its main colors.`,
  hueVariations: (names) => `${joinNames(names)} are variations on one hue.`,
  shiftingHue: (name) => `${name} leads, and drifts into the hues beside it.`,
  neighbors: (name, otherNames) =>
    `${name} leads, with ${joinNames(otherNames)} on the same side of the wheel.`,
  balancedPair: (names, opposition) =>
    `${joinNames(names)} cover similar areas, and meet from ${OPPOSITION_PHRASES[opposition]}.`,
  unequalPair: ([leadName, otherName], opposition) =>
    `${leadName} leads. A smaller ${otherName} answers it from ${OPPOSITION_PHRASES[opposition]}.`,
  splitComplementary: ([name, ...otherNames]) =>
    `${name} stands against ${joinNames(otherNames)}, which lie on either side of its opposite.`,
  triadic: (names) => `${joinNames(names)} divide the wheel roughly into thirds.`,
  tetradic: ([first, second, third, fourth]) =>
    `two pairs face each other across the wheel: ${first} with ${third}, and ${second} with ${fourth}.`,
  square: (names) => `${joinNames(names)} divide the wheel roughly into quarters.`,
  irregular: (names) => `${joinNames(names)} lie at uneven distances around the wheel.`,
  accent: (name) => `There is also some ${name}.`,
};
