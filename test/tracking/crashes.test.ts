import { groupItems } from '../../src/domain/arrays';
import { MINUTE_MS } from '../../src/domain/dates/localDate';
import { closeTestCore, createTestCore } from '../helpers/createTestCore';
import { deliverFixes } from '../helpers/deliverFixes';
import { mockErrorLog } from '../helpers/expectedErrors';
import { isWriteStatement } from '../helpers/sqlStatements';
import { buildRoadTrack, driveTo, stopForMinutes } from '../helpers/trackSteps';
import {
  createTrackingCore,
  getLegMiles,
  openAppAfterMinutes,
  restartCore,
} from './trackerHelpers';

/** Two legs, the first of more than one chunk, delivered in batches of one minute. */
const FIXES = buildRoadTrack([
  driveTo(2_000),
  stopForMinutes(4),
  driveTo(2_600),
  stopForMinutes(20),
]);
const BATCHES = [...groupItems(FIXES, (fix) => Math.floor(fix.timestamp / MINUTE_MS)).values()];

async function readLogAndClose(core) {
  const trips = await openAppAfterMinutes(core);
  const routes = await core.database.routes.findByIds(
    trips.flatMap((trip) => trip.legs.map((leg) => leg.id)),
  );
  const reminders = core.services.notifier.getShownNotifications().map(({ title }) => title);
  await closeTestCore(core);
  return { trips, routes, reminders };
}

/** Kills the runtime after `writeLimit` writes, launches it again, and delivers the later fixes. */
async function recordWithKill(writeLimit) {
  let { core, services } = await createTrackingCore();
  mockErrorLog(services);
  let writeCount = 0;
  services.sqlite.onStatement = (sql) => {
    if (writeCount === writeLimit) throw new Error('the process was killed');
    if (isWriteStatement(sql)) writeCount += 1;
  };
  for (const batch of BATCHES) {
    services.clock.setTimestamp(batch.at(-1).timestamp);
    await core.tracker.handleFixes(batch);
    if (services.sqlite.onStatement && writeCount === writeLimit) {
      await closeTestCore(core);
      services.sqlite.onStatement = null;
      ({ core } = await createTestCore(services));
    }
  }
  return { writeCount, log: await readLogAndClose(core) };
}

test('a kill after any write of a two-leg trip gives the same log', async () => {
  const { writeCount, log: expectedLog } = await recordWithKill(Infinity);
  expect(getLegMiles(expectedLog.trips)).toEqual([['1.24', '0.37']]);

  for (let writeLimit = 1; writeLimit <= writeCount; writeLimit += 1) {
    expect(await recordWithKill(writeLimit)).toEqual({ writeCount: writeLimit, log: expectedLog });
  }
});

test('a new runtime for every event gives the same log', async () => {
  const { log: expectedLog } = await recordWithKill(Infinity);
  let { core } = await createTrackingCore();

  for (const batch of BATCHES) {
    core.services.clock.setTimestamp(batch.at(-1).timestamp);
    core = await restartCore(core);
    await core.tracker.handleFixes(batch);
  }

  expect(await readLogAndClose(core)).toEqual(expectedLog);
});

test('a new runtime at the end of a gap continues the leg that its launch closed', async () => {
  let { core, services } = await createTrackingCore();
  await deliverFixes(core, buildRoadTrack([driveTo(3_000)]));
  const laterFixes = buildRoadTrack(
    [driveTo(11_000)],
    services.clock.getTimestamp() + 240_000,
    8_000,
  );
  services.clock.setTimestamp(laterFixes[0].timestamp);
  core = await restartCore(core);

  await deliverFixes(core, laterFixes);

  expect(getLegMiles(await openAppAfterMinutes(core))).toEqual([['6.84']]);
});
