// The store releases every Skia object that it creates.
import { loadNodeSkia } from '../../scripts/skia/loadNodeRenderer';
import { createFillableFiles } from '../../tests/support/fileFaults';
import { createMemoryFiles } from '../../tests/support/memoryFiles';
import {
  getStudyUri,
  importStudy,
  interruptAnalysis,
  launchStore,
  readOpenedStudy,
} from '../../tests/support/storeHarness';
import { trackSkiaObjects } from '../../tests/support/trackSkiaObjects';

jest.mock('../analysis/analyzeImage', () => require('../../tests/support/cachedAnalysis'));

let files;
let store;
let tracker;
let rendererObjects;

beforeEach(async () => {
  files = createFillableFiles(createMemoryFiles());
  tracker = trackSkiaObjects(await loadNodeSkia());
  store = await launchStore(files, { skia: tracker.skia });
  await store.purchasePremium();
  // The renderer creates some of its long-lived objects on first use.
  await readOpenedStudy(store, await importStudy(store));
  rendererObjects = tracker.listLiveObjects();
});

test('200 imports hold no more objects than 5 do', async () => {
  const liveObjectsByImportCount = {};
  for (let importCount = 1; importCount <= 200; importCount += 1) {
    const studyId = await importStudy(store);
    if (importCount % 2 === 0) await readOpenedStudy(store, studyId);
    liveObjectsByImportCount[importCount] = tracker.listLiveObjects();
  }
  expect(liveObjectsByImportCount[199]).toEqual(liveObjectsByImportCount[5]);
  expect(liveObjectsByImportCount[200]).toEqual(rendererObjects);
});

test('each opening has its own image, and releasing twice is harmless', async () => {
  const studyId = await importStudy(store);
  const [first, second] = await Promise.all([store.openStudy(studyId), store.openStudy(studyId)]);
  first.release();
  first.release();
  expect(second.image.width()).toBe(second.study.width);
  second.release();
  expect(tracker.listLiveObjects()).toEqual(rendererObjects);
});

test('deleting a study that was never opened releases its image', async () => {
  await store.deleteStudy(await importStudy(store));
  expect(tracker.listLiveObjects()).toEqual(rendererObjects);
});

test('a cancelled import releases its image', async () => {
  const controller = new AbortController();
  const onProgress = (fraction) => fraction > 0.7 && controller.abort();
  const creation = importStudy(store, { signal: controller.signal, onProgress });
  await expect(creation).rejects.toMatchObject({ name: 'AbortError' });
  expect(tracker.listLiveObjects()).toEqual(rendererObjects);
});

test('a retry on a full disk releases its image', async () => {
  const [{ id }] = store.studies$.peek();
  await interruptAnalysis(files, id);
  files.fillDisk();
  await expect(store.retryStudy(id)).rejects.toMatchObject({ code: 'noSpace' });
  expect(tracker.listLiveObjects()).toEqual(rendererObjects);
});

test('an opening that fails releases the image it was handed', async () => {
  const studyId = await importStudy(store);
  files.remove(`${getStudyUri(files, studyId)}study.json`);
  await expect(store.openStudy(studyId)).rejects.toMatchObject({ code: 'damagedStudy' });
  expect(tracker.listLiveObjects()).toEqual(rendererObjects);
});
