// Creating, retrying, editing and deleting studies through the store.
import { duplicateStudy } from '../../dev/duplicateStudy';
import { createFillableFiles } from '../../tests/support/fileFaults';
import { createMemoryFiles } from '../../tests/support/memoryFiles';
import {
  FAILED_STUDY_FILE_NAMES,
  findSummary,
  getStudyUri,
  IMAGE_SIZE,
  importStudy,
  launchStore,
  listStatuses,
  pickImage,
  READY_STUDY_FILE_NAMES,
  readJson,
  readOpenedStudy,
  relaunchStore,
} from '../../tests/support/storeHarness';
import { analyzeImage } from '../analysis/analyzeImage';
import { decodeImage } from '../rendering/decodeImage';
import { createCropPreview } from '../studies/workingCopy';

jest.mock('../analysis/analyzeImage', () => {
  const actual = jest.requireActual('../analysis/analyzeImage');
  return { ...actual, analyzeImage: jest.fn(actual.analyzeImage) };
});
jest.mock('../rendering/decodeImage', () => ({
  decodeImage: jest.fn(jest.requireActual('../rendering/decodeImage').decodeImage),
}));

let files;
let store;

beforeEach(async () => {
  files = createFillableFiles(createMemoryFiles());
  store = await launchStore(files);
  jest.clearAllMocks();
});

const listAllFiles = () => [files.documentUri, files.cacheUri].flatMap(files.listFilePaths);

async function importFailedStudy() {
  analyzeImage.mockRejectedValueOnce(new RangeError('Out of memory.'));
  return importStudy(store).catch((error) => error.studyId);
}

async function fillLibrary(studyCount) {
  await duplicateStudy(store.services, studyCount - store.studyCount$.peek());
  store = await launchStore(files);
}

/** Calls `run(options)` once per progress report and file operation, aborting at that step. */
async function abortAtEachStep(run, checkOutcome) {
  let controller;
  let remainingStepCount;
  const countStep = () => remainingStepCount-- === 0 && controller.abort();
  for (const name of ['readBytes', 'write', 'move']) {
    const performOperation = files[name];
    files[name] = (...args) => {
      countStep();
      return performOperation(...args);
    };
  }
  const onProgress = (fraction) => fraction < 1 && countStep();

  for (let stepIndex = 0; ; stepIndex += 1) {
    controller = new AbortController();
    remainingStepCount = stepIndex;
    const result = await run({ signal: controller.signal, onProgress }).catch((error) => error);
    if (!controller.signal.aborted) return stepIndex;
    expect(result).toMatchObject({ name: 'AbortError' });
    await checkOutcome();
  }
}

