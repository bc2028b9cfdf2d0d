import { SAMPLE_PLACES } from '../../../dev/fakes/samplePlaces';
import { buildTrip } from '../../../test/helpers/buildTrip';
import { suggestClassification } from './frequentRoutes';

const HOME = { position: SAMPLE_PLACES.home.position };
const GYM = { position: SAMPLE_PLACES.gym.position };
const OFFICE = { position: SAMPLE_PLACES.office.position };
const NEW_TRIP = buildTrip({ start: HOME, end: GYM });

function buildHistory(count, status, options = {}) {
  return Array.from({ length: count }, () =>
    buildTrip({ start: HOME, end: GYM, status, classifiedBy: 'user', ...options }),
  );
}

test.each(['business', 'personal'])('suggests %s after three such decisions', (status) => {
  expect(suggestClassification(NEW_TRIP, buildHistory(3, status))).toBe(status);
});

test('suggests nothing after two decisions', () => {
  expect(suggestClassification(NEW_TRIP, buildHistory(2, 'personal'))).toBeNull();
});

test('suggests nothing when the latest decision differs', () => {
  const history = [...buildHistory(1, 'business'), ...buildHistory(5, 'personal')];

  expect(suggestClassification(NEW_TRIP, history)).toBeNull();
});

test('follows the last three decisions over older ones', () => {
  const history = [...buildHistory(3, 'business'), ...buildHistory(5, 'personal')];

  expect(suggestClassification(NEW_TRIP, history)).toBe('business');
});

test.each([
  ['automatic classifications', { classifiedBy: 'workHours' }],
  ['trips from another start', { start: OFFICE }],
  ['trips to another end', { end: OFFICE }],
])('ignores %s', (_, options) => {
  expect(suggestClassification(NEW_TRIP, buildHistory(3, 'business', options))).toBeNull();
});
