// The states of a fresh install. Leaves the Library filled with the selected images.
import { addStudy, denyPermission, dragWithin, pickImage, setBillingBehavior } from '../preview';

async function captureDenials({ page, showLibrary, pressControl, saveScreenshot }) {
  for (const [source, buttonName] of [
    ['library', 'Import'],
    ['camera', 'Camera'],
  ]) {
    await showLibrary();
    await denyPermission(page, source);
    await pressControl(buttonName);
    await saveScreenshot(`capture-${source}-denied`);
  }
}

async function captureImport({ page, images, showLibrary, pressControl, ...session }) {
  await showLibrary();
  await pickImage(page, Buffer.from('This is not an image.'));
  await session.saveScreenshot('capture-unreadable');

  await showLibrary();
  await pickImage(page, images.main.image);
  await pressControl('Rotate clockwise');
  await pressControl('4 by 5', 'radio');
  await dragWithin(page.getByTestId('crop-stage'), { x: 0.5, y: 0.5 }, { x: 0.5, y: 0.55 });
  await session.saveScreenshot('crop-rotated');
  await session.injectFault('manipulator', 'renderImage', 'hang');
  await pressControl('Analyse');
  await session.saveScreenshot('analysing');
}

async function capturePaywall({ page, showLibrary, pressControl, saveScreenshot }) {
  for (const behavior of ['fail', 'hang']) {
    await showLibrary();
    await setBillingBehavior(page, behavior);
    await pressControl('Settings');
    await pressControl(/^Go Premium/);
    await pressControl('Unlock Premium');
    await saveScreenshot(`paywall-store-${behavior}`);
  }
}

export async function captureFirstRun(session) {
  const { page, images, showLibrary, pressControl, saveScreenshot } = session;
  await saveScreenshot('library-empty');
  await pressControl('Patterns');
  await saveScreenshot('patterns-empty');
  await captureDenials(session);
  await captureImport(session);
  await capturePaywall(session);

  await showLibrary();
  for (const image of images.all) await addStudy(page, image);
}
