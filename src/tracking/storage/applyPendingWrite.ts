import {
  EMPTY_TRIP_DRAFT,
  type LegSnapshot,
  type PendingWrite,
  type TrackerState,
} from '../../domain/records/trackerState';
import { getDraftTripId, meetsMinimumDistance } from '../recordedTrip';
import type { TrackerDependencies } from '../TrackerDependencies';
import { saveLeg } from './saveLeg';
import { reopenTrip, saveTrip } from './tripWrites';

/** Bounds the state of a phone on which the app is not opened for weeks. */
const MAX_UNNAMED_TRIP_COUNT = 200;

async function saveLegAndTrip(
  dependencies: TrackerDependencies,
  state: TrackerState,
  snapshot: LegSnapshot,
): Promise<TrackerState> {
  const { settings } = dependencies.settingsStore;
  const draft = await saveLeg(dependencies, state.draft, snapshot);
  if (!meetsMinimumDistance(draft, settings)) return { ...state, draft };
  await saveTrip(dependencies, draft);
  const unnamedTripIds = settings.autoNameStops
    ? [...state.unnamedTripIds, getDraftTripId(draft)].slice(-MAX_UNNAMED_TRIP_COUNT)
    : [];
  return { ...state, draft: { ...draft, isSaved: true }, unnamedTripIds };
}

/** Applies `write`, and resolves to `state` with its outcome. Repeating the call is harmless. */
export async function applyPendingWrite(
  dependencies: TrackerDependencies,
  state: TrackerState,
  write: PendingWrite,
): Promise<TrackerState> {
  const { pointChunks, routes } = dependencies.database;
  const { draft } = state;
  switch (write.type) {
    case 'saveChunk':
      await pointChunks.saveChunk(write.chunk);
      return state;
    case 'deleteChunks':
      await pointChunks.deleteChunks(write.legId);
      // A tombstone keeps every point of its chunk.
      await dependencies.database.purgeDeletedRecords();
      return state;
    case 'saveLeg':
      return saveLegAndTrip(dependencies, state, write.snapshot);
    case 'reopenTrip':
      if (!draft.isSaved || (await reopenTrip(dependencies, draft))) return state;
      // The user's decision stands, and the rest of the drive is a new trip.
      return { ...state, draft: { ...EMPTY_TRIP_DRAFT, excludedSnapshot: draft.lastSnapshot } };
    case 'endTrip':
      if (!draft.isSaved) await routes.deleteRoutes(draft.legs.map((leg) => leg.id));
      return { ...state, draft: EMPTY_TRIP_DRAFT };
  }
}
