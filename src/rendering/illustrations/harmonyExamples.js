// The still life's colors in each harmony, and the wheel that plots them.
import { HUE_OFFSETS } from '../../analysis/harmony/analyzeHarmony';
import { convertHexToLab } from '../../color/conversions';
import { getWheelColor, normalizeAngle } from '../../color/paintersWheel';
import { mixColors } from './shapes';

// `rotation` turns the pattern on the wheel. `hueIndexes` picks the pattern's hue for each of
// `SURFACES`, in order.
const EXAMPLES = {
  monochromatic: { rotation: 232, hueIndexes: [0, 0, 0, 0, 0, 0, 0] },
  analogous: { rotation: 55, hueIndexes: [0, 1, 0, 1, 2, 0, 2] },
  complementary: { rotation: 55, hueIndexes: [1, 0, 1, 0, 0, 0, 1] },
  splitComplementary: { rotation: 225, hueIndexes: [0, 2, 0, 2, 2, 1, 0] },
  triadic: { rotation: 355, hueIndexes: [2, 0, 2, 1, 1, 0, 2] },
  tetradic: { rotation: 0, hueIndexes: [2, 1, 3, 1, 1, 0, 2] },
  square: { rotation: 30, hueIndexes: [2, 0, 3, 0, 1, 0, 2] },
};

// Large surfaces are grayed, as a painter would, and the fruit keeps the full hue.
const SURFACES = [
  { name: 'wall', gray: '#4A4A4A', grayAmount: 0.68, weight: 0.3 },
  { name: 'table', gray: '#404040', grayAmount: 0.6, weight: 0.16 },
  { name: 'jug', gray: '#383838', grayAmount: 0.3, weight: 0.2 },
  { name: 'orange', gray: '#FFFFFF', grayAmount: 0, weight: 0.12 },
  { name: 'lemon', gray: '#FFFFFF', grayAmount: 0.28, weight: 0.08 },
  { name: 'apple', gray: '#202020', grayAmount: 0.16, weight: 0.1 },
  { name: 'leaf', gray: '#505050', grayAmount: 0.45, weight: 0.04 },
];

/** Returns `colors` for `createStillLife` and `analysis` for `drawHarmonyWheel`. */
export function createHarmonyExample(harmonyType) {
  const { rotation, hueIndexes } = EXAMPLES[harmonyType];
  const harmonyAngles = HUE_OFFSETS[harmonyType].map((offset) => normalizeAngle(rotation + offset));
  const palette = SURFACES.map(({ gray, grayAmount, weight }, index) => {
    const hex = mixColors(getWheelColor(harmonyAngles[hueIndexes[index]]), gray, grayAmount);
    return { hex, lab: convertHexToLab(hex), weight };
  });
  return {
    colors: Object.fromEntries(SURFACES.map(({ name }, index) => [name, palette[index].hex])),
    analysis: { harmonyType, harmonyAngles, palette, colorCloud: [] },
  };
}
