// Loads a record that the app has one of, such as Prefs.
import { readRecord, writeRecord } from '../studies/recordFiles';
import { createTaskQueue } from './createTaskQueue';

/**
 * Resolves with `{ record, saveRecord }`; `record` is undefined unless a valid one is stored.
 * Saves run in order. They write nothing over a record of a newer format.
 */
export async function loadAppRecord(files, fileName, schema) {
  const uri = files.documentUri + fileName;
  const { status, record } = await readRecord(files, uri, schema);
  const enqueueWrite = createTaskQueue();

  async function saveRecord(nextRecord) {
    if (status !== 'newerFormat') await enqueueWrite(() => writeRecord(files, uri, nextRecord));
  }

  return { record, saveRecord };
}
