// The twelve acceptance checks in Chromium, with pixels read from screenshots.
import { expect } from '@playwright/test';

import {
  addStudy,
  addStudyCopies,
  denyPermission,
  downloadExport,
  importImage,
  openStudy,
  pressControl,
  reloadPreview,
  setBillingBehavior,
} from '../../scripts/preview';
import { convertHexToRgb } from '../../src/color/conversions';
import {
  decodeImageFile,
  findMaxChannelSpread,
  getChannelSpread,
  measureAngleBetweenColors,
} from '../support/imagePixels';
import { drawGradient, drawLandscape, drawStripes, drawSunset } from '../support/inputImages';
import { test } from './fixtures';
import {
  captureElement,
  captureStudyView,
  getStudySize,
  openNewStudy,
  STUDY_NAME,
  waitForBands,
} from './studyView';

const PAYWALL_BUTTON = 'Unlock for €7.99';

function getButton(page, name) {
  return page.getByRole('button', { name, exact: true });
}

test('acceptance 1: a fresh install shows the empty Library', async ({ page }) => {
  await expect(page.getByText('No studies yet')).toBeVisible();
  await expect(getButton(page, 'Camera')).toBeEnabled();
  await expect(getButton(page, 'Import')).toBeEnabled();
});

test('acceptance 2: a denied permission shows an explanation that opens the settings', async ({
  page,
}) => {
  await denyPermission(page, 'library');

  await pressControl(page, 'Import');
  await expect(page.getByText('Photo access is off')).toBeVisible();

  // The preview's settings grant the permission, so the picker opens on return.
  await Promise.all([page.waitForEvent('filechooser'), pressControl(page, 'Open Settings')]);
  await expect(page.getByText('Photo access is off')).toBeHidden();
});

test('acceptance 3: a 4000×3000 photo opens as a study whose palette sums to 100%', async ({
  page,
}) => {
  await importImage(page, drawLandscape({ width: 4000, height: 3000, format: 'jpeg' }));

  const percentages = await page
    .getByLabel(/ match, \d+%$/)
    .evaluateAll((rows) => rows.map((row) => Number(row.ariaLabel.match(/(\d+)%$/)[1])));
  expect(percentages.reduce((sum, percentage) => sum + percentage)).toBe(100);
  expect(await getStudySize(page)).toEqual({ width: 2048, height: 1536 });
});

test('acceptance 4: free Values shows 3 bands, and 2 steps opens the Paywall', async ({ page }) => {
  await openNewStudy(page, { image: drawSunset() });

  await pressControl(page, 'Values', 'tab');
  const bands = await waitForBands(page, 3);
  expect(bands.map(({ rgb }) => getChannelSpread(rgb))).toEqual([0, 0, 0]);

  await pressControl(page, /^2 steps/, 'radio');
  await expect(getButton(page, PAYWALL_BUTTON)).toBeVisible();
});

for (const modeLabel of ['Composition', 'Contrast']) {
  test(`acceptance 5: free ${modeLabel} opens the Paywall and shows no result`, async ({
    page,
  }) => {
    await openNewStudy(page, { image: drawStripes(['#202020', '#E0E0E0']) });

    await pressControl(page, `${modeLabel}, Premium`, 'tab');
    await expect(getButton(page, PAYWALL_BUTTON)).toBeVisible();
    await expect(page.getByLabel(/^(Guides|Ring 1)/)).toHaveCount(0);
    await pressControl(page, 'Close');

    await expect(page.getByRole('tab', { name: 'Original', selected: true })).toBeVisible();
    await waitForBands(page, 2);
    // A guide or a ring would break the single color of a column.
    const { width, height, pixels } = await captureStudyView(page);
    const readRow = (y) => pixels.subarray(4 * width * y, 4 * width * (y + 1));
    const rowIndexes = Array.from({ length: Math.floor(0.8 * height) }, (_, y) => y);
    expect(rowIndexes.filter((y) => !readRow(y).equals(readRow(0)))).toEqual([]);
  });
}

