import type { Route } from '../../domain/records/route';
import type { RouteRepository } from '../Database';
import type { RecordStore } from '../RecordStore';

export function createRouteRepository(store: RecordStore<Route>): RouteRepository {
  return {
    findByIds: (legIds) => store.findByIds(legIds),
    saveRoute: (route) => store.saveRecords([route]),
    saveRoutes: (routes) => store.saveRecords(routes),
    deleteRoutes: (legIds) => store.deleteRecords(legIds),
  };
}
