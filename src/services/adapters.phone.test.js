// The phone adapters, over each library's JavaScript and mocks of its native module.
import { render, screen } from '@testing-library/react-native';
import * as ScreenOrientation from 'expo-screen-orientation';
import { Dimensions, Image, Platform, Text } from 'react-native';
import sharp from 'sharp';

import { createFlatImage } from '../../tests/support/flatImages';
import { getMaxDifference } from '../../tests/support/pixels';
import { drawLandscape } from '../../tests/support/inputImages';
import { device } from '../../tests/support/phone/device';
import { setWindowSize } from '../../tests/support/phone/native/layout';
import { createRenderer } from '../rendering/createRenderer';
import { createWorkingCopy } from '../studies/workingCopy';
import { createPhoneServices } from '.';
import { allowTabletRotation } from './orientation';
import { unavailableBilling } from './unavailableBilling';

jest.mock('expo-screen-orientation', () => ({ unlockAsync: jest.fn() }));

const services = createPhoneServices({ billing: unavailableBilling });
const { manipulator, mediaLibrary, picker, sharing, ZoomViewer } = services;
const screenSizeAtImport = Dimensions.get('screen');
const isIos = Platform.OS === 'ios';

function setAndroidApiLevel(apiLevel) {
  if (!isIos) jest.spyOn(Platform, 'Version', 'get').mockReturnValue(apiLevel);
}

function pickBytes(bytes) {
  device.pickerResults.push(bytes);
  return picker.pickImage('library');
}

describe('picker', () => {
  test('asks for the photo library on iOS only', async () => {
    device.permissionAnswers.library = 'denied';
    expect(await picker.requestPermission('library')).toBe(!isIos);
    expect(device.permissionRequests).toEqual(isIos ? ['library'] : []);
  });

  test('counts limited access as granted', async () => {
    device.permissionAnswers.library = 'limited';
    expect(await picker.requestPermission('library')).toBe(true);
  });

  test('reports a denied camera', async () => {
    device.permissionAnswers.camera = 'denied';
    expect(await picker.requestPermission('camera')).toBe(false);
  });

  test('also asks for storage with the camera on Android 9', async () => {
    setAndroidApiLevel(28);
    await picker.requestPermission('camera');
    expect(device.permissionRequests).toEqual(isIos ? ['camera'] : ['camera', 'library']);
  });

  test('checks a permission without prompting', async () => {
    expect(await picker.hasPermission('camera')).toBe(false);
    expect(device.permissionRequests).toEqual([]);
  });

  test('returns the picked file and its size', async () => {
    const expectedImage = { uri: expect.stringMatching(/^file:/), width: 160, height: 120 };
    expect(await pickBytes(drawLandscape())).toEqual(expectedImage);
  });

  test('returns null when the user backs out', async () => {
    expect(await picker.pickImage('library')).toBeNull();
  });

  test('recovers an interrupted pick on Android, once', async () => {
    device.pendingPickerBytes = await drawLandscape();
    expect(Boolean(await picker.getPendingImage())).toBe(!isIos);
    expect(await picker.getPendingImage()).toBeNull();
  });
});

describe('manipulator', () => {
  const cropOptions = { cropRect: { x: 0, y: 0, width: 0.5, height: 0.5 }, format: 'jpeg' };

  test('releases its context and images after a crop', async () => {
    const { uri } = await pickBytes(drawLandscape());
    expect(await manipulator.renderImage(uri, cropOptions)).toMatchObject({ width: 80 });
    expect(device.unreleasedObjects.size).toBe(0);
  });

  test('releases its context when decoding fails', async () => {
    const { uri } = await pickBytes(Buffer.from('not an image'));
    const outputPromise = manipulator.renderImage(uri, cropOptions);
    await expect(outputPromise).rejects.toMatchObject({ code: 'decodeFailed' });
    expect(device.unreleasedObjects.size).toBe(0);
  });

  test('resizes to an exact size', async () => {
    const { uri } = await pickBytes(drawLandscape());
    const size = { width: 21, height: 15 };
    expect(await manipulator.renderImage(uri, { size, format: 'png' })).toMatchObject(size);
  });
});

