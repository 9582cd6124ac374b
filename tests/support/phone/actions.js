// What a user does on the simulated phone.
import { act, fireEvent, screen } from '@testing-library/react-native';
import { DeviceEventEmitter, Platform } from 'react-native';

import { APP_STATE_EVENT } from './native/reactNativeModules';

/**
 * Waits for an enabled control with this accessible name, and presses it. It also awaits a promise
 * that `onPress` returns: use `userEvent.press` for an action that has to stay pending.
 */
export async function pressControl(name, role = 'button') {
  await fireEvent.press(await screen.findByRole(role, { name, disabled: false }));
}

/** Presses Android's back button. On iOS, swipes back from the edge of the top screen. */
export async function goBack() {
  if (Platform.OS === 'android') {
    await act(() => DeviceEventEmitter.emit('hardwareBackPress'));
    return;
  }
  const stackScreens = screen.container.queryAll(({ type }) => type === 'RNSScreen');
  if (stackScreens.length < 2) return;
  const topScreen = stackScreens.at(-1);
  const eventName = topScreen.props.preventNativeDismiss ? 'nativeDismissCancelled' : 'dismissed';
  await fireEvent(topScreen, eventName, { nativeEvent: { dismissCount: 1 } });
}

/** Leaves the app and returns to it, as a visit to the system settings does. */
export async function returnToForeground() {
  for (const appState of ['background', 'active']) {
    await act(() => DeviceEventEmitter.emit(APP_STATE_EVENT, appState));
  }
}
