// Operates the controls that the platform draws, which are absent from the rendered tree.
import { act, waitFor } from '@testing-library/react-native';
import { DeviceEventEmitter } from 'react-native';
import { State } from 'react-native-gesture-handler';
import { fireGestureHandler, getByGestureTestId } from 'react-native-gesture-handler/jest-utils';
import { navigationRef } from '../../src/app/navigationRef';

const SWIPE_DISTANCE_POINTS = 500;

/** Drags the pan gesture that has `testId` to the `left` or `right`, and releases it. */
export async function performSwipe(testId, direction, distancePoints = SWIPE_DISTANCE_POINTS) {
  const gesture = await waitFor(() => getByGestureTestId(testId));
  const translationX = direction === 'right' ? distancePoints : -distancePoints;
  await act(() =>
    fireGestureHandler(gesture, [
      { state: State.BEGAN, translationX: 0 },
      { state: State.ACTIVE, translationX: 0 },
      { state: State.ACTIVE, translationX },
      { state: State.END, translationX },
    ]),
  );
}

/** Waits for a dialog, presses its button `label`, and resolves to the dialog's options. */
export async function pressDialogButton({ dialogs }, label) {
  await waitFor(() => expect(dialogs.openDialog).not.toBeNull());
  const dialog = dialogs.openDialog;
  await act(() => dialog.pressButton(label));
  return dialog.options;
}

/** Waits for the picker and confirms `value`: `YYYY-MM-DD` or `HH:mm`. */
export async function pickDateTime({ DateTimePicker }, value) {
  await waitFor(() => expect(DateTimePicker.getOpenPicker()).not.toBeNull());
  await act(() => DateTimePicker.getOpenPicker().onConfirm(value));
}

/** Emits the event of Android's back button. iOS has no listener for it. */
export async function pressHardwareBack() {
  await act(() => DeviceEventEmitter.emit('hardwareBackPress', {}));
}

/** Dispatches the action of the header's back button. */
export async function goBack() {
  await act(() => navigationRef.goBack());
}

export async function openRoute(name, params) {
  await act(() => navigationRef.navigate(name, params));
}

export function getCurrentRoute() {
  return navigationRef.isReady() ? navigationRef.getCurrentRoute() : undefined;
}

export async function waitForRoute(expectedName) {
  await waitFor(() => expect(getCurrentRoute()?.name).toBe(expectedName));
}

export function getHeaderTitle() {
  return navigationRef.getCurrentOptions().title;
}
