// The analysis pipeline, as a synchronous generator that pauses after each stage.
import { convertPixelsToLab } from '../color/convertPixelsToLab';
import { analyzeSaturation } from './analyzeSaturation';
import { analyzeStructure, STRUCTURE_STEP_COUNT } from './analyzeStructure';
import { analyzeTemperature } from './analyzeTemperature';
import { analyzeHarmony } from './harmony/analyzeHarmony';
import { buildColorCloud } from './harmony/buildColorCloud';
import { binColors } from './palette/binColors';
import { extractPalette } from './palette/extractPalette';
import { matchPigments } from './palette/matchPigments';
import { analyzeValues } from './values/analyzeValues';

const COLOR_STAGE_COUNT = 7;

/** The number of times that `runAnalysisStages` yields. */
export const STAGE_COUNT = COLOR_STAGE_COUNT + STRUCTURE_STEP_COUNT;

/** Yields the name of each finished stage, and returns the results of all stages in one object. */
export function* runAnalysisStages({ samplePixels, grid }) {
  if (samplePixels.length === 0 || samplePixels.length % 4 !== 0) {
    throw new RangeError(
      `samplePixels.length must be a positive multiple of 4, received ${samplePixels.length}`,
    );
  }

  const colorBins = binColors(samplePixels);
  const dominantColors = extractPalette(colorBins);
  yield 'palette';
  const palette = matchPigments(dominantColors);
  yield 'pigments';
  const harmony = { ...analyzeHarmony(palette), colorCloud: buildColorCloud(colorBins) };
  yield 'harmony';
  const labPixels = convertPixelsToLab(samplePixels);
  yield 'Lab conversion';
  const values = analyzeValues(samplePixels, labPixels.lightness);
  yield 'values';
  const temperature = analyzeTemperature(labPixels);
  yield 'temperature';
  const saturation = analyzeSaturation(labPixels);
  yield 'saturation';
  const structure = yield* analyzeStructure(grid);

  return { palette, ...harmony, ...values, ...temperature, ...saturation, ...structure };
}