describe('working copy', () => {
  let context;

  beforeAll(async () => {
    const fontBytes = await services.readFontBytes();
    context = { services, renderer: createRenderer({ skia: services.skia, fontBytes }) };
  });

  async function readRawPixel(bytes) {
    return [...(await sharp(bytes, { ignoreIcc: true }).raw().toBuffer()).subarray(0, 3)];
  }

  async function importAsDisplayP3(srgb) {
    const sourceBytes = await createFlatImage(srgb).withIccProfile('p3').png().toBuffer();
    const pickedImage = await pickBytes(sourceBytes);
    const { imageUri } = await createWorkingCopy(context, { pickedImage, crop: null });
    return {
      sourcePixel: await readRawPixel(sourceBytes),
      storedPixel: await readRawPixel(await services.files.readBytes(imageUri)),
    };
  }

  test('stores the Display P3 bytes (200, 80, 60) as the sRGB bytes (216, 69, 50)', async () => {
    const { sourcePixel, storedPixel } = await importAsDisplayP3([216, 69, 50]);
    expect(getMaxDifference(sourcePixel, [200, 80, 60])).toBeLessThanOrEqual(1);
    expect(getMaxDifference(storedPixel, [216, 69, 50])).toBeLessThanOrEqual(1);
  });

  test.each([[[128, 128, 128]], [[60, 170, 90]], [[70, 90, 210]], [[255, 255, 255]]])(
    'restores sRGB %j from Display P3',
    async (srgb) => {
      const { storedPixel } = await importAsDisplayP3(srgb);
      expect(getMaxDifference(storedPixel, srgb)).toBeLessThanOrEqual(2);
    },
  );

  test('fails instead of storing a blank image when the GPU draws nothing', async () => {
    const { Surface } = services.skia.Skia;
    jest.spyOn(Surface, 'MakeOffscreen').mockImplementation((width, height) => {
      const surface = Surface.Make(width, height);
      surface.flush = () => surface.getCanvas().clear(services.skia.Skia.Color('transparent'));
      return surface;
    });
    await expect(importAsDisplayP3([216, 69, 50])).rejects.toThrow('alpha 0');
  });

  test('reports a full disk as noSpace', async () => {
    const pickedImage = await pickBytes(drawLandscape());
    device.availableByteCount = 100;
    const workingCopyPromise = createWorkingCopy(context, { pickedImage, crop: null });
    await expect(workingCopyPromise).rejects.toMatchObject({ code: 'noSpace' });
  });
});

describe('saving and sharing', () => {
  test.each([
    [29, false],
    [30, !isIos],
  ])('a denial blocks saving on iOS and before Android 11 (API %i)', async (apiLevel, expected) => {
    setAndroidApiLevel(apiLevel);
    device.permissionAnswers.save = 'denied';
    expect(await mediaLibrary.requestPermission()).toBe(expected);
  });

  test('saves an image to the photo library', async () => {
    const { uri } = await pickBytes(drawLandscape());
    await mediaLibrary.requestPermission();
    await mediaLibrary.saveImage(uri);
    expect(device.savedImages).toMatchObject([{ uri }]);
  });

  test.each(['png', 'jpeg'])('shares a %s with its media type', async (format) => {
    await sharing.shareImage((await pickBytes(drawLandscape({ format }))).uri);
    expect(device.sharedImages).toMatchObject([{ options: { mimeType: `image/${format}` } }]);
  });
});

test('createId returns a version 4 UUID', () => {
  expect(services.createId()).toMatch(/^[\da-f]{8}-[\da-f]{4}-4[\da-f]{3}-[\da-f]{4}-[\da-f]{12}$/);
});

test.each([
  ['keeps a phone in portrait', { width: 390, height: 844 }, false],
  ['unlocks an Android tablet', { width: 800, height: 1280 }, !isIos],
])('allowTabletRotation %s', async (_, screenSize, isUnlocked) => {
  ScreenOrientation.unlockAsync.mockClear();
  jest.spyOn(Dimensions, 'get').mockReturnValueOnce(screenSize);
  await allowTabletRotation();
  expect(ScreenOrientation.unlockAsync).toHaveBeenCalledTimes(Number(isUnlocked));
});

describe('ZoomViewer', () => {
  const CloseHeader = () => <Text>Close</Text>;
  const viewer = (
    <ZoomViewer uri="file:///view.jpg" onClose={() => {}} HeaderComponent={CloseHeader} />
  );

  beforeEach(() => {
    setWindowSize(screenSizeAtImport);
    jest
      .spyOn(Image, 'getSizeWithHeaders')
      .mockImplementation((uri, headers, onSize) => onSize(160, 120));
  });

  test('uses react-native-image-viewing in the window that it was imported for', async () => {
    await render(viewer);
    expect(screen.getByText('Close')).toBeOnTheScreen();
    expect(screen.queryByTestId('zoom-image')).toBeNull();
  });

  test('switches to the resizable viewer when a tablet rotates', async () => {
    await render(viewer);
    setWindowSize({ width: 1180, height: 820 });
    expect(await screen.findByTestId('zoom-image')).toHaveProp('source', {
      uri: 'file:///view.jpg',
    });
    expect(screen.getByText('Close')).toBeOnTheScreen();
  });
});
