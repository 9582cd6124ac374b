// Assembles the phone adapters into the `services` object that <App> receives.
import * as skia from '@shopify/react-native-skia';
import { uuid } from 'expo';
import { ImageManipulator } from 'expo-image-manipulator';
import { openSettings } from 'expo-linking';

import { convertToSrgb } from './convertToSrgb';
import { createManipulator } from './createManipulator';
import { files } from './files';
import { readFontBytes } from './fonts';
import { mediaLibrary } from './mediaLibrary';
import { picker } from './picker';
import { sharing } from './sharing';
import { ZoomViewer } from './ZoomViewer';

export function createPhoneServices({ billing }) {
  return {
    billing,
    convertToSrgb,
    createId: () => uuid.v4(),
    files,
    manipulator: createManipulator(ImageManipulator),
    mediaLibrary,
    openSettings,
    picker,
    readFontBytes: () => readFontBytes(files.readBytes),
    sharing,
    skia,
    ZoomViewer,
  };
}
