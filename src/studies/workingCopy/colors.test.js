// The working copy's colors, format and metadata for each kind of source file.
import sharp from 'sharp';

import { decodeImageFile, readColorAt } from '../../../tests/support/imagePixels';
import { createFlatImage } from '../../../tests/support/flatImages';
import { getMaxDifference } from '../../../tests/support/pixels';
import { createImportContext, importFile, pickFile } from '../../../tests/support/importHarness';
import { createCropPreview, createWorkingCopy } from '.';

const CENTER = { x: 0.5, y: 0.5 };
const RED = [216, 69, 50];
const WHITE = [255, 255, 255];
const TRANSPARENT = [0, 0, 0, 0];

function expectCenterColor(image, expectedRgb, tolerance = 3) {
  const difference = getMaxDifference(readColorAt(image, CENTER), expectedRgb);
  expect(difference).toBeLessThanOrEqual(tolerance);
}

test.each([
  ['a JPEG', 'jpeg', (source) => source.jpeg()],
  ['a progressive JPEG', 'jpeg', (source) => source.jpeg({ progressive: true })],
  ['a PNG', 'png', (source) => source.png()],
  ['a 16-bit PNG', 'png', (source) => source.toColourspace('rgb16').png()],
  ['a GIF', 'png', (source) => source.gif()],
  ['a lossy WebP', 'jpeg', (source) => source.webp({ quality: 100 })],
  ['a lossless WebP', 'png', (source) => source.webp({ lossless: true })],
  ['an AVIF', 'jpeg', (source) => source.avif({ lossless: true, effort: 0 })],
  ['a TIFF', 'jpeg', (source) => source.tiff({ compression: 'lzw' })],
])('keeps the color of %s, in a %s working copy', async (_, expectedFormat, encodeImage) => {
  const result = await importFile(await encodeImage(createFlatImage(RED)).toBuffer());
  expectCenterColor(result.image, RED, expectedFormat === 'png' ? 0 : 3);
  expect(result.imageFormat).toBe(expectedFormat);
  expect((await sharp(result.bytes).metadata()).format).toBe(expectedFormat);
});

test.each([
  ['white', WHITE],
  ['black', [0, 0, 0]],
  ['gray', [119, 119, 119]],
])('keeps the tone of a one-channel %s JPEG', async (_, rgb) => {
  const { image } = await importFile(
    await createFlatImage(rgb).toColourspace('b-w').jpeg().toBuffer(),
  );
  expectCenterColor(image, rgb, 0);
});

test('converts a CMYK JPEG through its profile', async () => {
  const source = createFlatImage(RED).toColourspace('cmyk').withIccProfile('cmyk');
  const bytes = await source.jpeg({ quality: 100 }).toBuffer();
  expect((await sharp(bytes).metadata()).channels).toBe(4);
  const managedRgb = readColorAt(await decodeImageFile(bytes), CENTER);
  expectCenterColor((await importFile(bytes)).image, managedRgb);
});

test.each(['jpeg', 'png'])('stores a Display P3 %s as sRGB values', async (format) => {
  const source = createFlatImage(RED).withIccProfile('p3').toFormat(format);
  const { bytes, thumbnailBytes } = await importFile(await source.toBuffer());
  for (const fileBytes of [bytes, thumbnailBytes]) {
    const storedPixels = await sharp(fileBytes, { ignoreIcc: true }).raw().toBuffer();
    expect(getMaxDifference(RED, storedPixels.subarray(0, 3))).toBeLessThanOrEqual(3);
  }
});

test('converts the crop preview of a Display P3 photo when it reuses that file', async () => {
  const context = await createImportContext();
  const sourceBytes = await createFlatImage(RED).withIccProfile('p3').jpeg().toBuffer();
  const pickedImage = await pickFile(context, sourceBytes);
  const { file: previewFile } = await createCropPreview(context, pickedImage);
  const { imageUri } = await createWorkingCopy(context, { pickedImage, crop: null, previewFile });
  const bytes = await context.services.files.readBytes(imageUri);
  const storedPixels = await sharp(bytes, { ignoreIcc: true }).raw().toBuffer();
  expect(getMaxDifference(RED, storedPixels.subarray(0, 3))).toBeLessThanOrEqual(3);
});

test('takes the first frame of an animated GIF', async () => {
  const frames = await Promise.all(
    [RED, WHITE].map((rgb) => createFlatImage(rgb).png().toBuffer()),
  );
  const animation = sharp(frames, { join: { animated: true } });
  const { image } = await importFile(await animation.gif().toBuffer());
  expect(image.height).toBe(16);
  expectCenterColor(image, RED, 0);
});

test.each(['picked.jpeg', 'picked'])('reads a transparent PNG named %s', async (name) => {
  const result = await importFile(await createFlatImage(TRANSPARENT).png().toBuffer(), { name });
  expect(result.imageFormat).toBe('png');
  expectCenterColor(result.image, WHITE, 0);
});

describe.each([
  ['PNG', (source) => source.png()],
  ['palette PNG', (source) => source.png({ palette: true })],
  ['GIF', (source) => source.gif()],
  ['WebP', (source) => source.webp()],
  ['AVIF', (source) => source.avif({ effort: 0 })],
])('a transparent %s', (_, encodeImage) => {
  test('is white in the working copy and the thumbnail', async () => {
    const result = await importFile(await encodeImage(createFlatImage(TRANSPARENT)).toBuffer());
    expect([...result.image.pixels.subarray(0, 4)]).toEqual([255, 255, 255, 255]);
    expectCenterColor(result.thumbnail, WHITE, 0);
  });

  test('is white in the crop preview', async () => {
    const context = await createImportContext();
    const bytes = await encodeImage(createFlatImage(TRANSPARENT)).toBuffer();
    const { uri } = await createCropPreview(context, await pickFile(context, bytes));
    expectCenterColor(await decodeImageFile(await context.services.files.readBytes(uri)), WHITE, 0);
  });
});

test('blends a half-transparent color with white', async () => {
  const { image } = await importFile(await createFlatImage([255, 0, 0, 0.5]).png().toBuffer());
  expectCenterColor(image, [255, 127, 127], 1);
});

test.each([
  ['an untagged JPEG', createFlatImage(RED).jpeg()],
  ['a JPEG tagged sRGB', createFlatImage(RED).withIccProfile('srgb').jpeg()],
  ['a PNG with an unused alpha channel', createFlatImage([...RED, 1]).png()],
])("keeps the manipulator's output for %s, without encoding it again", async (_, source) => {
  const context = await createImportContext();
  const pickedImage = await pickFile(context, await source.toBuffer());
  const { imageUri } = await createWorkingCopy(context, { pickedImage, crop: null });
  expect(imageUri).toContain('/ImageManipulator/');
});

test.each(['srgb', 'p3'])('drops the location of a photo in %s', async (profile) => {
  const exif = { IFD3: { GPSLatitudeRef: 'N', GPSLatitude: '43/1 28/1 2/1' } };
  const source = createFlatImage(RED).withIccProfile(profile).withExif(exif).jpeg();
  const sourceBytes = await source.toBuffer();
  const { bytes, thumbnailBytes } = await importFile(sourceBytes);
  const hasExif = await Promise.all(
    [sourceBytes, bytes, thumbnailBytes].map(
      async (file) => 'exif' in (await sharp(file).metadata()),
    ),
  );
  expect(hasExif).toEqual([true, false, false]);
});
