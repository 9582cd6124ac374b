// Loads everything that is needed to draw a study.
import { getMapDisplayUris, readAnalysis, saveAnalysis } from './analysisRecord';
import { analyzeWorkingCopy, decodeWorkingCopy } from './analyzeWorkingCopy';
import { ignoreNoSpace } from './fileWrites';
import { StudyError } from './StudyError';
import { readStudy } from './studyRecord';
import { findDisplayUri } from './studySummary';

async function recomputeAnalysis({ services: { files }, renderer }, location, study, image) {
  const results = await analyzeWorkingCopy(renderer, image);
  // On a full disk the study still opens, and is recomputed again the next time.
  const savedStudy = await saveAnalysis(files, location, study, results).catch(ignoreNoSpace);
  return { study: savedStudy ?? study, analysis: results.analysis };
}

/**
 * Resolves with `{ study, analysis, image, mapUris, thumbnailUri, imageUri, release }`. Takes
 * ownership of `decodedImage`, the study's working copy, if the caller already has it.
 */
export async function openStudy(context, location, decodedImage) {
  const { files } = context.services;
  let image = decodedImage;
  function releaseImage() {
    image?.dispose();
    image = null;
  }

  try {
    const storedStudy = await readStudy(files, location);
    if (storedStudy.status !== 'ready') {
      throw new StudyError('analysisFailed', `Study ${location.id} is ${storedStudy.status}.`);
    }
    const storedAnalysis = await readAnalysis(files, location, storedStudy);
    image ??= await decodeWorkingCopy(context, storedStudy);
    const { study, analysis } = storedAnalysis
      ? { study: storedStudy, analysis: storedAnalysis }
      : await recomputeAnalysis(context, location, storedStudy, image);
    const imageUri = findDisplayUri(files, study.imagePath);
    return {
      study,
      analysis,
      image,
      mapUris: getMapDisplayUris(files, location),
      thumbnailUri: findDisplayUri(files, study.thumbPath) ?? imageUri,
      imageUri,
      release: releaseImage,
    };
  } catch (error) {
    releaseImage();
    throw error;
  }
}
