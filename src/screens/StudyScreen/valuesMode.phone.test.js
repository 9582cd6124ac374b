// The controls of the Values mode.
import { screen, waitFor } from '@testing-library/react-native';

import { listFlatColors, readColorAt } from '../../../tests/support/imagePixels';
import { drawGradient, drawShapes, drawStripes } from '../../../tests/support/inputImages';
import { pressControl } from '../../../tests/support/phone';
import {
  adjustWithScreenReader,
  dragHorizontally,
  openStudy,
  readStudyView,
  renderStudy,
} from '../../../tests/support/studyScreenActions';

// Three quarters of it lie in a narrow dark range, so the two threshold methods disagree.
const LOW_KEY_STRIPES = ['#101010', '#181818', '#202020', '#282828', '#303030', '#383838'].concat([
  '#808080',
  '#F0F0F0',
]);

function renderValues(options) {
  return renderStudy({
    image: drawGradient(['#000000', '#FFFFFF']),
    modeLabel: 'Values',
    ...options,
  });
}

async function findAdjustableValue(name = 'Threshold 1') {
  return (await screen.findByRole('adjustable', { name })).props['aria-valuenow'];
}

test('Natural gives a low-key picture one dark mass', async () => {
  await renderValues({ image: drawStripes(LOW_KEY_STRIPES) });
  await pressControl('Natural', 'radio');
  expect(await screen.findByRole('button', { name: 'Dark, 75%' })).toBeOnTheScreen();
});

test('the panel names the key', async () => {
  await renderValues({ image: drawStripes(LOW_KEY_STRIPES) });
  expect(await screen.findByText('Low key')).toBeOnTheScreen();
});

test('mode, steps, tint and method survive a restart', async () => {
  const { restartApp, services } = await renderValues({ isPremium: true });
  await pressControl('5 steps', 'radio');
  await pressControl('Tinted bands', 'switch');
  await pressControl('Natural', 'radio');
  await waitFor(async () =>
    expect(await services.files.readText(`${services.files.documentUri}prefs.json`)).toContain(
      'natural',
    ),
  );
  await restartApp();
  await openStudy('Subject');
  expect(screen.getByRole('radio', { name: '5 steps' })).toBeChecked();
  expect(screen.getByRole('switch', { name: 'Tinted bands' })).toBeChecked();
  expect(screen.getByRole('radio', { name: 'Natural' })).toBeChecked();
});

test('Grayscale removes the bands', async () => {
  await renderValues();
  await pressControl('Grayscale', 'switch');
  await waitFor(() => expect(listFlatColors(readStudyView())).toEqual([]));
});

test('the notan can be pure black and white', async () => {
  await renderValues({ isPremium: true });
  await pressControl('2 steps, notan', 'radio');
  await pressControl('Black & white', 'switch');
  await waitFor(() =>
    expect(listFlatColors(readStudyView()).map(({ rgb }) => rgb)).toEqual([
      [0, 0, 0],
      [255, 255, 255],
    ]),
  );
});

test('Simplify removes a speck', async () => {
  await renderValues({
    image: drawShapes(
      `<rect width="100" height="100" fill="#FFF"/><rect width="50" height="100" fill="#000"/>
      <rect x="75" y="50" width="1.25" height="1.67" fill="#000" shape-rendering="crispEdges"/>`,
    ),
  });
  const readSpeckRed = () => readColorAt(readStudyView(), { x: 0.755, y: 0.508 })[0];
  await waitFor(() => expect(readColorAt(readStudyView(), { x: 0.9, y: 0.5 })[0]).toBe(255));
  expect(readSpeckRed()).toBeLessThan(128);
  await dragHorizontally('Simplify', 12, 378);
  await waitFor(() => expect(readSpeckRed()).toBe(255));
});

test('a screen reader can raise Simplify', async () => {
  await renderValues();
  await adjustWithScreenReader('Simplify', 'increment');
  await waitFor(async () => expect(await findAdjustableValue('Simplify')).toBe(10));
});

describe('thresholds', () => {
  test('follow a drag', async () => {
    await renderValues({ isPremium: true });
    const initialValue = await findAdjustableValue();
    await dragHorizontally('Thresholds', 140, 140 - 78);
    await waitFor(async () => expect(await findAdjustableValue()).toBe(initialValue - 20));
  });

  test('are saved with the study', async () => {
    const { restartApp, store } = await renderValues({ isPremium: true });
    const saveThresholds = jest.spyOn(store, 'saveCustomThresholds');
    const initialValue = await findAdjustableValue();
    await adjustWithScreenReader('Threshold 1', 'increment');
    await saveThresholds.mock.results[0].value;
    await restartApp();
    await openStudy('Subject');
    expect(await findAdjustableValue()).toBe(initialValue + 2);
  });

  test('return to the method after a reset', async () => {
    await renderValues({ isPremium: true });
    const initialValue = await findAdjustableValue();
    await dragHorizontally('Thresholds', 140, 60);
    await pressControl('Reset thresholds');
    await waitFor(async () => expect(await findAdjustableValue()).toBe(initialValue));
  });

  test('open the Paywall when dragged on the free tier', async () => {
    await renderValues();
    await findAdjustableValue('Threshold 1, Premium');
    await dragHorizontally('Thresholds', 140, 60);
    expect(await screen.findByText('See the whole structure')).toBeOnTheScreen();
  });
});

test('a band highlight ends when the step count changes', async () => {
  await renderValues({ isPremium: true });
  await pressControl(/^Light, /);
  await screen.findByRole('button', { name: 'Stop highlighting Light' });
  await pressControl('5 steps', 'radio');
  await waitFor(() => expect(screen.queryByRole('button', { name: /^Stop high/ })).toBeNull());
});

test('changing mode, steps and thresholds reads, decodes, compiles and re-renders nothing else', async () => {
  const { store, services } = await renderStudy({ isPremium: true });
  const { Image, RuntimeEffect } = services.skia.Skia;
  const saveThresholds = jest.spyOn(store, 'saveCustomThresholds');
  const costlyCalls = {
    readText: jest.spyOn(services.files, 'readText'),
    readBytes: jest.spyOn(services.files, 'readBytes'),
    decodeImage: jest.spyOn(Image, 'MakeImageFromEncoded'),
    compileShader: jest.spyOn(RuntimeEffect, 'Make'),
    // Each render of a palette row calls it.
    renderPaletteRow: jest.spyOn(require('../../color/pigments'), 'describePigmentMatch'),
  };
  Object.values(costlyCalls).forEach((spy) => spy.mockClear());

  await pressControl('Values', 'tab');
  await pressControl('5 steps', 'radio');
  await dragHorizontally('Thresholds', 140, 120);
  await saveThresholds.mock.results[0].value;
  await pressControl('Saturation', 'tab');
  await screen.findByText('From gray to pure color');

  const calledNames = Object.keys(costlyCalls).filter(
    (name) => costlyCalls[name].mock.calls.length,
  );
  expect(calledNames).toEqual([]);
});