test('acceptance 6: a 21st free study is blocked, and the count stays at 20', async ({ page }) => {
  await addStudy(page, { image: drawLandscape() });
  await addStudyCopies(page, 19);

  await pressControl(page, 'Import');

  await expect(getButton(page, 'Delete a study')).toBeInViewport();
  await expect(getButton(page, 'Go Premium')).toBeInViewport();
  await reloadPreview(page);
  await expect(page.getByText('20/20')).toBeVisible();
});

test('acceptance 7: pure grays are monochromatic and only neutral', async ({ page }) => {
  await importImage(page, drawGradient(['#000000', '#FFFFFF']));
  await expect(page.getByText('Monochromatic', { exact: true })).toBeVisible();

  await pressControl(page, 'Temperature', 'tab');

  await expect(page.getByText('100% neutral')).toBeVisible();
  expect(findMaxChannelSpread(await captureStudyView(page))).toBeLessThanOrEqual(1);
});

test('acceptance 8: red and green are complementary, and opposite on the wheel', async ({
  page,
}) => {
  const hexColors = ['#B5302A', '#2E7D32'];

  await openNewStudy(page, { image: drawStripes(hexColors) });

  await expect(page.getByText('Complementary', { exact: true })).toBeVisible();
  await expect(async () => {
    const wheel = await captureElement(page.getByRole('img', { name: /^Color wheel/ }));
    expect(measureAngleBetweenColors(wheel, hexColors.map(convertHexToRgb))).toBeGreaterThan(165);
  }).toPass();
});

test('acceptance 9: Premium shows 7 colored bands at 7 tinted steps', async ({ page }) => {
  await openNewStudy(page, { isPremium: true, image: drawSunset() });

  await pressControl(page, 'Values', 'tab');
  await pressControl(page, 'Tinted bands', 'switch');
  await pressControl(page, '7 steps', 'radio');

  const bands = await waitForBands(page, 7);
  expect(Math.min(...bands.map(({ rgb }) => getChannelSpread(rgb)))).toBeGreaterThan(40);
});

test('acceptance 10: offline, opening, exporting and analysing make no request', async ({
  page,
  requestLog,
}) => {
  await addStudy(page, { name: STUDY_NAME, image: drawLandscape() });
  await reloadPreview(page);
  await setBillingBehavior(page, 'fail');
  await page.waitForLoadState('networkidle');
  await page.context().setOffline(true);
  // The log so far holds the app's own files, which a phone has installed.
  expect(requestLog.splice(0)).not.toEqual([]);

  await openStudy(page, STUDY_NAME);
  await pressControl(page, 'Export');
  const { width, height } = await decodeImageFile(await downloadExport(page));
  await pressControl(page, 'Back');
  await importImage(page, drawSunset());

  expect(Math.max(width, height)).toBe(1080);
  expect(requestLog).toEqual([]);
});

test('acceptance 11: an empty name disables Save, and the name is kept', async ({ page }) => {
  await openNewStudy(page);
  await pressControl(page, 'More actions');
  await pressControl(page, /Rename/);

  await page.getByLabel('Study name').fill('');
  await expect(getButton(page, 'Save')).toBeDisabled();
  await page.getByLabel('Study name').press('Enter');
  await pressControl(page, 'Cancel');

  await expect(page.getByRole('heading', { name: STUDY_NAME })).toBeVisible();
  await reloadPreview(page);
  await expect(page.getByText(STUDY_NAME)).toBeVisible();
});

test('acceptance 12: Restore unlocks Premium after a reinstall', async ({ page }) => {
  // A new install, with a store account that has bought Premium.
  await page.evaluate(() => globalThis.underpaintPreview.billing.setOwned(true));
  await addStudy(page, { name: STUDY_NAME, image: drawLandscape() });
  await expect(page.getByText('1/20')).toBeVisible();

  await pressControl(page, 'Settings');
  await pressControl(page, /Restore purchase/);
  await expect(page.getByText('Unlocked')).toBeVisible();
  await pressControl(page, 'Back');
  await openStudy(page, STUDY_NAME);
  await pressControl(page, 'Contrast', 'tab');

  await expect(page.getByLabel(/^Ring 1/)).toBeVisible();
});
