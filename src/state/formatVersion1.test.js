// Every release must open the document directory in tests/fixtures/formatVersion1. Never edit it.
import { readdirSync, readFileSync, statSync } from 'node:fs';
import path from 'node:path';

import { createMemoryFiles } from '../../tests/support/memoryFiles';
import { launchStore, listStatuses, readOpenedStudy } from '../../tests/support/storeHarness';

const FIXTURE_DIRECTORY = path.join(__dirname, '../../tests/fixtures/formatVersion1');

let store;

beforeEach(async () => {
  const files = createMemoryFiles();
  for (const relativePath of readdirSync(FIXTURE_DIRECTORY, { recursive: true }).sort()) {
    const filePath = path.join(FIXTURE_DIRECTORY, relativePath);
    const uri = files.documentUri + relativePath.replaceAll(path.sep, '/');
    if (statSync(filePath).isDirectory()) files.createDirectory(uri);
    else await files.write(uri, readFileSync(filePath));
  }
  store = await launchStore(files);
});

test('the prefs and the entitlement load', () => {
  expect(store.isPremium$.peek()).toBe(true);
  expect(store.prefs$.peek()).toMatchObject({
    lastMode: 'values',
    valueSteps: 5,
    tinted: true,
    thresholdMethod: 'natural',
  });
});

test('the studies are listed', () => {
  expect(store.studies$.peek()).toMatchObject([
    { name: 'Red and green', status: 'failed', width: 16, height: 24 },
    { name: 'Stripes 縞 🎨', status: 'ready', width: 12, height: 8, harmonyType: 'triadic' },
  ]);
});

test('the ready study opens with its palette and thresholds', async () => {
  const { study, analysis } = await readOpenedStudy(store, store.studies$.peek()[1].id);
  expect(study.customThresholds).toEqual({ 3: [30, 70] });
  expect(analysis.palette.map(({ hex }) => hex).sort()).toEqual(['#1E285A', '#C8503C', '#F0E6B4']);
});

test('the failed study can be retried', async () => {
  await store.retryStudy(store.studies$.peek()[0].id);
  expect(listStatuses(store)).toEqual(['ready', 'ready']);
});
