// The services that importing, analysis and rendering need, for scripts and Node tests.
import { randomUUID } from 'node:crypto';

import { convertToSrgb } from '../../dev/browser/convertToSrgb';
import { createManipulator } from '../../src/services/createManipulator';
import { loadNodeSkia, readFontBytes } from '../skia/loadNodeRenderer';
import { createSharpImageManipulator } from './sharpImageManipulator';

export async function createNodeServices({ files }) {
  return {
    convertToSrgb,
    createId: randomUUID,
    files,
    manipulator: createManipulator(createSharpImageManipulator(files)),
    readFontBytes,
    skia: await loadNodeSkia(),
  };
}
