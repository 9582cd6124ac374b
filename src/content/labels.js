// Display names of the stored identifiers.

export const MODE_LABELS = {
  original: 'Original',
  values: 'Values',
  temperature: 'Temperature',
  saturation: 'Saturation',
  composition: 'Composition',
  contrast: 'Contrast',
};

export const HARMONY_LABELS = {
  monochromatic: 'Monochromatic',
  analogous: 'Analogous',
  complementary: 'Complementary',
  splitComplementary: 'Split-complementary',
  triadic: 'Triadic',
  tetradic: 'Tetradic',
  square: 'Square',
};

export const GUIDE_LABELS = {
  ruleOfThirds: 'Rule of thirds',
  goldenRatio: 'Golden ratio',
  symmetry: 'Symmetry',
  triangle: 'Triangle',
  leadingLines: 'Leading lines',
  framing: 'Framing',
  sCurve: 'S-curve',
  diagonal: 'Diagonal',
  centered: 'Centered',
  lShape: 'L-shape',
};

export const VALUE_KEY_LABELS = { low: 'Low key', middle: 'Middle key', high: 'High key' };
