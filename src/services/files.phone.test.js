// The phone's file adapter, over expo-file-system's own mock of its native module.
import { files } from './files';

const directoryUri = `${files.documentUri}files-test/`;
const getUri = (path) => directoryUri + path;

beforeEach(() => {
  files.remove(directoryUri);
  files.createDirectory(getUri('from/inner/'));
});

test('text survives a round trip, and its size is in bytes', async () => {
  await files.write(getUri('name.json'), '夜🎨');
  expect(await files.readText(getUri('name.json'))).toBe('夜🎨');
  expect(files.getByteCount(getUri('name.json'))).toBe(7);
});

test('a range of bytes can be read', async () => {
  await files.write(getUri('image.png'), Uint8Array.of(1, 2, 3, 4, 5));
  const bytes = await files.readBytes(getUri('image.png'), { offset: 3, length: 10 });
  expect([...bytes]).toEqual([4, 5]);
});

test('a missing path lists nothing, has no size and can be removed', () => {
  const uri = getUri('missing/');
  files.remove(uri);
  expect([files.exists(uri), files.listNames(uri), files.getByteCount(uri)]).toEqual([
    false,
    [],
    0,
  ]);
});

test('moving a file replaces its destination', async () => {
  await files.write(getUri('from/old.json'), 'old');
  await files.write(getUri('from/new.json'), 'new');
  await files.move(getUri('from/new.json'), getUri('from/old.json'));
  expect(files.listNames(getUri('from/')).sort()).toEqual(['inner', 'old.json']);
  expect(await files.readText(getUri('from/old.json'))).toBe('new');
});

test('a directory moves with its contents', async () => {
  await files.write(getUri('from/inner/study.json'), '{}');
  files.createDirectory(getUri('to/'));
  await files.move(getUri('from/inner/'), getUri('to/inner/'));
  expect(files.listNames(getUri('from/'))).toEqual([]);
  expect(files.listNames(getUri('to/inner/'))).toEqual(['study.json']);
});

test('a directory is measured and removed recursively', async () => {
  await files.write(getUri('from/inner/study.json'), '{}');
  expect(files.getByteCount(directoryUri)).toBe(2);
  files.remove(getUri('from/'));
  expect(files.exists(getUri('from/inner/study.json'))).toBe(false);
});
