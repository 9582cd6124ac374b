// The native module of expo-image-picker, which copies each pick undecoded into the cache.
import { randomUUID } from 'node:crypto';

import { Platform } from 'react-native';
import sharp from 'sharp';

import { device } from '../device';
import { nativeFiles } from './fileSystem';
import { getPermission, requestPermission, requirePermission } from './permissions';

const PICKER_DIRECTORY_URI = `${nativeFiles.cacheUri}ImagePicker/`;
const UNREADABLE_METADATA = { format: 'jpeg', autoOrient: { width: -1, height: -1 } };

/** Resolves with the picker's asset for the file `bytes`. */
export async function createPickerAsset(bytes) {
  const { format, autoOrient } = await sharp(bytes, { limitInputPixels: false })
    .metadata()
    .catch(() => UNREADABLE_METADATA);
  // Android gives this extension to every format that it does not know.
  const uri = `${PICKER_DIRECTORY_URI}${randomUUID()}.${format === 'png' ? 'png' : 'jpeg'}`;
  nativeFiles.createDirectory(PICKER_DIRECTORY_URI);
  await nativeFiles.write(uri, bytes);
  return { uri, type: 'image', ...autoOrient };
}

async function launchPicker(source) {
  device.pickerLaunches.push(source);
  const result = await device.pickerResults.shift();
  if (result instanceof Error) throw result;
  if (!result) return { canceled: true, assets: null };
  return { canceled: false, assets: [await createPickerAsset(result)] };
}

async function getPendingResultAsync() {
  const bytes = device.pendingPickerBytes;
  device.pendingPickerBytes = null;
  return bytes && { canceled: false, assets: [await createPickerAsset(bytes)] };
}

export const imagePickerModule = {
  getCameraPermissionsAsync: () => getPermission('camera'),
  requestCameraPermissionsAsync: () => requestPermission('camera'),
  getMediaLibraryPermissionsAsync: () => getPermission('library'),
  requestMediaLibraryPermissionsAsync: () => requestPermission('library'),

  launchImageLibraryAsync: () => launchPicker('library'),

  async launchCameraAsync() {
    // Android prompts by itself; iOS rejects without a prompt.
    if (Platform.OS === 'android' && !(await getPermission('camera')).granted) {
      await requestPermission('camera');
    }
    await requirePermission('camera');
    return launchPicker('camera');
  },

  ...(Platform.OS === 'android' && { getPendingResultAsync }),
};
