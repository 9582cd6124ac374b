// The free tier with studies: the Library's actions, the locks and the Paywall.
import { denyPermission } from '../preview';

const LONG_PRESS_MS = 800;

async function captureLibrary({ page, images, showLibrary, pressControl, saveScreenshot }) {
  await showLibrary();
  await saveScreenshot('library-free');
  const mainCard = page.getByRole('button', { name: `${images.main.name}, ` });
  await mainCard.click({ delay: LONG_PRESS_MS });
  await saveScreenshot('library-actions');
  await pressControl('Rename');
  await page.getByLabel('Study name').fill('');
  await saveScreenshot('rename-empty');
  await pressControl('Cancel');
  await mainCard.click({ delay: LONG_PRESS_MS });
  await pressControl('Delete');
  await saveScreenshot('delete-question');

  await showLibrary();
  await pressControl('Compare two studies');
  await page.getByRole('checkbox').first().click();
  await saveScreenshot('library-selecting');
  await pressControl('Cancel');
  await pressControl('Search');
  await page.getByRole('searchbox').fill(images.main.name.slice(0, 2));
  await saveScreenshot('search');
  await page.getByRole('searchbox').fill('zzz');
  await saveScreenshot('search-no-match');
}

async function captureStudy({ page, images, showStudy, pressControl, saveScreenshot }) {
  await showStudy(images.main, 'Values');
  await saveScreenshot('study-values-free');
  await pressControl('Composition, Premium', 'tab');
  await saveScreenshot('paywall');
  await pressControl('Restore purchase');
  await saveScreenshot('paywall-nothing-to-restore');
  await pressControl('Close');
  await pressControl('Export');
  await saveScreenshot('export-free');
  await denyPermission(page, 'save');
  await pressControl('Save to photos');
  await page.getByRole('alert').waitFor();
  await saveScreenshot('export-denied');
}

export async function captureFreeTier(session) {
  const { showLibrary, pressControl, saveScreenshot, scrollToHeading } = session;
  await captureLibrary(session);
  await captureStudy(session);

  await showLibrary();
  await pressControl('Patterns');
  await scrollToHeading('Composition guides');
  await saveScreenshot('patterns-locked-guides');
  await pressControl('Back');
  await pressControl('Settings');
  await saveScreenshot('settings-free');
}
