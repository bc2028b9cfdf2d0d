import { act } from '@testing-library/react-native';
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
