// Steps that screen tests share: opening a study, dragging, and screen reader adjustments.
import { act, fireEvent, screen } from '@testing-library/react-native';
import { State } from 'react-native-gesture-handler';
import { fireGestureHandler, getByGestureTestId } from 'react-native-gesture-handler/jest-utils';

import { pressControl, readDrawing, renderApp } from './phone';

/** Launches the app with one study named "Subject", and opens it, in `modeLabel` if given. */
export async function renderStudy({ image, modeLabel, ...appOptions } = {}) {
  const app = await renderApp({ studies: [{ name: 'Subject', image }], ...appOptions });
  await openStudy('Subject');
  if (modeLabel) await pressControl(modeLabel, 'tab');
  return app;
}

export async function openStudy(name) {
  await pressControl(`${name}, Today`);
  await screen.findByRole('button', { name: 'Export' });
}

export async function longPressStudy(name) {
  await fireEvent(await screen.findByRole('button', { name: `${name}, Today` }), 'longPress');
}

export function readStudyView() {
  return readDrawing(screen.getByTestId('study-view'));
}

/** Drags on a HorizontalDragArea. `fromX` and `toX` are points; the area is 390 wide. */
export function dragHorizontally(gestureId, fromX, toX) {
  return act(() =>
    fireGestureHandler(getByGestureTestId(gestureId), [
      { state: State.BEGAN, x: fromX, translationX: 0 },
      { state: State.ACTIVE, x: fromX, translationX: 0 },
      { state: State.ACTIVE, x: toX, translationX: toX - fromX },
      { state: State.END, x: toX, translationX: toX - fromX },
    ]),
  );
}

/** @param actionName 'increment' or 'decrement' */
export async function adjustWithScreenReader(name, actionName) {
  const control = await screen.findByRole('adjustable', { name });
  await fireEvent(control, 'accessibilityAction', { nativeEvent: { actionName } });
}
