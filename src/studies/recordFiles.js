// Reads and writes JSON records so that an interruption leaves the old record or the new one.
//
// The file system has no atomic replace. A record is written in full to `<uri>.tmp`, which is then
// moved over `<uri>`; that move deletes `<uri>` first. Callers serialize access to each record.
import { ignoreNoSpace, requireSpace, writeVerified } from './fileWrites';
import { FORMAT_VERSION } from './recordSchemas';
import { discardFile } from './temporaryFiles';

const getTemporaryUri = (uri) => `${uri}.tmp`;

/** Resolves with null for a missing or incomplete file: no prefix of a JSON object parses. */
async function readJson(files, uri) {
  try {
    return JSON.parse(await files.readText(uri));
  } catch {
    return null;
  }
}

async function parseRecordFile(files, uri, schema) {
  const json = await readJson(files, uri);
  if (json?.formatVersion > FORMAT_VERSION) return { status: 'newerFormat', json };
  const { success, data } = schema.safeParse(json);
  return success && json.formatVersion === FORMAT_VERSION
    ? { status: 'valid', record: data, json }
    : { status: 'unreadable', json };
}

function promoteTemporaryFile(files, uri) {
  return requireSpace(uri, () => files.move(getTemporaryUri(uri), uri));
}

/**
 * Completes or discards an interrupted write, and resolves with `{ status, record, json }`.
 * `status` is 'valid', 'newerFormat' or 'unreadable' (missing or damaged). `record` is set when
 * valid, and the unvalidated `json` whenever the file parses.
 */
export async function readRecord(files, uri, schema) {
  const stored = await parseRecordFile(files, uri, schema);
  const temporaryUri = getTemporaryUri(uri);
  if (stored.status === 'newerFormat' || !files.exists(temporaryUri)) return stored;

  const temporary = await parseRecordFile(files, temporaryUri, schema);
  if (temporary.status === 'newerFormat') return temporary;
  if (stored.status === 'unreadable' && temporary.status === 'valid') {
    await promoteTemporaryFile(files, uri).catch(ignoreNoSpace);
    return temporary;
  }
  discardFile(files, temporaryUri);
  return stored;
}

/** Writes in place: for a record that no reader depends on until the write has finished. */
export function writeRecordInPlace(files, uri, record) {
  return writeVerified(files, uri, JSON.stringify({ formatVersion: FORMAT_VERSION, ...record }));
}

/** Replaces the record at `uri`, or rejects with `noSpace` and leaves it as it was. */
export async function writeRecord(files, uri, record) {
  const temporaryUri = getTemporaryUri(uri);
  // After a move that failed halfway, the temporary file is the only complete copy.
  if (files.exists(temporaryUri) && !(await readJson(files, uri))) {
    await promoteTemporaryFile(files, uri);
  }

  await writeRecordInPlace(files, temporaryUri, record);
  try {
    await promoteTemporaryFile(files, uri);
  } catch (error) {
    // With the old record gone, `readRecord` returns the temporary file: the write took effect.
    if (!(await readJson(files, uri))) return;
    discardFile(files, temporaryUri);
    throw error;
  }
}
