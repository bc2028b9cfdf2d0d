import type { Stop } from '../records/stop';
import type { Leg, Trip } from '../records/trip';
import { areLegsConnected } from '../trips/tripLegs';
import { isSameSpot } from './geo';

export interface TripStop {
  trip: Trip;
  /** The index of `stop` in `getStops(trip)`. */
  stopIndex: number;
  stop: Stop;
}

/** The new `label` of a stop. */
export interface StopRelabeling extends TripStop {
  label: string | null;
}

/** True if `candidate` is at the spot of `stop` and has no name of its own. */
function isSharingLabel(candidate: Stop, stop: Stop): boolean {
  return (
    (candidate.label === null || candidate.label === stop.label) &&
    candidate.position !== null &&
    stop.position !== null &&
    isSameSpot(candidate.position, stop.position)
  );
}

/**
 * Returns the legs of `trip` with each relabeling applied to its own stop and to the stops that
 * share its label, or null if no label changes.
 */
export function relabelLegs(trip: Trip, relabelings: readonly StopRelabeling[]): Leg[] | null {
  function findRelabeling(stop: Stop, stopIndex: number | null): StopRelabeling | undefined {
    const ownRelabeling = relabelings.find(
      (item) =>
        item.trip.id === trip.id && item.stopIndex === stopIndex && item.stop.label === stop.label,
    );
    // A tour can give one spot two labels. A departure takes that of the latest arrival.
    const spotRelabelings = relabelings.filter((item) => isSharingLabel(stop, item.stop));
    const latestRelabeling = spotRelabelings.findLast(
      (item) => item.trip.startedAt < trip.startedAt,
    );
    return ownRelabeling ?? latestRelabeling ?? spotRelabelings[0];
  }

  function relabelStop(stop: Stop, stopIndex: number | null): Stop {
    const relabeling = findRelabeling(stop, stopIndex);
    return relabeling && relabeling.label !== stop.label
      ? { ...stop, label: relabeling.label }
      : stop;
  }

  const legs = trip.legs.map((leg, legIndex) => {
    const previousLeg = trip.legs[legIndex - 1];
    // In a merged trip, a leg can start away from the stop that has its index.
    const startsAtStop = !previousLeg || areLegsConnected(previousLeg, leg);
    const start = relabelStop(leg.start, startsAtStop ? legIndex : null);
    const end = relabelStop(leg.end, legIndex + 1);
    return start === leg.start && end === leg.end ? leg : { ...leg, start, end };
  });
  return legs.some((leg, legIndex) => leg !== trip.legs[legIndex]) ? legs : null;
}
