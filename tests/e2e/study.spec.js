// What only a real renderer, pointer and persistent store can show.
import { expect } from '@playwright/test';

import {
  addStudyCopies,
  downloadExport,
  dragWithin,
  importImage,
  openStudy,
  pickImage,
  pressControl,
  reloadPreview,
} from '../../scripts/preview';
import { convertHexToRgb } from '../../src/color/conversions';
import { decodeImageFile, listFlatColors } from '../support/imagePixels';
import { drawGradient, drawStripes, drawSunset } from '../support/inputImages';
import { test } from './fixtures';
import {
  capturePicture,
  captureStudyView,
  getStudySize,
  openNewStudy,
  STUDY_NAME,
  waitForBands,
} from './studyView';

const STRIPE_COLORS = ['#1B1464', '#B5302A', '#F5D33C'];

const getColors = (bands) => bands.map((band) => band.rgb);

async function measureDarkestBand(page) {
  return listFlatColors(await captureStudyView(page))[0].areaFraction;
}

/** The store runs a study's tasks in order, so opening it waits for every earlier write. */
function waitForStudyWrites(page) {
  return page.evaluate(async () => {
    const { store } = globalThis.underpaintPreview;
    (await store.openStudy(store.studies$.peek()[0].id)).release();
  });
}

/** The number of sharp changes along the middle row. */
function countEdges({ width, height, pixels }) {
  const readRed = (x) => pixels[4 * (Math.floor(height / 2) * width + x)];
  const columns = Array.from({ length: width - 1 }, (_, x) => x);
  return columns.filter((x) => Math.abs(readRed(x + 1) - readRed(x)) > 20).length;
}

test('an imported study survives a reload with its exact colors', async ({ page }) => {
  await importImage(page, drawStripes(STRIPE_COLORS));

  await reloadPreview(page);
  await pressControl(page, /^Study .*, Today$/);

  expect(getColors(await waitForBands(page, 3))).toEqual(STRIPE_COLORS.map(convertHexToRgb));
});

test('dragging the crop frame leaves the rest of the picture out', async ({ page }) => {
  const imageSize = { width: 600, height: 400 };
  await pickImage(page, drawStripes(STRIPE_COLORS, imageSize));
  const picture = page.getByLabel('Your picture', { exact: true });

  await dragWithin(picture, { x: 0.99, y: 0.5 }, { x: 0.49, y: 0.5 });
  await expect(page.getByRole('button', { name: 'Reset' })).toBeEnabled();
  await pressControl(page, 'Analyse');

  await page.getByTestId('study-view').waitFor();
  const expectedColors = STRIPE_COLORS.slice(0, 2).map(convertHexToRgb);
  expect(getColors(await waitForBands(page, 2))).toEqual(expectedColors);
  const { width, height } = await getStudySize(page);
  expect(height).toBe(400);
  expect(Math.abs(width - 300)).toBeLessThan(40);
});

test('a dragged threshold resizes its bands and survives a reload', async ({ page }) => {
  await openNewStudy(page, { isPremium: true, image: drawGradient(['#000000', '#FFFFFF']) });
  await pressControl(page, 'Values', 'tab');
  const [darkestBand] = await waitForBands(page, 3);
  expect(darkestBand.areaFraction).toBeCloseTo(1 / 3, 1);

  await dragWithin(page.getByTestId('value-histogram'), { x: 0.36, y: 0.5 }, { x: 0.6, y: 0.5 });
  await expect.poll(() => measureDarkestBand(page)).toBeGreaterThan(0.5);
  await waitForStudyWrites(page);

  await reloadPreview(page);
  await openStudy(page, STUDY_NAME);
  await pressControl(page, 'Values', 'tab');
  await expect.poll(() => measureDarkestBand(page)).toBeGreaterThan(0.5);
});

test('dragging Simplify merges fine detail', async ({ page }) => {
  const fineStripes = Array.from({ length: 120 }, (_, index) =>
    index % 6 === 3 || index >= 80 ? '#E0E0E0' : '#202020',
  );
  await openNewStudy(page, { image: drawStripes(fineStripes, { width: 600, height: 400 }) });
  await pressControl(page, 'Values', 'tab');
  await expect.poll(async () => countEdges(await captureStudyView(page))).toBeGreaterThan(20);

  const slider = page.getByRole('slider', { name: 'Simplify' });
  await dragWithin(slider, { x: 0.1, y: 0.5 }, { x: 1, y: 0.5 });

  await expect.poll(async () => countEdges(await captureStudyView(page))).toBeLessThan(4);
});

test('zoom shows the current view, and enlarges it on a double tap', async ({ page }) => {
  await openNewStudy(page, { image: drawSunset() });
  await pressControl(page, 'Values', 'tab');
  const expectedColors = getColors(await waitForBands(page, 3));

  await pressControl(page, 'Zoom');
  const zoomImage = page.getByTestId('zoom-image');
  await expect
    .poll(async () => getColors(listFlatColors(await capturePicture(zoomImage))))
    .toEqual(expectedColors);

  // A loaded machine can stretch two clicks beyond the double-tap interval.
  await expect(async () => {
    const { width } = page.viewportSize();
    if ((await zoomImage.boundingBox()).width === width) await zoomImage.dblclick();
    expect((await zoomImage.boundingBox()).width).toBeGreaterThan(2 * width);
  }).toPass();

  await pressControl(page, 'Close zoom');
  await expect(zoomImage).toBeHidden();
});

for (const { tierName, isPremium, expectedSize } of [
  { tierName: 'free', isPremium: false, expectedSize: { width: 1080, height: 720 } },
  { tierName: 'Premium', isPremium: true, expectedSize: { width: 1500, height: 1000 } },
]) {
  test(`a ${tierName} export has its tier's size and the view's bands`, async ({ page }) => {
    await openNewStudy(page, { isPremium, image: drawSunset({ width: 1500, height: 1000 }) });
    await pressControl(page, 'Values', 'tab');
    const expectedColors = getColors(await waitForBands(page, 3));

    await pressControl(page, 'Export');
    await pressControl(page, 'Palette strip', 'switch');
    const exportedImage = await decodeImageFile(await downloadExport(page, 'Share'));

    expect({ width: exportedImage.width, height: exportedImage.height }).toEqual(expectedSize);
    expect(getColors(listFlatColors(exportedImage))).toEqual(expectedColors);
  });
}

test('a large Library mounts no more cards while another screen covers it', async ({ page }) => {
  await openNewStudy(page);
  await addStudyCopies(page, 100);
  await pressControl(page, 'Patterns');
  await page.getByRole('button', { name: /^Low key/ }).waitFor();
  // The list measures itself, and mounts cards, in the frames after a resize.
  await page.setViewportSize({ width: 400, height: 844 });
  await page.evaluate(async () => {
    for (let i = 0; i < 10; i++) await new Promise(requestAnimationFrame);
  });
  expect(await page.locator('[aria-label^="Copy "]').count()).toBeLessThan(30);
});
