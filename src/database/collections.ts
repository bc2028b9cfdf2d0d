// A document holds one domain record beside its primary key and indexed fields. zod validates the
// record, so the JSON schemas describe the keys alone.
import type { RxJsonSchema, TopLevelProperty } from 'rxdb';
import type { z } from 'zod';
import { namedLocationSchema } from '../domain/records/namedLocation';
import { purposeSchema } from '../domain/records/purpose';
import { ratePeriodSchema } from '../domain/records/ratePeriod';
import { routeSchema } from '../domain/records/route';
import { settingsSchema } from '../domain/records/settings';
import { spotLabelSchema } from '../domain/records/spotLabel';
import { pointChunkSchema, trackerStateSchema } from '../domain/records/trackerState';
import { getEndStop, tripSchema } from '../domain/records/trip';
import { vehicleSchema } from '../domain/records/vehicle';
import { getPositionKeys, POSITION_KEY_PROPERTIES } from './positionIndex';

export const SCHEMA_VERSION = 0;
/** The primary key in a collection that has one document. */
export const SINGLETON_ID = 'singleton';
/** RxDB does not index null. */
export const NULL_KEY = '';

export const TRIP_SORT_FIELDS = ['localDate', 'startedAt', 'id'];
// The fields after `id` let SQLite filter index entries without reading their rows.
export const TRIP_INDEXES = {
  byDate: [...TRIP_SORT_FIELDS, 'status', 'purposeId', 'vehicleId'],
  byStatus: ['status', ...TRIP_SORT_FIELDS],
  byEndPosition: ['cell', ...TRIP_SORT_FIELDS, 'lat', 'lng'],
  byCreation: ['createdAt', 'id'],
};

export interface RecordDocument<Item> {
  [indexedField: string]: unknown;
  id: string;
  record: Item;
}

export interface CollectionDefinition<Item> {
  name: string;
  recordSchema: z.ZodType<Item>;
  getId(record: Item): string;
  indexing?: {
    properties: Record<string, TopLevelProperty>;
    indexes: string[][];
    getKeys(record: Item): Record<string, string | number>;
  };
}

function defineCollection<Item>(
  name: string,
  recordSchema: z.ZodType<Item>,
  getId: (record: Item) => string,
  indexing?: CollectionDefinition<Item>['indexing'],
): CollectionDefinition<Item> {
  return { name, recordSchema, getId, indexing };
}

export const COLLECTIONS = {
  trips: defineCollection('trips', tripSchema, (trip) => trip.id, {
    properties: {
      status: { type: 'string', maxLength: 12 },
      localDate: { type: 'string', maxLength: 10 },
      startedAt: { type: 'string', maxLength: 24 },
      createdAt: { type: 'string', maxLength: 24 },
      purposeId: { type: 'string', maxLength: 100 },
      vehicleId: { type: 'string', maxLength: 100 },
      ...POSITION_KEY_PROPERTIES,
    },
    indexes: Object.values(TRIP_INDEXES),
    getKeys: (trip) => ({
      status: trip.status,
      localDate: trip.localDate,
      startedAt: trip.startedAt,
      createdAt: trip.createdAt,
      purposeId: trip.purposeId ?? NULL_KEY,
      vehicleId: trip.vehicleId ?? NULL_KEY,
      ...getPositionKeys(trip.status === 'recording' ? null : getEndStop(trip).position),
    }),
  }),
  routes: defineCollection('routes', routeSchema, (route) => route.id),
  purposes: defineCollection('purposes', purposeSchema, (purpose) => purpose.id),
  ratePeriods: defineCollection('rate_periods', ratePeriodSchema, (period) => period.effectiveFrom),
  namedLocations: defineCollection('named_locations', namedLocationSchema, ({ id }) => id),
  vehicles: defineCollection('vehicles', vehicleSchema, (vehicle) => vehicle.id),
  settings: defineCollection('settings', settingsSchema, () => SINGLETON_ID),
  spotLabels: defineCollection('spot_labels', spotLabelSchema, (spotLabel) => spotLabel.id, {
    properties: POSITION_KEY_PROPERTIES,
    indexes: [['cell', 'lat', 'lng']],
    getKeys: (spotLabel) => getPositionKeys(spotLabel.position),
  }),
  trackerState: defineCollection('tracker_state', trackerStateSchema, () => SINGLETON_ID),
  pointChunks: defineCollection(
    'point_chunks',
    pointChunkSchema,
    (chunk) => `${chunk.legId}:${chunk.chunkIndex}`,
    {
      properties: { legId: { type: 'string', maxLength: 100 } },
      indexes: [['legId']],
      getKeys: ({ legId }) => ({ legId }),
    },
  ),
};

export const ALL_COLLECTIONS: CollectionDefinition<unknown>[] = Object.values(COLLECTIONS);

export function buildJsonSchema({
  indexing,
}: CollectionDefinition<unknown>): RxJsonSchema<RecordDocument<unknown>> {
  const properties = {
    id: { type: 'string', maxLength: 120 },
    ...indexing?.properties,
    record: { type: 'object' },
  };
  return {
    version: SCHEMA_VERSION,
    type: 'object',
    primaryKey: 'id',
    properties,
    required: Object.keys(properties),
    indexes: indexing?.indexes ?? [],
  };
}

/** Validates `item` and returns its document. Throws a `ZodError` if `item` is invalid. */
export function createDocument<Item>(
  definition: CollectionDefinition<Item>,
  item: Item,
): RecordDocument<Item> {
  const record = definition.recordSchema.parse(item);
  return { id: definition.getId(record), ...definition.indexing?.getKeys(record), record };
}
