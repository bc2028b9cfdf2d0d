import { computeDistanceMeters, SAME_SPOT_RADIUS_METERS } from './geo';
import type { Stop } from './stop';
import type { Leg, Trip } from './trip';

export interface StopRelabeling {
  tripId: string;
  /** An index in `getStops(trip)`. */
  stopIndex: number;
  /** The stop before the change. */
  stop: Stop;
  label: string | null;
}

/** True if `candidate` is at the spot of `stop` and has no name of its own. */
function isSharingLabel(candidate: Stop, stop: Stop): boolean {
  return (
    (candidate.label === null || candidate.label === stop.label) &&
    candidate.position !== null &&
    stop.position !== null &&
    computeDistanceMeters(candidate.position, stop.position) <= SAME_SPOT_RADIUS_METERS
  );
}

/**
 * Returns the legs of `trip` with each relabeling applied to its own stop and to the stops that
 * share its label, or null if no label changes.
 */
export function relabelLegs(trip: Trip, relabelings: readonly StopRelabeling[]): Leg[] | null {
  function relabelStop(stop: Stop, stopIndex: number): Stop {
    const relabeling =
      relabelings.find(
        (item) =>
          item.tripId === trip.id && item.stopIndex === stopIndex && item.stop.label === stop.label,
      ) ?? relabelings.find((item) => isSharingLabel(stop, item.stop));
    return relabeling && relabeling.label !== stop.label
      ? { ...stop, label: relabeling.label }
      : stop;
  }

  const legs = trip.legs.map((leg, legIndex) => {
    const start = relabelStop(leg.start, legIndex);
    const end = relabelStop(leg.end, legIndex + 1);
    return start === leg.start && end === leg.end ? leg : { ...leg, start, end };
  });
  return legs.some((leg, legIndex) => leg !== trip.legs[legIndex]) ? legs : null;
}
