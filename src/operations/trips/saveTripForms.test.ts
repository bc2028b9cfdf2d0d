import { buildMultiLegTrip } from '../../../test/helpers/buildMultiLegTrip';
import { buildTour, TOUR_PLACES } from '../../../test/helpers/buildTour';
import { buildTrip } from '../../../test/helpers/buildTrip';
import { createTestCore } from '../../../test/helpers/createTestCore';
import { readTrips } from '../../../test/helpers/storedData';
import { getTourValues, tourSchema } from '../../domain/forms/tourForm';
import { createTripEditSchema, getTripEditValues } from '../../domain/forms/tripEditForm';
import { createTour } from '../../domain/suggestions/tourStops';
import { saveTour, saveTripEdit } from './saveTripForms';
import { splitTrip } from './splitTrip';

describe('saveTour', () => {
  async function submitTour(trips, changes) {
    const { core } = await createTestCore();
    await core.database.trips.insertTrips(trips);
    const tour = createTour(trips, []);
    await saveTour(core, tour, tourSchema.parse({ ...getTourValues(tour), ...changes }));
    return { core, savedTrips: await readTrips(core) };
  }

  test('an address becomes the property of the arriving trip and names both sides of the stop', async () => {
    const { savedTrips } = await submitTour(buildTour(3), { addresses: ['72 Birch Lane', '', ''] });

    expect(savedTrips).toMatchObject([
      { propertyAddress: '72 Birch Lane', legs: [{ end: { label: '72 Birch Lane' } }] },
      {
        propertyAddress: null,
        legs: [{ start: { label: '72 Birch Lane' }, end: { label: null } }],
      },
      { propertyAddress: null },
    ]);
  });

  test('an address is remembered for its spot', async () => {
    const { core } = await submitTour(buildTour(3), { addresses: ['72 Birch Lane', '', ''] });

    expect(await core.database.spotLabels.findLabel(TOUR_PLACES[1].position)).toBe('72 Birch Lane');
  });

  test('empty inputs leave the details of each trip', async () => {
    const details = [
      { clientName: 'Sample Buyer', purposeId: 'showing', propertyAddress: '72 Birch Lane' },
      { clientName: 'Sample Seller', purposeId: 'inspection', propertyAddress: null },
      { clientName: null, purposeId: null, propertyAddress: null },
    ];

    const { savedTrips } = await submitTour(
      buildTour(3, (index) => details[index]),
      { addresses: ['', '', ''] },
    );

    expect(savedTrips).toMatchObject(details);
  });

  test('the label of each stop but the last becomes its property', async () => {
    const trips = buildTour(3, (index) => ({ end: { label: `House ${index}` } }));

    const { savedTrips } = await submitTour(trips, {});

    expect(savedTrips.map((trip) => trip.propertyAddress)).toEqual(['House 0', 'House 1', null]);
  });
});

describe('saveTripEdit', () => {
  async function saveClientName(trip, clientName, earlierDate = '2026-03-03') {
    const { core } = await createTestCore();
    const earlierTrip = buildTrip({
      date: earlierDate,
      status: 'business',
      clientName: 'Sample buyer',
    });
    await core.database.trips.insertTrips([earlierTrip, trip]);
    const values = { ...getTripEditValues(trip, null), clientName };
    await saveTripEdit(core, trip, null, createTripEditSchema(trip).parse(values));
    const [savedTrip] = await core.database.trips.findByIds([trip.id]);
    return savedTrip.clientName;
  }

  test('a client typed in another letter case gets the stored spelling', async () => {
    const trip = buildTrip({ status: 'business' });

    expect(await saveClientName(trip, 'SAMPLE  BUYER')).toBe('Sample buyer');
  });

  test('a correction of the letter case of the trip’s own client is kept', async () => {
    const trip = buildTrip({ status: 'business', clientName: 'Sample buyer' });

    expect(await saveClientName(trip, 'Sample Buyer')).toBe('Sample Buyer');
  });

  test('refuses values that were read before a split', async () => {
    const { core } = await createTestCore();
    const trip = buildMultiLegTrip({ source: 'manual' });
    await core.database.trips.insertTrips([trip]);
    await splitTrip(core, trip.id, 1);

    const output = createTripEditSchema(trip).parse({
      ...getTripEditValues(trip, null),
      miles: '20',
    });

    await expect(saveTripEdit(core, trip, null, output)).rejects.toThrow('stops have changed');
  });

  test('a client from over 12 months ago is not looked up', async () => {
    const trip = buildTrip({ status: 'business' });

    expect(await saveClientName(trip, 'Sample Buyer', '2025-03-09')).toBe('Sample Buyer');
  });
});
