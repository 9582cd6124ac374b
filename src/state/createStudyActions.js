// The store's operations on studies. Each keeps the Library's list in step with the disk.
import { readMapDisplayUris } from '../studies/analysisRecord';
import { createStudy } from '../studies/createStudy';
import { openStudy } from '../studies/openStudy';
import { retryStudy } from '../studies/retryStudy';
import { allocateLocation, removeStudyDirectory } from '../studies/studyDirectories';
import { StudyError } from '../studies/StudyError';
import { studyNameSchema } from '../studies/studyName';
import { readStudy, updateStudy } from '../studies/studyRecord';
import { summarizeStudy, replaceStatus } from '../studies/studySummary';
import { discardFile } from '../studies/temporaryFiles';
import { canCreateStudy } from '../studies/tierRules';
import { createTaskQueue } from './createTaskQueue';

// After these failures the same picked file can be imported again, so it is not removed.
const RETRYABLE_ERROR_CODES = ['noSpace', 'studyLimit', 'analysisFailed'];

const STATUS_BY_ERROR_CODE = { damagedStudy: 'damaged', newerFormat: 'newerFormat' };

export function createStudyActions(context, library, isPremium$) {
  const { files } = context.services;
  // One creation at a time, so that each one's limit check sees the study before it.
  const enqueueCreation = createTaskQueue();
  // `{ studyId, image }` of the last analysis, kept for the `openStudy` call that follows it.
  let retained = null;

  function retainImage(studyId, image) {
    retained?.image.dispose();
    retained = { studyId, image };
  }

  /** Another study's image is disposed, since the painter has moved on from it. */
  function takeRetainedImage(studyId) {
    const image = retained?.studyId === studyId ? retained.image : null;
    if (!image) retained?.image.dispose();
    retained = null;
    return image;
  }

  const publishStudy = (study) => library.updateSummary(summarizeStudy(files, study));

  /** Runs `task(entry)` after the study's earlier tasks, or `handleMissing()` if it is gone. */
  async function runStudyTask(studyId, task, handleMissing = rejectMissingStudy) {
    if (!library.findEntry(studyId)) await library.loadAllStudies();
    const entry = library.findEntry(studyId);
    if (!entry) return handleMissing(studyId);
    return entry.enqueueTask(async () => {
      if (!library.findEntry(studyId)) return handleMissing(studyId);
      try {
        return await task(entry);
      } catch (error) {
        const status = STATUS_BY_ERROR_CODE[error.code];
        if (status) library.updateSummary(replaceStatus(entry.summary, status));
        throw error.code === 'analysisFailed' ? Object.assign(error, { studyId }) : error;
      }
    });
  }

  /** An opened study is edited without reading a file, as at the end of each threshold drag. */
  function editStudy(studyId, getChanges) {
    return runStudyTask(studyId, async (entry) => {
      const study = entry.study ?? (await readStudy(files, entry.location));
      const editedStudy = await updateStudy(files, entry.location, study, getChanges(study));
      entry.study &&= editedStudy;
      library.updateSummary({ ...entry.summary, name: editedStudy.name });
    });
  }

  async function addStudy(request) {
    await library.loadAllStudies();
    const studyCount = library.studyCount$.peek();
    if (!canCreateStudy(studyCount, isPremium$.peek())) {
      throw new StudyError('studyLimit', `studyCount is ${studyCount} on the free tier.`);
    }
    const location = allocateLocation(files, context.services.createId(), new Date());
    const { study, image, analysisError } = await createStudy(context, location, request);
    library.addStudy(location, summarizeStudy(files, study));
    if (analysisError) throw Object.assign(analysisError, { studyId: study.id });
    retainImage(study.id, image);
    request.onProgress?.(1);
    return study.id;
  }

  return {
    /** Removes `request.previewFile` whatever the outcome, so a second attempt must omit it. */
    createStudy: (request) =>
      enqueueCreation(async () => {
        let isRetryable = false;
        try {
          return await addStudy(request);
        } catch (cause) {
          const error = request.signal?.aborted ? cause : convertToStudyError(cause);
          isRetryable =
            RETRYABLE_ERROR_CODES.includes(error.code) &&
            !error.studyId &&
            !request.signal?.aborted;
          throw error;
        } finally {
          if (!isRetryable) discardFile(files, request.pickedImage.uri);
          if (request.previewFile) discardFile(files, request.previewFile.uri);
        }
      }),

    retryStudy: (studyId, options = {}) =>
      runStudyTask(studyId, async ({ location, summary }) => {
        const storedStudy = await readStudy(files, location);
        // The second of two taps on Retry finds the study ready.
        if (storedStudy.status === 'ready') return;
        library.updateSummary(replaceStatus(summary, 'analysing'));
        try {
          const { study, image } = await retryStudy(context, location, storedStudy, options);
          retainImage(studyId, image);
          publishStudy(study);
          options.onProgress?.(1);
        } catch (error) {
          library.updateSummary(summary);
          throw error;
        }
      }),

    openStudy: (studyId) =>
      runStudyTask(studyId, async (entry) => {
        const openedStudy = await openStudy(context, entry.location, takeRetainedImage(studyId));
        entry.study = openedStudy.study;
        publishStudy(openedStudy.study);
        return openedStudy;
      }),

    /** Resolves with the previews of a study without decoding it, or with null if it has none. */
    getMapUris: (studyId) =>
      runStudyTask(
        studyId,
        ({ location }) => readMapDisplayUris(files, location),
        () => null,
      ),

    renameStudy: (studyId, name) =>
      editStudy(studyId, () => ({ name: studyNameSchema.parse(name) })),

    /** Null `thresholds` resets that step count. */
    saveCustomThresholds: (studyId, stepCount, thresholds) =>
      editStudy(studyId, (study) => {
        const customThresholds = { ...study.customThresholds, [stepCount]: thresholds };
        if (!thresholds) delete customThresholds[stepCount];
        return { customThresholds };
      }),

    deleteStudy: (studyId) =>
      runStudyTask(
        studyId,
        async ({ location }) => {
          await removeStudyDirectory(files, location);
          takeRetainedImage(studyId)?.dispose();
          library.removeStudy(studyId);
        },
        // The second of two taps on Delete finds nothing to do.
        () => {},
      ),
  };
}

/** An unexpected failure must be retryable: a camera photo has no copy besides the picked file. */
function convertToStudyError(cause) {
  if (cause instanceof StudyError) return cause;
  return new StudyError('analysisFailed', `The import failed: ${cause.message}`, { cause });
}

function rejectMissingStudy(studyId) {
  throw new StudyError('damagedStudy', `No study has id ${studyId}.`);
}
