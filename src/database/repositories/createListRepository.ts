import { map } from 'rxjs';
import type { ListRepository } from '../Database';
import type { RecordStore } from '../RecordStore';

export function createListRepository<Item>(
  store: RecordStore<Item>,
  compareItems: (first: Item, second: Item) => number,
): ListRepository<Item> {
  return {
    findAll: async () => (await store.findAll()).sort(compareItems),
    observeAll: () => store.observeAll().pipe(map((items) => items.sort(compareItems))),

    async saveItems(items) {
      await store.saveRecords(items);
      await store.findAll();
    },

    async deleteItems(primaryKeys) {
      await store.deleteRecords(primaryKeys);
      await store.findAll();
    },
  };
}
