import * as fc from 'fast-check';
import { MINUTE_MS } from '../../src/domain/dates/localDate';
import { updateSettings } from '../../src/operations/settings/updateSettings';
import { classifyTrips } from '../../src/operations/trips/classifyTrips';
import { deleteTrips } from '../../src/operations/trips/deleteTrips';
import { closeTestCore } from '../helpers/createTestCore';
import { readTrips } from '../helpers/storedData';
import { buildRoadTrack, driveTo, replaceCoords } from '../helpers/trackSteps';
import { createTrackingCore, openAppAfterMinutes, restartCore } from './trackerHelpers';

// Shrinking a counterexample would open hundreds of databases.
const RUN_OPTIONS = { seed: 20260310, numRuns: 30, endOnFailure: true };
const MAX_BATCH_DURATION_MS = 5 * MINUTE_MS;

const movementArbitrary = fc.record({
  meters: fc.integer({ min: -2_000, max: 2_000 }),
  speedMps: fc.integer({ min: 5, max: 30 }),
  pauseType: fc.constantFrom('stop', 'walk', 'silence'),
  pauseMinutes: fc.constantFrom(0, 2, 4, 6, 9, 11, 20),
});

function createScenarioArbitrary(actionNames) {
  const deliveryArbitrary = fc.record({
    fixCount: fc.integer({ min: 5, max: 60 }),
    fault: fc.constantFrom(
      'none',
      'none',
      'none',
      'reversed',
      'duplicated',
      'noSpeed',
      'lost',
      'outlier',
    ),
    actionName: fc.constantFrom(...actionNames),
  });
  return fc.record({
    movements: fc.array(movementArbitrary, { minLength: 2, maxLength: 6 }),
    deliveries: fc.array(deliveryArbitrary, { minLength: 10, maxLength: 30 }),
  });
}

const FAULTS = {
  none: (fixes) => fixes,
  reversed: (fixes) => fixes.toReversed(),
  duplicated: (fixes) => [...fixes, ...fixes],
  noSpeed: (fixes) => replaceCoords(fixes, { speed: null }),
  lost: () => [],
  outlier: ([first, ...rest]) => [...replaceCoords([first], { longitude: -96.72 }), ...rest],
};

/** `run.decisions` maps the id of each trip that the user changed to its trips: one or none. */
const ACTIONS = {
  none: async () => {},
  enterForeground: (run) => run.core.services.lifecycle.enterForeground(),
  exitGeofence: (run) => run.core.tracker.handleGeofenceExit(),
  reportAutomotiveActivity: (run) => run.core.services.motion.reportAutomotiveActivity(),
  startRecording: (run) => run.core.tracker.startRecording(),
  stopRecording: (run) => run.core.tracker.stopRecording(),
  async restartRuntime(run) {
    run.core = await restartCore(run.core);
  },
  async toggleAutoTracking(run) {
    await updateSettings(run.core, { autoTracking: false });
    await updateSettings(run.core, { autoTracking: true });
  },
  async classifyLastTrip({ core, decisions }) {
    const trip = (await readTrips(core)).at(-1);
    if (trip) decisions.set(trip.id, (await classifyTrips(core, [trip.id], 'personal')).nextTrips);
  },
  async deleteLastTrip({ core, decisions }) {
    const trip = (await readTrips(core)).at(-1);
    if (!trip) return;
    await deleteTrips(core, [trip.id]);
    decisions.set(trip.id, []);
  },
};

function takeBatch(fixes, maxFixCount) {
  const deadline = fixes[0].timestamp + MAX_BATCH_DURATION_MS;
  const dueFixCount = fixes.filter((fix) => fix.timestamp <= deadline).length;
  return fixes.splice(0, Math.min(maxFixCount, dueFixCount));
}

async function runScenario({ movements, deliveries }) {
  const { core, services } = await createTrackingCore({ autoClassify: true });
  const run = { core, decisions: new Map() };
  const fixes = buildRoadTrack(
    movements.flatMap(({ meters, speedMps, pauseType, pauseMinutes }) => [
      driveTo(meters, speedMps),
      { type: pauseType, durationMs: pauseMinutes * MINUTE_MS },
    ]),
  );
  try {
    for (let index = 0; fixes.length > 0; index += 1) {
      const { fixCount, fault, actionName } = deliveries[index % deliveries.length];
      const batch = takeBatch(fixes, fixCount);
      services.clock.setTimestamp(batch.at(-1).timestamp);
      await ACTIONS[actionName](run);
      await run.core.tracker.handleFixes(FAULTS[fault](batch));
    }
    const trips = await openAppAfterMinutes(run.core);
    const hiddenTripCount = await run.core.database.trips.countTrips({ statuses: ['recording'] });
    return { trips, hiddenTripCount, decisions: run.decisions };
  } finally {
    await closeTestCore(run.core);
  }
}

function assertProperty(actionNames, checkScenario) {
  return fc.assert(
    fc.asyncProperty(createScenarioArbitrary(actionNames), checkScenario),
    RUN_OPTIONS,
  );
}

test('no sequence of events leaves a duplicate, overlapping or hidden trip', () =>
  assertProperty([...Object.keys(ACTIONS), 'none', 'none', 'none'], async (scenario) => {
    const { trips, hiddenTripCount } = await runScenario(scenario);

    const legs = trips.flatMap((trip) => trip.legs);
    const instants = legs.flatMap((leg) => [leg.startedAt, leg.endedAt]);
    expect(instants).toEqual(instants.toSorted());
    expect(new Set(legs.map((leg) => leg.id)).size).toBe(legs.length);
    expect(hiddenTripCount).toBe(0);
  }));

test('no sequence of events overwrites a decision of the user', () =>
  assertProperty(
    [...Object.keys(ACTIONS), 'classifyLastTrip', 'classifyLastTrip', 'deleteLastTrip'],
    async (scenario) => {
      const { trips, decisions } = await runScenario(scenario);

      for (const [tripId, expectedTrips] of decisions) {
        expect(trips.filter((trip) => trip.id === tripId)).toEqual(expectedTrips);
      }
    },
  ));

test('launches and returns to the foreground do not change the legs', () =>
  assertProperty(['none', 'enterForeground', 'restartRuntime'], async (scenario) => {
    const deliveries = scenario.deliveries.map((delivery) => ({ ...delivery, actionName: 'none' }));
    const expected = await runScenario({ ...scenario, deliveries });

    const { trips } = await runScenario(scenario);

    expect(trips.map((trip) => trip.legs)).toEqual(expected.trips.map((trip) => trip.legs));
  }));
