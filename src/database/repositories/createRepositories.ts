import { type CollectionDefinition, COLLECTIONS } from '../collections';
import type { Repositories } from '../Database';
import { RecordStore } from '../RecordStore';
import type { RxClient } from '../RxClient';
import { createListRepository } from './createListRepository';
import { createPointChunkRepository } from './createPointChunkRepository';
import { createRouteRepository } from './createRouteRepository';
import { createSettingsRepository } from './createSettingsRepository';
import { createSpotLabelRepository } from './createSpotLabelRepository';
import { createTrackerStateRepository } from './createTrackerStateRepository';
import { createTripRepository } from './createTripRepository';

export function compareBySort(first: { sort: number }, second: { sort: number }): number {
  return first.sort - second.sort;
}

export function createRepositories(client: RxClient): Repositories {
  const createStore = <Item>(definition: CollectionDefinition<Item>) =>
    new RecordStore(client, definition);
  return {
    trips: createTripRepository(createStore(COLLECTIONS.trips)),
    routes: createRouteRepository(createStore(COLLECTIONS.routes)),
    purposes: createListRepository(createStore(COLLECTIONS.purposes), compareBySort),
    ratePeriods: createListRepository(createStore(COLLECTIONS.ratePeriods), (first, second) =>
      first.effectiveFrom < second.effectiveFrom ? -1 : 1,
    ),
    namedLocations: createListRepository(createStore(COLLECTIONS.namedLocations), (first, second) =>
      first.name.localeCompare(second.name),
    ),
    vehicles: createListRepository(createStore(COLLECTIONS.vehicles), compareBySort),
    settings: createSettingsRepository(createStore(COLLECTIONS.settings)),
    spotLabels: createSpotLabelRepository(createStore(COLLECTIONS.spotLabels)),
    trackerState: createTrackerStateRepository(createStore(COLLECTIONS.trackerState)),
    pointChunks: createPointChunkRepository(createStore(COLLECTIONS.pointChunks)),
  };
}
