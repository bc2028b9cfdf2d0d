import { SAMPLE_PLACES } from '../../../dev/fakes/samplePlaces';
import { buildTour, TOUR_PLACES } from '../../../test/helpers/buildTour';
import { findBusinessTour, groupUnclassifiedTrips, listGapDates } from './tours';

const LUNCH = { status: 'personal', classifiedBy: 'user' };

function getGroupSizes(trips) {
  return groupUnclassifiedTrips(trips).map((group) => group.length);
}

function buildTourWithThirdTrip(options) {
  return buildTour(3, (index) => (index === 2 ? options : {}));
}

describe('groupUnclassifiedTrips', () => {
  test('groups three consecutive trips in time order', () => {
    const trips = buildTour(3);

    expect(groupUnclassifiedTrips(trips)).toEqual([trips]);
  });

  test('leaves two consecutive trips separate', () => {
    expect(getGroupSizes(buildTour(2))).toEqual([1, 1]);
  });

  test.each([0, 1, 2])(
    'keeps the others together after the user classifies trip %i',
    (lunchIndex) => {
      const trips = buildTour(3, (index) => index === lunchIndex && LUNCH);

      expect(groupUnclassifiedTrips(trips)).toEqual([trips.toSpliced(lunchIndex, 1)]);
    },
  );

  test('does not count an auto-classified trip', () => {
    const trips = buildTourWithThirdTrip({ status: 'personal', classifiedBy: 'namedLocation' });

    expect(getGroupSizes(trips)).toEqual([1, 1]);
  });

  test('continues after a stop of 90 minutes', () => {
    expect(getGroupSizes(buildTourWithThirdTrip({ startTime: '10:50' }))).toEqual([3]);
  });

  test.each([
    ['after a stop of 91 minutes', { startTime: '10:51' }],
    ['that overlaps the previous one', { startTime: '09:10' }],
    ['that starts elsewhere', { start: { position: SAMPLE_PLACES.gym.position } }],
    ['without times', { source: 'import', hasTimes: false }],
  ])('excludes a trip %s', (_, options) => {
    expect(getGroupSizes(buildTourWithThirdTrip(options))).toEqual([1, 1, 1]);
  });

  test('ends at midnight', () => {
    const options = [
      { startTime: '22:30' },
      { startTime: '23:30' },
      { date: '2026-03-11', startTime: '00:10' },
    ];

    expect(getGroupSizes(buildTour(3, (index) => options[index]))).toEqual([1, 1, 1]);
  });

  test('ends at a stop at a named location', () => {
    const end = { position: TOUR_PLACES[3].position, locationId: 'office' };

    expect(getGroupSizes(buildTour(7, (index) => (index === 2 ? { end } : {})))).toEqual([3, 4]);
  });

  test('joins typed stops by label in any letter case', () => {
    const trips = buildTour(3, (index) => ({
      start: { label: `house ${index}` },
      end: { label: `House ${index + 1}` },
    }));

    expect(getGroupSizes(trips)).toEqual([3]);
  });
});

describe('listGapDates', () => {
  test('lists the date of a tour that lacks a trip', () => {
    expect(listGapDates(buildTour(5).toSpliced(2, 1))).toEqual(['2026-03-10']);
  });

  test('omits the date of a whole tour', () => {
    expect(listGapDates(buildTour(5))).toEqual([]);
  });
});

describe('findBusinessTour', () => {
  test('returns the auto-classified run that contains the trip', () => {
    const trips = buildTour(4, () => ({ status: 'business', classifiedBy: 'workHours' }));

    expect(findBusinessTour(trips, trips[1].id)).toEqual(trips);
  });

  test('omits a personal trip and continues after it', () => {
    const trips = buildTour(5, (index) => ({ status: index === 3 ? 'personal' : 'business' }));

    expect(findBusinessTour(trips, trips[0].id)).toEqual(trips.toSpliced(3, 1));
  });

  test('returns null for a run of personal trips', () => {
    const trips = buildTour(3, () => ({ status: 'personal' }));

    expect(findBusinessTour(trips, trips[0].id)).toBeNull();
  });
});
