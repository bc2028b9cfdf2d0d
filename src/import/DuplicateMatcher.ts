import { groupItems } from '../domain/arrays';
import { MINUTE_MS } from '../domain/dates/localDate';
import type { Trip } from '../domain/records/trip';
import { getImportedLegId, type IdentifiedRecord } from './identifyRecords';
import { getTripFingerprints } from './tripFingerprint';

function getEpochMinute(timestamp: number): number {
  return Math.floor(timestamp / MINUTE_MS);
}

/** Finds the records that describe trips already in the log. */
export class DuplicateMatcher {
  /** The `tripId` of each record found so far. */
  readonly duplicateIds: Set<string>;
  private readonly storedIds: ReadonlySet<string>;
  private readonly recordsByFingerprint: Map<string, IdentifiedRecord[]>;
  /** Keyed by the id of the record's first leg, and for a timed record by its start minute. */
  private readonly idsByLegKey = new Map<string | number, string>();

  /** `storedIds` are the ids of `records` that the log has. */
  constructor(records: readonly IdentifiedRecord[], storedIds: ReadonlySet<string>) {
    const unmatchedRecords = records.filter(({ tripId }) => !storedIds.has(tripId));
    this.storedIds = storedIds;
    this.duplicateIds = new Set(storedIds);
    this.recordsByFingerprint = groupItems(unmatchedRecords, (record) => record.fingerprint);
    for (const { tripId, schedule } of unmatchedRecords) {
      this.idsByLegKey.set(getImportedLegId(tripId, 0), tripId);
      if (schedule.hasTimes) this.idsByLegKey.set(getEpochMinute(schedule.startTimestamp), tripId);
    }
  }

  matchTrip(trip: Trip): void {
    if (trip.legs.length > 1) this.matchMergedLegs(trip);
    if (!this.storedIds.has(trip.id)) this.matchFingerprint(trip);
  }

  /** A merge keeps only the first trip's id, but the legs of all. */
  private matchMergedLegs(trip: Trip): void {
    for (const leg of trip.legs) {
      const startMinute = trip.hasTimes ? getEpochMinute(Date.parse(leg.startedAt)) : NaN;
      const tripId = this.idsByLegKey.get(leg.id) ?? this.idsByLegKey.get(startMinute);
      if (tripId !== undefined) this.duplicateIds.add(tripId);
    }
  }

  /** One trip accounts for one record, so the second of two identical rows is still new. */
  private matchFingerprint(trip: Trip): void {
    const record = getTripFingerprints(trip)
      .flatMap((fingerprint) => this.recordsByFingerprint.get(fingerprint) ?? [])
      .find(({ tripId }) => !this.duplicateIds.has(tripId));
    if (record) this.duplicateIds.add(record.tripId);
  }
}
