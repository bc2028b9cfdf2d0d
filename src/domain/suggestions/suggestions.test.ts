import { SAMPLE_PLACES } from '../../../dev/fakes/samplePlaces';
import { buildMultiLegTrip } from '../../../test/helpers/buildMultiLegTrip';
import { buildTrip } from '../../../test/helpers/buildTrip';
import { createStop } from '../records/stop';
import { collectNames, collectPlaces, filterSuggestions, findLastDrivenMiles } from './suggestions';

function suggestClients(clientNames, typedText) {
  const trips = clientNames.map((clientName) => buildTrip({ status: 'business', clientName }));
  return filterSuggestions(collectNames(trips, 'clientName'), typedText).map(({ text }) => text);
}

describe('client suggestions', () => {
  test('list the latest spelling of each client once', () => {
    expect(suggestClients(['Sample Buyer', null, 'Sample Seller', 'sample  buyer'], '')).toEqual([
      'Sample Buyer',
      'Sample Seller',
    ]);
  });

  test('match the start of any word in any letter case', () => {
    expect(suggestClients(['Sample Buyer', 'Sample Homebuyer'], 'BUY')).toEqual(['Sample Buyer']);
  });

  test('omit the name that is already typed', () => {
    expect(suggestClients(['Sample Buyer'], 'Sample Buyer')).toEqual([]);
  });

  test('omit the hidden client of a personal trip', () => {
    const trip = buildTrip({ status: 'personal', clientName: 'Sample Buyer' });

    expect(collectNames([trip], 'clientName')).toEqual([]);
  });
});

test('a named location replaces a stop of the same name among the places', () => {
  const location = { id: 'office', name: 'Office', position: SAMPLE_PLACES.office.position };

  expect(collectPlaces([location], [buildTrip()])).toMatchObject([
    { text: 'Office', stop: { locationId: 'office' } },
    { text: '418 Alder Court' },
  ]);
});

describe('findLastDrivenMiles', () => {
  const office = createStop({ label: 'office' });
  const house = createStop({ label: '418 Alder Court' });
  const signShop = createStop({ position: SAMPLE_PLACES.signShop.position });

  test('returns the miles of the newest matching trip', () => {
    const trips = [buildTrip({ miles: '12.4' }), buildTrip({ miles: '11' })];

    expect(findLastDrivenMiles(trips, office, house)).toBe('12.4');
  });

  test('falls back to the other direction', () => {
    expect(findLastDrivenMiles([buildTrip({ miles: '12.4' })], house, office)).toBe('12.4');
  });

  test('prefers the override', () => {
    expect(findLastDrivenMiles([buildTrip({ milesOverride: '13' })], office, house)).toBe('13');
  });

  test('finds one leg of a longer trip by position', () => {
    expect(findLastDrivenMiles([buildMultiLegTrip()], signShop, house)).toBe('5.3');
  });

  test('ignores the legs of an import, which has only a total', () => {
    const trip = buildMultiLegTrip({ source: 'import', legMiles: ['0', '12.4'] });

    expect(findLastDrivenMiles([trip], signShop, house)).toBeNull();
  });

  test('ignores a trip that made a detour between the places', () => {
    expect(findLastDrivenMiles([buildMultiLegTrip()], office, house)).toBeNull();
  });
});
