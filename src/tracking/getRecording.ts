import { sumDecimals } from '../domain/numbers/decimal';
import type { TrackerState } from '../domain/records/trackerState';
import type { TrackerStatus } from '../stores/TrackerStore';
import { predictDraft } from './recordedTrip';

/** Returns the start and the miles so far of the drive in progress, or null if there is none. */
export function getRecording(state: TrackerState): TrackerStatus['recording'] {
  const { leg, startRequest } = state;
  if (!leg || leg.isClosed)
    return startRequest && { startedAt: startRequest.requestedAt, miles: 0 };
  const { legs } = predictDraft(state);
  return {
    startedAt: legs[0] ? Date.parse(legs[0].startedAt) : leg.startPoint.timestamp,
    miles: sumDecimals(legs.map(({ miles }) => miles)).toNumber(),
  };
}
