import type { Core } from '../app/Core';
import type { TrackingConditions } from '../domain/trackingHealth';

/** Reads observable state, some of which changes at each location fix. */
export function getTrackingConditions(core: Core): TrackingConditions {
  const { autoTracking, isLocationBannerDismissed } = core.settingsStore.settings;
  const { recording, failure, lastSignalAt } = core.trackerStore;
  return {
    permissions: core.deviceStore.permissions,
    autoTracking,
    isLocationBannerDismissed,
    isRecording: recording !== null,
    failure,
    signalAgeMs: lastSignalAt === null ? null : core.services.clock.getTimestamp() - lastSignalAt,
  };
}
