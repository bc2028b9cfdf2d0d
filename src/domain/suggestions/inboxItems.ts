import { getItemAt } from '../arrays';
import type { Trip } from '../records/trip';
import type { MissedDrive } from './missedDrives';

/** One row of the Inbox. `trips` are in time order. */
export type InboxItem =
  | { kind: 'trip' | 'tour' | 'expandedTour'; key: string; trips: Trip[] }
  | { kind: 'missedDrive'; key: string; missedDrive: MissedDrive };

function createGroupItem(trips: Trip[]): InboxItem {
  const key = trips.map((trip) => trip.id).join();
  return { kind: trips.length > 1 ? 'tour' : 'trip', key, trips };
}

function getStartTimestamp(item: InboxItem): number {
  const trip = item.kind === 'missedDrive' ? item.missedDrive.nextTrip : getItemAt(item.trips, 0);
  return Date.parse(trip.startedAt);
}

/** Returns the rows newest first. A missed drive follows the trip that it leads to. */
export function buildInboxItems(
  groups: readonly Trip[][],
  missedDrives: readonly MissedDrive[],
): InboxItem[] {
  const missedDriveItems = missedDrives.map((missedDrive): InboxItem => ({
    kind: 'missedDrive',
    key: `missed-${missedDrive.nextTrip.id}`,
    missedDrive,
  }));
  return [...groups.map(createGroupItem), ...missedDriveItems].sort(
    (first, second) => getStartTimestamp(second) - getStartTimestamp(first),
  );
}

/** Replaces the tour that has `tourKey` with a heading row and one row for each of its trips. */
export function expandTour(items: readonly InboxItem[], tourKey: string | null): InboxItem[] {
  return items.flatMap((item): InboxItem[] =>
    item.kind === 'tour' && item.key === tourKey
      ? [{ ...item, kind: 'expandedTour' }, ...item.trips.map((trip) => createGroupItem([trip]))]
      : [item],
  );
}
