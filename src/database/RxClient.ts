import { Mutex } from 'async-mutex';
import { createRxDatabase, type RxCollection, type RxDatabase, type RxStorage } from 'rxdb';
import { BehaviorSubject, EMPTY, from, type Observable, switchMap } from 'rxjs';
import type { CryptoProvider } from '../services/CryptoProvider';
import {
  ALL_COLLECTIONS,
  buildJsonSchema,
  type CollectionDefinition,
  type RecordDocument,
} from './collections';
import { evictTransientQueries } from './transientQueries';

export type Storage = RxStorage<unknown, unknown>;
export type RecordCollection<Item> = RxCollection<RecordDocument<Item>>;

async function openRxDatabase(storage: Storage, crypto: CryptoProvider): Promise<RxDatabase> {
  const rxDatabase = await createRxDatabase({
    name: 'mileage',
    storage,
    multiInstance: false,
    eventReduce: true,
    // The default needs `crypto.subtle`, which Hermes lacks. Only attachments are not strings.
    hashFunction: (input) => crypto.computeSha256(input as string),
  });
  try {
    await rxDatabase.addCollections(
      Object.fromEntries(
        ALL_COLLECTIONS.map((definition) => [
          definition.name,
          { schema: buildJsonSchema(definition), cacheReplacementPolicy: evictTransientQueries },
        ]),
      ),
    );
  } catch (error) {
    await rxDatabase.close();
    throw error;
  }
  return rxDatabase;
}

/** Owns the RxDB instance and the write queue. Its observables outlive the instance. */
export class RxClient {
  private readonly openInstance: () => Promise<RxDatabase>;
  private readonly writeMutex = new Mutex();
  private readonly isSuspended = new BehaviorSubject(false);
  private instance: Promise<RxDatabase>;

  private constructor(openInstance: () => Promise<RxDatabase>) {
    this.openInstance = openInstance;
    this.instance = openInstance();
  }

  static async open(storage: Storage, crypto: CryptoProvider): Promise<RxClient> {
    const client = new RxClient(() => openRxDatabase(storage, crypto));
    await client.instance;
    return client;
  }

  async getCollection<Item>({ name }: CollectionDefinition<Item>): Promise<RecordCollection<Item>> {
    return (await this.instance).collections[name] as RecordCollection<Item>;
  }

  /** Subscribes to the result of `observe`, and again each time that RxDB is reopened. */
  observeCollection<Item, Value>(
    definition: CollectionDefinition<Item>,
    observe: (collection: RecordCollection<Item>) => Observable<Value>,
  ): Observable<Value> {
    return this.isSuspended.pipe(
      switchMap((isSuspended) =>
        isSuspended ? EMPTY : from(this.getCollection(definition)).pipe(switchMap(observe)),
      ),
    );
  }

  /** Runs `task` with no other write in between. It is not reentrant. */
  runExclusive<Result>(task: () => Promise<Result>): Promise<Result> {
    return this.writeMutex.runExclusive(task);
  }

  /**
   * Runs `write` with live queries suspended, then reopens RxDB. Otherwise RxDB would replay each
   * row on each live query, and hold every row until the next write. Call it inside `runExclusive`.
   */
  runLargeWrite(write: () => Promise<void>): Promise<void> {
    return this.suspendLiveQueries(async () => {
      await write();
      await this.reopenAfter(this.closeInstance());
    });
  }

  /**
   * Runs `task`, which changes tables in SQL, between closing RxDB and reopening it with empty
   * caches. Reads wait for the new instance. Call it inside `runExclusive`.
   */
  runWhileClosed(task: () => Promise<void>): Promise<void> {
    return this.suspendLiveQueries(() => this.reopenAfter(this.closeInstance().then(task)));
  }

  /** Call it inside `runExclusive`. */
  async deleteTombstones(): Promise<void> {
    for (const definition of ALL_COLLECTIONS) {
      await (await this.getCollection(definition)).storageInstance.cleanup(0);
    }
  }

  close(): Promise<void> {
    return this.runExclusive(() => this.closeInstance());
  }

  private async closeInstance(): Promise<void> {
    await (await this.instance).close();
  }

  /** Reopens RxDB whether `pendingWork` resolves or rejects, and then settles as it did. */
  private async reopenAfter(pendingWork: Promise<void>): Promise<void> {
    this.instance = pendingWork.then(this.openInstance, this.openInstance);
    await this.instance;
    await pendingWork;
  }

  private async suspendLiveQueries(task: () => Promise<void>): Promise<void> {
    this.isSuspended.next(true);
    try {
      await task();
    } finally {
      this.isSuspended.next(false);
    }
  }
}
