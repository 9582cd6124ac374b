// Makes a stored, analysed study from a picked image.
import { decodeImage } from '../rendering/decodeImage';
import { markStudyFailed, saveAnalysis } from './analysisRecord';
import { analyzeWorkingCopy, scaleProgress } from './analyzeWorkingCopy';
import { awaitAll } from './fileWrites';
import { writeRecordInPlace } from './recordFiles';
import { studySchema } from './recordSchemas';
import { createStudyDirectory, removeStudyDirectory } from './studyDirectories';
import { createDefaultName } from './studyName';
import { STUDY_FILE_NAME } from './studyRecord';
import { discardFile, FILE_EXTENSIONS } from './temporaryFiles';
import { createWorkingCopy } from './workingCopy';

// The progress that has passed once the working copy is made, and once it is analysed.
const WORKING_COPY_PROGRESS = 0.5;
const ANALYZED_PROGRESS = 0.95;

function createStudyRecord({ id, createdAt, directoryPath }, workingCopy, source) {
  return studySchema.parse({
    id,
    name: createDefaultName(new Date(createdAt)),
    createdAt,
    updatedAt: createdAt,
    imagePath: `${directoryPath}image.${FILE_EXTENSIONS[workingCopy.imageFormat]}`,
    thumbPath: `${directoryPath}thumbnail.${FILE_EXTENSIONS[workingCopy.thumbnailFormat]}`,
    width: workingCopy.width,
    height: workingCopy.height,
    source,
    status: 'analysing',
    customThresholds: {},
    summary: null,
  });
}

function storeWorkingCopy(files, location, study, { imageUri, thumbnailUri }) {
  return createStudyDirectory(files, location, (stagingUri) => {
    const getStagedUri = (path) => path.replace(location.directoryPath, stagingUri);
    return awaitAll([
      files.move(imageUri, getStagedUri(study.imagePath)),
      files.move(thumbnailUri, getStagedUri(study.thumbPath)),
      writeRecordInPlace(files, stagingUri + STUDY_FILE_NAME, study),
    ]);
  });
}

async function storeAndAnalyze(context, location, study, workingCopy, { signal, onProgress }) {
  const { files } = context.services;
  const image = decodeImage(context.renderer, await files.readBytes(workingCopy.imageUri));
  try {
    // The directory is written while the analysis runs. Its error comes first, so `analysisFailed`
    // implies a stored study.
    const [, results] = await awaitAll([
      storeWorkingCopy(files, location, study, workingCopy),
      analyzeWorkingCopy(context.renderer, image, {
        signal,
        onProgress: scaleProgress(onProgress, WORKING_COPY_PROGRESS, ANALYZED_PROGRESS),
      }),
    ]);
    const readyStudy = await saveAnalysis(files, location, study, results);
    signal?.throwIfAborted();
    return { study: readyStudy, image };
  } catch (error) {
    image.dispose();
    if (error.code === 'analysisFailed') {
      return { study: await markStudyFailed(files, location, study), analysisError: error };
    }
    await removeStudyDirectory(files, location);
    throw error;
  }
}

/**
 * Resolves with `{ study, image }`, where the caller disposes the decoded working copy `image`, or
 * with `{ study, analysisError }` for a study stored as failed. A rejection leaves no file.
 */
export async function createStudy(context, location, request) {
  const { source, signal, onProgress } = request;
  const { files } = context.services;
  signal?.throwIfAborted();
  const workingCopy = await createWorkingCopy(context, request);
  try {
    signal?.throwIfAborted();
    onProgress?.(WORKING_COPY_PROGRESS);
    const study = createStudyRecord(location, workingCopy, source);
    return await storeAndAnalyze(context, location, study, workingCopy, request);
  } finally {
    discardFile(files, workingCopy.imageUri);
    discardFile(files, workingCopy.thumbnailUri);
  }
}
