// Registers the mocks of Expo's native modules. The packages' JavaScript runs unchanged on top.
import { readFileSync } from 'node:fs';
import path from 'node:path';
import { fileURLToPath } from 'node:url';

import { Platform } from 'react-native';

import { device } from '../device';
import { fileSystemModule, readFileBytes, writeBundleFile } from './fileSystem';
import { imageManipulatorModule } from './imageManipulator';
import { imagePickerModule } from './imagePicker';
import { getPermission, requestPermission, requirePermission } from './permissions';

const ANDROID_11_API_LEVEL = 30;

const assetModule = {
  downloadAsync: async (uri) =>
    writeBundleFile(path.basename(uri), readFileSync(fileURLToPath(uri))),
};

const mediaLibraryModule = {
  getPermissionsAsync: () => getPermission('save'),
  requestPermissionsAsync: () => requestPermission('save'),
  Asset: class {
    static async create(uri) {
      if (Platform.OS === 'ios' || Platform.Version < ANDROID_11_API_LEVEL) {
        await requirePermission('save');
      }
      if (!path.extname(uri)) throw new Error(`The uri ${uri} has no file extension.`);
      const assetCount = device.savedImages.push({ uri, bytes: readFileBytes(uri) });
      return { id: `asset-${assetCount}` };
    }
  },
};

const sharingModule = {
  async shareAsync(uri, options) {
    device.sharedImages.push({ uri, bytes: readFileBytes(uri), options });
  },
};

const clipboardModule = {
  getStringAsync: async () => device.clipboardText,
  async setStringAsync(text) {
    device.clipboardText = text;
    return true;
  },
};

const hapticsModule = Object.fromEntries(
  ['impactAsync', 'notificationAsync', 'selectionAsync'].map((functionName) => [
    functionName,
    async () => {},
  ]),
);

const keepAwakeModule = {
  activate: async (tag) => void device.keepAwakeTags.add(tag),
  deactivate: async (tag) => void device.keepAwakeTags.delete(tag),
};

const NATIVE_MODULES = {
  ExpoAsset: assetModule,
  ExpoClipboard: clipboardModule,
  ExpoHaptics: hapticsModule,
  ExpoImageManipulator: imageManipulatorModule,
  ExpoKeepAwake: keepAwakeModule,
  ExpoMediaLibraryNext: mediaLibraryModule,
  ExponentImagePicker: imagePickerModule,
  ExpoSharing: sharingModule,
  FileSystem: fileSystemModule,
};

/** jest-expo prefers a package's own stub to any registered module, so the lookup is wrapped. */
export function installExpoModules() {
  const modulesCore = jest.requireMock('expo-modules-core');
  for (const lookupName of ['requireNativeModule', 'requireOptionalNativeModule']) {
    const findPresetModule = modulesCore[lookupName];
    modulesCore[lookupName] = (name) => NATIVE_MODULES[name] ?? findPresetModule(name);
  }
}
