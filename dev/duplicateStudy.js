// Fills the Library with copies of one study, to try the app with thousands.
import {
  createLocation,
  createStudyDirectory,
  listShard,
  listShardIndexes,
  SHARD_CAPACITY,
} from '../src/studies/studyDirectories';

/**
 * Copies the newest stored study `copyCount` times, as "Copy 1" and so on, each a millisecond newer
 * than the last. A store sees the copies from its next launch.
 */
export async function duplicateStudy({ files, createId }, copyCount) {
  const shardIndexes = listShardIndexes(files);
  const [original] = shardIndexes.flatMap((index) => listShard(files, index));
  const originalUri = files.documentUri + original.directoryPath;
  const originalFiles = await Promise.all(
    files.listNames(originalUri).map(async (name) => {
      const readContents = name.endsWith('.json') ? files.readText : files.readBytes;
      return { name, contents: await readContents(originalUri + name) };
    }),
  );

  function writeCopy(copyNumber) {
    const date = new Date(Date.parse(original.createdAt) + copyNumber);
    const shardIndex = shardIndexes[0] + Math.ceil(copyNumber / SHARD_CAPACITY);
    const location = createLocation(shardIndex, createId(), date);
    const relocateRecord = (text) =>
      text
        .replaceAll(original.directoryPath, location.directoryPath)
        .replaceAll(original.id, location.id)
        .replaceAll(original.createdAt, location.createdAt)
        .replace(/"name":"(\\.|[^"\\])*"/, `"name":"Copy ${copyNumber}"`);
    return createStudyDirectory(files, location, (stagingUri) =>
      Promise.all(
        originalFiles.map(({ name, contents }) =>
          files.write(
            stagingUri + name,
            typeof contents === 'string' ? relocateRecord(contents) : contents,
          ),
        ),
      ),
    );
  }

  // A shard at a time: the browser's file store then needs few transactions.
  for (let writtenCount = 0; writtenCount < copyCount; writtenCount += SHARD_CAPACITY) {
    const length = Math.min(SHARD_CAPACITY, copyCount - writtenCount);
    await Promise.all(Array.from({ length }, (_, i) => writeCopy(writtenCount + i + 1)));
  }
}
