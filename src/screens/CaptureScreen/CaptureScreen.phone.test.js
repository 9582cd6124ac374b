// Picking, refusing and cropping a picture.
import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { State } from 'react-native-gesture-handler';
import { fireGestureHandler, getByGestureTestId } from 'react-native-gesture-handler/jest-utils';
import { decodeImageFile, readColorAt } from '../../../tests/support/imagePixels';
import { drawLandscape, drawStripes } from '../../../tests/support/inputImages';
import {
  device,
  goBack,
  listFileUris,
  pressControl,
  readFileBytes,
  renderApp,
  returnToForeground,
} from '../../../tests/support/phone';
import { createPickerAsset } from '../../../tests/support/phone/native/imagePicker';
import { adjustWithScreenReader } from '../../../tests/support/studyScreenActions';
import { MAX_SOURCE_BYTE_COUNT } from '../../constants/limits';
import { picker } from '../../services/picker';

// Where a 4:3 picture lies on the simulated 390×293 stage.
const PICTURE = { x: 31.67, y: 24, width: 326.67, height: 245 };
const RED = [255, 0, 0];
const BLUE = [0, 0, 255];

const listCacheFiles = ({ services }) => listFileUris(services.files.cacheUri);
const findCropEditor = () => screen.findByRole('adjustable', { name: 'Left edge' });

/** Imports a 160×120 picture, red on the left and blue on the right. */
async function renderCropEditor() {
  const app = await renderApp();
  device.pickerResults.push(drawStripes(['#FF0000', '#0000FF']));
  await pressControl('Import');
  await findCropEditor();
  return app;
}

/** Resolves with the decoded working copy of the study that Analyse creates. */
async function analyzeCrop({ store }) {
  await pressControl('Analyse');
  await screen.findByRole('button', { name: 'Export' });
  const { imageUri, release } = await store.openStudy(store.studies$.peek()[0].id);
  release();
  return decodeImageFile(await readFileBytes(imageUri));
}

/** Both arguments are fractions of the picture. */
function dragOnStage([startX, startY], [distanceX, distanceY]) {
  const start = { x: PICTURE.x + startX * PICTURE.width, y: PICTURE.y + startY * PICTURE.height };
  const end = { translationX: distanceX * PICTURE.width, translationY: distanceY * PICTURE.height };
  return act(async () =>
    fireGestureHandler(getByGestureTestId('crop-frame'), [
      { state: State.BEGAN, ...start },
      { state: State.ACTIVE, ...start, translationX: 0, translationY: 0 },
      { state: State.ACTIVE, ...end },
      { state: State.END, ...end },
    ]),
  );
}

function waitForEdge(name, percentage) {
  return screen.findByRole('adjustable', { name, value: { now: percentage } });
}

describe('permission', () => {
  async function renderDeniedCamera() {
    await renderApp();
    device.permissionAnswers.camera = 'denied';
    await pressControl('Camera');
    await screen.findByText('Camera access is off');
  }

  test('a denial shows its message and opens the system settings', async () => {
    await renderDeniedCamera();
    await pressControl('Open Settings');
    await waitFor(() => expect(device.settingsOpenCount).toBe(1));
    expect(device.pickerLaunches).toEqual([]);
  });

  test('a denial offers the other source', async () => {
    await renderDeniedCamera();
    device.pickerResults.push(drawLandscape());
    await pressControl('Import a picture instead');
    await findCropEditor();
    expect(device.pickerLaunches).toEqual(['library']);
  });

  test('returning with the permission granted opens the camera', async () => {
    await renderDeniedCamera();
    await returnToForeground();
    expect(device.pickerLaunches).toEqual([]);

    device.permissionAnswers.camera = 'granted';
    device.pickerResults.push(drawLandscape());
    await returnToForeground();
    await findCropEditor();
    expect(device.pickerLaunches).toEqual(['camera']);
  });
});

