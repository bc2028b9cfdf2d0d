import type { Core } from '../../app/Core';

/** Unregisters location updates. The tracker registers them again when the exclusive task ends. */
export function restartTracking({ services, tracker }: Core): Promise<void> {
  return tracker.runExclusive(() =>
    services.location.applyConfiguration({
      mode: 'off',
      batterySaver: false,
      geofenceCenter: null,
    }),
  );
}
