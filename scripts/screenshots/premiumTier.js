// Buys Premium, then captures every option of the Study screen.
import { dragWithin, purchasePremium } from '../preview';

async function captureValues({ page, images, showStudy, pressControl, saveScreenshot }) {
  await showStudy(images.main, 'Values');
  await pressControl('Natural', 'radio');
  await pressControl('9 steps', 'radio');
  await pressControl('Tinted bands', 'switch');
  await saveScreenshot('study-values-nine-tinted');
  await pressControl('2 steps, notan', 'radio');
  await pressControl('Black & white', 'switch');
  await dragWithin(page.getByLabel('Simplify'), { x: 0.1, y: 0.5 }, { x: 0.5, y: 0.5 });
  await saveScreenshot('study-notan-simplified');
  await pressControl('3 steps', 'radio');
  await dragWithin(page.getByTestId('value-histogram'), { x: 0.7, y: 0.5 }, { x: 0.8, y: 0.5 });
  await pressControl(/^Middle, /);
  await saveScreenshot('study-band-highlighted');
  await pressControl('Reset thresholds');
  await pressControl('Grayscale', 'switch');
  await saveScreenshot('study-grayscale');
}

async function captureOtherModes({ page, images, showStudy, pressControl, saveScreenshot }) {
  await showStudy(images.main, 'Temperature');
  await saveScreenshot('study-temperature');
  await pressControl('Relative', 'radio');
  await saveScreenshot('study-temperature-relative');
  for (const modeLabel of ['Saturation', 'Contrast', 'Original']) {
    await pressControl(modeLabel, 'tab');
    await saveScreenshot(`study-${modeLabel.toLowerCase()}`);
  }
  await page
    .getByRole('button', { name: / match, \d+%$/ })
    .nth(1)
    .click();
  await saveScreenshot('study-color-highlighted');
  await pressControl(/^Stop highlighting/);
  await pressControl('Easel tools');
  await pressControl('Flip horizontally', 'switch');
  await pressControl('Transfer grid', 'switch');
  await pressControl('Diagonals', 'switch');
  await saveScreenshot('easel-tools');
}

export async function capturePremiumTier(session) {
  const { page, images, showStudy, pressControl, saveScreenshot } = session;
  await purchasePremium(page);
  await captureValues(session);
  await captureOtherModes(session);

  await showStudy(images.tallest, 'Composition');
  await saveScreenshot('study-tall');
  await showStudy(images.widest, 'Contrast');
  await saveScreenshot('study-wide');
  await pressControl('More actions');
  await saveScreenshot('study-actions');
  await showStudy(images.main, 'Values');
  await pressControl('Export');
  await pressControl('Study sheet', 'radio');
  await saveScreenshot('export-study-sheet');
}
