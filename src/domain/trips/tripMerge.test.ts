import { buildTour } from '../../../test/helpers/buildTour';
import { tripSchema } from '../records/trip';
import { createMergedTrip, findMergeConflicts } from './tripMerge';

const UPDATED_AT = '2026-03-11T00:00:00.000Z';
const VEHICLES = [{ id: 'sedan' }, { id: 'truck' }];

function buildTrips(...options) {
  return buildTour(options.length, (index) => options[index]);
}

function mergeTrips(trips, choices = {}) {
  return tripSchema.parse(createMergedTrip(trips, VEHICLES, choices, UPDATED_AT));
}

describe('createMergedTrip', () => {
  test('joins the legs under the id of the first trip', () => {
    const trips = buildTrips({ miles: '7.15' }, { miles: '5.25' });

    expect(mergeTrips(trips)).toMatchObject({
      id: trips[0].id,
      legs: [...trips[0].legs, ...trips[1].legs],
      distanceMiles: '12.4',
      milesOverride: null,
      isUserEdited: true,
    });
  });

  test('adds an override to the recorded miles of the other trip', () => {
    const trips = buildTrips({ miles: '5' }, { miles: '5', milesOverride: '8' });

    expect(mergeTrips(trips).milesOverride).toBe('13');
  });

  test.each(['parkingAmount', 'tollsAmount', 'reimbursedAmount'])('adds up %s', (field) => {
    expect(mergeTrips(buildTrips({ [field]: '0.1' }, {}, { [field]: '0.2' }))[field]).toBe('0.3');
  });

  test('keeps each distinct note', () => {
    const trips = buildTrips({ notes: 'Lockbox' }, { notes: 'Signs' }, { notes: 'Signs' });

    expect(mergeTrips(trips).notes).toBe('Lockbox\nSigns');
  });

  test('keeps the details that only a later trip has', () => {
    const details = { status: 'business', clientName: 'Sample Buyer', purposeId: 'showing' };

    expect(mergeTrips(buildTrips({}, details))).toMatchObject(details);
  });

  test('applies the choice for a conflict', () => {
    const trips = buildTrips({ status: 'business' }, { status: 'personal', isCommute: true });

    expect(mergeTrips(trips, { classification: 'commute' })).toMatchObject({
      status: 'personal',
      isCommute: true,
    });
  });

  test('does not mark typed miles as recorded', () => {
    expect(mergeTrips(buildTrips({}, { source: 'manual' })).source).toBe('manual');
  });
});

describe('findMergeConflicts', () => {
  test.each([
    ['purposeId', ['showing', 'inspection']],
    ['clientName', ['Sample Buyer', 'Sample Seller']],
    ['propertyAddress', ['72 Birch Lane', '36 Dover Street']],
    ['vehicleId', ['sedan', 'truck']],
    ['reimbursedAt', ['2026-03-01', '2026-03-02']],
  ])('reports different values of %s', (field, values) => {
    const trips = buildTrips({ [field]: values[0] }, { [field]: values[1] });

    expect(findMergeConflicts(trips, VEHICLES)).toEqual([{ field, values }]);
  });

  test('treats a trip without a vehicle as one of the first vehicle', () => {
    expect(findMergeConflicts(buildTrips({}, { vehicleId: 'truck' }), VEHICLES)).toEqual([
      { field: 'vehicleId', values: ['sedan', 'truck'] },
    ]);
  });

  test('ignores letter case', () => {
    const trips = buildTrips({ clientName: 'Sample Buyer' }, { clientName: 'sample buyer' });

    expect(findMergeConflicts(trips, VEHICLES)).toEqual([]);
  });
});
