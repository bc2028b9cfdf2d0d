import { MAX_BACKUP_BYTES } from '../domain/limits';
import { UserError } from '../domain/UserError';
import { BACKUP_FILE_EXTENSION } from './backupFormat';

const MESSAGES = {
  oversized: `This file is over the ${MAX_BACKUP_BYTES / 1_000_000} MB limit for a backup. Check that you chose the right file.`,
  foreign: `This file isn’t a backup from this app. Look for a ${BACKUP_FILE_EXTENSION} file, or use Import for a CSV.`,
  truncated:
    'This backup is incomplete: the end of the file is missing. Download or copy it again.',
  corrupt: 'This backup is damaged and can’t be read. Try another copy or an earlier backup.',
  newerVersion:
    'This backup was made by a newer version of the app. Update the app, then try again.',
};

export class InvalidBackupError extends UserError {
  constructor(reason: keyof typeof MESSAGES, options?: ErrorOptions) {
    super(MESSAGES[reason], options);
  }
}
