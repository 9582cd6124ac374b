// The twelve acceptance checks, through the UI, on the real phone adapters.
import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { Platform } from 'react-native';

import { createFakeBilling } from '../../dev/fakeBilling';
import { convertHexToRgb } from '../../src/color/conversions';
import {
  decodeImageFile,
  findMaxChannelSpread,
  getChannelSpread,
  listFlatColors,
  measureAngleBetweenColors,
} from '../support/imagePixels';
import { drawGradient, drawLandscape, drawStripes, drawSunset } from '../support/inputImages';
import {
  clearFileSystem,
  device,
  pressControl,
  renderApp,
  waitForDrawing,
  waitForNextFrame,
} from '../support/phone';
import { openStudy, readStudyView, renderStudy } from '../support/studyScreenActions';

const PAYWALL_BUTTON = 'Unlock for €7.99';

async function importImage(image) {
  device.pickerResults.push(image);
  await pressControl('Import');
  await pressControl('Analyse');
  await screen.findByTestId('study-view');
}

/** Resolves with the colors of the study view once it draws `bandCount` bands. */
function waitForBands(bandCount) {
  return waitFor(() => {
    const bands = listFlatColors(readStudyView());
    expect(bands).toHaveLength(bandCount);
    return bands.map((band) => band.rgb);
  });
}

test('acceptance 1: a fresh install shows the empty Library', async () => {
  await renderApp();

  expect(await screen.findByText('No studies yet')).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Camera' })).toBeEnabled();
  expect(screen.getByRole('button', { name: 'Import' })).toBeEnabled();
});

test('acceptance 2: a denied permission shows an explanation that opens the settings', async () => {
  // Android's photo picker needs no permission, so only its camera can be denied.
  const [buttonName, explanation] = Platform.select({
    ios: ['Import', 'Photo access is off'],
    android: ['Camera', 'Camera access is off'],
  });
  Object.assign(device.permissionAnswers, { camera: 'denied', library: 'denied' });
  await renderApp();

  await pressControl(buttonName);
  expect(await screen.findByText(explanation)).toBeOnTheScreen();
  await pressControl('Open Settings');

  expect(device.settingsOpenCount).toBe(1);
  expect(device.pickerLaunches).toEqual([]);
});

test('acceptance 3: a 4000×3000 photo opens as a study whose palette sums to 100%', async () => {
  const { store } = await renderApp();

  await importImage(drawLandscape({ width: 4000, height: 3000, format: 'jpeg' }));

  const percentages = screen
    .getAllByLabelText(/ match, \d+%$/)
    .map((row) => Number(row.props.accessibilityLabel.match(/(\d+)%$/)[1]));
  expect(percentages.reduce((sum, percentage) => sum + percentage)).toBe(100);
  expect(store.studies$.get()).toMatchObject([{ width: 2048, height: 1536 }]);
});

test('acceptance 4: free Values shows 3 bands, and 2 steps opens the Paywall', async () => {
  await renderStudy({ image: drawSunset() });

  await pressControl('Values', 'tab');
  const bandColors = await waitForBands(3);
  expect(bandColors.map(getChannelSpread)).toEqual([0, 0, 0]);

  await pressControl(/^2 steps/, 'radio');
  expect(await screen.findByRole('button', { name: PAYWALL_BUTTON })).toBeOnTheScreen();
});

test.each(['Composition', 'Contrast'])(
  'acceptance 5: free %s opens the Paywall and shows no result',
  async (modeLabel) => {
    await renderStudy();
    const original = await waitForDrawing(screen.getByTestId('study-view'));

    await pressControl(`${modeLabel}, Premium`, 'tab');
    await screen.findByRole('button', { name: PAYWALL_BUTTON });
    expect(screen.queryByLabelText(/^(Guides|Ring 1)/, { hidden: true })).toBeNull();
    await pressControl('Close');

    expect(await screen.findByRole('tab', { name: 'Original' })).toBeSelected();
    expect(Buffer.from(original.pixels).equals(readStudyView().pixels)).toBe(true);
  },
);

