// Launches the whole app on the simulated phone, with the real adapters and fake billing.
import { render, screen, waitFor } from '@testing-library/react-native';

import { duplicateStudy } from '../../../dev/duplicateStudy';
import { createFakeBilling } from '../../../dev/fakeBilling';
import { App } from '../../../src/App';
import { createPhoneServices } from '../../../src/services';
import { createAppStore } from '../../../src/state/createAppStore';
import { drawLandscape } from '../inputImages';
import { createPickerAsset } from './native/imagePicker';

/** Stores a study of the file `image` without the UI, and resolves with its ID. */
async function addStudy(store, { name, image }) {
  const pickedImage = await createPickerAsset(await (image ?? drawLandscape()));
  const studyId = await store.createStudy({ pickedImage, source: 'library', crop: null });
  if (name) await store.renameStudy(studyId, name);
  return studyId;
}

/** Writes what an earlier run of the app would have left on the disk. */
async function seedDisk(services, { isPremium, studies, studyCount }) {
  const store = await createAppStore(services);
  if (isPremium) await store.purchasePremium();
  const originals = studies.length === 0 && studyCount > 0 ? [{ name: 'Landscape' }] : studies;
  for (const study of originals) await addStudy(store, study);
  if (studyCount > originals.length) await duplicateStudy(services, studyCount - originals.length);
}

/**
 * Resolves with `{ store, services, billing, restartApp }` once the Library has loaded.
 * - isPremium: Premium was bought in an earlier run.
 * - studies: `[{ name?, image? }]`, oldest first; `image` is file bytes or a promise of them.
 * - studyCount: adds copies of the last study ("Copy 1"...) up to this total.
 * - billing: a fake whose behavior or ownership the test has already set.
 * `restartApp()` unmounts the app, launches it on the same files and resolves like this function.
 */
export async function renderApp({
  isPremium = false,
  studies = [],
  studyCount = 0,
  billing = createFakeBilling(),
} = {}) {
  const services = createPhoneServices({ billing });
  if (isPremium || studies.length > 0 || studyCount > 0) {
    await seedDisk(services, { isPremium, studies, studyCount });
  }

  let store;
  function captureStore(appStore) {
    store = appStore;
    return null;
  }
  await render(<App services={services} renderOverlay={captureStore} />);
  await waitFor(() => {
    if (!store?.isLibraryLoaded$.peek()) throw new Error('The Library has not loaded.');
  });

  async function restartApp() {
    await screen.unmount();
    return renderApp({ billing });
  }
  return { store, services, billing, restartApp };
}
