// Camera and photo library adapter. `source` is 'camera' or 'library'.
import {
  getCameraPermissionsAsync,
  getMediaLibraryPermissionsAsync,
  getPendingResultAsync,
  launchCameraAsync,
  launchImageLibraryAsync,
  requestCameraPermissionsAsync,
  requestMediaLibraryPermissionsAsync,
  UIImagePickerPreferredAssetRepresentationMode,
} from 'expo-image-picker';
import { Platform } from 'react-native';

// With full quality and the current representation, both platforms copy the original undecoded.
const PICKER_OPTIONS = {
  mediaTypes: ['images'],
  quality: 1,
  preferredAssetRepresentationMode: UIImagePickerPreferredAssetRepresentationMode.Current,
};

const SOURCES = {
  camera: {
    needsPermission: true,
    getPermission: getCameraPermissionsAsync,
    requestPermission: requestCameraPermissionsAsync,
    launchPicker: launchCameraAsync,
  },
  library: {
    // Android's system picker needs no permission, and the manifest declares none to grant.
    needsPermission: Platform.OS === 'ios',
    getPermission: getMediaLibraryPermissionsAsync,
    requestPermission: requestMediaLibraryPermissionsAsync,
    launchPicker: launchImageLibraryAsync,
  },
};

function isGranted(response) {
  return response.granted || response.accessPrivileges === 'limited';
}

/** Returns null for a cancelled, failed or absent `result`. */
function readPickedImage(result) {
  const asset = result?.assets?.[0];
  return asset ? { uri: asset.uri, width: asset.width, height: asset.height } : null;
}

export const picker = {
  async hasPermission(source) {
    return !SOURCES[source].needsPermission || isGranted(await SOURCES[source].getPermission());
  },

  async requestPermission(source) {
    return !SOURCES[source].needsPermission || isGranted(await SOURCES[source].requestPermission());
  },

  async pickImage(source) {
    return readPickedImage(await SOURCES[source].launchPicker(PICKER_OPTIONS));
  },

  /** Returns, once, a pick that completed after Android destroyed the activity. */
  async getPendingImage() {
    return readPickedImage(await getPendingResultAsync());
  },
};
