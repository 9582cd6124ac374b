// Everything that a painter can choose about how a study is drawn.
import { FREE_VALUE_STEPS } from './limits';

export const DEFAULT_VIEW_SETTINGS = {
  mode: 'original',

  valueSteps: FREE_VALUE_STEPS,
  tinted: false,
  thresholdMethod: 'equalAreas',
  // Ascending L* values that replace the method's thresholds, or null.
  customThresholds: null,
  // Continuous gray in place of bands.
  isGrayscale: false,
  // Black and white in place of the two mean grays; applies at two steps only.
  isPureNotan: false,
  // 0 is full detail, 1 is the largest masses.
  simplifyAmount: 0,

  hasTemperatureOverlay: true,
  temperatureBasis: 'hue',

  // The guide to draw, or null for the strongest.
  guideType: null,

  // `{ kind: 'band' | 'paletteColor', index }` dims everything else; null dims nothing.
  highlight: null,
  isFlipped: false,
  // Cells per side of the transfer grid; 0 hides it.
  gridDivisions: 0,
  hasGridDiagonals: false,
};
