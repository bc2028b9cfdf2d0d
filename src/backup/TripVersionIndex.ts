import type { TripSummary } from './tripSummary';

type LegSummary = TripSummary['legs'][number];

const DATE_LENGTH = 'YYYY-MM-DD'.length;

function getUtcDates({ startedAt, endedAt }: LegSummary): string[] {
  const startDate = startedAt.slice(0, DATE_LENGTH);
  return endedAt.startsWith(startDate) ? [startDate] : [startDate, endedAt.slice(0, DATE_LENGTH)];
}

/** Finds, among the trips of one log, those that have the same drives as a trip of another log. */
export class TripVersionIndex {
  private readonly tripsById = new Map<string, TripSummary>();
  private readonly tripsByLegId = new Map<string, TripSummary>();
  private readonly recordingsByUtcDate = new Map<string, Set<TripSummary>>();

  constructor(trips: readonly TripSummary[]) {
    for (const trip of trips) {
      this.tripsById.set(trip.id, trip);
      for (const leg of trip.legs) this.addLeg(trip, leg);
    }
  }

  /** Returns the trips that share the id or a leg of `trip`, as after an edit, merge or split. */
  findEditedVersions({ id, legs }: TripSummary): TripSummary[] {
    const trips = [this.tripsById.get(id), ...legs.map((leg) => this.tripsByLegId.get(leg.id))];
    return trips.filter((trip) => trip !== undefined);
  }

  /** Also returns the trips that another phone recorded at the same time as a leg of `trip`. */
  findVersions(trip: TripSummary): TripSummary[] {
    const recordings = trip.legs.flatMap((leg) => this.findRecordings(trip, leg));
    return [...this.findEditedVersions(trip), ...recordings];
  }

  hasVersion(trip: TripSummary): boolean {
    return this.tripsById.has(trip.id) || this.findVersions(trip).length > 0;
  }

  hasRecordingOfEachLeg(trip: TripSummary): boolean {
    return trip.legs.every((leg) => this.findRecordings(trip, leg).length > 0);
  }

  private addLeg(trip: TripSummary, leg: LegSummary): void {
    this.tripsByLegId.set(leg.id, trip);
    if (trip.source !== 'auto') return;
    for (const date of getUtcDates(leg)) {
      const recordings = this.recordingsByUtcDate.get(date) ?? new Set();
      this.recordingsByUtcDate.set(date, recordings.add(trip));
    }
  }

  private findRecordings(trip: TripSummary, leg: LegSummary): TripSummary[] {
    if (trip.source !== 'auto') return [];
    return getUtcDates(leg)
      .flatMap((date) => [...(this.recordingsByUtcDate.get(date) ?? [])])
      .filter(({ legs }) =>
        legs.some((other) => other.startedAt < leg.endedAt && leg.startedAt < other.endedAt),
      );
  }
}
