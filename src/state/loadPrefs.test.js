// Storing the painter's view choices.
import { createMemoryFiles } from '../../tests/support/memoryFiles';
import { loadPrefs } from './loadPrefs';

const DEFAULT_PREFS = {
  lastMode: 'original',
  valueSteps: 3,
  tinted: false,
  thresholdMethod: 'equalAreas',
};

let files;
let prefsUri;

const readPrefsAfterRestart = async () => (await loadPrefs(files)).prefs$.peek();

beforeEach(() => {
  files = createMemoryFiles();
  prefsUri = `${files.documentUri}prefs.json`;
});

test('a fresh install has the defaults', async () => {
  expect(await readPrefsAfterRestart()).toEqual(DEFAULT_PREFS);
});

test('a change applies before it is written', async () => {
  const { prefs$, updatePrefs } = await loadPrefs(files);
  const update = updatePrefs({ tinted: true });
  expect(prefs$.peek().tinted).toBe(true);
  await update;
});

test('overlapping changes all survive a restart, and the last one wins', async () => {
  const { updatePrefs } = await loadPrefs(files);
  await Promise.all([{ valueSteps: 5 }, { tinted: true }, { valueSteps: 7 }].map(updatePrefs));
  expect(await readPrefsAfterRestart()).toEqual({ ...DEFAULT_PREFS, valueSteps: 7, tinted: true });
});

test('an invalid change is rejected', async () => {
  const { prefs$, updatePrefs } = await loadPrefs(files);
  await expect(updatePrefs({ valueSteps: 10 })).rejects.toThrow();
  expect(prefs$.peek()).toEqual(DEFAULT_PREFS);
});

test.each(['', 'null', '{"formatVersion":1,"lastMode":"sepia"}'])(
  'the damaged record %j gives the defaults',
  async (text) => {
    await files.write(prefsUri, text);
    expect(await readPrefsAfterRestart()).toEqual(DEFAULT_PREFS);
  },
);

test.each(['prefs.json', 'prefs.json.tmp'])('%s of a newer format is kept', async (name) => {
  await files.write(files.documentUri + name, '{"formatVersion":2}');
  const { prefs$, updatePrefs } = await loadPrefs(files);
  await updatePrefs({ lastMode: 'values' });
  expect(prefs$.peek().lastMode).toBe('values');
  expect(files.listFilePaths(files.documentUri)).toEqual([name]);
  expect(await files.readText(files.documentUri + name)).toBe('{"formatVersion":2}');
});