test('acceptance 6: a 21st free study is blocked, and the count stays at 20', async () => {
  const { restartApp } = await renderApp({ studyCount: 20 });
  device.pickerResults.push(drawLandscape());

  await pressControl('Import');

  expect(await screen.findByRole('button', { name: 'Delete a study' })).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Go Premium' })).toBeOnTheScreen();
  await restartApp();
  expect(await screen.findByText('20/20')).toBeOnTheScreen();
});

test('acceptance 7: pure grays are monochromatic and only neutral', async () => {
  await renderApp();

  await importImage(drawGradient(['#000000', '#FFFFFF']));
  expect(screen.getByText('Monochromatic')).toBeOnTheScreen();
  await pressControl('Temperature', 'tab');

  expect(await screen.findByText('100% neutral')).toBeOnTheScreen();
  await waitForNextFrame();
  expect(findMaxChannelSpread(readStudyView())).toBe(0);
});

test('acceptance 8: red and green are complementary, and opposite on the wheel', async () => {
  const hexColors = ['#B5302A', '#2E7D32'];

  await renderStudy({ image: drawStripes(hexColors) });

  expect(screen.getByText('Complementary')).toBeOnTheScreen();
  const wheel = await waitForDrawing(screen.getByRole('img', { name: /^Color wheel/ }));
  expect(measureAngleBetweenColors(wheel, hexColors.map(convertHexToRgb))).toBeGreaterThan(165);
});

test('acceptance 9: Premium shows 7 colored bands at 7 tinted steps', async () => {
  await renderStudy({ isPremium: true, image: drawSunset() });

  await pressControl('Values', 'tab');
  await pressControl('Tinted bands', 'switch');
  await pressControl('7 steps', 'radio');

  const bandColors = await waitForBands(7);
  expect(Math.min(...bandColors.map(getChannelSpread))).toBeGreaterThan(40);
});

test('acceptance 10: offline, opening, exporting and analysing make no request', async () => {
  const billing = createFakeBilling();
  billing.setBehavior('fail');
  await renderStudy({ billing });

  await pressControl('Export');
  await pressControl('Save to photos');
  await screen.findByText('Saved to your photos');
  await pressControl('Back');
  await importImage(drawSunset());

  const { width, height } = await decodeImageFile(device.savedImages[0].bytes);
  expect(Math.max(width, height)).toBe(1080);
  expect(device.networkRequests).toEqual([]);
});

test('acceptance 11: an empty name disables Save, and the name is kept', async () => {
  const { restartApp } = await renderStudy();
  await pressControl('More actions');
  await pressControl(/Rename/);

  await fireEvent.changeText(await screen.findByLabelText('Study name'), '');
  await waitFor(() => expect(screen.getByRole('button', { name: 'Save' })).toBeDisabled());
  await fireEvent(screen.getByLabelText('Study name'), 'submitEditing');
  await pressControl('Cancel');

  expect(await screen.findByRole('heading', { name: 'Subject' })).toBeOnTheScreen();
  await restartApp();
  expect(await screen.findByText('Subject')).toBeOnTheScreen();
});

test('acceptance 12: Restore unlocks Premium after a reinstall', async () => {
  const { billing } = await renderApp({ isPremium: true });
  await screen.unmount();
  clearFileSystem();
  await renderApp({ billing, studies: [{ name: 'Subject' }] });
  expect(await screen.findByText('1/20')).toBeOnTheScreen();

  await pressControl('Settings');
  await pressControl(/Restore purchase/);
  await screen.findByText('Purchase restored');
  await pressControl('Back');
  await openStudy('Subject');
  await pressControl('Contrast', 'tab');

  expect(await screen.findByLabelText(/^Ring 1/)).toBeOnTheScreen();
});
