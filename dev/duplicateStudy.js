// Fills the Library with copies of one study, to try the app with thousands.
import {
  allocateLocation,
  createStudyDirectory,
  listShard,
  listShardIndexes,
} from '../src/studies/studyDirectories';

/**
 * Copies the newest stored study `copyCount` times, as "Copy 1" and so on, each a millisecond newer
 * than the last. A store sees the copies from its next launch.
 */
export async function duplicateStudy({ files, createId }, copyCount) {
  const [original] = listShardIndexes(files).flatMap((index) => listShard(files, index));
  const originalUri = files.documentUri + original.directoryPath;
  const originalFiles = await Promise.all(
    files.listNames(originalUri).map(async (name) => {
      const readContents = name.endsWith('.json') ? files.readText : files.readBytes;
      return { name, contents: await readContents(originalUri + name) };
    }),
  );

  for (let copyNumber = 1; copyNumber <= copyCount; copyNumber += 1) {
    const date = new Date(Date.parse(original.createdAt) + copyNumber);
    const location = allocateLocation(files, createId(), date);
    const relocateRecord = (text) =>
      text
        .replaceAll(original.directoryPath, location.directoryPath)
        .replaceAll(original.id, location.id)
        .replaceAll(original.createdAt, location.createdAt)
        .replace(/"name":"(\\.|[^"\\])*"/, `"name":"Copy ${copyNumber}"`);
    await createStudyDirectory(files, location, (stagingUri) =>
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
}
