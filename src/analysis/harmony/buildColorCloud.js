// Selects the image colors that the harmony wheel draws as a faint cloud behind the palette.
import { convertLabToHex } from '../../color/conversions';
import { getWheelPosition } from '../../color/paintersWheel';
import { roundToDecimals } from '../arithmetic';

const MAX_CLOUD_COLOR_COUNT = 120;

/** Ranking by weight × chroma keeps the small vivid accents that the palette is too short for. */
export const buildColorCloud = (colorBins) =>
  colorBins
    .map((bin) => ({ bin, priority: bin.weight * Math.hypot(bin.a, bin.b) }))
    .sort((first, second) => second.priority - first.priority)
    .slice(0, MAX_CLOUD_COLOR_COUNT)
    .map(({ bin: { lightness, a, b, weight } }) => {
      const { angle, radius } = getWheelPosition([lightness, a, b]);
      return {
        hex: convertLabToHex([lightness, a, b]),
        angle: Math.round(angle) % 360,
        radius: roundToDecimals(radius, 2),
        weight: roundToDecimals(weight, 5),
      };
    });
