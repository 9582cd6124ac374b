// Launching with a large Library. The tests count file operations; none measures time.
import { when } from '@legendapp/state';

import { duplicateStudy } from '../../dev/duplicateStudy';
import {
  createTestServices,
  importStudy,
  launchStore,
  readOpenedStudy,
} from '../../tests/support/storeHarness';
import { SHARD_CAPACITY } from '../studies/studyDirectories';
import { createAppStore } from './createAppStore';

const disks = {};
let oldestId;

beforeAll(async () => {
  const store = await launchStore();
  oldestId = await importStudy(store);
  for (const studyCount of [20, 2000]) {
    disks[studyCount] = store.services.files.clone();
    await duplicateStudy({ ...store.services, files: disks[studyCount] }, studyCount - 1);
  }
});

async function startLaunch(studyCount) {
  const files = disks[studyCount].clone();
  ['readText', 'readBytes', 'listNames'].forEach((name) => jest.spyOn(files, name));
  return { files, store: await createAppStore(await createTestServices(files)) };
}

const waitUntilLoaded = (store) => when(store.isLibraryLoaded$);
const countListedNames = (files) =>
  files.listNames.mock.results.flatMap(({ value }) => value).length;

test('the first page of 2,000 studies reads as many records as that of 20', async () => {
  const small = await startLaunch(20);
  const { files, store } = await startLaunch(2000);
  expect(files.readText).toHaveBeenCalledTimes(small.files.readText.mock.calls.length);
  expect(countListedNames(files)).toBeLessThanOrEqual(2000 / SHARD_CAPACITY + 2 * SHARD_CAPACITY);
  expect(store.studies$.peek()[0].name).toBe('Copy 1999');
  expect([small.store, store].map(({ isLibraryLoaded$ }) => isLibraryLoaded$.peek())).toEqual([
    true,
    false,
  ]);
  await waitUntilLoaded(store);
});

test('the whole Library loads newest first, from one record per study and no image', async () => {
  const { files, store } = await startLaunch(2000);
  await waitUntilLoaded(store);
  const expectedNames = Array.from({ length: 1999 }, (_, i) => `Copy ${1999 - i}`);
  expect(store.studies$.peek().map(({ name }) => name)).toEqual([
    ...expectedNames,
    expect.stringMatching(/^Study /),
  ]);
  // The other two are the prefs and the entitlement.
  expect(files.readText).toHaveBeenCalledTimes(2002);
  expect(files.readBytes).not.toHaveBeenCalled();
});

test('the lists published during loading have a total length that is linear', async () => {
  const { store } = await startLaunch(2000);
  let totalLength = 0;
  store.studies$.onChange(({ value }) => (totalLength += value.length));
  await waitUntilLoaded(store);
  expect(totalLength).toBeLessThan(3 * 2000);
});

test('a creation waits for the exact count', async () => {
  const { store } = await startLaunch(2000);
  await expect(importStudy(store)).rejects.toMatchObject({ code: 'studyLimit' });
  expect(store.studyCount$.peek()).toBe(2000);
});

test('a study beyond the first page opens without Premium, even during loading', async () => {
  const { store } = await startLaunch(2000);
  expect((await readOpenedStudy(store, oldestId)).study.id).toBe(oldestId);
});

test('changes made during loading are kept', async () => {
  const { store } = await startLaunch(2000);
  const [first, second] = store.studies$.peek();
  await Promise.all([store.deleteStudy(first.id), store.renameStudy(second.id, 'Renamed')]);
  await waitUntilLoaded(store);
  expect([store.studyCount$.peek(), store.studies$.peek()[0].name]).toEqual([1999, 'Renamed']);
});

test('a rename notifies once and replaces only its own summary', async () => {
  const { store } = await startLaunch(20);
  const previousStudies = store.studies$.peek();
  const handleChange = jest.fn();
  store.studies$.onChange(handleChange);
  await store.renameStudy(previousStudies[3].id, 'Renamed');
  await readOpenedStudy(store, previousStudies[3].id);

  expect(handleChange).toHaveBeenCalledTimes(1);
  const changedStudies = store.studies$.peek().filter((study, i) => study !== previousStudies[i]);
  expect(changedStudies.map(({ name }) => name)).toEqual(['Renamed']);
});

test('the storage figure covers every study', async () => {
  const { files, store } = await startLaunch(2000);
  await waitUntilLoaded(store);
  expect(await store.getStorageByteCount()).toBe(files.getByteCount(files.documentUri));
});
