// A query in RxDB's cache keeps its whole result after its last subscriber has left, and after one
// failed read it rejects forever. The default policy would keep 100 such queries.
import {
  type MangoQuery,
  type RxCacheReplacementPolicy,
  type RxCollection,
  type RxQuery,
  uncacheRxQuery,
} from 'rxdb';

const queriesByCollection = new WeakMap<object, Set<RxQuery>>();

/** Returns a query that leaves the cache when the app is next idle. Its subscribers are unaffected. */
export function createTransientQuery<Document>(
  collection: RxCollection<Document>,
  query: MangoQuery<Document>,
) {
  const rxQuery = collection.find(query);
  const queries = queriesByCollection.get(collection) ?? new Set();
  queriesByCollection.set(collection, queries.add(rxQuery));
  return rxQuery;
}

/** RxDB schedules a collection's policy each time that a query is created. */
export const evictTransientQueries: RxCacheReplacementPolicy = (collection, queryCache) => {
  for (const query of queriesByCollection.get(collection) ?? []) uncacheRxQuery(queryCache, query);
  queriesByCollection.delete(collection);
};