describe('picking', () => {
  test('backing out of the picker returns to the Library', async () => {
    await renderApp();
    await pressControl('Import');
    await waitFor(() => expect(device.pickerLaunches).toEqual(['library']));
    expect(await screen.findByRole('button', { name: 'Camera' })).toBeOnTheScreen();
  });

  test('a slow pick shows a spinner, and its file is removed if the painter has left', async () => {
    const app = await renderApp();
    const pickImage = jest.spyOn(app.services.picker, 'pickImage');
    let finishPick;
    device.pickerResults.push(new Promise((resolve) => (finishPick = resolve)));
    await pressControl('Import');
    await screen.findByRole('progressbar', { name: 'Getting your picture…' });

    await pressControl('Back');
    finishPick(await drawLandscape());
    await pickImage.mock.results[0].value;
    await waitFor(() => expect(listCacheFiles(app)).toEqual([]));
  });

  test('an unreadable file is refused and removed, and another can be chosen', async () => {
    const app = await renderApp();
    device.pickerResults.push(Buffer.from('not an image'), drawLandscape());
    await pressControl('Import');
    await screen.findByText("This file can't be read");
    expect(listCacheFiles(app)).toEqual([]);

    await pressControl('Choose another picture');
    expect(await findCropEditor()).toBeOnTheScreen();
  });

  test('an oversize file is refused with the reason', async () => {
    const { services } = await renderApp();
    jest.spyOn(services.files, 'getByteCount').mockReturnValue(MAX_SOURCE_BYTE_COUNT + 1);
    device.pickerResults.push(drawLandscape());
    await pressControl('Import');
    expect(await screen.findByText('This file is too large')).toBeOnTheScreen();
  });

  test('a picker that fails can be tried again', async () => {
    await renderApp();
    device.pickerResults.push(new Error('The camera is unavailable.'), drawLandscape());
    await pressControl('Camera');
    await pressControl('Take another photo');
    expect(await findCropEditor()).toBeOnTheScreen();
  });
});

describe('cropping', () => {
  test('one tap analyses the whole picture and leaves no cache file', async () => {
    const app = await renderCropEditor();
    expect(await analyzeCrop(app)).toMatchObject({ width: 160, height: 120 });
    await waitFor(() => expect(listCacheFiles(app)).toEqual([]));
  });

  test('a double tap on Analyse creates one study', async () => {
    const { store } = await renderCropEditor();
    const button = screen.getByRole('button', { name: 'Analyse' });
    // Both presses land before React renders again.
    await act(async () => {
      await fireEvent.press(button);
      await fireEvent.press(button);
    });
    await screen.findByRole('button', { name: 'Export' });
    expect(store.studyCount$.peek()).toBe(1);
  });

  test('leaving removes the picked file and the preview', async () => {
    const app = await renderCropEditor();
    expect(listCacheFiles(app)).toHaveLength(2);
    await goBack();
    await waitFor(() => expect(listCacheFiles(app)).toEqual([]));
  });

  test('dragging a corner and then the frame selects those pixels', async () => {
    const app = await renderCropEditor();
    await dragOnStage([1, 1], [-0.75, -0.5]);
    await waitForEdge('Right edge', 25);
    await dragOnStage([0.125, 0.25], [0.7, 0]);
    await waitForEdge('Left edge', 70);

    const image = await analyzeCrop(app);
    expect(image).toMatchObject({ width: 40, height: 60 });
    expect(readColorAt(image, { x: 0, y: 0 })).toEqual(BLUE);
  });

  test('rotating turns the left of the picture to the top', async () => {
    const app = await renderCropEditor();
    await pressControl('Rotate clockwise');
    const image = await analyzeCrop(app);
    expect(image).toMatchObject({ width: 120, height: 160 });
    expect(readColorAt(image, { x: 0.9, y: 0.1 })).toEqual(RED);
  });

  test('a canvas ratio can be made upright', async () => {
    const app = await renderCropEditor();
    await pressControl('5 by 4', 'radio');
    await pressControl('Make the frame portrait');
    expect(screen.getByRole('radio', { name: '4 by 5' })).toBeChecked();
    expect(await analyzeCrop(app)).toMatchObject({ width: 96, height: 120 });
  });

  test('Reset undoes the ratio and the rotation', async () => {
    const app = await renderCropEditor();
    await pressControl('1 by 1', 'radio');
    await pressControl('Rotate clockwise');
    await pressControl('Reset');
    expect(await analyzeCrop(app)).toMatchObject({ width: 160, height: 120 });
  });

  test('a screen reader moves an edge', async () => {
    const app = await renderCropEditor();
    await adjustWithScreenReader('Left edge', 'increment');
    await adjustWithScreenReader('Bottom edge', 'decrement');
    expect(await analyzeCrop(app)).toMatchObject({ width: 152, height: 114 });
  });
});

test('a recovered pick opens in the crop editor without the picker', async () => {
  jest
    .spyOn(picker, 'getPendingImage')
    .mockResolvedValue(await createPickerAsset(await drawLandscape()));
  await renderApp();
  await findCropEditor();
  expect(device.pickerLaunches).toEqual([]);
});
