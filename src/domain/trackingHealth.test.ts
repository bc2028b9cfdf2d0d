import { FakePermissions } from '../../dev/fakes/FakePermissions';
import {
  canDismissBanner,
  canPromptForAlways,
  findBannerProblem,
  findTrackingProblems,
  getAutoTrackingStatus,
  MANUAL_TRACKING_SETTINGS,
} from './trackingHealth';

const WHILE_USING = { backgroundLocation: 'undetermined' };
const NOT_REQUESTED = { foregroundLocation: 'undetermined', backgroundLocation: 'undetermined' };
const DENIED = { foregroundLocation: 'denied', backgroundLocation: 'denied' };
const APPROXIMATE = { isLocationPrecise: false };
const SERVICES_OFF = { isLocationServiceEnabled: false };

/** Returns the conditions of working auto-tracking, with `permissions` and `fields` replaced. */
function buildConditions(permissions = {}, fields = {}) {
  return {
    permissions: { ...new FakePermissions().snapshot, ...permissions },
    autoTracking: true,
    isLocationBannerDismissed: false,
    isRecording: false,
    failure: null,
    signalAgeMs: null,
    ...fields,
  };
}

describe('findTrackingProblems', () => {
  test.each([
    [{}, {}, []],
    [SERVICES_OFF, {}, ['locationServicesOff']],
    [WHILE_USING, {}, ['locationNotAlways']],
    [APPROXIMATE, {}, ['locationApproximate']],
    [{ isBatteryOptimized: true }, {}, ['batteryOptimized']],
    [{ motion: 'undetermined' }, {}, ['motionOff']],
    [{ notifications: 'denied' }, {}, ['notificationsOff']],
    [{}, { failure: 'storage' }, ['storageFailure']],
    [{}, { failure: 'notification' }, ['notificationFailure']],
    [{ notifications: 'denied' }, { failure: 'notification' }, ['notificationsOff']],
    [{}, { autoTracking: false }, ['autoTrackingOff']],
    [{}, { signalAgeDays: 2 }, []],
    [{}, { signalAgeDays: 3 }, ['noSignal']],
  ])('%j with %j gives %j', (permissions, fields, expectedProblems) => {
    expect(findTrackingProblems(buildConditions(permissions, fields))).toEqual(expectedProblems);
  });

  test.each([{ autoTracking: false }, { signalAgeDays: 9 }])(
    'does not count %j, which follows from denied access',
    (fields) => {
      const conditions = buildConditions({ ...DENIED, ...APPROXIMATE }, fields);

      expect(findTrackingProblems(conditions)).toEqual(['locationNotAlways']);
    },
  );
});

describe('findBannerProblem', () => {
  test.each([
    [{ ...SERVICES_OFF, ...WHILE_USING, ...APPROXIMATE }, 'locationServicesOff'],
    [{ ...WHILE_USING, ...APPROXIMATE }, 'locationNotAlways'],
    [APPROXIMATE, 'locationApproximate'],
    [{}, 'registrationFailure'],
  ])('of %j and a failure, the most urgent is %s', (permissions, expectedProblem) => {
    const conditions = buildConditions(permissions, { failure: 'registration' });

    expect(findBannerProblem(conditions)).toBe(expectedProblem);
  });

  test('ignores optional permissions', () => {
    expect(findBannerProblem(buildConditions({ motion: 'denied' }))).toBeNull();
  });

  test('ignores location for a user who declined auto-tracking', () => {
    expect(findBannerProblem(buildConditions(DENIED, MANUAL_TRACKING_SETTINGS))).toBeNull();
  });

  test('reports a revocation despite an earlier dismissal', () => {
    const conditions = buildConditions(DENIED, { isLocationBannerDismissed: true });

    expect(findBannerProblem(conditions)).toBe('locationNotAlways');
  });

  test('does not ask for Always during a drive started by hand', () => {
    const conditions = buildConditions(WHILE_USING, { autoTracking: false, isRecording: true });

    expect(findBannerProblem(conditions)).toBeNull();
  });
});

test.each([
  [{}, {}, 'on'],
  [{}, { autoTracking: false }, 'off'],
  [WHILE_USING, {}, 'off'],
  [SERVICES_OFF, {}, 'paused'],
  [{}, { failure: 'notification' }, 'on'],
])('the status for %j with %j is %s', (permissions, fields, expectedStatus) => {
  expect(getAutoTrackingStatus(buildConditions(permissions, fields))).toBe(expectedStatus);
});

test.each([
  [DENIED, {}, true],
  [APPROXIMATE, {}, false],
  [{}, { autoTracking: false, failure: 'storage' }, false],
])('the banner for %j with %j can be dismissed: %s', (permissions, fields, expected) => {
  expect(canDismissBanner(buildConditions(permissions, fields))).toBe(expected);
});

test.each([
  ['a fresh install', NOT_REQUESTED, false, true],
  ['a backup restored on a new phone', NOT_REQUESTED, true, true],
  ['foreground access', WHILE_USING, false, true],
  ['a downgrade', WHILE_USING, true, false],
  ['a denial', DENIED, false, false],
])(
  'decides whether to prompt for Always after %s',
  (_name, permissions, autoTracking, expected) => {
    expect(canPromptForAlways(buildConditions(permissions, { autoTracking }))).toBe(expected);
  },
);
