import { offsetPosition } from '../../../dev/fakes/buildRoadPath';
import { SAMPLE_PLACES } from '../../../dev/fakes/samplePlaces';
import { buildNamedLocation } from '../../../test/helpers/buildNamedLocation';
import { buildTour } from '../../../test/helpers/buildTour';
import { buildTrip } from '../../../test/helpers/buildTrip';
import { createTestCore } from '../../../test/helpers/createTestCore';
import { createStop } from '../../domain/records/stop';
import { suggestPurposeId } from '../../domain/suggestions/propertyMemory';
import { loadPropertyMemory } from './loadPropertyMemory';

const { position } = SAMPLE_PLACES.alderCourt;
const SHOWING = {
  date: '2026-03-03',
  status: 'business',
  purposeId: 'showing',
  clientName: 'Sample Buyer',
};

function buildVisit(options) {
  return buildTrip({
    ...SHOWING,
    propertyAddress: '418 Alder Court',
    end: { position },
    ...options,
  });
}

async function loadMemoryAt(endPosition, storedTrips, namedLocations = []) {
  const { core } = await createTestCore();
  await core.database.trips.insertTrips(storedTrips);
  await core.database.namedLocations.saveItems(namedLocations);
  return loadPropertyMemory(
    core,
    createStop({ position: endPosition }),
    '2026-03-10T16:00:00.000Z',
  );
}

test('returns the latest visit to a spot 30 m away', async () => {
  const visits = [buildVisit({ date: '2026-02-01', clientName: 'Sample Investor' }), buildVisit()];

  expect(await loadMemoryAt(offsetPosition(position, 30, 0), visits)).toMatchObject({
    lastVisitDate: '2026-03-03',
    clientName: 'Sample Buyer',
    propertyAddress: '418 Alder Court',
  });
});

test('does not confuse two houses 100 m apart', async () => {
  expect(await loadMemoryAt(offsetPosition(position, 100, 0), [buildVisit()])).toBeNull();
});

test('does not mix the clients of two units at one spot', async () => {
  const visits = [
    buildVisit({ date: '2026-02-01', propertyAddress: 'Unit 1' }),
    buildVisit({ propertyAddress: 'Unit 2', clientName: null }),
  ];

  expect(await loadMemoryAt(position, visits)).toMatchObject({
    propertyAddress: 'Unit 2',
    clientName: null,
    shownClientKeys: [],
  });
});

test.each([
  ['a personal visit', { status: 'personal' }],
  ['a later visit', { date: '2026-03-11' }],
  ['a visit without details', { clientName: null, propertyAddress: null }],
])('ignores %s', async (_, options) => {
  expect(await loadMemoryAt(position, [buildVisit(options)])).toBeNull();
});

test.each([
  ['showing', 'sample buyer', 'second-showing'],
  ['showing', 'Sample Investor', null],
  ['inspection', 'Sample Buyer', null],
])('after a %s, the purpose for %s is %s', async (purposeId, clientName, expectedPurposeId) => {
  const memory = await loadMemoryAt(position, [buildVisit({ purposeId })]);

  expect(suggestPurposeId(memory, clientName)).toBe(expectedPurposeId);
});

test.each(['home', 'office'])('returns nothing at the location marked %s', async (role) => {
  const location = buildNamedLocation({ position, role });

  expect(await loadMemoryAt(position, [buildVisit()], [location])).toBeNull();
});

test('returns nothing at the unnamed spot where a tour started and ended', async () => {
  const tour = buildTour(7, () => SHOWING);

  expect(await loadMemoryAt(SAMPLE_PLACES.office.position, tour)).toBeNull();
});

test('returns no client at an unmarked named location that was never a property', async () => {
  const location = buildNamedLocation({ name: 'Office', position });

  expect(
    await loadMemoryAt(position, [buildVisit({ propertyAddress: null })], [location]),
  ).toBeNull();
});
