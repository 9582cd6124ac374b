// Installs the simulated phone, and resets it before each test.
import { configure } from '@testing-library/react-native';

import { resetDevice } from '../device';
import { installExpoModules } from '../native/expoModules';
import { clearFileSystem } from '../native/fileSystem';
import { installLayout, setWindowSize } from '../native/layout';
import { installNetwork } from '../native/network';
import { installReactNativeModules } from '../native/reactNativeModules';
import { installDisplayP3Surface } from '../native/skiaSurface';
import { waitForNextFrame } from '../readDrawing';
import { failOnConsoleOutput } from './failOnConsoleOutput';

installExpoModules();
installReactNativeModules();
installLayout();
installNetwork();
installDisplayP3Surface();
failOnConsoleOutput();

// An upper bound for a loaded machine; a query resolves as soon as it matches.
configure({ asyncUtilTimeout: Number(process.env.QUERY_TIMEOUT_MS ?? 45_000) });

beforeEach(() => {
  // File and image work completes at arbitrary times, so React schedules updates as on a phone.
  globalThis.IS_REACT_ACT_ENVIRONMENT = false;
  resetDevice();
  clearFileSystem();
  setWindowSize();
});

// Reanimated's pending frame would otherwise run after Jest has torn the globals down.
afterAll(waitForNextFrame);
