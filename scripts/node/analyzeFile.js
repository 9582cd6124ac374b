// Takes an image file through the app's own working copy, sampling and analysis.
import { pathToFileURL } from 'node:url';

import { analyzeImage } from '../../src/analysis/analyzeImage';
import { findThresholds, measureBands } from '../../src/analysis/values';
import { FREE_VALUE_STEPS } from '../../src/constants/limits';
import { decodeImage } from '../../src/rendering/decodeImage';
import { readAnalysisInput } from '../../src/rendering/samplePixels';
import { withDisposal } from '../../src/rendering/withDisposal';
import { createWorkingCopy } from '../../src/studies/workingCopy';
import { readImageSize } from './readImageSize';

async function sampleWorkingCopy(context, filePath) {
  const { files } = context.services;
  const pickedImage = { uri: pathToFileURL(filePath).href, ...(await readImageSize(filePath)) };
  const workingCopy = await createWorkingCopy(context, { pickedImage, crop: null });
  const bytes = await files.readBytes(workingCopy.imageUri);
  files.remove(workingCopy.imageUri);
  files.remove(workingCopy.thumbnailUri);

  const input = withDisposal((track) =>
    readAnalysisInput(context.renderer, track(decodeImage(context.renderer, bytes))),
  );
  return { ...workingCopy, input };
}

function listValueBands({ lightnessHistogram }, method) {
  const thresholds = findThresholds(lightnessHistogram, FREE_VALUE_STEPS, method);
  return measureBands(lightnessHistogram, thresholds).map(({ meanLightness, areaFraction }) => ({
    meanLightness,
    areaFraction,
  }));
}

/** `context` is `{ services, renderer }`. Returns the record that `npm run analyze` prints. */
export async function analyzeFile(context, filePath) {
  const { width, height, input } = await sampleWorkingCopy(context, filePath);
  const analysis = await analyzeImage(input);
  return {
    filePath,
    width,
    height,
    harmonyType: analysis.harmonyType,
    harmonyFit: analysis.harmonyFit,
    meanRgb: analysis.meanRgb,
    palette: analysis.palette,
    valueBands: listValueBands(analysis, 'equalAreas'),
    naturalValueBands: listValueBands(analysis, 'natural'),
    temperatureFractions: analysis.temperatureFractions,
    compositionMatches: analysis.compositionMatches,
    contrastRegions: analysis.contrastRegions,
  };
}
