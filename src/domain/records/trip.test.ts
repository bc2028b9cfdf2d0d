import { buildTrip } from '../../../test/helpers/buildTrip';
import { tripSchema } from './trip';

function isValidTrip(fields) {
  return tripSchema.safeParse(buildTrip(fields)).success;
}

test.each(['0.01', '1000'])('accepts a trip of %s miles', (miles) => {
  expect(isValidTrip({ miles })).toBe(true);
});

test.each(['0', '1000.01'])('rejects a trip of %s miles', (miles) => {
  expect(isValidTrip({ miles })).toBe(false);
});

test('rejects a manual trip that ends when it starts', () => {
  expect(isValidTrip({ source: 'manual', durationMinutes: 0 })).toBe(false);
});

test('accepts an imported trip that ends when it starts', () => {
  expect(isValidTrip({ source: 'import', durationMinutes: 0 })).toBe(true);
});

test('rejects a blank client name', () => {
  expect(isValidTrip({ clientName: '  ' })).toBe(false);
});
