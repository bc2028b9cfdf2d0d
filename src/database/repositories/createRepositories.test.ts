import { offsetPosition } from '../../../dev/fakes/buildRoadPath';
import { buildNamedLocation } from '../../../test/helpers/buildNamedLocation';
import { buildVehicle } from '../../../test/helpers/buildVehicle';
import { openTestDatabase } from '../../../test/helpers/openTestDatabase';
import { DEFAULT_SETTINGS } from '../../domain/records/settings';

const SPOT = { lat: 33.15, lng: -96.82 };

test('lists named locations by name, ignoring case', async () => {
  const { namedLocations } = (await openTestDatabase()).database;

  await namedLocations.saveItems(
    ['Office', 'gym', 'Home'].map((name) => buildNamedLocation({ id: name, name })),
  );

  expect((await namedLocations.findAll()).map(({ name }) => name)).toEqual([
    'gym',
    'Home',
    'Office',
  ]);
});

test('emits a list before its write resolves', async () => {
  const { vehicles } = (await openTestDatabase()).database;
  const listener = jest.fn();
  vehicles.observeAll().subscribe(listener);

  await vehicles.saveItems([buildVehicle()]);
  expect(listener).toHaveBeenLastCalledWith([buildVehicle()]);

  await vehicles.deleteItems(['sedan']);
  expect(listener).toHaveBeenLastCalledWith([]);
});

test('emits the settings before their update resolves', async () => {
  const { settings } = (await openTestDatabase()).database;
  const listener = jest.fn();
  settings.observeSettings().subscribe(listener);

  await settings.updateSettings({ onboarded: true });

  expect(listener).toHaveBeenLastCalledWith({ ...DEFAULT_SETTINGS, onboarded: true });
});

test('merges concurrent updates of the settings', async () => {
  const { settings } = (await openTestDatabase()).database;

  await Promise.all([
    settings.updateSettings({ onboarded: true }),
    settings.updateSettings({ batterySaver: true }),
  ]);

  expect(await settings.getSettings()).toMatchObject({ onboarded: true, batterySaver: true });
});

test('deletes only the given routes', async () => {
  const { routes } = (await openTestDatabase()).database;
  const route = { id: 'b', points: [[33.15, -96.82]] };
  await routes.saveRoutes([{ ...route, id: 'a' }, route]);

  await routes.deleteRoutes(['a', 'missing']);

  expect(await routes.findByIds(['a', 'b'])).toEqual([route]);
});

test.each([
  [44, 'Sign shop'],
  [46, null],
])('finds a spot label from %d m away as %s', async (distanceMeters, expectedLabel) => {
  const { spotLabels } = (await openTestDatabase()).database;

  await spotLabels.saveLabel(SPOT, 'Sign shop');

  expect(await spotLabels.findLabel(offsetPosition(SPOT, 0, -distanceMeters))).toBe(expectedLabel);
});

test.each(['Print shop', null])('replaces the label of the same spot with %s', async (label) => {
  const { spotLabels } = (await openTestDatabase()).database;
  await spotLabels.saveLabel(SPOT, 'Sign shop');

  await spotLabels.saveLabel(offsetPosition(SPOT, 20, 0), label);

  expect(await spotLabels.findLabel(SPOT)).toBe(label);
});

test('returns the chunks of a leg in numeric order, each once', async () => {
  const { pointChunks } = (await openTestDatabase()).database;

  for (const chunkIndex of [10, 2, 10])
    await pointChunks.saveChunk({ legId: 'a', chunkIndex, points: [] });

  expect(await pointChunks.findChunks('a')).toMatchObject([{ chunkIndex: 2 }, { chunkIndex: 10 }]);
});

test('deletes the chunks of one leg', async () => {
  const { pointChunks } = (await openTestDatabase()).database;
  for (const legId of ['a', 'b']) await pointChunks.saveChunk({ legId, chunkIndex: 0, points: [] });

  await pointChunks.deleteChunks('a');

  expect(await pointChunks.findChunks('a')).toHaveLength(0);
  expect(await pointChunks.findChunks('b')).toHaveLength(1);
});
