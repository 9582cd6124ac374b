// Damaged and oversized files, a full disk, and the files that an import leaves.
import { createHash } from 'node:crypto';

import sharp from 'sharp';

import { createFillableFiles } from '../../../tests/support/fileFaults';
import { createFlatImage } from '../../../tests/support/flatImages';
import { createImportContext, importFile, pickFile } from '../../../tests/support/importHarness';
import { drawLandscape } from '../../../tests/support/inputImages';
import { createMemoryFiles } from '../../../tests/support/memoryFiles';
import { MAX_SOURCE_BYTE_COUNT } from '../../constants/limits';
import { createCropPreview, createWorkingCopy } from '.';

const FORMATS = ['jpeg', 'png', 'gif', 'webp', 'avif'];
const drawSource = (format) => drawLandscape({ width: 64, height: 48, format });
const drawTransparentPng = () => createFlatImage([0, 0, 0, 0]).png().toBuffer();
const createNoise = (outputLength) => createHash('shake256', { outputLength }).digest();
const listCachePaths = ({ services: { files } }) => files.listFilePaths(files.cacheUri);

async function expectRefusal(context, pickedImage, code) {
  await expect(createCropPreview(context, pickedImage)).rejects.toMatchObject({ code });
  const workingCopyPromise = createWorkingCopy(context, { pickedImage, crop: null });
  await expect(workingCopyPromise).rejects.toMatchObject({ code });
  expect(listCachePaths(context)).toEqual([]);
}

async function expectUnreadable(bytes) {
  const context = await createImportContext();
  await expectRefusal(context, await pickFile(context, bytes), 'unreadableFile');
}

describe('an unreadable file', () => {
  test.each([
    ['an empty file', Buffer.alloc(0)],
    ['a text file', Buffer.from('This is a shopping list, not a picture.')],
    ['random bytes', createNoise(5000)],
    ['a JPEG signature alone', Buffer.from([0xff, 0xd8, 0xff])],
  ])('is refused: %s', (_, bytes) => expectUnreadable(bytes));

  test.each(FORMATS.flatMap((format) => [0.1, 0.6, 0.95].map((fraction) => [format, fraction])))(
    'is refused: a %s truncated to %f of its length',
    async (format, fraction) => {
      const bytes = await drawSource(format);
      await expectUnreadable(bytes.subarray(0, Math.floor(bytes.length * fraction)));
    },
  );

  test('is refused: a truncated JPEG whose embedded thumbnail is complete', async () => {
    const bytes = await drawSource('jpeg');
    const thumbnailSegment = Buffer.from([0xff, 0xe1, 0, 6, 0xff, 0xd8, 0xff, 0xd9]);
    await expectUnreadable(
      Buffer.concat([bytes.subarray(0, 2), thumbnailSegment, bytes.subarray(2, -40)]),
    );
  });

  test('is refused: a pick that the system has removed from the cache', async () => {
    const context = await createImportContext();
    const pickedImage = await pickFile(context, await drawSource('jpeg'));
    context.services.files.remove(pickedImage.uri);
    await expectRefusal(context, pickedImage, 'unreadableFile');
  });
});

describe('trailing data', () => {
  test.each(['jpeg', 'png', 'gif', 'webp'])('after a %s is ignored', async (format) => {
    const bytes = Buffer.concat([await drawSource(format), Buffer.alloc(200_000, 'video')]);
    expect(await importFile(bytes)).toMatchObject({ width: 64, height: 48 });
  });

  test('may be a second JPEG, as in an Ultra HDR photo', async () => {
    const gainMap = await createFlatImage([9, 9, 9]).jpeg().toBuffer();
    const bytes = Buffer.concat([await drawSource('jpeg'), gainMap]);
    expect(await importFile(bytes)).toMatchObject({ width: 64, height: 48 });
  });

  test('may leave the end marker across a chunk boundary', async () => {
    const bytes = Buffer.concat([await drawSource('jpeg'), Buffer.alloc(65_535)]);
    expect(await importFile(bytes)).toMatchObject({ width: 64, height: 48 });
  });
});

describe('an oversized file', () => {
  test.each([
    ['fileTooLarge', MAX_SOURCE_BYTE_COUNT + 1, { width: 100, height: 100 }],
    ['tooManyPixels', 1000, { width: 25_001, height: 10_000 }],
  ])('is refused as %s before any byte is read', async (code, byteCount, size) => {
    const files = { ...createMemoryFiles(), getByteCount: () => byteCount, readBytes: jest.fn() };
    const context = await createImportContext(files);
    const pickedImage = await pickFile(context, await drawSource('jpeg'));
    await expectRefusal(context, { ...pickedImage, ...size }, code);
    expect(files.readBytes).not.toHaveBeenCalled();
  });

  test('of exactly 250 megapixels is accepted', async () => {
    const pickerSize = { width: 25_000, height: 10_000 };
    expect(await importFile(await drawSource('jpeg'), { pickerSize })).toMatchObject({ width: 64 });
  });
});

test('validation reads a large source only at its two ends', async () => {
  const context = await createImportContext();
  const raw = { width: 1000, height: 1000, channels: 1 };
  const bytes = await sharp(createNoise(1_000_000), { raw }).jpeg({ quality: 100 }).toBuffer();
  const pickedImage = await pickFile(context, bytes);
  const readBytes = jest.spyOn(context.services.files, 'readBytes');
  await createWorkingCopy(context, { pickedImage, crop: null });
  const rangeReads = readBytes.mock.calls.filter(
    ([uri, range]) => uri === pickedImage.uri && range,
  );
  expect(rangeReads).toHaveLength(2);
});

describe('a full disk', () => {
  // A transparent PNG takes every write: two directories, the decoded copy, Skia's and the thumbnail.
  test.each([0, 1, 2, 3, 4])(
    'that truncates writes after %i operations gives noSpace and leaves no file',
    async (operationCount) => {
      const files = createFillableFiles(createMemoryFiles(), 'shortWrite');
      const context = await createImportContext(files);
      const pickedImage = await pickFile(context, await drawTransparentPng());
      files.fillDisk(operationCount);
      const workingCopyPromise = createWorkingCopy(context, { pickedImage, crop: null });
      await expect(workingCopyPromise).rejects.toMatchObject({ code: 'noSpace' });
      expect(listCachePaths(context)).toEqual([]);
    },
  );

  test('that rejects writes gives noSpace', async () => {
    const context = await createImportContext();
    const pickedImage = await pickFile(context, await drawSource('jpeg'));
    jest.spyOn(context.services.files, 'write').mockRejectedValue(new Error('ENOSPC'));
    await expectRefusal(context, pickedImage, 'noSpace');
  });
});

test('an import leaves only the working copy and its thumbnail', async () => {
  const { cachePaths } = await importFile(await drawTransparentPng());
  expect(cachePaths).toHaveLength(2);
});

test('a removed crop preview leaves no file', async () => {
  const context = await createImportContext();
  const preview = await createCropPreview(
    context,
    await pickFile(context, await drawTransparentPng()),
  );
  preview.remove();
  expect(listCachePaths(context)).toEqual([]);
});
