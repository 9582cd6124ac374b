// Comparing two studies.
import { screen, waitFor } from '@testing-library/react-native';
import { listFlatColors } from '../../../tests/support/imagePixels';
import { drawLandscape, drawStripes } from '../../../tests/support/inputImages';
import { goBack, pressControl, renderApp, waitForDrawing } from '../../../tests/support/phone';
import {
  adjustWithScreenReader,
  dragHorizontally,
} from '../../../tests/support/studyScreenActions';

const REFERENCE = { name: 'Reference', image: drawStripes(['#303030', '#808080', '#E0E0E0']) };
const DARK_COPY = { name: 'Copy', image: drawStripes(['#101010', '#404040', '#787878']) };
const LANDSCAPE = { name: 'Landscape', image: drawLandscape() };

const findSide = (name) => screen.findByRole('img', { name: new RegExp(`^${name}\\. `) });
const getSideLabel = async (name) => (await findSide(name)).props.accessibilityLabel;
const findStudy = ({ store }, name) => store.studies$.peek().find((study) => study.name === name);

async function readGrays(name) {
  return listFlatColors(await waitForDrawing(await findSide(name))).map(({ rgb }) => rgb[0]);
}

async function selectStudies(...names) {
  await pressControl(/Compare/);
  for (const name of names) await pressControl(`${name}, Today`, 'checkbox');
}

/** Compares the first two of `studies`, after `prepareApp(app)`. */
async function renderComparison({
  studies = [REFERENCE, DARK_COPY],
  isPremium,
  modeLabel,
  prepareApp,
} = {}) {
  const app = await renderApp({ studies, isPremium });
  await prepareApp?.(app);
  await selectStudies(studies[0].name, studies[1].name);
  await findSide(studies[1].name);
  if (modeLabel) await pressControl(modeLabel, 'tab');
  return app;
}

test('shows both palettes and both harmonies', async () => {
  await renderComparison();
  expect(screen.getByText('#E0E0E0')).toBeOnTheScreen();
  expect(screen.getByText('#101010')).toBeOnTheScreen();
  expect(screen.getAllByRole('img', { name: /^Color wheel/ })).toHaveLength(2);
});

test('one mode applies to both studies', async () => {
  await renderComparison({ modeLabel: 'Temperature' });
  expect(screen.getAllByRole('img', { name: /Temperature view/ })).toHaveLength(2);
});

test('the sentences describe the second study, also after switching sides', async () => {
  await renderComparison();
  expect(screen.getByText('The second is much darker overall.')).toBeOnTheScreen();
  await pressControl('Switch sides');
  expect(await screen.findByText('The second is much lighter overall.')).toBeOnTheScreen();
});

describe('Values', () => {
  test("Same thresholds draws the second study in the first's bands", async () => {
    await renderComparison({ modeLabel: 'Values' });
    await waitFor(async () => expect(await readGrays('Copy')).toEqual([0x10, 0x40, 0x78]));
    await pressControl('Same thresholds', 'switch');
    await waitFor(async () => expect(await readGrays('Copy')).toEqual([0x30, 0x80]));
  });

  test('the step count applies to both studies', async () => {
    await renderComparison({ isPremium: true, modeLabel: 'Values' });
    await pressControl('2 steps, notan', 'radio');
    await waitFor(async () => expect(await readGrays('Reference')).toHaveLength(2));
    expect(await readGrays('Copy')).toHaveLength(2);
  });

  test('Natural moves the thresholds', async () => {
    await renderComparison({ studies: [REFERENCE, LANDSCAPE], modeLabel: 'Values' });
    const equalAreasLabel = await getSideLabel('Landscape');
    await pressControl('Natural', 'radio');
    expect(await getSideLabel('Landscape')).not.toBe(equalAreasLabel);
  });

  const saveThresholds = (app) =>
    app.store.saveCustomThresholds(findStudy(app, 'Copy').id, 3, [80, 90]);

  test('each study keeps its own saved thresholds', async () => {
    await renderComparison({ isPremium: true, modeLabel: 'Values', prepareApp: saveThresholds });
    expect(await getSideLabel('Copy')).toMatch('100% dark');
    expect(await getSideLabel('Reference')).toMatch(/3\d% dark/);
    expect(screen.getAllByText(/your own thresholds/)).toHaveLength(1);
  });

  test('the free tier ignores saved thresholds', async () => {
    await renderComparison({ modeLabel: 'Values', prepareApp: saveThresholds });
    expect(await getSideLabel('Copy')).toMatch(/3\d% dark/);
  });
});

