import * as fc from 'fast-check';
import {
  fillWithDefaultSettings,
  getChangedDocumentsSince,
  normalizeMangoQuery,
  prepareQuery,
  randomToken,
} from 'rxdb';
import { getRxStorageMemory } from 'rxdb/plugins/storage-memory';
import { NodeSqlite } from '../../../dev/node/NodeSqlite';
import { createSqliteStorage } from './createSqliteStorage';

const IDS = ['a', 'b', 'c', 'd', 'e', '10', '9', `o'"?`];
const schema = fillWithDefaultSettings({
  version: 0,
  type: 'object',
  primaryKey: 'id',
  properties: {
    id: { type: 'string', maxLength: 8 },
    label: { type: 'string', maxLength: 8 },
    rank: { type: 'number', minimum: -10, maximum: 10, multipleOf: 0.5 },
    note: { type: 'string' },
  },
  required: ['label', 'rank'],
  indexes: [['label', 'rank'], ['rank']],
});

const idArbitrary = fc.constantFrom(...IDS);
const textArbitrary = fc.constantFrom('', 'a', 'A', 'ab', '1', 'é', "'", '%', '\\');
const rankArbitrary = fc.integer({ min: -6, max: 6 }).map((value) => value / 2);
const rowArbitrary = fc.record({
  fields: fc.record({
    id: idArbitrary,
    label: textArbitrary,
    rank: rankArbitrary,
    note: textArbitrary,
    _deleted: fc.constantFrom(false, false, true),
  }),
  hasPrevious: fc.constantFrom(true, true, false),
});
const writesArbitrary = fc.array(
  fc.uniqueArray(rowArbitrary, { minLength: 1, selector: (row) => row.fields.id }),
  { minLength: 1, maxLength: 5 },
);

function createOperatorsArbitrary(operand) {
  return fc.oneof(
    ...['$eq', '$ne', '$gt', '$gte', '$lt', '$lte'].map((name) => fc.record({ [name]: operand })),
    fc.record({ $gte: operand, $lt: operand }),
    fc.record({ $in: fc.array(operand, { maxLength: 4 }) }),
  );
}

const fieldSelectorArbitrary = fc
  .record({
    id: createOperatorsArbitrary(idArbitrary),
    label: createOperatorsArbitrary(textArbitrary),
    rank: createOperatorsArbitrary(rankArbitrary),
    note: createOperatorsArbitrary(textArbitrary),
    _deleted: fc.record({ $eq: fc.boolean() }),
  })
  .chain((selector) =>
    fc.subarray(Object.entries(selector), { maxLength: 2 }).map(Object.fromEntries),
  );

const queryArbitrary = fc
  .record({
    selector: fc.oneof(
      { weight: 4, arbitrary: fieldSelectorArbitrary },
      {
        weight: 1,
        arbitrary: fc.record({ $or: fc.tuple(fieldSelectorArbitrary, fieldSelectorArbitrary) }),
      },
    ),
    sort: fc
      .uniqueArray(
        fc.tuple(fc.constantFrom('id', 'label', 'rank', 'note'), fc.constantFrom('asc', 'desc')),
        {
          minLength: 1,
          maxLength: 2,
          selector: ([field]) => field,
        },
      )
      .map((entries) => entries.map((entry) => Object.fromEntries([entry]))),
    skip: fc.nat(2),
    limit: fc.option(fc.integer({ min: 1, max: 5 }), { nil: undefined }),
  })
  .map((query) =>
    prepareQuery(schema, normalizeMangoQuery(schema, JSON.parse(JSON.stringify(query)))),
  );

/** Applies `writes` to a new instance of `storage`, and resolves to the result of `read`. */
async function readAfterWrites(storage, writes, read) {
  const instance = await storage.createStorageInstance({
    databaseName: randomToken(),
    collectionName: 'items',
    schema,
    options: {},
  });
  const events = [];
  const errors = [];
  instance.changeStream().subscribe((bulk) => events.push(bulk.events, bulk.checkpoint));
  for (const [index, rows] of writes.entries()) {
    const storedDocuments = await instance.findDocumentsById(IDS, true);
    const writeRows = rows.map(({ fields, hasPrevious }) => ({
      document: {
        ...fields,
        _rev: `${index + 1}-test`,
        _meta: { lwt: 1_000.25 + index },
        _attachments: {},
      },
      previous: hasPrevious ? storedDocuments.find(({ id }) => id === fields.id) : undefined,
    }));
    errors.push((await instance.bulkWrite(writeRows, 'test')).error);
  }
  const result = await read(instance, { events, errors });
  await instance.remove();
  return result;
}

/** Asserts that `read` gives the same result on both storages after any sequence of writes. */
async function assertMatchesMemoryStorage(inputArbitrary, read) {
  const connection = await new NodeSqlite(':memory:').openConnection();
  const property = fc.asyncProperty(writesArbitrary, inputArbitrary, async (writes, input) => {
    const readStorage = (storage) =>
      readAfterWrites(storage, writes, (instance, outcome) => read(instance, input, outcome));
    expect(await readStorage(createSqliteStorage(connection))).toEqual(
      await readStorage(getRxStorageMemory()),
    );
  });
  await fc.assert(property, { seed: 17, numRuns: 400 });
  await connection.closeAsync();
}

async function findSortedDocuments(instance, withDeleted) {
  const documents = await instance.findDocumentsById(IDS, withDeleted);
  return documents.sort((first, second) => first.id.localeCompare(second.id));
}

test('reports the same conflicts and change events as the memory storage', () =>
  assertMatchesMemoryStorage(fc.constant(null), (_instance, _input, outcome) => outcome));

test('finds the same documents by id as the memory storage', () =>
  assertMatchesMemoryStorage(fc.boolean(), findSortedDocuments));

test('answers a query as the memory storage does', () =>
  assertMatchesMemoryStorage(queryArbitrary, (instance, query) => instance.query(query)));

test('counts as the memory storage does', () =>
  assertMatchesMemoryStorage(
    queryArbitrary,
    async (instance, query) => (await instance.count(query)).count,
  ));

test('pages through changed documents as the memory storage does', () =>
  assertMatchesMemoryStorage(fc.integer({ min: 1, max: 5 }), async (instance, limit) => {
    const firstPage = await getChangedDocumentsSince(instance, limit);
    return [firstPage, await getChangedDocumentsSince(instance, limit, firstPage.checkpoint)];
  }));

test('cleans up the same tombstones as the memory storage', () =>
  assertMatchesMemoryStorage(fc.constant(0), async (instance, minimumDeletedTimeMs) => {
    await instance.cleanup(minimumDeletedTimeMs);
    return findSortedDocuments(instance, true);
  }));
