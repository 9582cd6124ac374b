// Kills the app, and fills the disk, at every file operation of every change that the store makes.
import {
  createFillableFiles,
  FULL_DISK_MODES,
  recordCrashStates,
} from '../../tests/support/fileFaults';
import {
  editJson,
  FAILED_STUDY_FILE_NAMES,
  getStudyUri,
  importStudy,
  interruptAnalysis,
  launchStore,
  pickImage,
  READY_STUDY_FILE_NAMES,
  readOpenedStudy,
  readTree,
} from '../../tests/support/storeHarness';
import { ANALYSIS_VERSION } from '../analysis/analyzeImage';

jest.mock('../analysis/analyzeImage', () => require('../../tests/support/cachedAnalysis'));
// The tests launch the app hundreds of times, and compiling the shaders would dominate each launch.
jest.mock('../rendering/createRenderer', () => {
  const { createRenderer } = jest.requireActual('../rendering/createRenderer');
  let renderer;
  return { createRenderer: (options) => (renderer ??= createRenderer(options)) };
});

let initialDisk;
let ids;

beforeAll(async () => {
  const store = await launchStore();
  const { files } = store.services;
  ids = {
    untouched: await importStudy(store),
    ready: await importStudy(store),
    failed: await importStudy(store),
    outdated: await importStudy(store),
  };
  await store.renameStudy(ids.ready, 'Before');
  await store.updatePrefs({ lastMode: 'values' });
  await interruptAnalysis(files, ids.failed);
  const outdatedUri = `${getStudyUri(files, ids.outdated)}analysis.json`;
  await editJson(files, outdatedUri, { version: ANALYSIS_VERSION - 1 });
  initialDisk = (await launchStore(files)).services.files;
});

/** Everything that the painter can observe of the store, with studies under their role's name. */
async function readState(store) {
  const roles = Object.fromEntries(Object.entries(ids).map(([role, id]) => [id, role]));
  const studies = {};
  for (const { id, name, status } of store.studies$.peek()) {
    const role = roles[id] ?? 'created';
    studies[role] = role === 'ready' ? await readEditedStudy(store, id, name) : status;
  }
  return { ...studies, lastMode: store.prefs$.peek().lastMode, isPremium: store.isPremium$.peek() };
}

async function readEditedStudy(store, studyId, name) {
  const { study } = await readOpenedStudy(store, studyId);
  return { name, customThresholds: study.customThresholds };
}

const INITIAL_STATE = {
  untouched: 'ready',
  ready: { name: 'Before', customThresholds: {} },
  failed: 'failed',
  outdated: 'ready',
  lastMode: 'values',
  isPremium: false,
};

// `changes` is the effect on the state. `partialChanges` is the only other state that a kill may
// leave. `succeedsOnFullDisk` marks an operation that must succeed on a full disk, and `appliesWithoutWrite`
// one that applies even unwritten. `affectedRole` is the study whose analysis is written.
const OPERATIONS = [
  {
    name: 'create',
    run: (store, pickedImage) => importStudy(store, { pickedImage }),
    changes: { created: 'ready' },
    partialChanges: { created: 'failed' },
    affectedRole: 'created',
  },
  {
    name: 'rename',
    run: (store) => store.renameStudy(ids.ready, 'After'),
    changes: { ready: { name: 'After', customThresholds: {} } },
  },
  {
    name: 'delete',
    run: (store) => store.deleteStudy(ids.ready),
    changes: { ready: undefined },
    succeedsOnFullDisk: true,
  },
  {
    name: 'retry',
    run: (store) => store.retryStudy(ids.failed),
    changes: { failed: 'ready' },
    affectedRole: 'failed',
  },
  {
    name: 'recomputing an outdated analysis',
    run: (store) => readOpenedStudy(store, ids.outdated),
    changes: {},
    affectedRole: 'outdated',
    succeedsOnFullDisk: true,
  },
  {
    name: 'threshold save',
    run: (store) => store.saveCustomThresholds(ids.ready, 3, [30, 60]),
    changes: { ready: { name: 'Before', customThresholds: { 3: [30, 60] } } },
  },
  {
    name: 'preference change',
    run: (store) => store.updatePrefs({ lastMode: 'saturation' }),
    changes: { lastMode: 'saturation' },
    appliesWithoutWrite: true,
  },
  {
    name: 'purchase',
    run: (store) => store.purchasePremium(),
    changes: { isPremium: true },
    appliesWithoutWrite: true,
  },
];

function listStrayPaths(store) {
  const { files } = store.services;
  const expectedUris = store.studies$.peek().flatMap(({ id, status }) => {
    const names = status === 'ready' ? READY_STUDY_FILE_NAMES : FAILED_STUDY_FILE_NAMES;
    return names.map((name) => getStudyUri(files, id) + name);
  });
  const documentPaths = files
    .listFilePaths(files.documentUri)
    .filter((path) => !['prefs.json', 'entitlement.json'].includes(path))
    .filter((path) => !expectedUris.includes(files.documentUri + path));
  return [...documentPaths, ...files.listFilePaths(files.cacheUri)];
}

