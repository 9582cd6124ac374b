// The SkSL source of every runtime effect, by name.
import { HIGHLIGHT_SKSL, PALETTE_MASK_SKSL } from './highlight';
import { SATURATION_SKSL } from './saturation';
import { LIGHTNESS_MAP_SKSL, SIMPLIFIED_BANDS_SKSL } from './simplify';
import { HUE_TEMPERATURE_SKSL, RELATIVE_TEMPERATURE_SKSL } from './temperature';
import { BANDS_SKSL, GRAYSCALE_SKSL } from './values';

export const SHADER_SOURCES = {
  grayscale: GRAYSCALE_SKSL,
  bands: BANDS_SKSL,
  lightnessMap: LIGHTNESS_MAP_SKSL,
  simplifiedBands: SIMPLIFIED_BANDS_SKSL,
  hueTemperature: HUE_TEMPERATURE_SKSL,
  relativeTemperature: RELATIVE_TEMPERATURE_SKSL,
  saturation: SATURATION_SKSL,
  paletteMask: PALETTE_MASK_SKSL,
  highlight: HIGHLIGHT_SKSL,
};
