// Temporary files and their removal at launch.
import { createFillableFiles } from '../../tests/support/fileFaults';
import { createMemoryFiles } from '../../tests/support/memoryFiles';
import { clearTemporaryFiles, writeTemporaryFile } from './temporaryFiles';

const BYTES = Uint8Array.of(1, 2, 3, 4);

async function createFilesWithCache(paths) {
  const files = createMemoryFiles();
  for (const path of paths) {
    files.createDirectory(files.cacheUri + path.split('/')[0]);
    await files.write(files.cacheUri + path, BYTES);
  }
  return files;
}

test('each temporary file has its own URI', async () => {
  const files = createMemoryFiles();
  const uris = await Promise.all([1, 2].map(() => writeTemporaryFile(files, 'png', BYTES)));
  expect(uris[0]).not.toBe(uris[1]);
  expect(await files.readBytes(uris[0])).toEqual(BYTES);
});

test.each(['rejectedWrite', 'shortWrite'])('%s is noSpace and leaves no file', async (mode) => {
  const files = createFillableFiles(createMemoryFiles(), mode);
  files.fillDisk(1);
  await expect(writeTemporaryFile(files, 'png', BYTES)).rejects.toMatchObject({ code: 'noSpace' });
  expect(files.listFilePaths(files.cacheUri)).toEqual([]);
});

test('launch removes exports and picker and manipulator copies, and nothing else', async () => {
  const files = await createFilesWithCache([
    'ImagePicker/a.jpeg',
    'ImageManipulator/b.jpg',
    'fonts/c.ttf',
  ]);
  await writeTemporaryFile(files, 'jpg', BYTES);
  await clearTemporaryFiles({ files, picker: { getPendingImage: async () => null } });
  expect(files.listFilePaths(files.cacheUri)).toEqual(['fonts/c.ttf']);
});

test('launch keeps the pick that Android interrupted', async () => {
  const files = await createFilesWithCache(['ImagePicker/old.jpeg', 'ImagePicker/pending.jpeg']);
  const pendingImage = { uri: 'file:///data/user/0/app/cache/ImagePicker/pending.jpeg' };
  const picker = { getPendingImage: async () => pendingImage };
  expect(await clearTemporaryFiles({ files, picker })).toBe(pendingImage);
  expect(files.listFilePaths(files.cacheUri)).toEqual(['ImagePicker/pending.jpeg']);
});

test('launch cleans up even if the picker fails', async () => {
  const files = await createFilesWithCache(['ImagePicker/old.jpeg']);
  const picker = { getPendingImage: () => Promise.reject(new Error('No activity.')) };
  expect(await clearTemporaryFiles({ files, picker })).toBeNull();
  expect(files.listFilePaths(files.cacheUri)).toEqual([]);
});
