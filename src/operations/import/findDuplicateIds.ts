import type { Core } from '../../app/Core';
import { getEnclosingRange } from '../../domain/dates/enclosingRange';
import { processInBatches } from '../../domain/processInBatches';
import { DuplicateMatcher } from '../../import/DuplicateMatcher';
import type { IdentifiedRecord } from '../../import/identifyRecords';
import { visitTripMonths } from '../lists/visitTripMonths';

/** Resolves to the `tripId` of each of `records` whose trip is already in the log. */
export async function findDuplicateIds(
  core: Core,
  records: readonly IdentifiedRecord[],
): Promise<ReadonlySet<string>> {
  const storedIds = new Set<string>();
  await processInBatches(records, async (batch) => {
    const storedTrips = await core.database.trips.findByIds(batch.map(({ tripId }) => tripId));
    for (const { id } of storedTrips) storedIds.add(id);
  });

  const range = getEnclosingRange(records.map(({ schedule }) => schedule.date));
  if (!range || storedIds.size === records.length) return storedIds;
  const matcher = new DuplicateMatcher(records, storedIds);
  await visitTripMonths(core, { range }, (trips) => {
    for (const trip of trips) matcher.matchTrip(trip);
    return 'continue';
  });
  return matcher.duplicateIds;
}
