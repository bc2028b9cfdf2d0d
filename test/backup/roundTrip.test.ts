import * as fc from 'fast-check';
import { storeSampleData } from '../../dev/sample/storeSampleData';
import { deleteAllData } from '../../src/backup/deleteAllData';
import { getYearRange, shiftLocalDate } from '../../src/domain/dates/localDate';
import { computeTripTotals } from '../../src/domain/money/tripTotals';
import { buildNamedLocation } from '../helpers/buildNamedLocation';
import { buildTrip } from '../helpers/buildTrip';
import { buildVehicle } from '../helpers/buildVehicle';
import { closeTestCore, createTestCore } from '../helpers/createTestCore';
import { readAllData } from '../helpers/storedData';
import { buildRoute, restoreFile, saveBackup } from './backupHelpers';

const text = fc
  .oneof(
    fc.string({ unit: 'binary' }),
    fc.string(),
    fc.constantFrom(`'); DROP TABLE x; --`, '\0\n\\"', '\ud800'),
  )
  .map((value) => `a${value}z`);
const decimal = fc.integer({ min: 1, max: 100_000 }).map((hundredths) => String(hundredths / 100));
const degrees = fc.double({ min: 0.001, max: 80, noNaN: true });
const position = fc.record({ lat: degrees, lng: degrees.map((value) => -value) });
const tripArbitrary = fc
  .record({
    date: fc.nat(900).map((dayCount) => shiftLocalDate('2024-01-01', dayCount)),
    source: fc.constantFrom('auto', 'manual', 'import'),
    status: fc.constantFrom('unclassified', 'business', 'personal'),
    miles: decimal,
    reimbursedAmount: fc.option(decimal),
    clientName: fc.option(text),
    notes: fc.option(text),
    end: fc.record({ label: fc.option(text), position: fc.option(position) }),
  })
  .map(buildTrip);
const dataArbitrary = fc.record({
  trips: fc.array(tripArbitrary),
  vehicles: fc
    .uniqueArray(text, { maxLength: 3 })
    .map((names) => names.map((name, sort) => buildVehicle({ id: `vehicle-${sort}`, name, sort }))),
  namedLocations: fc.array(fc.record({ address: text, position }).map(buildNamedLocation), {
    maxLength: 1,
  }),
  purposes: text.map((label) => [
    { id: 'custom', label, builtIn: false, isArchived: false, sort: 10 },
  ]),
  ratePeriods: fc.integer({ min: 10, max: 200 }).map((cents) => [
    {
      effectiveFrom: '2026-01-01',
      centsPerMile: String(cents),
      isConfirmed: true,
      isUserEdited: true,
    },
  ]),
  settings: fc.record({
    agentName: fc.option(text),
    minTripMiles: decimal,
    lastBackupAt: fc.constant('2026-03-10T21:00:00.000Z'),
  }),
});

async function computeYearlyTotals(core, years) {
  const yearlyTotals = [];
  for (const year of years) {
    const trips = await core.database.trips.findTrips({
      range: getYearRange(year),
      order: 'oldestFirst',
    });
    yearlyTotals.push(computeTripTotals(trips, core.settingsStore.ratePeriods));
  }
  return yearlyTotals;
}

test('a backup restores any data unchanged, onto an empty or an unchanged phone', async () => {
  const { core } = await createTestCore();

  const property = fc.asyncProperty(dataArbitrary, fc.boolean(), async (data, isPhoneEmpty) => {
    await deleteAllData(core);
    await storeSampleData(core, { ...data, routes: data.trips.map(buildRoute) });
    const expectedData = await readAllData(core);
    const path = await saveBackup(core);
    if (isPhoneEmpty) await deleteAllData(core);

    await restoreFile(core, path);

    expect(await readAllData(core)).toEqual(expectedData);
    expect(expectedData.trips).toEqual(expect.arrayContaining(data.trips));
  });
  await fc.assert(property, { seed: 11, numRuns: 30 });
});

test('a backup of 30,000 trips restores to identical report totals', async () => {
  const { core } = await createTestCore();
  const years = Array.from({ length: 10 }, (_, index) => 2016 + index);
  const trips = Array.from({ length: 30_000 }, (_, index) =>
    buildTrip({
      date: `${years[index % 10]}-0${1 + (index % 9)}-15`,
      miles: String((1 + (index % 4_999)) / 100),
      status: index % 7 === 0 ? 'personal' : 'business',
      reimbursedAmount: index % 11 === 0 ? '6' : null,
    }),
  );
  await storeSampleData(core, { trips });
  const expectedTotals = await computeYearlyTotals(core, years);
  const path = await saveBackup(core);
  await closeTestCore(core);
  const newPhone = await createTestCore();

  await restoreFile(newPhone.core, path);

  expect(await newPhone.core.database.trips.countTrips({})).toBe(30_000);
  expect(await computeYearlyTotals(newPhone.core, years)).toEqual(expectedTotals);
});
