import { MINUTE_MS } from '../../domain/dates/localDate';
import type { TrackerState } from '../../domain/records/trackerState';
import { getPosition } from '../distance/kinematics';
import { resolveUnconfirmedPoint } from './followLeg';
import { expireGpsCheck, GPS_CHECK_DURATION_MS } from './gpsCheck';
import { exceedsStartSpeed } from './samples';
import { RESUME_TIMEOUT_MS, STOP_TIMEOUT_MS } from './thresholds';
import type { EventContext } from './TrackerEvent';
import { closeLeg, finalizeTrip } from './transitions';

/** The clock cannot tell a stop from a late batch, so it ends a trip only after this long. */
const TRIP_RETENTION_MS = 60 * MINUTE_MS;
/** Battery saver notices the arrival and the timeout up to 30 s late each, so GPS turns off sooner. */
const BATTERY_SAVER_LATENCY_MS = MINUTE_MS;

/** Ends the trip with everything that has been received of it. */
export function endTrip(state: TrackerState, context: EventContext): TrackerState {
  return finalizeTrip(resolveUnconfirmedPoint(state, null, context));
}

/** Closes the leg and ends the trip if no movement has been delivered in time. */
export function applyTripTimeouts(state: TrackerState, context: EventContext): TrackerState {
  const { trip } = state;
  if (!trip) return state;
  const { timestamp } = context;
  if (timestamp - trip.movementDeliveredAt >= TRIP_RETENTION_MS) return endTrip(state, context);
  return timestamp - trip.lastMovingAt >= STOP_TIMEOUT_MS ? closeLeg(state) : state;
}

/** Ends the trip once the fixes themselves show that driving did not resume in time. */
export function applyResumeTimeout(state: TrackerState): TrackerState {
  const { trip, leg, lastFixAt, lastSample } = state;
  if (!trip || leg || exceedsStartSpeed(lastSample)) return state;
  return lastFixAt - trip.lastMovingAt >= RESUME_TIMEOUT_MS ? finalizeTrip(state) : state;
}

/** Ends the trip and clears every stored position, because tracking has not been continuous. */
export function resetDetection(state: TrackerState, context: EventContext): TrackerState {
  return {
    ...endTrip(state, context),
    lastSample: null,
    previousSamples: [],
    parkedPoint: null,
    pedestrianPoint: null,
    geofenceCenter: null,
    gpsCheck: null,
  };
}

function enterArmedPhase(state: TrackerState): TrackerState {
  if (state.phase === 'armed') return state;
  const parkedPoint = state.leg?.endPoint ?? state.parkedPoint;
  const geofenceCenter = parkedPoint ? getPosition(parkedPoint) : state.geofenceCenter;
  return { ...state, phase: 'armed', isManualRecording: false, geofenceCenter };
}

/** Expires the start request and the GPS check, and derives `phase`. */
export function updatePhase(previousState: TrackerState, context: EventContext): TrackerState {
  const { timestamp } = context;
  const { leg, trip, startRequest } = previousState;
  const isRequested = startRequest !== null && timestamp < startRequest.expiresAt;
  const state = {
    ...expireGpsCheck(previousState, timestamp),
    startRequest: isRequested ? startRequest : null,
  };
  if (isRequested || leg?.isClosed === false) return { ...state, phase: 'driving' };
  const latencyMs = context.batterySaver ? BATTERY_SAVER_LATENCY_MS : 0;
  if (trip && timestamp - trip.lastMovingAt < RESUME_TIMEOUT_MS - latencyMs) {
    return { ...state, phase: 'stopped' };
  }
  if (context.isAutoTracking) return enterArmedPhase(state);
  return { ...resetDetection(state, context), phase: 'idle', isManualRecording: false };
}

/** Returns the earliest time at which a tick changes `state`, or null if there is none. */
export function getNextDeadline(state: TrackerState): number | null {
  const { phase, leg, trip, startRequest, gpsCheck } = state;
  const deadlines: number[] = [];
  if (startRequest) deadlines.push(startRequest.expiresAt);
  if (gpsCheck?.isActive) deadlines.push(gpsCheck.startedAt + GPS_CHECK_DURATION_MS);
  if (trip && leg?.isClosed === false) deadlines.push(trip.lastMovingAt + STOP_TIMEOUT_MS);
  if (trip && phase === 'stopped') deadlines.push(trip.lastMovingAt + RESUME_TIMEOUT_MS);
  if (trip) deadlines.push(trip.movementDeliveredAt + TRIP_RETENTION_MS);
  return deadlines.length > 0 ? Math.min(...deadlines) : null;
}
