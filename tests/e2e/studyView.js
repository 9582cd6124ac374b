// Opens a study in the preview, and reads its pixels from screenshots.
import { expect } from '@playwright/test';

import { addStudy, openStudy, purchasePremium } from '../../scripts/preview';
import { fitRect } from '../../src/rendering/fitRect';
import { decodeImageFile, listFlatColors } from '../support/imagePixels';
import { drawLandscape } from '../support/inputImages';

export const STUDY_NAME = 'Orchard';

const EDGE_INSET = 2;

export async function openNewStudy(page, { image = drawLandscape(), isPremium = false } = {}) {
  if (isPremium) await purchasePremium(page);
  await addStudy(page, { name: STUDY_NAME, image });
  await openStudy(page, STUDY_NAME);
}

/** Resolves with the `{ width, height }` of the newest study's working copy. */
export function getStudySize(page) {
  return page.evaluate(() => {
    const [{ width, height }] = globalThis.underpaintPreview.store.studies$.peek();
    return { width, height };
  });
}

export async function captureElement(locator) {
  return decodeImageFile(await locator.screenshot());
}

/** Captures the newest study's picture inside `locator`, without the margins around it. */
export async function capturePicture(locator) {
  await locator.scrollIntoViewIfNeeded();
  const page = locator.page();
  const { x, y, width, height } = fitRect(await getStudySize(page), await locator.boundingBox());
  const clip = {
    x: x + EDGE_INSET,
    y: y + EDGE_INSET,
    width: width - 2 * EDGE_INSET,
    height: height - 2 * EDGE_INSET,
  };
  return decodeImageFile(await page.screenshot({ clip }));
}

export function captureStudyView(page) {
  return capturePicture(page.getByTestId('study-view'));
}

/** Resolves with the `[{ rgb, areaFraction }]` of the study view once it has `bandCount` bands. */
export async function waitForBands(page, bandCount) {
  let bands;
  await expect
    .poll(async () => (bands = listFlatColors(await captureStudyView(page))))
    .toHaveLength(bandCount);
  return bands;
}
