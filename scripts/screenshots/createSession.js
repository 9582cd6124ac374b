// The page, the pictures and the steps that the screenshot sequences share.
import path from 'node:path';

import { openStudy, pressControl, reloadPreview } from '../preview';

// Longer than a sheet's animation and a canvas's first frame.
const SETTLE_DELAY_MS = 700;

export function createSession(page, images, outputDirectory) {
  let deviceName = 'phone';

  /** Reloads, which also removes the toast, the overlay and any injected fault. */
  async function showLibrary() {
    await reloadPreview(page);
  }

  async function pressAfterSettling(name, role) {
    await page.waitForTimeout(SETTLE_DELAY_MS);
    await pressControl(page, name, role);
  }

  return {
    page,
    images,
    showLibrary,
    pressControl: pressAfterSettling,

    async switchDevice(name, viewport) {
      deviceName = name;
      await page.setViewportSize(viewport);
    },

    async saveScreenshot(name) {
      await page.waitForTimeout(SETTLE_DELAY_MS);
      const filePath = path.join(outputDirectory, `${deviceName}-${name}.png`);
      await page.screenshot({ path: filePath });
      console.log(filePath);
    },

    /** Finds the study through search, since the grid mounts only its visible cards. */
    async showStudy({ name }, modeLabel) {
      await showLibrary();
      await pressControl(page, 'Search');
      await page.getByRole('searchbox').fill(name);
      await openStudy(page, name);
      await pressControl(page, modeLabel, 'tab');
    },

    async scrollToHeading(name) {
      const heading = page.getByRole('heading', { name, exact: true });
      await heading.evaluate((element) => element.parentElement.parentElement.scrollIntoView());
    },

    /** Replaces one method of a service until the next reload. `fault` is 'hang' or 'fail'. */
    injectFault(serviceName, methodName, fault) {
      return page.evaluate(
        ([service, method, kind]) => {
          globalThis.underpaintPreview.services[service][method] = () =>
            kind === 'hang' ? new Promise(() => {}) : Promise.reject(new Error('Injected fault.'));
        },
        [serviceName, methodName, fault],
      );
    },
  };
}
