// The enumerations that records store and screens display, in display order.

export const MODES = ['original', 'values', 'temperature', 'saturation', 'composition', 'contrast'];

export const HARMONY_TYPES = [
  'monochromatic',
  'analogous',
  'complementary',
  'splitComplementary',
  'triadic',
  'tetradic',
  'square',
];

export const GUIDE_TYPES = [
  'ruleOfThirds',
  'goldenRatio',
  'symmetry',
  'triangle',
  'leadingLines',
  'framing',
  'sCurve',
  'diagonal',
  'centered',
  'lShape',
];

export const THRESHOLD_METHODS = ['equalAreas', 'natural'];

export const VALUE_KEYS = ['low', 'middle', 'high'];
