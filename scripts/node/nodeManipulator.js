// The `manipulator` service in Node: the phone's adapter, over sharp.
import { createManipulator } from '../../src/services/createManipulator';
import { createSharpImageManipulator } from './sharpImageManipulator';

export function createNodeManipulator(files) {
  return createManipulator(createSharpImageManipulator(files));
}
