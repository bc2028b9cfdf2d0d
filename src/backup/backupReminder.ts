import type { TripRepository } from '../database/Database';
import { DAY_MS, type Instant } from '../domain/localDate';
import type { Settings } from '../domain/settings';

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
 * Returns true if the log has new trips, and 30 days have passed since the last backup (or the
 * first trip, without a backup) and since the last dismissal.
 */
export function isBackupReminderDue(
  range: CreationRange | null,
  settings: Pick<Settings, 'lastBackupAt' | 'backupReminderDismissedAt'>,
  timestamp: number,
): boolean {
  if (range === null || !hasTripsSinceBackup(range, settings.lastBackupAt)) return false;
  return [settings.lastBackupAt ?? range.firstCreatedAt, settings.backupReminderDismissedAt].every(
    (instant) => instant === null || timestamp - Date.parse(instant) >= BACKUP_REMINDER_INTERVAL_MS,
  );
}
