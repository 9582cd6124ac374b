// File operations that need disk space, with their failure reported as the StudyError `noSpace`.
import { StudyError } from './StudyError';

/**
 * Neither platform has an error code for a full disk, and the free space that iOS reports is
 * unreliable. The app writes only to its own directories, so every failure counts as one.
 */
export async function requireSpace(uri, performOperation) {
  try {
    return await performOperation();
  } catch (cause) {
    throw new StudyError('noSpace', `Writing ${uri} failed: ${cause.message}`, { cause });
  }
}

/** Writes a string or bytes and checks the file's size. A failed write leaves no file. */
export function writeVerified(files, uri, contents) {
  const bytes = typeof contents === 'string' ? new TextEncoder().encode(contents) : contents;
  return requireSpace(uri, async () => {
    try {
      await files.write(uri, contents);
      const byteCount = files.getByteCount(uri);
      if (byteCount !== bytes.length) {
        throw new Error(`byteCount is ${byteCount}; expected ${bytes.length}.`);
      }
    } catch (error) {
      files.remove(uri);
      throw error;
    }
  });
}

/** A `catch` handler for a write that the caller can do without. */
export function ignoreNoSpace(error) {
  if (error.code !== 'noSpace') throw error;
}

/** Like `Promise.all`, but no operation is still running when it rejects, so cleanup is safe. */
export async function awaitAll(promises) {
  await Promise.allSettled(promises);
  return Promise.all(promises);
}
