import type { TripRepository } from '../database/Database';
import { convertToInstant, DAY_MS, type Instant } from '../domain/dates/localDate';
import type { Settings } from '../domain/records/settings';

const BACKUP_REMINDER_INTERVAL_MS = 30 * DAY_MS;

/** When the first and the last trip were added to the log. */
export interface CreationRange {
  firstCreatedAt: Instant;
  lastCreatedAt: Instant;
}

/** Resolves to null for an empty log. */
export async function findCreationRange(trips: TripRepository): Promise<CreationRange | null> {
  const firstCreatedAt = await trips.findCreationTime('first');
  const lastCreatedAt = await trips.findCreationTime('last');
  return firstCreatedAt && lastCreatedAt ? { firstCreatedAt, lastCreatedAt } : null;
}

export function hasTripsSinceBackup(
  range: CreationRange | null,
  lastBackupAt: Instant | null,
): boolean {
  return range !== null && (lastBackupAt === null || range.lastCreatedAt > lastBackupAt);
}

/**
 * Returns when the reminder is due: 30 days after the last backup (the first trip, without a backup)
 * or after a later dismissal. Returns null if the last backup has every trip.
 */
export function getBackupReminderTime(
  range: CreationRange | null,
  settings: Pick<Settings, 'lastBackupAt' | 'backupReminderDismissedAt'>,
): Instant | null {
  const { lastBackupAt, backupReminderDismissedAt: dismissedAt } = settings;
  if (range === null || !hasTripsSinceBackup(range, lastBackupAt)) return null;
  const baselineAt = lastBackupAt ?? range.firstCreatedAt;
  const intervalStartAt =
    dismissedAt !== null && dismissedAt > baselineAt ? dismissedAt : baselineAt;
  return convertToInstant(Date.parse(intervalStartAt) + BACKUP_REMINDER_INTERVAL_MS);
}
