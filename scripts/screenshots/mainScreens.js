// The screens that are captured at every device size, with Premium.
import { pickImage } from '../preview';

async function captureStudy({ page, images, showStudy, pressControl, saveScreenshot, ...session }) {
  await showStudy(images.main, 'Composition');
  await saveScreenshot('study-composition');
  await pressControl('Values', 'tab');
  await saveScreenshot('study-values');
  await pressControl('Zoom');
  await page.getByTestId('zoom-image').waitFor();
  await saveScreenshot('zoom');
  await pressControl('Close zoom');
  await session.scrollToHeading('Palette');
  await saveScreenshot('study-palette');
  await pressControl('Export');
  await saveScreenshot('export');
}

async function captureCompare({ page, showLibrary, pressControl, saveScreenshot, ...session }) {
  await showLibrary();
  await pressControl('Compare two studies');
  await page.getByRole('checkbox').nth(0).click();
  await page.getByRole('checkbox').nth(1).click();
  await page.getByRole('tablist').waitFor();
  await saveScreenshot('compare');
  await pressControl('Wipe', 'radio');
  await saveScreenshot('compare-wipe');
  await session.scrollToHeading(/^Palette/);
  await saveScreenshot('compare-palettes');
}

export async function captureMainScreens(session) {
  const { page, images, showLibrary, pressControl, saveScreenshot } = session;
  await showLibrary();
  await saveScreenshot('library');
  for (const screenName of ['Patterns', 'Settings', 'Learn']) {
    await showLibrary();
    await pressControl(screenName);
    await saveScreenshot(screenName.toLowerCase());
  }
  await pressControl('Values');
  await saveScreenshot('learn-entry');

  await showLibrary();
  await pickImage(page, images.main.image);
  await page.getByTestId('crop-stage').waitFor();
  await saveScreenshot('crop');
  await captureStudy(session);
  await captureCompare(session);
}
