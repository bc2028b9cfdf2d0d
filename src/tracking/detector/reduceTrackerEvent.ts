import { MINUTE_MS } from '../../domain/dates/localDate';
import type { TrackerState } from '../../domain/records/trackerState';
import type { LocationFix } from '../../services/LocationProvider';
import { applyPoint } from './applyPoint';
import { checkForDeparture, GPS_CHECK_DURATION_MS, isInCooldown, startGpsCheck } from './gpsCheck';
import { CLOCK_TOLERANCE_MS, normalizeFixes } from './normalizeFixes';
import { applyTripTimeouts, endTrip, resetDetection, updatePhase } from './timeouts';
import type { EventContext, TrackerEvent } from './TrackerEvent';

/** How long Start now waits for the car to move. */
const MANUAL_START_TIMEOUT_MS = 30 * MINUTE_MS;
/** After a smaller correction of the clock, fixes are only dropped until it has caught up. */
const MAX_CLOCK_REGRESSION_MS = MINUTE_MS;

/** Restarts detection if the clock was set back, which would make every fix appear a duplicate. */
function applyClockRegression(state: TrackerState, context: EventContext): TrackerState {
  if (state.lastFixAt - context.timestamp <= MAX_CLOCK_REGRESSION_MS) return state;
  return { ...resetDetection(state, context), lastFixAt: 0 };
}

/** Excludes the cached fix that a platform delivers when location updates begin. */
function excludeEarlierFixes(state: TrackerState, timestamp: number): TrackerState {
  if (state.phase !== 'idle') return state;
  return { ...state, lastFixAt: Math.max(state.lastFixAt, timestamp - CLOCK_TOLERANCE_MS) };
}

function stopRecording(state: TrackerState, context: EventContext): TrackerState {
  return { ...endTrip(state, context), startRequest: null };
}

function applyAutoTracking(state: TrackerState, context: EventContext): TrackerState {
  const { isAutoTracking, timestamp } = context;
  if (isAutoTracking === (state.autoTrackingSince !== null)) return state;
  if (isAutoTracking) {
    return { ...excludeEarlierFixes(state, timestamp), autoTrackingSince: timestamp };
  }
  const nextState = state.isManualRecording ? state : stopRecording(state, context);
  return { ...nextState, autoTrackingSince: null };
}

function requestStart(state: TrackerState, timestamp: number, timeoutMs: number): TrackerState {
  const { leg } = state;
  if (leg?.isClosed === false) return { ...state, leg: { ...leg, isConfirmedDrive: true } };
  return { ...state, startRequest: { requestedAt: timestamp, expiresAt: timestamp + timeoutMs } };
}

function applyFixes(
  previousState: TrackerState,
  fixes: readonly LocationFix[],
  context: EventContext,
): TrackerState {
  const points = normalizeFixes(fixes, context.timestamp);
  const appliedState = points.reduce(
    (state, point) => applyPoint(state, point, context),
    previousState,
  );
  // A late batch that ends in motion says nothing about the time since. The next event decides.
  const hasMoved = appliedState.trip?.lastMovingAt !== previousState.trip?.lastMovingAt;
  const state = updatePhase(
    hasMoved ? appliedState : applyTripTimeouts(appliedState, context),
    context,
  );
  const newestPoint = points.at(-1);
  if (!newestPoint || newestPoint.timestamp <= previousState.lastFixAt) return state;
  return checkForDeparture(state, newestPoint, context.timestamp);
}

function applySignal(state: TrackerState, event: TrackerEvent): TrackerState {
  const { timestamp } = event;
  switch (event.type) {
    case 'startRecording': {
      const manualState = { ...excludeEarlierFixes(state, timestamp), isManualRecording: true };
      return requestStart(manualState, timestamp, MANUAL_START_TIMEOUT_MS);
    }
    case 'stopRecording':
      return stopRecording(state, event);
    case 'automotiveActivity':
      if (state.phase === 'idle' || state.startRequest || isInCooldown(state, timestamp)) {
        return state;
      }
      return requestStart(startGpsCheck(state, timestamp), timestamp, GPS_CHECK_DURATION_MS);
    case 'geofenceExit':
    case 'accelerometerMovement':
      return startGpsCheck(state, timestamp);
    case 'fixes':
    case 'tick':
      return state;
  }
}

/** The detector. It has no I/O and no clock: its effects are the `pendingWrites` of the result. */
export function reduceTrackerEvent(previousState: TrackerState, event: TrackerEvent): TrackerState {
  const state = applyAutoTracking(applyClockRegression(previousState, event), event);
  const isTracking = event.isAutoTracking || state.isManualRecording;
  // Fixes come before the timeouts, because they can show that a silence was not a stop.
  if (event.type === 'fixes' && isTracking) return applyFixes(state, event.fixes, event);
  const currentState = updatePhase(applyTripTimeouts(state, event), event);
  return updatePhase(applySignal(currentState, event), event);
}
