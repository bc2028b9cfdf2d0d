import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { createAppServices } from './createAppServices';

export const LOCATION_DENIED = { foregroundLocation: 'denied', backgroundLocation: 'denied' };

/** Returns services on which every permission that is not in `changes` is granted. */
export function createServicesWithPermissions(changes) {
  const services = createAppServices();
  services.permissions.updateSnapshot(changes);
  return services;
}

/** Leaves the app, applies `changes` in system settings, and returns. */
export async function changeSystemSettings({ lifecycle, permissions }, changes) {
  lifecycle.enterBackground();
  permissions.updateSnapshot(changes);
  await act(() => lifecycle.enterForeground());
}

/** Testing Library has no role or checked state for Android's switch, whose value prop is `on`. */
export async function expectAutoTrackingSwitch(isOn) {
  await waitFor(() => {
    const { value, on } = screen.getByLabelText('Auto-tracking').props;
    expect(value ?? on).toBe(isOn);
  });
}

export async function setAutoTrackingSwitch(isOn) {
  await fireEvent(await screen.findByLabelText('Auto-tracking'), 'valueChange', isOn);
}