/** Restarts on `files`, checks that everything on it is whole, and resolves with the state. */
async function expectRecovery(files, operation, label) {
  const store = await launchStore(files);
  await store.takePendingImage();
  expect({ label, strayPaths: listStrayPaths(store) }).toEqual({ label, strayPaths: [] });

  const untouchedUri = getStudyUri(files, ids.untouched);
  expect(await readTree(files, untouchedUri)).toEqual(await readTree(initialDisk, untouchedUri));

  const state = await readState(store);
  const affectedId = operation.affectedRole && findStudyId(store, operation.affectedRole);
  if (affectedId) {
    await store.retryStudy(affectedId);
    const { analysis } = await readOpenedStudy(store, affectedId);
    expect(analysis.version).toBe(ANALYSIS_VERSION);
    const getMap = (studyId) => files.readBytes(`${getStudyUri(files, studyId)}value.png`);
    expect(await getMap(affectedId)).toEqual(await getMap(ids.untouched));
  }
  return state;
}

function findStudyId(store, role) {
  const isCreated = ({ id }) => !Object.values(ids).includes(id);
  return ids[role] ?? store.studies$.peek().find(isCreated)?.id;
}

describe.each(OPERATIONS)('$name', (operation) => {
  const finalState = { ...INITIAL_STATE, ...operation.changes };
  const partialState = { ...INITIAL_STATE, ...operation.partialChanges };

  test('a kill at any file operation leaves the state before or after it', async () => {
    const disk = initialDisk.clone();
    const { files, crashStates } = recordCrashStates(disk);
    const store = await launchStore(files);
    await operation.run(store, await pickImage(disk));
    expect(crashStates.length).toBeGreaterThan(3);

    const states = [];
    for (const crashState of [...crashStates, { label: 'after the end', files: disk }]) {
      const state = await expectRecovery(crashState.files, operation, crashState.label);
      expect([INITIAL_STATE, partialState, finalState]).toContainEqual(state);
      states.push(state);
    }
    expect(states).toContainEqual(partialState);
    expect(states.pop()).toEqual(finalState);
  });

  test.each(FULL_DISK_MODES)('a full disk (%s) at any file operation is reported', async (mode) => {
    for (let operationCount = 0, wasFull = true; wasFull; operationCount += 1) {
      const disk = initialDisk.clone();
      const files = createFillableFiles(disk, mode);
      const store = await launchStore(files);
      const pickedImage = await pickImage(disk);

      files.fillDisk(operationCount);
      const errorCode = await operation.run(store, pickedImage).then(
        () => null,
        (error) => error.code ?? error,
      );
      const diskAfterOperation = disk.clone();
      wasFull = files.freeDisk();

      expect(wasFull && !operation.succeedsOnFullDisk ? [null, 'noSpace'] : [null]).toContain(
        errorCode,
      );
      const storedState = errorCode ? INITIAL_STATE : finalState;
      expect(await readState(store)).toEqual(
        operation.appliesWithoutWrite ? finalState : storedState,
      );
      const label = `full after ${operationCount} operations`;
      expect(await expectRecovery(diskAfterOperation, operation, label)).toEqual(storedState);
    }
  });
});

describe('recovery', () => {
  let crashStates;

  beforeAll(async () => {
    const recording = recordCrashStates(initialDisk.clone());
    await (await launchStore(recording.files)).renameStudy(ids.ready, 'After');
    crashStates = recording.crashStates;
  });

  const copyDiskWithOnlyTemporaryRecord = () =>
    crashStates.find(({ label }) => label.startsWith('after the move has deleted')).files.clone();

  test('survives being killed itself', async () => {
    const disk = copyDiskWithOnlyTemporaryRecord();
    await interruptAnalysis(disk, ids.failed);
    const recording = recordCrashStates(disk);
    await launchStore(recording.files);
    expect(recording.crashStates.length).toBeGreaterThan(3);
    for (const { files, label } of recording.crashStates) {
      const state = await expectRecovery(files, {}, label);
      expect(state).toMatchObject({ ready: { name: 'After' }, failed: 'failed' });
    }
  });

  test.each(FULL_DISK_MODES)('works on a full disk (%s)', async (mode) => {
    const disk = copyDiskWithOnlyTemporaryRecord();
    await interruptAnalysis(disk, ids.failed);
    const files = createFillableFiles(disk, mode);
    files.fillDisk();
    const store = await launchStore(files);
    await expect(store.renameStudy(ids.ready, 'Later')).rejects.toMatchObject({ code: 'noSpace' });

    const expectedState = { ready: { name: 'After' }, failed: 'failed' };
    expect(await readState(store)).toMatchObject(expectedState);
    expect(await expectRecovery(disk, {}, mode)).toMatchObject(expectedState);
  });
});
