// Connects the preset's inert React Native mocks to the simulated phone.
import { AppState, BackHandler, DeviceEventEmitter, Linking, Platform } from 'react-native';

import { device } from '../device';

export const APP_STATE_EVENT = 'appStateDidChange';

const OS_VERSIONS = { ios: '27.1', android: 36 };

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

  BackHandler.exitApp = () => {
    device.appExitCount += 1;
  };
}
