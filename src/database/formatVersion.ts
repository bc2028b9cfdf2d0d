import { getItemAt } from '../domain/arrays';
import { UserError } from '../domain/UserError';
import type { SqliteConnection } from '../services/Sqlite';

/**
 * The `user_version` of the database and of its backups. docs/data-and-privacy.md says when and how
 * to raise it.
 */
export const FORMAT_VERSION = 1;

/**
 * Writes `FORMAT_VERSION` to a new database, and rejects for one with a higher version. RxDB would
 * not find the tables of that version, and would create empty ones.
 */
export async function ensureFormatVersion(connection: SqliteConnection): Promise<void> {
  const rows = await connection.getAllAsync<{ user_version: number }>('PRAGMA user_version', []);
  const storedVersion = getItemAt(rows, 0).user_version;
  if (storedVersion > FORMAT_VERSION) {
    throw new UserError(
      'A newer version of the app saved this log. Update the app to open it and record drives again. Nothing was deleted. Don’t uninstall the app: that erases your trips.',
    );
  }
  if (storedVersion === 0) await connection.execAsync(`PRAGMA user_version = ${FORMAT_VERSION}`);
}
