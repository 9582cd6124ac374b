// Resolves view settings against an analysis into everything that drawStudyView needs.
import { selectStrongGuides } from '../analysis/composition/selectStrongGuides';
import { findThresholds, measureBands } from '../analysis/values';
import { calculateChroma, convertHexToLab } from '../color/conversions';
import { NOTAN_VALUE_STEPS } from '../constants/limits';
import { FULL_SCALE_CHROMA } from '../constants/thresholds';
import { DEFAULT_VIEW_SETTINGS } from '../constants/viewSettings';

const MIDDLE_LIGHTNESS = 50;

function selectBandHex(band, index, bandCount, settings) {
  if (settings.isPureNotan && settings.valueSteps === NOTAN_VALUE_STEPS) {
    // An image of one flat tone has a single band.
    const isLight = bandCount > 1 ? index > 0 : band.meanLightness >= MIDDLE_LIGHTNESS;
    return isLight ? '#FFFFFF' : '#000000';
  }
  return settings.tinted ? band.tintHex : band.grayHex;
}

function createBands({ lightnessHistogram }, settings, bandSource) {
  const thresholds =
    bandSource?.thresholds ??
    settings.customThresholds ??
    findThresholds(lightnessHistogram, settings.valueSteps, settings.thresholdMethod);
  const bands = measureBands(lightnessHistogram, thresholds).map((band, index, { length }) => ({
    ...band,
    hex: bandSource?.bands[index].hex ?? selectBandHex(band, index, length, settings),
  }));
  return { thresholds, bands };
}

/** Returns the name of the effect that recolors the image, or null to draw it as it is. */
function selectEffectName({ mode, isGrayscale, hasTemperatureOverlay, temperatureBasis }) {
  if (mode === 'values') return isGrayscale ? 'grayscale' : 'bands';
  if (mode === 'saturation') return 'saturation';
  if (mode === 'temperature' && hasTemperatureOverlay) {
    return temperatureBasis === 'relative' ? 'relativeTemperature' : 'hueTemperature';
  }
  return null;
}

function selectGuide({ compositionMatches }, guideType) {
  const strongGuides = selectStrongGuides(compositionMatches);
  return strongGuides.find((match) => match.guideType === guideType) ?? strongGuides[0] ?? null;
}

const getBandLightness = (band) => convertHexToLab(band.hex)[0];

/** Estimates the L* that the color `lab` is drawn with. */
function estimateDrawnLightness(lab, { effectName, thresholds, bands }) {
  if (effectName === 'saturation') return (100 * calculateChroma(lab)) / FULL_SCALE_CHROMA;
  if (effectName !== 'bands') return lab[0];
  return getBandLightness(bands[thresholds.filter((threshold) => lab[0] >= threshold).length]);
}

/** Adds `isDark`: whether the selection is drawn dark, so that the rest has to turn light. */
function resolveHighlight(highlight, palette, drawing) {
  const selection = (highlight?.kind === 'band' ? drawing.bands : palette)[highlight?.index];
  if (!selection) return null;
  const lab = selection.lab ?? [selection.meanLightness, 0, 0];
  return { ...highlight, isDark: estimateDrawnLightness(lab, drawing) < MIDDLE_LIGHTNESS };
}

/**
 * Returns plain data. `thresholds` and `bands` are those in use, and each band's `hex` is the color
 * that it is drawn in. `guide` is the composition match that is drawn, or null. `bandSource` is
 * another study's view, whose thresholds and band colors then replace this study's own.
 */
export function createView(analysis, viewSettings, { bandSource } = {}) {
  const settings = { ...DEFAULT_VIEW_SETTINGS, ...viewSettings };
  const { mode, isFlipped, gridDivisions, hasGridDiagonals } = settings;
  const { thresholds, bands } = createBands(analysis, settings, bandSource);
  const effectName = selectEffectName(settings);
  const { meanWarmth, neutralMargin } = analysis.relativeTemperature;

  return {
    mode,
    effectName,
    thresholds,
    bands,
    simplifyAmount: effectName === 'bands' ? settings.simplifyAmount : 0,
    relativeTemperature: { meanWarmth, neutralMargin },
    paletteLabs: analysis.palette.map((color) => color.lab),
    highlight: resolveHighlight(settings.highlight, analysis.palette, {
      effectName,
      thresholds,
      bands,
    }),
    guide: mode === 'composition' ? selectGuide(analysis, settings.guideType) : null,
    contrastRegions: mode === 'contrast' ? analysis.contrastRegions : [],
    isFlipped,
    gridDivisions,
    hasGridDiagonals,
  };
}
