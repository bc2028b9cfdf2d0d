import { buildShowingsTrack } from '../../dev/fakes/buildTrack';
import { MINUTE_MS } from '../../src/domain/dates/localDate';
import { closeTestCore } from '../helpers/createTestCore';
import { deliverFixes } from '../helpers/deliverFixes';
import { isWriteStatement, recordStatements } from '../helpers/sqlStatements';
import { buildRoadTrack, driveTo, stopForMinutes } from '../helpers/trackSteps';
import { simulatePhone } from './simulatePhone';
import { createTrackingCore, deliverSteps, openAppAfterMinutes } from './trackerHelpers';

const DAY_START = Date.parse('2026-03-11T08:00:00-06:00');
const STEPS_PER_MINUTE = 12;
/** The length of the roads in `buildShowingsTrack`. */
const DRIVEN_MILES = 44.89;

/** Two hours at home, six showings, and four more hours at home. */
function buildWorkday() {
  const morningFixes = buildRoadTrack([stopForMinutes(120)], DAY_START);
  const showingFixes = buildShowingsTrack(morningFixes.at(-1).timestamp);
  const eveningFixes = buildRoadTrack([stopForMinutes(240)], showingFixes.at(-1).timestamp);
  return [...morningFixes, ...showingFixes.slice(1), ...eveningFixes.slice(1)];
}

/** Resolves to the trips, and to what the phone did in each 5 s step of the day. */
async function simulateWorkday(batterySaver) {
  const { core, services } = await createTrackingCore({ batterySaver });
  const statements = recordStatements(services);
  const steps = [];
  let arrivesAt = -Infinity;
  await simulatePhone(core, buildWorkday(), ({ timestamp, coords }, mode) => {
    if (coords.speed > 4) arrivesAt = timestamp + MINUTE_MS / STEPS_PER_MINUTE;
    const writeCount = statements.splice(0).filter(({ sql }) => isWriteStatement(sql)).length;
    steps.push({ timestamp, mode, writeCount, parkedMinutes: (timestamp - arrivesAt) / MINUTE_MS });
  });
  const trips = await openAppAfterMinutes(core);
  await closeTestCore(core);
  return { steps, trips };
}

describe.each([false, true])('a workday with batterySaver %s', (batterySaver) => {
  let workday;
  beforeAll(async () => {
    workday = await simulateWorkday(batterySaver);
  });

  test('records seven trips within 2% of the driven miles', () => {
    const miles = workday.trips.reduce((sum, trip) => sum + Number(trip.distanceMiles), 0);

    expect(workday.trips).toHaveLength(7);
    expect(Math.abs(miles / DRIVEN_MILES - 1)).toBeLessThan(0.02);
  });

  test('has GPS on only while driving and for 10 minutes after each stop', () => {
    const gpsSteps = workday.steps.filter(({ mode }) => mode === 'gps');

    expect(Math.max(...gpsSteps.map((step) => step.parkedMinutes))).toBeLessThanOrEqual(10);
  });

  test('writes at most once in 5 minutes while parked', () => {
    const writeTimestamps = workday.steps
      .filter((step) => step.parkedMinutes > 10)
      .flatMap((step) => Array(step.writeCount).fill(step.timestamp));

    const intervalsMs = writeTimestamps
      .slice(1)
      .map((timestamp, index) => timestamp - writeTimestamps[index]);
    expect(Math.min(...intervalsMs)).toBeGreaterThanOrEqual(5 * MINUTE_MS);
  });
});

test('a car that has just stopped causes no write before the stop timeout', async () => {
  const { core, services } = await createTrackingCore();
  await deliverSteps(core, [driveTo(3_000), stopForMinutes(0.1)]);
  const statements = recordStatements(services);

  await deliverSteps(core, [stopForMinutes(2.5)], 3_000);

  expect(statements.filter(({ sql }) => isWriteStatement(sql))).toEqual([]);
});

test('a fix costs the same statements and bytes in the second hour of a drive as in the first', async () => {
  const { core, services } = await createTrackingCore();
  const fixes = buildRoadTrack([driveTo(110_000)]);
  const statements = recordStatements(services);
  async function measureCost(startIndex, endIndex) {
    statements.length = 0;
    await deliverFixes(core, fixes.slice(startIndex, endIndex));
    return { statementCount: statements.length, byteCount: JSON.stringify(statements).length };
  }
  await measureCost(0, 48);

  const earlyCost = await measureCost(48, 144);
  await measureCost(144, 1_344);
  const lateCost = await measureCost(1_344, 1_440);

  expect(lateCost.statementCount).toBe(earlyCost.statementCount);
  expect(lateCost.byteCount).toBeLessThan(earlyCost.byteCount * 1.05);
});
