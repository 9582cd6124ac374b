// Connects the preset's inert React Native mocks to the simulated phone.
import { AppState, BackHandler, DeviceEventEmitter, Linking, Platform } from 'react-native';

import { device } from '../device';

export const APP_STATE_EVENT = 'appStateDidChange';

const OS_VERSIONS = { ios: '27.1', android: 36 };

// The test renderer creates no native views, so the real `findNodeHandle` finds no tags.
jest.mock('react-native/Libraries/ReactNative/RendererProxy', () => {
  const tags = new WeakMap();
  let lastTag = 0;
  return {
    ...jest.requireActual('react-native/Libraries/ReactNative/RendererImplementation'),
    findNodeHandle(instance) {
      if (!instance || typeof instance === 'number') return instance ?? null;
      if (!tags.has(instance)) tags.set(instance, (lastTag += 1));
      return tags.get(instance);
    },
  };
});

export function installReactNativeModules() {
  Object.defineProperty(Platform, 'Version', {
    configurable: true,
    get: () => OS_VERSIONS[Platform.OS],
  });

  AppState.currentState = 'active';
  AppState.addEventListener.mockImplementation((eventType, listener) =>
    DeviceEventEmitter.addListener(eventType === 'change' ? APP_STATE_EVENT : eventType, listener),
  );

  Linking.openSettings.mockImplementation(async () => {
    device.settingsOpenCount += 1;
  });

  BackHandler.exitApp = () => {};
}
