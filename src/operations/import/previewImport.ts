import type { Core } from '../../app/Core';
import { getEnclosingRange } from '../../domain/dates/enclosingRange';
import type { DateRange } from '../../domain/dates/localDate';
import { processInBatches, type ProgressListener } from '../../domain/processInBatches';
import type { Purpose } from '../../domain/records/purpose';
import type { Trip } from '../../domain/records/trip';
import type { Vehicle } from '../../domain/records/vehicle';
import { createImportedTrip } from '../../import/createImportedTrip';
import type { ReadOptions } from '../../import/detectFileFormat';
import { type IdentifiedRecord, identifyRecords } from '../../import/identifyRecords';
import { planPurposes } from '../../import/planPurposes';
import { planVehicles, type VehiclePlan } from '../../import/planVehicles';
import type { CsvTable } from '../../import/readCsvTable';
import { type ReadSummary, readTripRecords } from '../../import/readTripRecords';
import { type ImportTotals, summarizeImport } from '../../import/summarizeImport';
import { getCurrentInstant } from '../currentTime';
import { findDuplicateIds } from './findDuplicateIds';

interface ImportPlan {
  /** The trips to add, in the file's order and without the duplicates. */
  trips: Trip[];
  newPurposes: Purpose[];
  newVehicles: Vehicle[];
  vehicleFallback: VehiclePlan['fallback'];
}

export interface ImportPreview extends ImportPlan, ReadSummary {
  totals: ImportTotals;
  /** Null if there is no trip to add. */
  range: DateRange | null;
  /** True if the file does not classify its trips, so that the user must be asked. */
  needsClassification: boolean;
  duplicateRowNumbers: number[];
  /** How many trips in the log the first of `newVehicles` takes, as the phone's first vehicle. */
  reassignedTripCount: number;
}

// The fractions of the progress at which each step ends.
const READ_FRACTION = 0.55;
const IDENTIFIED_FRACTION = 0.7;

/** Computes what importing `table` would add, and writes nothing. */
export async function previewImport(
  core: Core,
  table: CsvTable,
  options: ReadOptions,
  onProgress?: ProgressListener,
): Promise<ImportPreview> {
  const { services, settingsStore, database } = core;
  const scaleProgress = (start: number, end: number) => (fraction: number) =>
    onProgress?.(start + fraction * (end - start));

  const { records, ...readResult } = await readTripRecords(
    table,
    options,
    services.clock,
    scaleProgress(0, READ_FRACTION),
  );
  const identifiedRecords = await identifyRecords(
    records,
    services.crypto,
    scaleProgress(READ_FRACTION, IDENTIFIED_FRACTION),
  );
  const duplicateIds = await findDuplicateIds(core, identifiedRecords);
  const newRecords = identifiedRecords.filter(({ tripId }) => !duplicateIds.has(tripId));
  const duplicateRecords = identifiedRecords.filter(({ tripId }) => duplicateIds.has(tripId));
  const plan = await planImport(core, newRecords, scaleProgress(IDENTIFIED_FRACTION, 1));

  const totals = await summarizeImport(plan.trips, settingsStore.ratePeriods);
  const hasClassifications =
    options.mapping.columnIndexes.category !== undefined &&
    records.some(({ details }) => details.category !== null);
  const addsFirstVehicle = settingsStore.vehicles.length === 0 && plan.newVehicles.length > 0;
  return {
    ...readResult,
    ...plan,
    totals,
    range: getEnclosingRange(plan.trips.map((trip) => trip.localDate)),
    needsClassification: !hasClassifications && totals.unclassified.tripCount > 0,
    duplicateRowNumbers: duplicateRecords.map(({ rowNumber }) => rowNumber),
    reassignedTripCount: addsFirstVehicle ? await database.trips.countTrips({}) : 0,
  };
}

async function planImport(
  { services, settingsStore }: Core,
  records: readonly IdentifiedRecord[],
  onProgress: ProgressListener,
): Promise<ImportPlan> {
  const { purposes, vehicles, settings } = settingsStore;
  const rows = records.map(({ details }) => details);
  const createId = () => services.crypto.createUuid();
  const purposePlan = planPurposes(rows, purposes, createId);
  const vehiclePlan = planVehicles(rows, vehicles, settings.defaultVehicleId, createId);
  const createdAt = getCurrentInstant(services.clock);

  const trips: Trip[] = [];
  const addTrips = (batch: IdentifiedRecord[]) => {
    for (const record of batch) {
      const purposeId = purposePlan.getPurposeId(record.details);
      const vehicleId = vehiclePlan.getVehicleId(record.details);
      trips.push(createImportedTrip(record, { purposeId, vehicleId, createdAt }));
    }
  };
  await processInBatches(records, addTrips, onProgress);
  return {
    trips,
    newPurposes: purposePlan.newPurposes,
    newVehicles: vehiclePlan.newVehicles,
    vehicleFallback: vehiclePlan.fallback,
  };
}
