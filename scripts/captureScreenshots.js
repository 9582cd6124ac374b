// Captures every screen and state of the exported preview as PNG files.
import { mkdir } from 'node:fs/promises';

import { launchChromium, openPreview, PHONE_CONTEXT_OPTIONS, servePreview } from './preview';
import { createSession } from './screenshots/createSession';
import { captureFaultStates } from './screenshots/faultStates';
import { captureFirstRun } from './screenshots/firstRun';
import { captureFreeTier } from './screenshots/freeTier';
import { captureMainScreens } from './screenshots/mainScreens';
import { capturePremiumTier } from './screenshots/premiumTier';
import { selectImages } from './screenshots/selectImages';

const VIEWPORTS = {
  phone: PHONE_CONTEXT_OPTIONS.viewport,
  'small-phone': { width: 320, height: 568 },
  'tablet-portrait': { width: 820, height: 1180 },
  'tablet-landscape': { width: 1180, height: 820 },
};

async function captureScreenshots(imageDirectory, outputDirectory) {
  const images = await selectImages(imageDirectory);
  await mkdir(outputDirectory, { recursive: true });
  const server = await servePreview();
  const browser = await launchChromium();
  try {
    const page = await browser.newPage({ ...PHONE_CONTEXT_OPTIONS, deviceScaleFactor: 2 });
    page.setDefaultTimeout(120_000);
    await openPreview(page, server.url);

    // Each step starts from the studies and the tier that the step before it left.
    const session = createSession(page, images, outputDirectory);
    await captureFirstRun(session);
    await captureFreeTier(session);
    await capturePremiumTier(session);
    for (const [deviceName, viewport] of Object.entries(VIEWPORTS)) {
      await session.switchDevice(deviceName, viewport);
      await captureMainScreens(session);
    }
    await session.switchDevice('phone', VIEWPORTS.phone);
    await captureFaultStates(session);
  } finally {
    await browser.close();
    server.close();
  }
}

const [imageDirectory, outputDirectory] = process.argv.slice(2);
if (outputDirectory) {
  captureScreenshots(imageDirectory, outputDirectory);
} else {
  console.error('Usage: npm run capture-screenshots -- <image directory> <output directory>');
  process.exitCode = 2;
}
