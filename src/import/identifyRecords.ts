import { processInBatches, type ProgressListener } from '../domain/processInBatches';
import type { CryptoProvider } from '../services/CryptoProvider';
import type { TripRecord } from './readTripRecords';
import { getRecordFingerprint } from './tripFingerprint';

export interface IdentifiedRecord extends TripRecord {
  tripId: string;
  fingerprint: string;
}

/** 96 bits of the digest. */
const DIGEST_LENGTH = 24;
/** Leaves room for a leg's suffix within the 100 characters of `idSchema`. */
const MAX_EXPORTED_ID_LENGTH = 90;

/**
 * Gives each of `records` an id that is the same at every import, so that a row is still recognized
 * after its trip is edited. Identical rows differ by their occurrence index.
 */
export async function identifyRecords(
  records: readonly TripRecord[],
  crypto: CryptoProvider,
  onProgress?: ProgressListener,
): Promise<IdentifiedRecord[]> {
  const occurrenceCounts = new Map<string, number>();

  async function identifyRecord(record: TripRecord): Promise<IdentifiedRecord> {
    const fingerprint = getRecordFingerprint(record);
    const { exportedTripId } = record.details;
    const key = exportedTripId ?? fingerprint;
    const occurrenceIndex = occurrenceCounts.get(key) ?? 0;
    occurrenceCounts.set(key, occurrenceIndex + 1);
    if (
      exportedTripId &&
      occurrenceIndex === 0 &&
      exportedTripId.length <= MAX_EXPORTED_ID_LENGTH
    ) {
      return { ...record, fingerprint, tripId: exportedTripId };
    }
    const digest = await crypto.computeSha256(`${key}\n${occurrenceIndex}`);
    return { ...record, fingerprint, tripId: `import-${digest.slice(0, DIGEST_LENGTH)}` };
  }

  const identifiedRecords: IdentifiedRecord[] = [];
  const identifyBatch = async (batch: TripRecord[]) => {
    identifiedRecords.push(...(await Promise.all(batch.map(identifyRecord))));
  };
  await processInBatches(records, identifyBatch, onProgress);
  return identifiedRecords;
}

export function getImportedLegId(tripId: string, legIndex: number): string {
  return `${tripId}-i${legIndex}`;
}

/** The inverse of `getImportedLegId`. Returns the id of any other leg unchanged. */
export function getImportedLegTripId(legId: string): string {
  return legId.replace(/-i\d+$/, '');
}
