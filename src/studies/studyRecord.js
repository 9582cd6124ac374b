// Reads and updates a study's own record, study.json.
import { readRecord, writeRecord } from './recordFiles';
import { studySchema } from './recordSchemas';
import { StudyError } from './StudyError';

export const STUDY_FILE_NAME = 'study.json';

const getStudyUri = (files, location) =>
  files.documentUri + location.directoryPath + STUDY_FILE_NAME;

/** Resolves as `readRecord` does. A record that names another study's files is unreadable. */
export async function readStudyRecord(files, location) {
  const result = await readRecord(files, getStudyUri(files, location), studySchema);
  if (result.status !== 'valid') return result;
  const { id, imagePath, thumbPath } = result.record;
  const isOwnPath = (path) => path.startsWith(location.directoryPath);
  return id === location.id && isOwnPath(imagePath) && isOwnPath(thumbPath)
    ? result
    : { status: 'unreadable', json: result.json };
}

/** Resolves with the Study, or rejects with `damagedStudy` or `newerFormat`. */
export async function readStudy(files, location) {
  const { status, record } = await readStudyRecord(files, location);
  if (status === 'valid') return record;
  const code = status === 'newerFormat' ? 'newerFormat' : 'damagedStudy';
  throw new StudyError(code, `The record of study ${location.id} has status ${status}.`);
}

/** Stores `study` with `changes` applied, and resolves with the result. */
export async function updateStudy(files, location, study, changes) {
  const updatedAt = new Date().toISOString();
  const updatedStudy = studySchema.parse({ ...study, ...changes, updatedAt });
  await writeRecord(files, getStudyUri(files, location), updatedStudy);
  return updatedStudy;
}
