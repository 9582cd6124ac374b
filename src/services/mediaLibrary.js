// Photo library adapter, with add-only access.
import { Asset, MediaLibrary } from 'expo-media-library';
import { Platform } from 'react-native';

// From Android 11, an app adds its own media without a permission.
const ANDROID_11_API_LEVEL = 30;

export const mediaLibrary = {
  async requestPermission() {
    if (Platform.OS === 'android' && Platform.Version >= ANDROID_11_API_LEVEL) return true;
    const isWriteOnly = true;
    const response = await MediaLibrary.requestPermissions(isWriteOnly);
    return response.granted;
  },

  /** `uri` must end in a file extension, from which the platforms derive the media type. */
  async saveImage(uri) {
    await Asset.create(uri);
  },
};
