// Puts a study's views into words, for screen readers and for labels.
import { describeGuide } from '../analysis/composition/describeGuide';
import { describePosition } from '../analysis/describePosition';
import { roundPercentages } from '../analysis/roundPercentages';
import { GUIDE_LABELS, MODE_LABELS, VALUE_KEY_LABELS } from '../content/labels';

export const NO_GUIDE_MESSAGE = 'No strong guide found';
export const NO_CONTRAST_MESSAGE = 'No strong contrast found';

const BAND_NAMES_BY_COUNT = {
  1: ['One tone'],
  2: ['Dark', 'Light'],
  3: ['Dark', 'Middle', 'Light'],
};

/** Band 0 is the darkest. */
export function getBandName(index, bandCount) {
  return BAND_NAMES_BY_COUNT[bandCount]?.[index] ?? `Value ${index + 1}`;
}

/** The three shares that the Temperature view shows, warm first. */
export function getTemperatureShares(analysis, temperatureBasis) {
  const isRelative = temperatureBasis === 'relative';
  const { warm, neutral, cool } = isRelative
    ? analysis.relativeTemperature.fractions
    : analysis.temperatureFractions;
  const names = isRelative ? ['warmer', 'average', 'cooler'] : ['warm', 'neutral', 'cool'];
  return createShares(names, [warm, neutral, cool]);
}

/** The three shares that the Saturation view shows, muted first. */
export function getSaturationShares({ saturationFractions: { muted, moderate, vivid } }) {
  return createShares(['muted', 'moderate', 'vivid'], [muted, moderate, vivid]);
}

export function describeRegionPosition({ cx, cy }, isFlipped) {
  return describePosition({ x: isFlipped ? 1 - cx : cx, y: cy });
}

function createShares(names, fractions) {
  return roundPercentages(fractions).map((percentage, index) => ({
    name: names[index],
    percentage,
  }));
}

function formatShares(shares) {
  return `${shares.map(({ name, percentage }) => `${percentage}% ${name}`).join(', ')}.`;
}

function describeValues(analysis, { isGrayscale }, { bands }) {
  if (isGrayscale) return `Plain grayscale. ${VALUE_KEY_LABELS[analysis.valueKey]}.`;
  const names = bands.map((_, index) => getBandName(index, bands.length).toLowerCase());
  const fractions = bands.map((band) => band.areaFraction);
  return formatShares(createShares(names, fractions));
}

function describeComposition(analysis, { isFlipped }, { guide }) {
  if (!guide) return `${NO_GUIDE_MESSAGE}.`;
  return `${GUIDE_LABELS[guide.guideType]}. ${describeGuide(guide, { isFlipped })}`;
}

function describeContrast({ contrastRegions }, { isFlipped }) {
  if (contrastRegions.length === 0) return `${NO_CONTRAST_MESSAGE}.`;
  return contrastRegions
    .map((region) => `Ring ${region.rank} ${describeRegionPosition(region, isFlipped)}.`)
    .join(' ');
}

const DESCRIBERS = {
  original: (analysis) => `${VALUE_KEY_LABELS[analysis.valueKey]} picture.`,
  values: describeValues,
  temperature: (analysis, { temperatureBasis }) =>
    formatShares(getTemperatureShares(analysis, temperatureBasis)),
  saturation: (analysis) => formatShares(getSaturationShares(analysis)),
  composition: describeComposition,
  contrast: describeContrast,
};

/** @param view the result of `createView(analysis, viewSettings)` */
export function describeView(analysis, viewSettings, view) {
  const { mode } = viewSettings;
  return `${MODE_LABELS[mode]} view. ${DESCRIBERS[mode](analysis, viewSettings, view)}`;
}
