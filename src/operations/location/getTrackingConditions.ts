import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import { parseISO } from 'date-fns/parseISO';
import type { Core } from '../../app/Core';
import { getLocalDateIn } from '../../domain/dates/localDate';
import type { TrackingConditions } from '../../domain/trackingHealth';

/** Reads observable state, some of which changes at each location fix. */
export function getTrackingConditions(core: Core): TrackingConditions {
  const { autoTracking, isLocationBannerDismissed } = core.settingsStore.settings;
  const { recording, failure } = core.trackerStore;
  return {
    permissions: core.deviceStore.permissions,
    autoTracking,
    isLocationBannerDismissed,
    isRecording: recording !== null,
    failure,
    signalAgeDays: getSignalAgeDays(core),
  };
}

/** Counts up to `deviceStore.today`, which unlike the clock notifies its observers. */
function getSignalAgeDays({ deviceStore, services, trackerStore }: Core): number | null {
  const { lastSignalAt } = trackerStore;
  if (lastSignalAt === null) return null;
  const signalDate = getLocalDateIn(services.clock, lastSignalAt);
  return differenceInCalendarDays(parseISO(deviceStore.today), parseISO(signalDate));
}
