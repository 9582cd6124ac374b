// The Export sheet and the files that it produces.
import { screen, waitFor } from '@testing-library/react-native';

import { decodeImageFile, getChannelSpread, readColorAt } from '../../../tests/support/imagePixels';
import { device, pressControl, waitForNextFrame } from '../../../tests/support/phone';
import { renderStudy } from '../../../tests/support/studyScreenActions';

async function openExportSheet(options) {
  await renderStudy(options);
  await pressControl('Export');
}

async function saveAndDecode() {
  await pressControl('Save to photos');
  await screen.findByText('Saved to your photos');
  return decodeImageFile(device.savedImages[0].bytes);
}

test('the saved file has the size that the sheet states', async () => {
  await openExportSheet();
  await pressControl('Palette strip', 'switch');
  await screen.findByText('1080 × 810 px');
  expect(await saveAndDecode()).toMatchObject({ width: 1080, height: 810 });
});

test('the view picker decides what is exported', async () => {
  await openExportSheet();
  await pressControl('Values', 'tab');
  const skyColor = readColorAt(await saveAndDecode(), { x: 0.2, y: 0.1 });
  expect(getChannelSpread(skyColor)).toBeLessThan(3);
});

test('a locked view opens the Paywall', async () => {
  await openExportSheet();
  await pressControl('Contrast, Premium', 'tab');
  expect(await screen.findByText('See the whole structure')).toBeOnTheScreen();
});

test('a second tap on Share does nothing while the share sheet is open', async () => {
  const { services } = await renderStudy();
  const shareImage = jest
    .spyOn(services.sharing, 'shareImage')
    .mockResolvedValue(new Promise(() => {}));
  await pressControl('Export');
  await pressControl('Share');
  await waitFor(() => expect(shareImage).toHaveBeenCalled());
  const writeFile = jest.spyOn(services.files, 'write');
  writeFile.mockClear();
  await pressControl('Share');
  // An export starts two frames after its press, and first writes its file.
  for (let i = 0; i < 4; i++) await waitForNextFrame();
  expect(writeFile).not.toHaveBeenCalled();
  expect(shareImage).toHaveBeenCalledTimes(1);
});

test('a full disk has its message', async () => {
  await openExportSheet();
  device.availableByteCount = 0;
  await pressControl('Save to photos');
  expect(await screen.findByText('Not enough space to save')).toBeOnTheScreen();
});

test('a denied save offers the system settings', async () => {
  const { services } = await renderStudy();
  // Android 11 and later need no permission, so the denial is injected above the platform rules.
  jest.spyOn(services.mediaLibrary, 'requestPermission').mockResolvedValueOnce(false);
  await pressControl('Export');
  await pressControl('Save to photos');
  await screen.findByText("Underpaint can't save to your photos");
  await pressControl('Open Settings');
  await waitFor(() => expect(device.settingsOpenCount).toBe(1));
});