describe('createStudy', () => {
  test('stores the records of the data model, with relative paths', async () => {
    const studyId = await importStudy(store, { source: 'camera' });
    const studyUri = getStudyUri(files, studyId);
    const getPath = (name) => studyUri.replace(files.documentUri, '') + name;
    const dateTime = expect.stringMatching(/^\d{4}-.*Z$/);

    expect(files.listFilePaths(studyUri)).toEqual(READY_STUDY_FILE_NAMES);
    expect(await readJson(files, `${studyUri}study.json`)).toMatchObject({
      formatVersion: 1,
      id: studyId,
      name: expect.stringMatching(/^Study /),
      createdAt: dateTime,
      updatedAt: dateTime,
      imagePath: getPath('image.png'),
      thumbPath: getPath('thumbnail.jpg'),
      ...IMAGE_SIZE,
      source: 'camera',
      status: 'ready',
    });
    const analysis = await readJson(files, `${studyUri}analysis.json`);
    expect(analysis).toMatchObject({
      formatVersion: 1,
      studyId,
      computedAt: dateTime,
      valueMapPath: getPath('value.png'),
      temperatureMapPath: getPath('temperature.png'),
      saturationMapPath: getPath('saturation.png'),
    });
    const rows = [...analysis.palette, ...analysis.compositionMatches, ...analysis.contrastRegions];
    expect(new Set(rows.map((row) => row.studyId))).toEqual(new Set([studyId]));
  });

  test('opens with the same analysis that was computed', async () => {
    const studyId = await importStudy(store);
    const { analysis } = await readOpenedStudy(await relaunchStore(store), studyId);
    const computedAnalysis = await analyzeImage.mock.results[0].value;
    expect(analysis).toEqual(JSON.parse(JSON.stringify(computedAnalysis)));
    expect(analyzeImage).toHaveBeenCalledTimes(1);
  });

  test('lists the newest first, the same after a restart', async () => {
    const studyIds = [await importStudy(store), await importStudy(store)];
    expect(store.studies$.peek().map(({ id }) => id)).toEqual(studyIds.reverse());
    expect((await relaunchStore(store)).studies$.peek()).toEqual(store.studies$.peek());
  });

  test('leaves nothing in the cache', async () => {
    await importStudy(store);
    expect(files.listFilePaths(files.cacheUri)).toEqual([]);
  });

  test('reports progress that rises to 1', async () => {
    const fractions = [];
    await importStudy(store, { onProgress: (fraction) => fractions.push(fraction) });
    expect(fractions.length).toBeGreaterThan(5);
    expect(fractions).toEqual([...fractions].sort((first, second) => first - second));
    expect(fractions.pop()).toBe(1);
  });

  test('and the openStudy that follows decode the working copy once', async () => {
    await readOpenedStudy(store, await importStudy(store));
    expect(decodeImage).toHaveBeenCalledTimes(1);
  });

  test('leaves nothing when cancelled at any step', async () => {
    const stepCount = await abortAtEachStep(
      (options) => importStudy(store, options),
      () => expect([...listAllFiles(), ...store.studies$.peek()]).toEqual([]),
    );
    expect(stepCount).toBeGreaterThan(10);
  });

  test('keeps the picked file after an unexpected failure, for another attempt', async () => {
    const pickedImage = await pickImage(files);
    jest
      .spyOn(store.services.manipulator, 'renderImage')
      .mockRejectedValueOnce(new TypeError('No GPU context.'));
    const error = await importStudy(store, { pickedImage }).catch((failure) => failure);
    expect([error.code, error.studyId]).toEqual(['analysisFailed', undefined]);
    expect(listAllFiles()).toHaveLength(1);

    await importStudy(store, { pickedImage });
    expect(listStatuses(store)).toEqual(['ready']);
  });

  describe('with a crop preview', () => {
    const HALF_CROP = { quarterTurns: 0, rect: { x: 0, y: 0, width: 0.5, height: 1 } };

    async function createPreviewRequest() {
      const pickedImage = await pickImage(files);
      return { pickedImage, previewFile: (await createCropPreview(store, pickedImage)).file };
    }

    test('stores the preview of an uncropped image, without decoding the source again', async () => {
      const request = await createPreviewRequest();
      const previewBytes = await files.readBytes(request.previewFile.uri);
      const renderImage = jest.spyOn(store.services.manipulator, 'renderImage');
      const studyId = await importStudy(store, request);
      expect(renderImage.mock.calls.map(([uri]) => uri)).toEqual([request.previewFile.uri]);
      expect(await files.readBytes(`${getStudyUri(files, studyId)}image.png`)).toEqual(
        previewBytes,
      );
    });

    test('takes a crop from the source and removes the preview', async () => {
      const studyId = await importStudy(store, {
        ...(await createPreviewRequest()),
        crop: HALF_CROP,
      });
      expect(findSummary(store, studyId).width).toBe(IMAGE_SIZE.width / 2);
      expect(files.listFilePaths(files.cacheUri)).toEqual([]);
    });

    test('leaves nothing when cancelled before the first step', async () => {
      const request = { ...(await createPreviewRequest()), signal: AbortSignal.abort() };
      await expect(importStudy(store, request)).rejects.toMatchObject({ name: 'AbortError' });
      expect(listAllFiles()).toEqual([]);
    });
  });

  test('leaves nothing of an unreadable file', async () => {
    const pickedImage = await pickImage(files);
    await files.write(pickedImage.uri, 'not an image');
    const creation = importStudy(store, { pickedImage });
    await expect(creation).rejects.toMatchObject({ code: 'unreadableFile' });
    expect(listAllFiles()).toEqual([]);
  });

  test('keeps the picked file on a full disk, so that it can be tried again', async () => {
    const pickedImage = await pickImage(files);
    files.fillDisk(5);
    await expect(importStudy(store, { pickedImage })).rejects.toMatchObject({ code: 'noSpace' });
    expect(listAllFiles()).toHaveLength(1);
    files.freeDisk();
    await importStudy(store, { pickedImage });
    expect(listStatuses(store)).toEqual(['ready']);
  });

  test('stores a failed study when the analysis throws', async () => {
    const studyId = await importFailedStudy();
    expect(findSummary(store, studyId)).toMatchObject({ status: 'failed', palette: [] });
    expect(files.listFilePaths(getStudyUri(files, studyId))).toEqual(FAILED_STUDY_FILE_NAMES);
    await expect(store.openStudy(studyId)).rejects.toMatchObject({ code: 'analysisFailed' });
  });

  test('makes one study of a double tap', async () => {
    const pickedImage = await pickImage(files);
    await Promise.allSettled([1, 2].map(() => importStudy(store, { pickedImage })));
    expect(listStatuses(store)).toEqual(['ready']);
  });

  test('cannot make 21 studies from two imports at once', async () => {
    await importStudy(store);
    await fillLibrary(19);
    const outcomes = await Promise.allSettled([importStudy(store), importStudy(store)]);
    expect(outcomes.map(({ reason }) => reason?.code).sort()).toEqual(['studyLimit', undefined]);
    expect((await relaunchStore(store)).studyCount$.peek()).toBe(20);
  });
});

