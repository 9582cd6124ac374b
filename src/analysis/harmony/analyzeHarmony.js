// Finds the harmony pattern, and its rotation, that best fits a palette's hues.
import { calculateAngularDistance, normalizeAngle } from '../../color/paintersWheel';
import { findMinimumBy, roundToDecimals, sumValues } from '../arithmetic';
import { getPaletteHues } from './getPaletteHues';

/** The angles of each harmony type on the painter's wheel. */
export const HUE_OFFSETS = {
  monochromatic: [0],
  complementary: [0, 180],
  analogous: [-30, 0, 30],
  triadic: [0, 120, 240],
  splitComplementary: [0, 150, 210],
  tetradic: [0, 60, 180, 240],
  square: [0, 90, 180, 270],
};

/** The types whose hues stay on one side of the wheel. */
export const ADJACENT_TYPES = ['monochromatic', 'analogous'];
const CONTRASTING_TYPES = Object.keys(HUE_OFFSETS).filter((type) => !ADJACENT_TYPES.includes(type));

// Limits of the arc that holds the hues, in degrees.
const MAX_MONOCHROMATIC_SPAN = 32;
const MAX_ADJACENT_ONLY_SPAN = 100;
const MAX_ANALOGOUS_SPAN = 120;

// A nearby hue with less weight than this does not make a monochromatic palette analogous.
const MIN_MAIN_HUE_WEIGHT = 0.06;

// A pattern with one more angle has to lower the error by this many degrees to be chosen.
const ERROR_MARGIN_PER_ANGLE = 5;

const ZERO_FIT_ERROR = 90;

/** Returns the length in degrees of the shortest arc that holds every hue. */
const measureHueSpan = (hues) =>
  Math.min(
    ...hues.map((start) => Math.max(...hues.map((end) => normalizeAngle(end.angle - start.angle)))),
  );

export const selectMainHues = (hues) => hues.filter((hue) => hue.weight >= MIN_MAIN_HUE_WEIGHT);

function getCandidateTypes(hues) {
  const hueSpan = measureHueSpan(hues);
  if (hueSpan > MAX_ANALOGOUS_SPAN) return CONTRASTING_TYPES;
  if (hueSpan > MAX_ADJACENT_ONLY_SPAN) return ['analogous', ...CONTRASTING_TYPES];
  const mainHueSpan = measureHueSpan(selectMainHues(hues));
  return [mainHueSpan <= MAX_MONOCHROMATIC_SPAN ? 'monochromatic' : 'analogous'];
}

/**
 * The distance from hues to the pattern alone would favor the patterns with most angles, so the
 * error adds the mean distance from the pattern's angles to their nearest hues.
 */
function measureError(hues, type, angles) {
  const distanceRows = hues.map((hue) =>
    angles.map((angle) => calculateAngularDistance(hue.angle, angle)),
  );
  const nearestIndexes = distanceRows.map((row) => row.indexOf(Math.min(...row)));
  if (CONTRASTING_TYPES.includes(type) && new Set(nearestIndexes).size < angles.length) {
    return Infinity;
  }
  const hueError = sumValues(hues.map((hue, i) => hue.weight * distanceRows[i][nearestIndexes[i]]));
  const angleDistances = angles.map((_, i) => Math.min(...distanceRows.map((row) => row[i])));
  return hueError + sumValues(angleDistances) / angles.length;
}

/** The error is piecewise linear in the rotation, with its minima where an angle meets a hue. */
function listRotatedPatterns(hues, type) {
  const offsets = HUE_OFFSETS[type];
  return hues.flatMap((hue) =>
    offsets.map((alignedOffset) => {
      const angles = offsets.map((offset) => normalizeAngle(hue.angle - alignedOffset + offset));
      return { type, angles, error: measureError(hues, type, angles) };
    }),
  );
}

/** `palette` holds `{ lab, weight }`. A palette of grays is monochromatic and has no angles. */
export function analyzeHarmony(palette) {
  const hues = getPaletteHues(palette);
  if (hues.length === 0) return { harmonyType: 'monochromatic', harmonyFit: 1, harmonyAngles: [] };

  const patterns = getCandidateTypes(hues).flatMap((type) => listRotatedPatterns(hues, type));
  const { type, angles, error } = findMinimumBy(
    patterns,
    (pattern) => pattern.error + ERROR_MARGIN_PER_ANGLE * pattern.angles.length,
  );
  return {
    harmonyType: type,
    harmonyFit: roundToDecimals(Math.max(0, 1 - error / ZERO_FIT_ERROR), 3),
    harmonyAngles: angles.map((angle) => Math.round(angle) % 360),
  };
}