describe('Premium modes', () => {
  const studies = [LANDSCAPE, { name: 'Blank', image: drawStripes(['#808080']) }];

  test('Composition names the drawn guide, or says that there is none', async () => {
    await renderComparison({ studies, isPremium: true, modeLabel: 'Composition' });
    expect(screen.getByText(/ · \d+%$/)).toBeOnTheScreen();
    expect(screen.getByText('No strong guide found')).toBeOnTheScreen();
  });

  test('a locked mode opens the Paywall, and shows once it is bought', async () => {
    await renderComparison({ studies, modeLabel: 'Contrast, Premium' });
    const options = { includeHiddenElements: true };
    expect(screen.queryByText(/^Light meets dark most sharply/, options)).toBeNull();

    await pressControl(/^Unlock for/);
    expect(await screen.findByText(/^Light meets dark most sharply/)).toBeOnTheScreen();
    expect(screen.getByText('No strong contrast found')).toBeOnTheScreen();
  });

  test('a stored Premium mode opens as Original on the free tier', async () => {
    const prepareApp = ({ store }) => store.updatePrefs({ lastMode: 'composition' });
    await renderComparison({ studies, prepareApp });
    expect(screen.getAllByRole('img', { name: /Original view/ })).toHaveLength(2);
  });
});

describe('wipe', () => {
  const getWipe = () => screen.getByRole('adjustable', { name: 'Wipe position' });

  test('a drag uncovers the first study up to the finger', async () => {
    await renderComparison();
    await pressControl('Wipe', 'radio');
    await dragHorizontally('wipe', 195, 312);
    expect((await findSide('Reference')).parent).toHaveStyle({ width: '80%', overflow: 'hidden' });
  });

  test('a screen reader moves the divider', async () => {
    await renderComparison();
    await pressControl('Wipe', 'radio');
    await adjustWithScreenReader('Wipe position', 'decrement');
    expect(getWipe()).toHaveAccessibilityValue({ now: 40 });
  });
});

describe('replacing a study', () => {
  const studies = [REFERENCE, DARK_COPY, LANDSCAPE];

  test.each([
    ['first', 'Copy'],
    ['second', 'Reference'],
  ])('the %s can be replaced, and the mode stays', async (ordinal, keptName) => {
    await renderComparison({ studies, modeLabel: 'Saturation' });
    await pressControl(new RegExp(`^Replace the ${ordinal} study`));
    expect(screen.queryByRole('button', { name: `${keptName}, Today` })).toBeNull();

    await pressControl('Landscape, Today');
    await screen.findByRole('button', { name: `Replace the ${ordinal} study, Landscape` });
    expect(await getSideLabel(keptName)).toMatch('Saturation view');
  });

  test('going back closes the picker first', async () => {
    await renderComparison();
    await pressControl('Replace the first study, Reference');
    await screen.findByText('No other studies yet');
    await goBack();
    expect(await findSide('Reference')).toBeOnTheScreen();
  });

  test('a study that cannot be opened can be replaced', async () => {
    const app = await renderApp({ studies });
    const { imageUri, release } = await app.store.openStudy(findStudy(app, 'Copy').id);
    release();
    app.services.files.remove(imageUri);

    await selectStudies('Reference', 'Copy');
    await screen.findByText("This study can't be opened");
    await pressControl('Replace the second study');
    await pressControl('Landscape, Today');
    expect(await findSide('Landscape')).toBeOnTheScreen();
  });
});
