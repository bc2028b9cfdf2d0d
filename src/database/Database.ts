// What the rest of the app sees of the database: plain objects in and out, and no RxDB type.
// Each write validates its records with their zod schema first, and is atomic.
import type { Observable } from 'rxjs';
import type { DateRange, Instant } from '../domain/dates/localDate';
import type { Position } from '../domain/places/geo';
import type { ProgressListener } from '../domain/processInBatches';
import type { NamedLocation } from '../domain/records/namedLocation';
import type { Purpose } from '../domain/records/purpose';
import type { RatePeriod } from '../domain/records/ratePeriod';
import type { Route } from '../domain/records/route';
import type { Settings } from '../domain/records/settings';
import type { PointChunk, TrackerState } from '../domain/records/trackerState';
import type { Trip, TripStatus } from '../domain/records/trip';
import type { Vehicle } from '../domain/records/vehicle';
import type { DatabaseFiles } from './snapshots/DatabaseFiles';

export interface TripFilter {
  /** Matches `localDate`. Defaults to all dates. */
  range?: DateRange;
  /** Defaults to `VISIBLE_STATUSES`. */
  statuses?: readonly TripStatus[];
}

export interface TripQuery extends TripFilter {
  /** Sorts by `localDate`, then `startedAt`, then `id`. */
  order: 'newestFirst' | 'oldestFirst';
  limit?: number;
}

export interface TripChange {
  previousTrips: Trip[];
  nextTrips: Trip[];
}

export interface TripRepository {
  /** Resolves to the trips that exist, of any status, in the order of `ids`. */
  findByIds(ids: readonly string[]): Promise<Trip[]>;
  findTrips(query: TripQuery): Promise<Trip[]>;
  countTrips(filter: TripFilter): Promise<number>;
  /** Resolves to the newest `limit` visible trips that end within `radiusMeters` of `position`. */
  findTripsEndingNear(position: Position, radiusMeters: number, limit: number): Promise<Trip[]>;
  /** Resolves to true if a trip of any status has `reference`. Without a match it scans an index. */
  hasTripWith(reference: { purposeId: string } | { vehicleId: string | null }): Promise<boolean>;
  /** Resolves to the lowest or highest `createdAt` of any trip, or to null if there is none. */
  findCreationTime(position: 'first' | 'last'): Promise<Instant | null>;
  /** Emits the result of `read` now, and again after each change to any trip. */
  observeRead<Result>(read: () => Promise<Result>): Observable<Result>;
  /** Emits the result of `query` now and whenever it changes. Unchanged trips keep their identity. */
  observeTrips(query: TripQuery): Observable<Trip[]>;
  /**
   * Passes the existing trips among `ids` to `transform` and stores its result in one write:
   * returned trips are inserted or updated, and trips that were passed in but not returned are
   * deleted. Calls are serialized, so no other write falls between the read and the write.
   */
  replaceTrips(ids: readonly string[], transform: (trips: Trip[]) => Trip[]): Promise<TripChange>;
  /** Rejects, and stores nothing, if one of `trips` has the id of a stored trip. */
  insertTrips(trips: readonly Trip[]): Promise<void>;
}

export interface RouteRepository {
  /** Resolves to the routes that exist, in the order of `legIds`. */
  findByIds(legIds: readonly string[]): Promise<Route[]>;
  saveRoute(route: Route): Promise<void>;
  saveRoutes(routes: readonly Route[]): Promise<void>;
  deleteRoutes(legIds: readonly string[]): Promise<void>;
}

/** A collection that is small enough to read whole. */
export interface ListRepository<Item> {
  findAll(): Promise<Item[]>;
  /** After a write, emits the new list before the write's promise resolves. */
  observeAll(): Observable<Item[]>;
  saveItems(items: readonly Item[]): Promise<void>;
  deleteItems(primaryKeys: readonly string[]): Promise<void>;
}

export interface SettingsRepository {
  getSettings(): Promise<Settings>;
  /** After an update, emits the new settings before the update's promise resolves. */
  observeSettings(): Observable<Settings>;
  updateSettings(changes: Partial<Settings>): Promise<void>;
}

export interface SpotLabelRepository {
  /** Resolves to the nearest label within `SAME_SPOT_RADIUS_METERS` of `position`, or null. */
  findLabel(position: Position): Promise<string | null>;
  /** Replaces the label of the spot at `position`. A null `label` deletes it. */
  saveLabel(position: Position, label: string | null): Promise<void>;
}

export interface TrackerStateRepository {
  /** Resolves to null before the first save. */
  getState(): Promise<TrackerState | null>;
  saveState(state: TrackerState): Promise<void>;
}

export interface PointChunkRepository {
  /** Resolves to the chunks of `legId` in `chunkIndex` order. */
  findChunks(legId: string): Promise<PointChunk[]>;
  /** Replaces the chunk with the same `legId` and `chunkIndex`. */
  saveChunk(chunk: PointChunk): Promise<void>;
  deleteChunks(legId: string): Promise<void>;
}

export interface Repositories {
  trips: TripRepository;
  routes: RouteRepository;
  /** In `sort` order. */
  purposes: ListRepository<Purpose>;
  /** In `effectiveFrom` order. */
  ratePeriods: ListRepository<RatePeriod>;
  /** In `name` order. */
  namedLocations: ListRepository<NamedLocation>;
  /** In `sort` order. */
  vehicles: ListRepository<Vehicle>;
  settings: SettingsRepository;
  spotLabels: SpotLabelRepository;
  trackerState: TrackerStateRepository;
  pointChunks: PointChunkRepository;
}

export interface ImportedIds {
  tripIds: string[];
  purposeIds: string[];
  vehicleIds: string[];
}

/** Each method is one transaction across three collections. Reads and other writes wait for it. */
export interface ImportWriter {
  saveImport(
    records: { trips: Trip[]; purposes: Purpose[]; vehicles: Vehicle[] },
    onProgress?: ProgressListener,
  ): Promise<void>;
  deleteImport(ids: ImportedIds): Promise<void>;
}

export interface Database extends Repositories, ImportWriter {
  /** For `src/backup`. */
  files: DatabaseFiles;
  /** Erases the tombstones of deleted records from the database file and its WAL. */
  purgeDeletedRecords(): Promise<void>;
  close(): Promise<void>;
}
