// The services of the browser preview: the phone's adapters where they run, stand-ins elsewhere.
import * as skia from '@shopify/react-native-skia';
import { uuid } from 'expo';
import { ImageManipulator } from 'expo-image-manipulator';

import { createManipulator } from '../../src/services/createManipulator';
import { readFontBytes } from '../../src/services/fonts';
import { ResizableZoomViewer } from '../../src/services/ResizableZoomViewer';
import { createBrowserFiles } from './browserFiles';
import { createBrowserPicker } from './browserPicker';
import { convertToSrgb } from './convertToSrgb';

const DOWNLOAD_URL_LIFETIME_MS = 60_000;

async function fetchBytes(uri) {
  return new Uint8Array(await (await fetch(uri)).arrayBuffer());
}

/** Downloads a copy, since the caller may remove the file before the browser has read it. */
async function downloadImage(files, uri) {
  const bytes = await files.readBytes(uri);
  const isPng = bytes[0] === 0x89;
  const link = document.createElement('a');
  link.href = URL.createObjectURL(new Blob([bytes], { type: isPng ? 'image/png' : 'image/jpeg' }));
  link.download = isPng ? 'underpaint.png' : 'underpaint.jpg';
  link.click();
  setTimeout(() => URL.revokeObjectURL(link.href), DOWNLOAD_URL_LIFETIME_MS);
}

export async function createBrowserServices({ billing }) {
  const files = await createBrowserFiles();
  const permissions = { camera: true, library: true, save: true };
  return {
    billing,
    convertToSrgb,
    createId: () => uuid.v4(),
    files,
    manipulator: createManipulator(ImageManipulator),
    mediaLibrary: {
      requestPermission: async () => permissions.save,
      saveImage: (uri) => downloadImage(files, uri),
    },
    /** Stands in for a visit to the system settings in which every permission is granted. */
    async openSettings() {
      Object.assign(permissions, { camera: true, library: true, save: true });
      // The app rechecks its permissions when it returns to the foreground.
      document.dispatchEvent(new Event('visibilitychange'));
    },
    /** Preview only: set a key to false to simulate a denied permission. */
    permissions,
    picker: createBrowserPicker(permissions),
    readFontBytes: () => readFontBytes(fetchBytes),
    sharing: { shareImage: (uri) => downloadImage(files, uri) },
    skia,
    ZoomViewer: ResizableZoomViewer,
  };
}
