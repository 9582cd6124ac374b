// Awkward and failed states: nothing to show, long names, no space, a full library.
import sharp from 'sharp';

import { FREE_STUDY_LIMIT } from '../../src/constants/limits';
import { addStudy, addStudyCopies, pickImage } from '../preview';

const LONG_NAME = 'Überlieferungsgeschichte 神奈川沖浪裏 after the rain, second try';

async function captureFlatStudy({ page, showStudy, showLibrary, pressControl, saveScreenshot }) {
  const create = { width: 600, height: 400, channels: 3, background: '#9AA39B' };
  const study = { name: LONG_NAME, image: sharp({ create }).png().toBuffer() };
  await showLibrary();
  await addStudy(page, study);
  await showStudy(study, 'Composition');
  await saveScreenshot('study-no-guide-long-name');
  await pressControl('Contrast', 'tab');
  await saveScreenshot('study-no-contrast');
}

async function captureFailedImports({ page, images, showLibrary, pressControl, ...session }) {
  await showLibrary();
  await pickImage(page, images.main.image);
  await page.getByTestId('crop-stage').waitFor();
  await session.injectFault('files', 'write', 'fail');
  await pressControl('Analyse');
  await page.getByText('Not enough space to save').waitFor();
  await session.saveScreenshot('analysing-no-space');

  await showLibrary();
  await pickImage(page, images.tallest.image);
  await page.getByTestId('crop-stage').waitFor();
  // Sampling is the first step of the analysis that draws.
  await page.evaluate(() => {
    globalThis.underpaintPreview.services.skia.Skia.Surface.Make = () => {
      throw new Error('Injected fault.');
    };
  });
  await pressControl('Analyse');
  await page.getByText("Couldn't analyse this image").waitFor();
  await session.saveScreenshot('analysing-failed');
  await showLibrary();
  await session.saveScreenshot('library-failed-and-long-name');
}

async function captureFullLibrary({ page, images, pressControl, saveScreenshot }) {
  await addStudy(page, images.widest);
  const studyCount = await page.evaluate(() => {
    const { store, services } = globalThis.underpaintPreview;
    services.files.remove(`${services.files.documentUri}entitlement.json`);
    return store.studyCount$.peek();
  });
  await addStudyCopies(page, FREE_STUDY_LIMIT - studyCount);
  await pressControl('Import');
  await saveScreenshot('library-full');
  await pressControl('Delete a study');
  await saveScreenshot('library-choose-to-delete');
}

export async function captureFaultStates(session) {
  await captureFlatStudy(session);
  await captureFailedImports(session);
  await captureFullLibrary(session);
}
