// The transitions of a leg and of a trip. Each one queues the writes that it needs.
import type {
  ActiveLeg,
  PendingWrite,
  TrackerState,
  TrackPoint,
} from '../../domain/records/trackerState';
import { getLegSnapshot } from './activeLeg';
import { isMoving } from './samples';
import { MIN_LEG_METERS } from './thresholds';

/** Bounds the size of the state, which holds the open chunk and is written for each batch. */
const CHUNK_POINT_COUNT = 24;

export function queueWrites(state: TrackerState, ...writes: PendingWrite[]): TrackerState {
  return { ...state, pendingWrites: [...state.pendingWrites, ...writes] };
}

/** Sets `state.leg`, and moves its open chunk to the database once that is full. */
export function updateLeg(state: TrackerState, leg: ActiveLeg): TrackerState {
  const chunk = leg.openChunk;
  if (chunk.points.length < CHUNK_POINT_COUNT) return { ...state, leg };
  const openChunk = { ...chunk, chunkIndex: chunk.chunkIndex + 1, points: [] };
  return queueWrites({ ...state, leg: { ...leg, openChunk } }, { type: 'saveChunk', chunk });
}

export function setUnconfirmedPoint(state: TrackerState, point: TrackPoint | null): TrackerState {
  return { ...state, leg: state.leg && { ...state.leg, unconfirmedPoint: point } };
}

/** Saves the leg in its trip. Its points are kept, so that `reopenLeg` can continue it. */
export function closeLeg(state: TrackerState): TrackerState {
  const { leg } = state;
  if (!leg || leg.isClosed) return state;
  return queueWrites(
    { ...state, leg: { ...leg, isClosed: true } },
    { type: 'saveChunk', chunk: leg.openChunk },
    { type: 'saveLeg', snapshot: getLegSnapshot(leg) },
  );
}

export function reopenLeg(state: TrackerState): TrackerState {
  const { leg, startRequest } = state;
  if (!leg?.isClosed) return state;
  const isConfirmedDrive = leg.isConfirmedDrive || startRequest !== null;
  return queueWrites(
    { ...state, leg: { ...leg, isClosed: false, isConfirmedDrive }, startRequest: null },
    { type: 'reopenTrip' },
  );
}

/** Closes the leg permanently. */
export function finalizeLeg(state: TrackerState): TrackerState {
  const { leg, trip, lastSample } = state;
  if (!leg || !trip) return state;
  const { meters } = getLegSnapshot(leg);
  return {
    ...queueWrites(closeLeg(state), { type: 'deleteChunks', legId: leg.id }),
    leg: null,
    trip: { ...trip, previousLegsMeters: trip.previousLegsMeters + meters },
    // After a leg that is too short to save, the next leg starts where that one did.
    parkedPoint: meters >= MIN_LEG_METERS ? leg.endPoint : state.parkedPoint,
    pedestrianPoint: lastSample && !isMoving(lastSample) ? lastSample : leg.endPoint,
    // The samples of this leg must not start the next one.
    previousSamples: [],
    lastSample: lastSample && { ...lastSample, speedMps: 0 },
  };
}

export function finalizeTrip(state: TrackerState): TrackerState {
  if (!state.trip) return state;
  return { ...queueWrites(finalizeLeg(state), { type: 'endTrip' }), trip: null };
}
