import { switchMap } from 'rxjs';
import { computeDistanceMeters, type Position } from '../../domain/places/geo';
import { getEndStop, type Trip, VISIBLE_STATUSES } from '../../domain/records/trip';
import { NULL_KEY, TRIP_INDEXES, TRIP_SORT_FIELDS } from '../collections';
import type { TripQuery, TripRepository } from '../Database';
import { buildAreaSelector } from '../positionIndex';
import type { RecordQuery, RecordStore } from '../RecordStore';

function buildSort(order: TripQuery['order']): RecordQuery<Trip>['sort'] {
  return TRIP_SORT_FIELDS.map((field) => ({ [field]: order === 'newestFirst' ? 'desc' : 'asc' }));
}

function buildQuery({
  range,
  statuses = VISIBLE_STATUSES,
  order,
  limit,
}: TripQuery): RecordQuery<Trip> {
  // `byDate` needs no sorting, but visits the trips of every status.
  const matchesAllVisible = VISIBLE_STATUSES.every((status) => statuses.includes(status));
  return {
    selector: {
      status: { $in: [...statuses] },
      ...(range && { localDate: { $gte: range.startDate, $lte: range.endDate } }),
    },
    index: [...(matchesAllVisible ? TRIP_INDEXES.byDate : TRIP_INDEXES.byStatus)],
    sort: buildSort(order),
    ...(limit !== undefined && { limit }),
  };
}

async function findTripsEndingNear(
  store: RecordStore<Trip>,
  position: Position,
  radiusMeters: number,
  limit: number,
): Promise<Trip[]> {
  const isInRadius = (trip: Trip) => {
    const endPosition = getEndStop(trip).position;
    return endPosition !== null && computeDistanceMeters(endPosition, position) <= radiusMeters;
  };
  // The selector matches a square, so trips in its corners can fill a page of candidates.
  for (let candidateLimit = limit; ; candidateLimit *= 2) {
    const candidates = await store.findRecords({
      selector: buildAreaSelector(position, radiusMeters),
      index: [...TRIP_INDEXES.byEndPosition],
      sort: buildSort('newestFirst'),
      limit: candidateLimit,
    });
    const trips = candidates.filter(isInRadius);
    if (trips.length >= limit || candidates.length < candidateLimit) return trips.slice(0, limit);
  }
}

export function createTripRepository(store: RecordStore<Trip>): TripRepository {
  return {
    findByIds: (ids) => store.findByIds(ids),
    findTrips: (query) => store.findRecords(buildQuery(query)),
    countTrips: ({ range, statuses }) =>
      store.countRecords(buildQuery({ range, statuses, order: 'oldestFirst' })),
    findTripsEndingNear: (position, radiusMeters, limit) =>
      findTripsEndingNear(store, position, radiusMeters, limit),
    observeRead: (read) => store.observeWrites().pipe(switchMap(() => read())),
    observeTrips: (query) => store.observeRecords(buildQuery(query)),

    async hasTripWith(reference) {
      const trips = await store.findRecords({
        selector:
          'purposeId' in reference ? reference : { vehicleId: reference.vehicleId ?? NULL_KEY },
        index: [...TRIP_INDEXES.byDate],
        sort: buildSort('newestFirst'),
        limit: 1,
      });
      return trips.length > 0;
    },

    async findCreationTime(position) {
      const direction = position === 'first' ? 'asc' : 'desc';
      const [trip] = await store.findRecords({
        index: [...TRIP_INDEXES.byCreation],
        sort: [{ createdAt: direction }, { id: direction }],
        limit: 1,
      });
      return trip?.createdAt ?? null;
    },

    async replaceTrips(ids, transform) {
      const { previousRecords, nextRecords } = await store.replaceRecords(ids, transform);
      return { previousTrips: previousRecords, nextTrips: nextRecords };
    },

    async insertTrips(trips) {
      const ids = trips.map(({ id }) => id);
      await store.replaceRecords(ids, ([storedTrip]) => {
        if (storedTrip) throw new Error(`id ${storedTrip.id} already exists in trips`);
        return trips;
      });
    },
  };
}
