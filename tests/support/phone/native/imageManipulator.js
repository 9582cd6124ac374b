// The native module of expo-image-manipulator: the scripts' sharp implementation, on the simulated
// disk, with a record of the native objects that await `release()`.
import { createSharpImageManipulator } from '../../../../scripts/node/sharpImageManipulator';
import { device } from '../device';
import { nativeFiles } from './fileSystem';

const sharpManipulator = createSharpImageManipulator(nativeFiles);

function trackRelease(sharedObject) {
  device.unreleasedObjects.add(sharedObject);
  sharedObject.release = () => void device.unreleasedObjects.delete(sharedObject);
  return sharedObject;
}

export const imageManipulatorModule = {
  manipulate(uri, loadOptions) {
    const context = trackRelease(sharpManipulator.manipulate(uri, loadOptions));
    const { renderAsync } = context;
    context.renderAsync = async () => trackRelease(await renderAsync());
    return context;
  },
};
