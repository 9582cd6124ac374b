// Assembles the app's state from the disk at launch.
import { createRenderer } from '../rendering/createRenderer';
import { clearTemporaryFiles } from '../studies/temporaryFiles';
import { createStudyActions } from './createStudyActions';
import { loadEntitlement } from './loadEntitlement';
import { loadLibrary } from './loadLibrary';
import { loadPrefs } from './loadPrefs';

/** Resolves once the prefs, the entitlement and the first page of the Library are loaded. */
export async function createAppStore(services) {
  let pendingImage = clearTemporaryFiles(services);
  const [renderer, prefs, entitlement, library] = await Promise.all([
    services
      .readFontBytes()
      .then((fontBytes) => createRenderer({ skia: services.skia, fontBytes })),
    loadPrefs(services.files),
    loadEntitlement(services),
    loadLibrary(services.files),
  ]);
  // Not awaited, and started last so that it does not delay the steps above.
  library.loadAllStudies();

  return {
    services,
    renderer,
    ...prefs,
    ...entitlement,
    studies$: library.studies$,
    studyCount$: library.studyCount$,
    isLibraryLoaded$: library.isLibraryLoaded$,
    getStorageByteCount: library.getStorageByteCount,
    ...createStudyActions({ services, renderer }, library, entitlement.isPremium$),

    /** Resolves with the pick that Android interrupted in the previous run, once; else with null. */
    async takePendingImage() {
      const result = pendingImage;
      pendingImage = null;
      return result;
    },
  };
}
