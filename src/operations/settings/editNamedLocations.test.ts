import { SAMPLE_PLACES } from '../../../dev/fakes/samplePlaces';
import { buildNamedLocation } from '../../../test/helpers/buildNamedLocation';
import { buildTrip } from '../../../test/helpers/buildTrip';
import { createTestCore } from '../../../test/helpers/createTestCore';
import { getEndStop } from '../../domain/records/trip';
import { deleteNamedLocation, saveNamedLocation } from './editNamedLocations';

const HOME = buildNamedLocation();

/** Stores a trip that ends at `end`, and then `HOME`. */
async function saveHomeAfterTrip(end) {
  const { core } = await createTestCore();
  await core.database.trips.insertTrips([buildTrip({ id: 'trip', end })]);
  await saveNamedLocation(core, HOME);
  return core;
}

async function getEndLabel(core) {
  const [trip] = await core.database.trips.findByIds(['trip']);
  return getEndStop(trip).label;
}

test('names an unnamed stop inside a new location', async () => {
  expect(await getEndLabel(await saveHomeAfterTrip({ position: HOME.position }))).toBe('Home');
});

test('does not name a stop outside the location', async () => {
  expect(
    await getEndLabel(await saveHomeAfterTrip({ position: SAMPLE_PLACES.gym.position })),
  ).toBeNull();
});

test('keeps the label that the user gave a stop', async () => {
  const core = await saveHomeAfterTrip({ position: HOME.position, label: '11 Elm Way' });

  expect(await getEndLabel(core)).toBe('11 Elm Way');
});

test('renames the stops of a renamed location', async () => {
  const core = await saveHomeAfterTrip({ position: HOME.position });

  await saveNamedLocation(core, { ...HOME, name: 'Home office' });

  expect(await getEndLabel(core)).toBe('Home office');
});

test('keeps the stop labels of a deleted location', async () => {
  const core = await saveHomeAfterTrip({ position: HOME.position });

  await deleteNamedLocation(core, HOME.id);

  expect(await getEndLabel(core)).toBe('Home');
});
