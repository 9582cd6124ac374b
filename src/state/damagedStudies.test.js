// Damaged, outdated and newer-format studies affect only themselves.
import {
  editJson,
  findSummary,
  getStudyUri,
  importStudy,
  launchStore,
  readJson,
  readOpenedStudy,
  readTree,
} from '../../tests/support/storeHarness';
import { ANALYSIS_VERSION } from '../analysis/analyzeImage';

let initialStore;
let intactId;
let studyId;
let files;
let studyUri;

beforeAll(async () => {
  initialStore = await launchStore();
  intactId = await importStudy(initialStore);
  studyId = await importStudy(initialStore);
  await initialStore.renameStudy(studyId, 'Stripes');
});

beforeEach(() => {
  files = initialStore.services.files.clone();
  studyUri = getStudyUri(files, studyId);
});

const editStudyRecord = (changes) => editJson(files, `${studyUri}study.json`, changes);
const editAnalysisRecord = (changes) => editJson(files, `${studyUri}analysis.json`, changes);

describe.each([
  ['a truncated record', 'damaged', () => files.write(`${studyUri}study.json`, '{"formatV')],
  ['a missing record', 'damaged', () => files.remove(`${studyUri}study.json`)],
  ['an invalid field', 'damaged', () => editStudyRecord({ width: -1 })],
  ['no formatVersion', 'damaged', () => editStudyRecord({ formatVersion: undefined })],
  ['a path outside it', 'damaged', () => editStudyRecord({ imagePath: '../cache/image.png' })],
  ["another study's id", 'damaged', () => editStudyRecord({ id: intactId })],
  ['a missing image', 'damaged', () => files.remove(`${studyUri}image.png`)],
  ['an undecodable image', 'damaged', () => files.write(`${studyUri}image.png`, 'noise')],
  ['a newer record', 'newerFormat', () => editStudyRecord({ formatVersion: 2, status: 'draft' })],
  ['a newer analysis', 'newerFormat', () => editAnalysisRecord({ formatVersion: 2 })],
])('a study with %s', (_description, status, changeFiles) => {
  const code = status === 'damaged' ? 'damagedStudy' : status;

  beforeEach(async () => {
    await changeFiles();
  });

  test(`is listed as ${status} and left untouched, and the other study opens`, async () => {
    const treeBeforeLaunch = await readTree(files);
    const store = await launchStore(files);
    await expect(store.openStudy(studyId)).rejects.toMatchObject({ code });

    expect(findSummary(store, studyId)).toMatchObject({
      status,
      createdAt: findSummary(initialStore, studyId).createdAt,
      thumbnailUri: `${studyUri}thumbnail.jpg`,
      palette: [],
    });
    expect(store.studyCount$.peek()).toBe(2);
    expect((await readOpenedStudy(store, intactId)).study.id).toBe(intactId);
    expect(await readTree(files)).toEqual(treeBeforeLaunch);
  });

  test('can be deleted', async () => {
    await (await launchStore(files)).deleteStudy(studyId);
    expect(files.exists(studyUri)).toBe(false);
    expect(files.exists(getStudyUri(files, intactId))).toBe(true);
  });
});

test('a study of a newer format shows its name and cannot be changed', async () => {
  await editStudyRecord({ formatVersion: 2 });
  await files.write(`${studyUri}study.json.tmp`, '{"formatVersion":2,');
  const treeBeforeLaunch = await readTree(files);
  const store = await launchStore(files);
  expect(findSummary(store, studyId).name).toBe('Stripes');
  await expect(store.renameStudy(studyId, 'Other')).rejects.toMatchObject({ code: 'newerFormat' });
  await expect(store.retryStudy(studyId)).rejects.toMatchObject({ code: 'newerFormat' });
  expect(await readTree(files)).toEqual(treeBeforeLaunch);
});

test.each([
  ['older', () => editAnalysisRecord({ version: ANALYSIS_VERSION - 1, harmonyFit: 0.123 })],
  ['older, in another shape', () => editAnalysisRecord({ version: 0, palette: { colors: 3 } })],
  ['truncated', () => files.write(`${studyUri}analysis.json`, '{"formatVersion":1,"stu')],
  ['missing', () => files.remove(`${studyUri}analysis.json`)],
  ['without a map', () => files.remove(`${studyUri}temperature.png`)],
])('an analysis that is %s still lists, and is recomputed when opened', async (_, changeFiles) => {
  const expected = await readOpenedStudy(initialStore, studyId);
  await changeFiles();
  const store = await launchStore(files);
  expect(findSummary(store, studyId)).toEqual(findSummary(initialStore, studyId));

  const { analysis, mapUris } = await readOpenedStudy(store, studyId);
  expect(analysis).toEqual(expected.analysis);
  expect(Object.values(mapUris).map(files.exists)).toEqual([true, true, true]);
  expect(await readJson(files, `${studyUri}analysis.json`)).toMatchObject(expected.analysis);
});

test('recomputing updates the results in the Library', async () => {
  const { summary } = await readJson(files, `${studyUri}study.json`);
  await editStudyRecord({ summary: { ...summary, analysisVersion: 0, palette: [] } });
  const store = await launchStore(files);
  await readOpenedStudy(store, studyId);
  expect(findSummary(store, studyId).palette).toEqual(summary.palette);
});

test('a study without its thumbnail is ready, and shows its image instead', async () => {
  files.remove(`${studyUri}thumbnail.jpg`);
  const store = await launchStore(files);
  expect(findSummary(store, studyId)).toMatchObject({ status: 'ready', thumbnailUri: null });
  expect((await readOpenedStudy(store, studyId)).thumbnailUri).toBe(`${studyUri}image.png`);
});

test('getMapUris gives the maps of a study, or null if one is missing', async () => {
  files.remove(`${studyUri}value.png`);
  const store = await launchStore(files);
  const { mapUris } = await readOpenedStudy(initialStore, intactId);
  expect(await store.getMapUris(intactId)).toEqual(mapUris);
  expect(await store.getMapUris(studyId)).toBeNull();
});

test('unknown files among the studies are neither listed nor removed', async () => {
  const uris = ['studies/.DS_Store', 'studies/7', 'studies/0/notes.txt'].map(
    (path) => files.documentUri + path,
  );
  await Promise.all(uris.map((uri) => files.write(uri, 'text')));
  expect((await launchStore(files)).studyCount$.peek()).toBe(2);
  expect(uris.map(files.exists)).toEqual([true, true, true]);
});

test('studies open after the document directory has moved', async () => {
  const store = await launchStore(files.clone('file:///moved/'));
  const { imageUri, thumbnailUri, mapUris } = await readOpenedStudy(store, studyId);
  const uris = [imageUri, thumbnailUri, ...Object.values(mapUris)];
  expect(uris.map(store.services.files.exists)).toEqual([true, true, true, true, true]);
});
