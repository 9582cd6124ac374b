// Drives the preview in a Playwright page. An `image` is a file path, file bytes or a promise of them.
import { readFile } from 'node:fs/promises';

async function readImageBytes(image) {
  return typeof image === 'string' ? readFile(image) : image;
}

async function waitForLibrary(page) {
  await page.waitForFunction(() => globalThis.underpaintPreview?.store.isLibraryLoaded$.peek());
  await page.addStyleTag({ content: '[data-testid="dev-panel-tab"] { display: none }' });
}

/** Resolves once the Library has loaded. The dev panel's tab is hidden. */
export async function openPreview(page, url) {
  await page.goto(url);
  await waitForLibrary(page);
}

export async function reloadPreview(page) {
  await page.reload();
  await waitForLibrary(page);
}

/** Clicks the visible control with this accessible name: a whole string, or a RegExp. */
export function pressControl(page, name, role = 'button') {
  return page.getByRole(role, { name, exact: true }).click();
}

/** Presses `buttonName` and answers the picker with `image`, which leads to the crop step. */
export async function pickImage(page, image, buttonName = 'Import') {
  const buffer = await readImageBytes(image);
  const [fileChooser] = await Promise.all([
    page.waitForEvent('filechooser'),
    pressControl(page, buttonName),
  ]);
  await fileChooser.setFiles({ name: 'picture', mimeType: 'application/octet-stream', buffer });
}

/** Imports the whole of `image` from the Library, and resolves once its study is open. */
export async function importImage(page, image) {
  await pickImage(page, image);
  await pressControl(page, 'Analyse');
  await page.getByTestId('study-view').waitFor();
}

/** Opens a study from the Library by its name. */
export async function openStudy(page, name) {
  await page.getByRole('button', { name: `${name}, ` }).click();
  await page.getByTestId('study-view').waitFor();
}

/** Stores a study without the UI, and resolves with its ID. */
export async function addStudy(page, { name, image }) {
  const base64 = (await readImageBytes(image)).toString('base64');
  return page.evaluate(
    async ([studyName, encodedBytes]) => {
      const { store } = globalThis.underpaintPreview;
      const blob = await (await fetch(`data:;base64,${encodedBytes}`)).blob();
      const { width, height } = await createImageBitmap(blob);
      const pickedImage = { uri: URL.createObjectURL(blob), width, height };
      const studyId = await store.createStudy({ pickedImage, source: 'library', crop: null });
      if (studyName) await store.renameStudy(studyId, studyName);
      return studyId;
    },
    [name, base64],
  );
}

/** Adds `copyCount` copies of the newest study ("Copy 1"...), and reloads to show them. */
export async function addStudyCopies(page, copyCount) {
  await page.evaluate((count) => globalThis.underpaintPreview.duplicateStudy(count), copyCount);
  await reloadPreview(page);
}

export function purchasePremium(page) {
  return page.evaluate(() => globalThis.underpaintPreview.store.purchasePremium());
}

/** `behavior` is 'succeed', 'cancel', 'fail' or 'hang', until the next reload. */
export function setBillingBehavior(page, behavior) {
  return page.evaluate((name) => globalThis.underpaintPreview.billing.setBehavior(name), behavior);
}

/** `permissionName` is 'camera', 'library' or 'save'. "Open Settings" grants it again. */
export function denyPermission(page, permissionName) {
  return page.evaluate((name) => {
    globalThis.underpaintPreview.services.permissions[name] = false;
  }, permissionName);
}

/** Drags between two positions `{ x, y }`, which are normalized to 0-1 in the box of `locator`. */
export async function dragWithin(locator, start, end) {
  // This also waits until the element has stopped moving.
  await locator.scrollIntoViewIfNeeded();
  const { x, y, width, height } = await locator.boundingBox();
  const { mouse } = locator.page();
  await mouse.move(x + start.x * width, y + start.y * height);
  await mouse.down();
  await mouse.move(x + end.x * width, y + end.y * height, { steps: 10 });
  await mouse.up();
}

/** Presses a button of the Export sheet, and resolves with the bytes of the file. */
export async function downloadExport(page, buttonName = 'Save to photos') {
  const [download] = await Promise.all([
    page.waitForEvent('download'),
    pressControl(page, buttonName),
  ]);
  return readFile(await download.path());
}
