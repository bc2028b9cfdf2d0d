import { MAX_TRIP_MILES } from '../../domain/limits';
import { METERS_PER_MILE } from '../../domain/places/geo';
import type { TrackerState, TrackPoint } from '../../domain/records/trackerState';
import { appendPoint, createActiveLeg, getLegSnapshot, recordSpeed } from './activeLeg';
import type { EventContext } from './TrackerEvent';
import { finalizeTrip, reopenLeg, updateLeg } from './transitions';

/** 1% below the limit of a trip, because each leg's miles are rounded. */
const TRIP_SPLIT_METERS = 0.99 * MAX_TRIP_MILES * METERS_PER_MILE;

/** Continues the leg to `point`, in a new trip if the current one would become too long. */
function extendLegToPoint(
  state: TrackerState,
  point: TrackPoint,
  { batterySaver }: EventContext,
): TrackerState {
  const { leg, trip } = state;
  if (!leg || !trip || point.timestamp <= leg.endPoint.timestamp) return state;
  const extendedLeg = appendPoint(leg, point, batterySaver);
  const { meters, isLowSpeed } = getLegSnapshot(extendedLeg);
  if (trip.previousLegsMeters + meters < TRIP_SPLIT_METERS) {
    return reopenLeg(updateLeg(state, extendedLeg));
  }
  return {
    ...finalizeTrip(state),
    trip: { ...trip, previousLegsMeters: 0 },
    leg: appendPoint(createActiveLeg(leg.endPoint, !isLowSpeed), point, batterySaver),
  };
}

/** Continues the leg through those of `points` that are after its end. */
export function extendLeg(
  state: TrackerState,
  points: readonly TrackPoint[],
  context: EventContext,
): TrackerState {
  return points.reduce((nextState, point) => extendLegToPoint(nextState, point, context), state);
}

/** Continues the leg to a moving `sample`, from which both timeouts then count. */
export function recordMovement(
  state: TrackerState,
  sample: TrackPoint,
  context: EventContext,
): TrackerState {
  const extendedState = extendLeg(state, [sample], context);
  const { leg, trip } = extendedState;
  if (!state.leg || !leg || !trip) return state;
  return {
    ...extendedState,
    leg: recordSpeed(leg, state.leg.endPoint, sample),
    trip: { ...trip, lastMovingAt: sample.timestamp, movementDeliveredAt: context.timestamp },
  };
}
