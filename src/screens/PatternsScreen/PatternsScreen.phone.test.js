// The Patterns charts and the lists of studies behind them.
import { act, screen } from '@testing-library/react-native';
import { drawLandscape, drawStripes } from '../../../tests/support/inputImages';
import { pressControl, renderApp, setWindowSize } from '../../../tests/support/phone';
import { GUIDE_LABELS } from '../../content/labels';

const STUDIES = [
  { name: 'Ember', image: drawStripes(['#5A1E12']) },
  { name: 'Brick', image: drawStripes(['#5A1E12']) },
  { name: 'Field', image: drawLandscape() },
];
const GUIDE_ENTRY_NAME = new RegExp(`^(${Object.values(GUIDE_LABELS).join('|')}), `);

async function renderPatterns(options) {
  const app = await renderApp({ studies: STUDIES, ...options });
  await pressControl('Patterns');
  return app;
}

test('with fewer than three studies it says what will appear', async () => {
  await renderPatterns({ studies: STUDIES.slice(0, 2) });
  expect(await screen.findByText('1 study to go')).toBeOnTheScreen();
  expect(screen.getByText('Recurring pigments')).toBeOnTheScreen();
});

test('it shows no figures until the whole library has loaded', async () => {
  const { store } = await renderPatterns();
  await act(() => store.isLibraryLoaded$.set(false));
  expect(screen.getByRole('progressbar', { name: 'Reading your studies…' })).toBeOnTheScreen();
  expect(screen.queryByText('Value keys')).toBeNull();
});

test('each free topic has its sentence', async () => {
  await renderPatterns();
  await screen.findByText('You lean to low key pictures: 2 of your 3 studies.');
  expect(screen.getByText('Warm outweighs cool across your pictures.')).toBeOnTheScreen();
  expect(screen.getByText(/^Monochromatic is the closest harmony in 2 of/)).toBeOnTheScreen();
  expect(screen.getByText(/returns most often, in \w+ .*3 studies/)).toBeOnTheScreen();
});

test.each(['Low key', 'Mostly warm', 'Monochromatic'])('%s lists its studies', async (label) => {
  await renderPatterns();
  await pressControl(`${label}, 2 studies`);
  await screen.findByRole('button', { name: 'Ember, Today' });
  expect(screen.getByRole('button', { name: 'Brick, Today' })).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: 'Field, Today' })).toBeNull();
});

test('an entry without studies is disabled', async () => {
  await renderPatterns();
  expect(await screen.findByRole('button', { name: 'High key, 0 studies' })).toBeDisabled();
});

test('a listed study opens', async () => {
  await renderPatterns();
  await pressControl('Low key, 2 studies');
  await pressControl('Ember, Today');
  expect(await screen.findByRole('button', { name: 'Export' })).toBeOnTheScreen();
});

test('a list whose last study is deleted leads back', async () => {
  const { store } = await renderPatterns();
  await pressControl('Middle key, 1 study');
  await act(() => store.deleteStudy(store.studies$.peek()[0].id));
  await pressControl('Back to Patterns');
  expect(await screen.findByText('1 study to go')).toBeOnTheScreen();
});

test('guides are hidden on the free tier, and show after the purchase', async () => {
  await renderPatterns();
  await screen.findByText('Composition guides');
  expect(screen.queryAllByRole('button', { name: GUIDE_ENTRY_NAME })).toEqual([]);

  await pressControl('Unlock with Premium');
  await pressControl(/^Unlock for/);
  expect(await screen.findAllByRole('button', { name: GUIDE_ENTRY_NAME })).not.toEqual([]);
});

test('at 200% text the value keys are still listed', async () => {
  setWindowSize({ width: 320, height: 568, fontScale: 2 });
  await renderPatterns();
  expect(await screen.findByRole('button', { name: 'Low key, 2 studies' })).toBeOnTheScreen();
});
