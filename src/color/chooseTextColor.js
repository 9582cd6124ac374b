// Chooses the text color for a label on a swatch, by WCAG contrast ratio.
import { convertRgbToLrgb, wcagContrast } from 'culori/fn';

import { convertHexToRgb, createRgbColor } from './conversions';

// One of these two reaches 4.58:1 on every background; a softer black would not reach 4.5:1.
const BLACK = '#000000';
const WHITE = '#FFFFFF';

const convertHexToLinear = (hex) => convertRgbToLrgb(createRgbColor(convertHexToRgb(hex)));

const calculateContrastRatio = (firstHex, secondHex) =>
  wcagContrast(convertHexToLinear(firstHex), convertHexToLinear(secondHex));

export const chooseTextColor = (backgroundHex) =>
  calculateContrastRatio(backgroundHex, BLACK) >= calculateContrastRatio(backgroundHex, WHITE)
    ? BLACK
    : WHITE;
