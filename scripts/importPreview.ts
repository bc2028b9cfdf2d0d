// Usage: npm run --silent import:preview -- FILE
// Prints, as JSON, what the app would import from FILE into an empty log.
import { statSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { basename, resolve } from 'node:path';
import { createNodeServices } from '../dev/node/createNodeServices';
import type { Core } from '../src/app/Core';
import { createCore } from '../src/app/createCore';
import { getTimeOfDay } from '../src/domain/dates/localDate';
import { getEndStop, getStartStop, type Trip } from '../src/domain/records/trip';
import { UserError } from '../src/domain/UserError';
import { describeMissingColumns, matchColumns } from '../src/import/matchColumns';
import { previewImport } from '../src/operations/import/previewImport';
import { readImportFile } from '../src/operations/import/readImportFile';

function describeTrip(trip: Trip, namesById: ReadonlyMap<string | null, string>) {
  const { hasTimes, startedAt, endedAt, utcOffsetMinutes } = trip;
  return {
    date: trip.localDate,
    miles: trip.distanceMiles,
    status: trip.status,
    isCommute: trip.isCommute,
    startTime: hasTimes ? getTimeOfDay(startedAt, utcOffsetMinutes) : null,
    endTime: endedAt > startedAt ? getTimeOfDay(endedAt, utcOffsetMinutes) : null,
    from: getStartStop(trip).label,
    via: trip.legs.slice(1).map((leg) => leg.start.label),
    to: getEndStop(trip).label,
    purpose: namesById.get(trip.purposeId) ?? null,
    clientName: trip.clientName,
    propertyAddress: trip.propertyAddress,
    notes: trip.notes,
    vehicle: namesById.get(trip.vehicleId) ?? null,
    parkingAmount: trip.parkingAmount,
    tollsAmount: trip.tollsAmount,
    reimbursedAmount: trip.reimbursedAmount,
    reimbursedAt: trip.reimbursedAt,
  };
}

async function previewFile(core: Core, pathArgument: string | undefined) {
  if (!pathArgument) throw new UserError('Usage: npm run --silent import:preview -- FILE');
  // npm runs scripts in the project root, and INIT_CWD is the directory of the caller.
  const path = resolve(String(process.env.INIT_CWD ?? ''), pathArgument);
  const stats = statSync(path, { throwIfNoEntry: false });
  if (!stats?.isFile()) throw new UserError(`${path} is not a file.`);

  const table = await readImportFile(core, {
    uri: path,
    name: basename(path),
    sizeBytes: stats.size,
  });
  const mapping = matchColumns(table.columns);
  const missingColumns = describeMissingColumns(mapping.columnIndexes);
  if (missingColumns) {
    throw new UserError(
      `No column was recognized for ${missingColumns}. Name the columns Date and Miles, or match them in the app.`,
    );
  }
  const preview = await previewImport(core, table, { mapping });
  const namesById = new Map([
    ...[...core.settingsStore.purposes, ...preview.newPurposes].map(
      ({ id, label }) => [id, label] as const,
    ),
    ...preview.newVehicles.map(({ id, name }) => [id, name] as const),
  ]);
  return {
    trips: preview.trips.map((trip) => describeTrip(trip, namesById)),
    skippedRows: preview.skippedRows,
  };
}

const core = await createCore(
  createNodeServices({
    databasePath: ':memory:',
    exportDirectory: resolve(tmpdir(), 'mileage-import-preview'),
    timestamp: Date.now(),
  }),
);
try {
  console.log(JSON.stringify(await previewFile(core, process.argv[2])));
} catch (error) {
  if (!(error instanceof UserError)) throw error;
  console.error(error.message);
  process.exitCode = 1;
} finally {
  await core.close();
}
