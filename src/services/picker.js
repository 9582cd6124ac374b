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

const ANDROID_10_API_LEVEL = 29;
const IS_WRITE_ONLY = true;

const CAMERA_PERMISSION = {
  getStatus: getCameraPermissionsAsync,
  requestAccess: requestCameraPermissionsAsync,
};
const LIBRARY_PERMISSION = {
  getStatus: getMediaLibraryPermissionsAsync,
  requestAccess: requestMediaLibraryPermissionsAsync,
};
const STORAGE_PERMISSION = {
  getStatus: () => getMediaLibraryPermissionsAsync(IS_WRITE_ONLY),
  requestAccess: () => requestMediaLibraryPermissionsAsync(IS_WRITE_ONLY),
};

function listPermissions(source) {
  const isAndroid = Platform.OS === 'android';
  // Android's system picker needs no permission, and the manifest declares none to grant.
  if (source === 'library') return isAndroid ? [] : [LIBRARY_PERMISSION];
  const needsStorage = isAndroid && Platform.Version < ANDROID_10_API_LEVEL;
  return needsStorage ? [CAMERA_PERMISSION, STORAGE_PERMISSION] : [CAMERA_PERMISSION];
}

/** Asks one permission at a time, since the system shows one prompt at a time. */
async function checkPermissions(source, getResponse) {
  for (const permission of listPermissions(source)) {
    const { granted, accessPrivileges } = await getResponse(permission);
    if (!granted && accessPrivileges !== 'limited') return false;
  }
  return true;
}

/** Returns null for a cancelled, failed or absent `result`. */
function readPickedImage(result) {
  const asset = result?.assets?.[0];
  return asset ? { uri: asset.uri, width: asset.width, height: asset.height } : null;
}

export const picker = {
  hasPermission: (source) => checkPermissions(source, ({ getStatus }) => getStatus()),

  requestPermission: (source) => checkPermissions(source, ({ requestAccess }) => requestAccess()),

  async pickImage(source) {
    const launchPicker = source === 'camera' ? launchCameraAsync : launchImageLibraryAsync;
    return readPickedImage(await launchPicker(PICKER_OPTIONS));
  },

  /** Returns, once, a pick that completed after Android destroyed the activity. */
  async getPendingImage() {
    return readPickedImage(await getPendingResultAsync());
  },
};
