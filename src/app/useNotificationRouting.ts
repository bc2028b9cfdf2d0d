import { StackActions } from '@react-navigation/native';
import { useEffect } from 'react';
import type { AppRuntime } from './AppRuntime';
import { navigationRef } from './navigationRef';

function openTrip(tripId: string): void {
  const route = navigationRef.getCurrentRoute();
  if (route?.name === 'TripDetail' && route.params.tripId === tripId) return;
  // `navigate` would reuse another trip's open screen, with its unsaved form.
  navigationRef.dispatch(StackActions.push('TripDetail', { tripId }));
}

/** Opens the screen of a tapped notification once `canNavigate`. Call it from an `observer`. */
export function useNotificationRouting(runtime: AppRuntime, canNavigate: boolean): void {
  const { pendingTap } = runtime;
  useEffect(() => {
    if (!pendingTap || !canNavigate) return;
    runtime.setPendingTap(null);
    if (pendingTap.tripId === null) navigationRef.navigate('TrackingCheck');
    else openTrip(pendingTap.tripId);
  }, [runtime, pendingTap, canNavigate]);
}
