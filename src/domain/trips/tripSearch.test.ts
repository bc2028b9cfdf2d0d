import { buildTrip } from '../../../test/helpers/buildTrip';
import { createSearchPredicate } from './tripSearch';

const TRIP = buildTrip({
  status: 'business',
  clientName: 'Sample Buyer',
  propertyAddress: '12 Piñon Way',
  notes: "Seller's lockbox",
  start: { label: 'Cafe Uno' },
  end: { nearestTown: 'Frisco, TX' },
});

test.each(['', 'BUYER', 'pinon', 'café', 'frisco', 'seller’s', 'way  sample'])(
  'matches %j',
  (searchText) => {
    expect(createSearchPredicate(searchText)(TRIP)).toBe(true);
  },
);

test.each(['buyer plano', '.*', '%'])('does not match %j', (searchText) => {
  expect(createSearchPredicate(searchText)(TRIP)).toBe(false);
});

test('does not match the hidden client of a personal trip', () => {
  expect(createSearchPredicate('buyer')({ ...TRIP, status: 'personal' })).toBe(false);
});
