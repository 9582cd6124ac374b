// The services that importing, analysis and rendering need, for scripts and Node tests.
import { randomUUID } from 'node:crypto';

import { convertToSrgb } from '../../dev/browser/convertToSrgb';
import { loadNodeSkia, readFontBytes } from '../skia/loadNodeRenderer';
import { createNodeManipulator } from './nodeManipulator';

export async function createNodeServices({ files }) {
  return {
    convertToSrgb,
    createId: randomUUID,
    files,
    manipulator: createNodeManipulator(files),
    readFontBytes,
    skia: await loadNodeSkia(),
  };
}
