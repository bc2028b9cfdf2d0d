import { UserError } from './UserError';

/** How SQLite, Android and iOS report a full disk. */
const STORAGE_FULL_PATTERN =
  /SQLITE_FULL|disk is full|ENOSPC|no space left|out of space|enough space/i;

function isStorageFullError(error: unknown): boolean {
  if (typeof error !== 'object' || error === null) return false;
  if ('message' in error && STORAGE_FULL_PATTERN.test(String(error.message))) return true;
  return 'cause' in error && isStorageFullError(error.cause);
}

/** Returns the text that the user sees for `error`. Only a `UserError` shows its own message. */
export function getErrorMessage(error: unknown): string {
  if (error instanceof UserError) return error.message;
  return isStorageFullError(error)
    ? 'Your phone is out of storage. Free up some space, then try again.'
    : 'Something went wrong. Try again, and reopen the app if it keeps happening.';
}
