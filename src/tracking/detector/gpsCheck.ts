// While armed, the phone sends only coarse fixes. A sign of a drive turns GPS on for a limited time.
import { MINUTE_MS } from '../../domain/dates/localDate';
import { computeDistanceMeters } from '../../domain/places/geo';
import type { TrackerState, TrackPoint } from '../../domain/records/trackerState';
import { getPosition } from '../distance/kinematics';
import { exceedsStartSpeed } from './samples';
import { DEPARTURE_RADIUS_METERS, MAX_ACCURACY_METERS } from './thresholds';

/** Enough for a cold GPS start and one red light. */
export const GPS_CHECK_DURATION_MS = 3 * MINUTE_MS;
/** A drive that starts in the cooldown is still within 2 miles of the parked position after it. */
const GPS_CHECK_COOLDOWN_MS = 2 * MINUTE_MS;
/** A coarse fix this near to the geofence center gives no reason to read the accelerometer. */
const MIN_AMBIGUOUS_DISPLACEMENT_METERS = 75;

export function isInCooldown({ gpsCheck }: TrackerState, timestamp: number): boolean {
  if (!gpsCheck) return false;
  const cooldownElapsedMs = timestamp - gpsCheck.startedAt - GPS_CHECK_DURATION_MS;
  return cooldownElapsedMs >= 0 && cooldownElapsedMs < GPS_CHECK_COOLDOWN_MS;
}

function canStartGpsCheck(state: TrackerState, timestamp: number): boolean {
  return state.phase === 'armed' && !state.gpsCheck?.isActive && !isInCooldown(state, timestamp);
}

export function startGpsCheck(state: TrackerState, timestamp: number): TrackerState {
  if (!canStartGpsCheck(state, timestamp)) return state;
  return { ...state, gpsCheck: { startedAt: timestamp, isActive: true } };
}

/** Starts a check if the speed or the displacement of `point`, accurate or not, suggests a drive. */
export function checkForDeparture(
  state: TrackerState,
  point: TrackPoint,
  timestamp: number,
): TrackerState {
  const { geofenceCenter } = state;
  if (!geofenceCenter) {
    return checkForDeparture({ ...state, geofenceCenter: getPosition(point) }, point, timestamp);
  }
  if (exceedsStartSpeed(point) && !state.gpsCheck?.isActive) {
    // A reported speed is not position noise, so the cooldown does not apply.
    return startGpsCheck({ ...state, gpsCheck: null }, timestamp);
  }
  const minDisplacementMeters = computeDistanceMeters(geofenceCenter, point) - point.accuracyMeters;
  if (minDisplacementMeters <= DEPARTURE_RADIUS_METERS || !canStartGpsCheck(state, timestamp)) {
    return state;
  }
  // The center follows, or a phone that stays at `point` would start a check after each cooldown.
  return { ...startGpsCheck(state, timestamp), geofenceCenter: getPosition(point) };
}

/** Returns true if `point` is displaced, but too coarse to tell a departure from position noise. */
export function isAmbiguousDeparture(
  state: TrackerState,
  point: TrackPoint,
  timestamp: number,
): boolean {
  return (
    canStartGpsCheck(state, timestamp) &&
    point.accuracyMeters > MAX_ACCURACY_METERS &&
    state.geofenceCenter !== null &&
    computeDistanceMeters(state.geofenceCenter, point) >= MIN_AMBIGUOUS_DISPLACEMENT_METERS
  );
}

/** Ends a check that found no drive. The geofence moves to the phone if it has left the car. */
export function expireGpsCheck(state: TrackerState, timestamp: number): TrackerState {
  const { gpsCheck, lastSample, parkedPoint } = state;
  if (!gpsCheck?.isActive || timestamp - gpsCheck.startedAt < GPS_CHECK_DURATION_MS) return state;
  const nextState = { ...state, gpsCheck: { ...gpsCheck, isActive: false } };
  if (!lastSample || lastSample.timestamp < gpsCheck.startedAt) return nextState;
  const isNearCar =
    parkedPoint !== null &&
    computeDistanceMeters(parkedPoint, lastSample) <= DEPARTURE_RADIUS_METERS;
  return { ...nextState, geofenceCenter: getPosition(isNearCar ? parkedPoint : lastSample) };
}
