import { offsetPosition } from '../../../dev/fakes/buildRoadPath';
import { SAMPLE_PLACES } from '../../../dev/fakes/samplePlaces';
import { buildNamedLocation } from '../../../test/helpers/buildNamedLocation';
import { buildTrip } from '../../../test/helpers/buildTrip';
import { DEFAULT_SETTINGS } from '../records/settings';
import { autoClassifyTrip } from './autoClassify';

const START = { position: SAMPLE_PLACES.home.position };
const END = { position: SAMPLE_PLACES.office.position };
/** Tuesday at 10:00, inside the default work hours. */
const TRIP = buildTrip({ start: START, end: END });

function buildLocations(startFields, endFields) {
  return [
    buildNamedLocation({ ...START, ...startFields }),
    buildNamedLocation({ ...END, ...endFields }),
  ];
}

function classifyTrip({ trip = TRIP, namedLocations = [], settings = {} }) {
  return autoClassifyTrip(trip, {
    namedLocations,
    settings: { ...DEFAULT_SETTINGS, autoClassify: true, ...settings },
  });
}

test('applies no rule while autoClassify is off', () => {
  expect(classifyTrip({ settings: { autoClassify: false } }).status).toBe('unclassified');
});

describe('commute', () => {
  const namedLocations = buildLocations(
    { role: 'home' },
    { role: 'office', defaultStatus: 'business' },
  );

  test.each([
    ['to the office', TRIP],
    ['home', buildTrip({ start: END, end: START })],
  ])('a direct trip %s wins over a location default', (_, trip) => {
    expect(classifyTrip({ trip, namedLocations })).toMatchObject({
      status: 'personal',
      classifiedBy: 'commute',
      isCommute: true,
    });
  });

  test('does not apply if home is the principal place of business', () => {
    const settings = { isHomePrincipalPlaceOfBusiness: true };

    expect(classifyTrip({ namedLocations, settings })).toMatchObject({
      status: 'business',
      isCommute: false,
    });
  });

  test('does not apply to a trip with a stop', () => {
    const trip = {
      ...TRIP,
      legs: [buildTrip({ start: START }).legs[0], buildTrip({ end: END }).legs[0]],
    };

    expect(classifyTrip({ trip, namedLocations }).classifiedBy).toBe('namedLocation');
  });
});

describe('named location', () => {
  test.each([
    ['personal', null, 'personal', 'namedLocation'],
    [null, 'personal', 'personal', 'namedLocation'],
    ['business', 'business', 'business', 'namedLocation'],
    ['personal', 'business', 'unclassified', null],
    [null, null, 'business', 'workHours'],
  ])('defaults %s and %s give %s by %s', (startStatus, endStatus, status, classifiedBy) => {
    const namedLocations = buildLocations(
      { defaultStatus: startStatus },
      { defaultStatus: endStatus },
    );

    expect(classifyTrip({ namedLocations })).toMatchObject({ status, classifiedBy });
  });

  test.each([
    ['supply-run', 'office-meeting', 'office-meeting'],
    ['supply-run', null, 'supply-run'],
  ])('purposes %s and %s give %s', (startPurposeId, endPurposeId, expectedPurposeId) => {
    const namedLocations = buildLocations(
      { defaultStatus: 'business', defaultPurposeId: startPurposeId },
      { defaultStatus: 'business', defaultPurposeId: endPurposeId },
    );

    expect(classifyTrip({ namedLocations }).purposeId).toBe(expectedPurposeId);
  });

  test('a personal default sets no purpose', () => {
    const namedLocations = buildLocations(
      {},
      { defaultStatus: 'personal', defaultPurposeId: 'supply-run' },
    );

    expect(classifyTrip({ namedLocations }).purposeId).toBeNull();
  });

  test.each([
    [149, 'namedLocation'],
    [151, 'workHours'],
  ])('a center %d m away with a radius of 150 m gives %s', (meters, expectedRule) => {
    const namedLocations = [
      buildNamedLocation({
        position: offsetPosition(END.position, meters),
        defaultStatus: 'personal',
      }),
    ];

    expect(classifyTrip({ namedLocations }).classifiedBy).toBe(expectedRule);
  });

  test('the nearest center counts among overlapping circles', () => {
    const namedLocations = [
      buildNamedLocation({
        position: offsetPosition(END.position, 100),
        defaultStatus: 'business',
      }),
      buildNamedLocation({ position: offsetPosition(END.position, 50), defaultStatus: 'personal' }),
    ];

    expect(classifyTrip({ namedLocations }).status).toBe('personal');
  });
});

describe('work hours', () => {
  test.each([
    ['2026-03-09', '08:59', 'unclassified'],
    ['2026-03-09', '09:00', 'business'],
    ['2026-03-09', '16:59', 'business'],
    ['2026-03-09', '17:00', 'unclassified'],
    ['2026-03-08', '10:00', 'unclassified'],
  ])('with weekdays 9 to 5, a start on %s at %s is %s', (date, startTime, expectedStatus) => {
    expect(classifyTrip({ trip: buildTrip({ date, startTime }) }).status).toBe(expectedStatus);
  });

  test.each([
    ['2026-03-14', '01:00', 'unclassified'],
    ['2026-03-14', '22:00', 'business'],
    ['2026-03-15', '01:59', 'business'],
    ['2026-03-15', '02:00', 'unclassified'],
  ])(
    'with Saturday 22:00 to 02:00, a start on %s at %s is %s',
    (date, startTime, expectedStatus) => {
      const workHours = DEFAULT_SETTINGS.workHours.with(6, {
        weekday: 6,
        enabled: true,
        start: '22:00',
        end: '02:00',
      });

      const { status } = classifyTrip({
        trip: buildTrip({ date, startTime }),
        settings: { workHours },
      });

      expect(status).toBe(expectedStatus);
    },
  );
});
