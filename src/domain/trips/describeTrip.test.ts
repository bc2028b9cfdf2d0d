import { buildNamedLocation } from '../../../test/helpers/buildNamedLocation';
import { buildTrip } from '../../../test/helpers/buildTrip';
import { describeClassificationRule, describeMiles } from './describeTrip';

test.each([
  [[buildNamedLocation({ defaultStatus: 'personal' })], 'Home'],
  [[], 'a named location'],
])(
  'names the location whose default classified the trip, if it exists',
  (locations, expectedName) => {
    const trip = buildTrip({
      status: 'personal',
      classifiedBy: 'namedLocation',
      end: { locationId: 'home' },
    });

    expect(describeClassificationRule(trip, locations)).toBe(
      `Marked personal by your default for ${expectedName}.`,
    );
  },
);

test('discloses estimated miles', () => {
  const legs = [{ ...buildTrip().legs[0], estimatedMiles: '0.4' }];

  expect(describeMiles(buildTrip({ legs }))).toEqual([
    '0.40 mi of the recorded distance is estimated, where GPS had gaps.',
  ]);
});
