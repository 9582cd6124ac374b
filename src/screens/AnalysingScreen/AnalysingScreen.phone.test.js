// Cancel, failures and Retry during an import.
import { screen, waitFor } from '@testing-library/react-native';

import { drawLandscape } from '../../../tests/support/inputImages';
import {
  device,
  goBack,
  listFileUris,
  pressControl,
  renderApp,
} from '../../../tests/support/phone';

async function confirmImport(prepareFault) {
  device.pickerResults.push(drawLandscape());
  await pressControl('Import');
  await screen.findByRole('button', { name: 'Analyse', disabled: false });
  prepareFault();
  await pressControl('Analyse');
}

test('Cancel returns to the Library and leaves no file', async () => {
  const { services } = await renderApp();
  const { manipulator, files } = services;
  const { renderImage } = manipulator;
  let resumeRendering;
  const pause = new Promise((resolve) => (resumeRendering = resolve));
  await confirmImport(() =>
    jest.spyOn(manipulator, 'renderImage').mockImplementationOnce(async (...renderArguments) => {
      await pause;
      return renderImage(...renderArguments);
    }),
  );
  await screen.findByRole('progressbar', { name: 'Analysis progress' });
  await pressControl('Cancel');
  resumeRendering();
  await screen.findByText('No studies yet');
  await waitFor(() =>
    expect([...listFileUris(files.documentUri), ...listFileUris(files.cacheUri)]).toEqual([]),
  );
});

test('Retry succeeds once there is space again', async () => {
  await renderApp();
  await confirmImport(() => (device.availableByteCount = 0));
  await screen.findByText('Not enough space to save');
  device.availableByteCount = 1e9;
  await pressControl('Retry');
  expect(await screen.findByRole('heading', { name: 'Palette' })).toBeOnTheScreen();
});

async function importWithFailingAnalysis() {
  await confirmImport(() =>
    jest
      .spyOn(require('../../analysis/analyzeImage'), 'analyzeImage')
      .mockRejectedValueOnce(new Error('Injected analysis failure.')),
  );
  await screen.findByText("Couldn't analyse this image");
}

test('a failed analysis can be retried at once', async () => {
  await renderApp();
  await importWithFailingAnalysis();
  await pressControl('Retry');
  expect(await screen.findByRole('heading', { name: 'Palette' })).toBeOnTheScreen();
});

test('a failed study can be retried from its card', async () => {
  await renderApp();
  await importWithFailingAnalysis();
  await goBack();
  await pressControl(/Not analysed · Retry$/);
  expect(await screen.findByRole('heading', { name: 'Palette' })).toBeOnTheScreen();
});
