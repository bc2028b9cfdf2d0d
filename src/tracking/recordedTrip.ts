import { getItemAt } from '../domain/arrays';
import { convertToInstant } from '../domain/dates/localDate';
import { sumDecimals } from '../domain/numbers/decimal';
import type { Settings } from '../domain/records/settings';
import { createStop } from '../domain/records/stop';
import type { Distance, TrackerState, TrackPoint, TripDraft } from '../domain/records/trackerState';
import type { Leg, Trip } from '../domain/records/trip';
import { createTrip } from '../domain/trips/createTrip';
import { getCurrentInstant } from '../operations/currentTime';
import type { Clock } from '../services/Clock';
import { getLegSnapshot } from './detector/activeLeg';
import { MIN_LEG_METERS } from './detector/thresholds';
import { getPosition } from './distance/kinematics';
import { convertToMiles } from './distance/odometer';
import { getLegId, getTripId } from './recordingIds';

/** Returns a leg whose stops have no labels, or null if `distance` is too short to save. */
export function createRecordedLeg(
  startPoint: TrackPoint,
  endPoint: TrackPoint,
  distance: Distance,
): Leg | null {
  if (distance.meters < MIN_LEG_METERS) return null;
  return {
    id: getLegId(startPoint.timestamp),
    startedAt: convertToInstant(startPoint.timestamp),
    endedAt: convertToInstant(endPoint.timestamp),
    start: createStop({ position: getPosition(startPoint) }),
    end: createStop({ position: getPosition(endPoint) }),
    miles: convertToMiles(distance.meters),
    estimatedMiles: convertToMiles(distance.estimatedMeters),
  };
}

/** Returns `draft` with `leg` as its last leg. It replaces an earlier version of the same leg. */
export function addLeg(draft: TripDraft, leg: Leg, isLowSpeed: boolean): TripDraft {
  return {
    ...draft,
    legs: [...draft.legs.filter(({ id }) => id !== leg.id), leg],
    isLowSpeed: draft.isLowSpeed && isLowSpeed,
  };
}

export function getDraftTripId({ legs }: TripDraft): string {
  return getTripId(Date.parse(getItemAt(legs, 0).startedAt));
}

/** Returns the unclassified trip of `draft`, which must have a leg. */
export function createRecordedTrip(draft: TripDraft, settings: Settings, clock: Clock): Trip {
  return createTrip({
    id: getDraftTripId(draft),
    source: 'auto',
    legs: draft.legs,
    isLowSpeed: draft.isLowSpeed,
    utcOffsetMinutes: clock.getUtcOffsetMinutes(Date.parse(getItemAt(draft.legs, 0).startedAt)),
    vehicleId: settings.defaultVehicleId,
    createdAt: getCurrentInstant(clock),
  });
}

/** A trip that is already saved stays saved, even if `minTripMiles` has been raised since. */
export function meetsMinimumDistance({ legs, isSaved }: TripDraft, settings: Settings): boolean {
  if (legs.length === 0) return false;
  return isSaved || sumDecimals(legs.map((leg) => leg.miles)).gte(settings.minTripMiles);
}

/** Returns the draft as it will be if the car moves no further. Its cost does not grow with the leg. */
export function predictDraft({ draft, leg: activeLeg }: TrackerState): TripDraft {
  if (!activeLeg || activeLeg.isClosed) return draft;
  const snapshot = getLegSnapshot(activeLeg);
  const excluded = draft.excludedSnapshot?.legId === activeLeg.id ? draft.excludedSnapshot : null;
  const leg = createRecordedLeg(excluded?.endPoint ?? activeLeg.startPoint, snapshot.endPoint, {
    meters: snapshot.meters - (excluded?.meters ?? 0),
    estimatedMeters: 0,
  });
  return leg ? addLeg(draft, leg, snapshot.isLowSpeed) : draft;
}