describe('retryStudy', () => {
  test('is not blocked at the limit, which counts failed studies', async () => {
    const studyId = await importFailedStudy();
    await fillLibrary(20);
    await expect(importStudy(store)).rejects.toMatchObject({ code: 'studyLimit' });
    await store.retryStudy(studyId);
    expect(findSummary(store, studyId).status).toBe('ready');
  });

  test('lists the study as analysing while it runs', async () => {
    const statuses = new Set();
    await store.retryStudy(await importFailedStudy(), {
      onProgress: () => statuses.add(listStatuses(store)[0]),
    });
    expect([...statuses]).toEqual(['analysing', 'ready']);
  });

  test('leaves the failed study when cancelled at any step', async () => {
    const studyId = await importFailedStudy();
    const studyUri = getStudyUri(files, studyId);
    const stepCount = await abortAtEachStep(
      (options) => store.retryStudy(studyId, options),
      async () => {
        expect(listStatuses(store)).toEqual(['failed']);
        expect((await readJson(files, `${studyUri}study.json`)).status).toBe('failed');
        expect(files.listFilePaths(studyUri)).toEqual(FAILED_STUDY_FILE_NAMES);
      },
    );
    expect(stepCount).toBeGreaterThan(10);
  });

  test('analyses once for a double tap', async () => {
    const studyId = await importFailedStudy();
    analyzeImage.mockClear();
    await Promise.all([store.retryStudy(studyId), store.retryStudy(studyId)]);
    expect(analyzeImage).toHaveBeenCalledTimes(1);
  });
});

describe('editing', () => {
  test('a name is trimmed and never becomes a path', async () => {
    const studyId = await importStudy(store);
    const paths = listAllFiles();
    await store.renameStudy(studyId, ' ../../"夜警" 🎨/prefs.json ');
    const { name } = findSummary(await relaunchStore(store), studyId);
    expect(name).toBe('../../"夜警" 🎨/prefs.json');
    expect(listAllFiles()).toEqual(paths);
  });

  test('an empty name is rejected and the old one kept', async () => {
    const studyId = await importStudy(store);
    await expect(store.renameStudy(studyId, '  ')).rejects.toThrow();
    expect(findSummary(store, studyId).name).toMatch(/^Study /);
  });

  test('overlapping edits all apply, and null resets one step count', async () => {
    const studyId = await importStudy(store);
    await Promise.all([
      store.saveCustomThresholds(studyId, 2, [50]),
      store.renameStudy(studyId, 'Stripes'),
      store.saveCustomThresholds(studyId, 3, [30, 60]),
      store.saveCustomThresholds(studyId, 2, null),
    ]);
    const { study } = await readOpenedStudy(await relaunchStore(store), studyId);
    expect([study.name, study.customThresholds]).toEqual(['Stripes', { 3: [30, 60] }]);
  });

  test('saving thresholds and prefs for an opened study reads no file', async () => {
    const studyId = await importStudy(store);
    await readOpenedStudy(store, studyId);
    const readSpies = ['readText', 'readBytes'].map((name) => jest.spyOn(files, name));
    await store.saveCustomThresholds(studyId, 2, [50]);
    await store.saveCustomThresholds(studyId, 3, [30, 60]);
    await store.updatePrefs({ valueSteps: 2 });
    expect(readSpies.flatMap((spy) => spy.mock.calls)).toEqual([]);
    const { study } = await readOpenedStudy(store, studyId);
    expect(study.customThresholds).toEqual({ 2: [50], 3: [30, 60] });
  });

  test('descending thresholds are rejected before they reach the record', async () => {
    const studyId = await importStudy(store);
    await expect(store.saveCustomThresholds(studyId, 3, [60, 30])).rejects.toThrow();
    expect((await readOpenedStudy(store, studyId)).study.customThresholds).toEqual({});
  });
});

describe('deleteStudy', () => {
  test('removes every file, also on a double tap', async () => {
    const studyId = await importStudy(store);
    await Promise.all([store.deleteStudy(studyId), store.deleteStudy(studyId)]);
    expect([...listAllFiles(), ...store.studies$.peek()]).toEqual([]);
    expect(await store.getStorageByteCount()).toBe(0);
  });

  test('is not undone by a retry or a rename that overlaps it', async () => {
    const studyId = await importFailedStudy();
    await Promise.allSettled([
      store.retryStudy(studyId),
      store.deleteStudy(studyId),
      store.renameStudy(studyId, 'Gone'),
    ]);
    expect([...listAllFiles(), ...store.studies$.peek()]).toEqual([]);
  });
});
