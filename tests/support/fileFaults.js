// Wraps memory files to simulate a killed app and a full disk.
import { encodeContents } from './memoryFiles';

const takeFirstHalf = (bytes) => bytes.slice(0, bytes.length >> 1);
const isDirectory = (files, uri) => files.listNames(uri).length > 0;

/**
 * Returns `{ files, crashStates }`. Each crash state is `{ label, files }`: a copy of the disk as
 * a kill would leave it, before and partway through each operation that changes the disk.
 */
export function recordCrashStates(disk) {
  const crashStates = [];

  function addCrashState(label, uri) {
    const files = disk.clone();
    crashStates.push({ label: `${label} ${uri}`, files });
    return files;
  }

  const files = {
    ...disk,

    createDirectory(uri) {
      if (!disk.exists(uri)) addCrashState('before creating', uri);
      disk.createDirectory(uri);
    },

    remove(uri) {
      if (disk.exists(uri)) addCrashState('before removing', uri);
      for (const path of isDirectory(disk, uri) ? disk.listFilePaths(uri) : []) {
        disk.remove(uri + path);
        addCrashState(`after removing ${path} from`, uri);
      }
      disk.remove(uri);
    },

    async write(uri, contents) {
      addCrashState('before writing', uri);
      await Promise.all([
        addCrashState('after opening', uri).write(uri, ''),
        addCrashState('halfway through', uri).write(uri, takeFirstHalf(encodeContents(contents))),
        disk.write(uri, contents),
      ]);
    },

    async move(fromUri, toUri) {
      addCrashState('before moving to', toUri);
      if (disk.exists(toUri)) addCrashState('after the move has deleted', toUri).remove(toUri);
      await disk.move(fromUri, toUri);
    },
  };
  return { files, crashStates };
}

/**
 * How a full disk shows:
 * - `rejectedWrite`: a write rejects halfway; renames still work.
 * - `shortWrite`: a write stops halfway and resolves, as on Android; renames still work.
 * - `rejectedMove`: a move also rejects, and changes nothing.
 * - `deletingMove`: a move also rejects, after deleting its destination.
 * - `copyingMove`: a move also rejects, halfway through the copy that Android falls back on.
 */
export const FULL_DISK_MODES = [
  'rejectedWrite',
  'shortWrite',
  'rejectedMove',
  'deletingMove',
  'copyingMove',
];

async function copyPartially(disk, fromUri, toUri) {
  if (isDirectory(disk, fromUri)) disk.createDirectory(toUri);
  else await disk.write(toUri, takeFirstHalf(await disk.readBytes(fromUri)));
}

/**
 * Returns `files` with `fillDisk(operationCount = 0)`, after which that many operations still find
 * space, and `freeDisk()`, which returns whether any operation found none.
 */
export function createFillableFiles(disk, mode = 'rejectedMove') {
  let remainingOperationCount = Infinity;
  const hasSpace = () => remainingOperationCount-- > 0;
  const createNoSpaceError = () => new Error('ENOSPC: no space left on device');

  return {
    ...disk,

    createDirectory(uri) {
      if (!disk.exists(uri) && !hasSpace()) throw createNoSpaceError();
      disk.createDirectory(uri);
    },

    async write(uri, contents) {
      if (hasSpace()) return disk.write(uri, contents);
      await disk.write(uri, takeFirstHalf(encodeContents(contents)));
      if (mode !== 'shortWrite') throw createNoSpaceError();
    },

    async move(fromUri, toUri) {
      if (!mode.endsWith('Move') || hasSpace()) return disk.move(fromUri, toUri);
      if (mode !== 'rejectedMove') disk.remove(toUri);
      if (mode === 'copyingMove') await copyPartially(disk, fromUri, toUri);
      throw createNoSpaceError();
    },

    getAvailableByteCount: () => (remainingOperationCount > 0 ? disk.getAvailableByteCount() : 0),

    fillDisk(operationCount = 0) {
      remainingOperationCount = operationCount;
    },

    freeDisk() {
      const wasFull = remainingOperationCount < 0;
      remainingOperationCount = Infinity;
      return wasFull;
    },
  };
}
