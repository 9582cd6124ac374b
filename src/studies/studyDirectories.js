// Where studies are stored: `studies/<shard>/<creation time in ms>_<id>/`.
//
// A listing is synchronous and builds a native object per entry, so shards keep each one short.
// A study's `location` is `{ id, createdAt, directoryPath }`, all known without reading a record.
import { requireSpace } from './fileWrites';
import { discardFile } from './temporaryFiles';

const STUDIES_PATH = 'studies/';
// A study's directory is assembled here and dismantled here, and enters or leaves its shard in one
// rename. It is not in the cache directory, from which Android may have to copy instead.
const STAGING_PATH = 'staging/';

export const SHARD_CAPACITY = 50;
const SHARD_NAME = /^\d+$/;
const STUDY_DIRECTORY_NAME = /^(\d{1,15})_([\w-]+)$/;

const getShardPath = (shardIndex) => `${STUDIES_PATH}${shardIndex}/`;

/** Newest first. */
export function listShardIndexes(files) {
  return files
    .listNames(files.documentUri + STUDIES_PATH)
    .filter((name) => SHARD_NAME.test(name))
    .map(Number)
    .sort((first, second) => second - first);
}

export function compareNewestFirst(first, second) {
  if (first.createdAt === second.createdAt) return 0;
  return first.createdAt < second.createdAt ? 1 : -1;
}

/** Returns the locations in one shard, newest first. */
export function listShard(files, shardIndex) {
  const shardPath = getShardPath(shardIndex);
  return files
    .listNames(files.documentUri + shardPath)
    .map((name) => STUDY_DIRECTORY_NAME.exec(name))
    .filter(Boolean)
    .map(([name, timestamp, id]) => ({
      id,
      createdAt: new Date(Number(timestamp)).toISOString(),
      directoryPath: `${shardPath}${name}/`,
    }))
    .sort(compareNewestFirst);
}

export function getShardByteCount(files, shardIndex) {
  return files.getByteCount(files.documentUri + getShardPath(shardIndex));
}

export function createLocation(shardIndex, id, date) {
  const directoryPath = `${getShardPath(shardIndex)}${date.getTime()}_${id}/`;
  return { id, createdAt: date.toISOString(), directoryPath };
}

/** Returns the location for a new study, in the newest shard if that has room. */
export function allocateLocation(files, id, date) {
  const [newestIndex = 0] = listShardIndexes(files);
  const isFull = listShard(files, newestIndex).length >= SHARD_CAPACITY;
  return createLocation(isFull ? newestIndex + 1 : newestIndex, id, date);
}

const getStagingUri = (files, location) =>
  files.documentUri + location.directoryPath.replace(/^\w+\/\d+\//, STAGING_PATH);

/** Calls `writeContents(stagingUri)`, then makes the directory appear whole, or not at all. */
export async function createStudyDirectory(files, location, writeContents) {
  const stagingUri = getStagingUri(files, location);
  const directoryUri = files.documentUri + location.directoryPath;
  const shardUri = directoryUri.replace(/[^/]+\/$/, '');
  try {
    await requireSpace(directoryUri, async () => {
      files.createDirectory(stagingUri);
      files.createDirectory(shardUri);
      await writeContents(stagingUri);
      await files.move(stagingUri, directoryUri);
    });
  } catch (error) {
    discardFile(files, stagingUri);
    throw error;
  }
}

export async function removeStudyDirectory(files, location) {
  const stagingUri = getStagingUri(files, location);
  const directoryUri = files.documentUri + location.directoryPath;
  try {
    files.createDirectory(files.documentUri + STAGING_PATH);
    await files.move(directoryUri, stagingUri);
  } catch {
    // A full disk can refuse even a rename, and deleting is how the painter makes room.
    files.remove(directoryUri);
  }
  discardFile(files, stagingUri);
}

/** Removes what an interrupted creation or deletion left. */
export function clearStagingDirectory(files) {
  discardFile(files, files.documentUri + STAGING_PATH);
}
