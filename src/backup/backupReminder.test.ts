import { getBackupReminderTime } from './backupReminder';

const range = {
  firstCreatedAt: '2026-01-01T12:00:00.000Z',
  lastCreatedAt: '2026-03-05T12:00:00.000Z',
};
const NO_HISTORY = { lastBackupAt: null, backupReminderDismissedAt: null };

test('is never due for an empty log', () => {
  expect(getBackupReminderTime(null, NO_HISTORY)).toBeNull();
});

test('is never due while the last backup has every trip', () => {
  expect(
    getBackupReminderTime(range, { ...NO_HISTORY, lastBackupAt: range.lastCreatedAt }),
  ).toBeNull();
});

test('is due 30 days after the first trip if there is no backup', () => {
  expect(getBackupReminderTime(range, NO_HISTORY)).toBe('2026-01-31T12:00:00.000Z');
});

test.each([
  [
    'backup',
    { lastBackupAt: '2026-03-01T12:00:00.000Z', backupReminderDismissedAt: range.firstCreatedAt },
  ],
  [
    'dismissal',
    { lastBackupAt: range.firstCreatedAt, backupReminderDismissedAt: '2026-03-01T12:00:00.000Z' },
  ],
])('is due 30 days after a more recent %s', (_name, settings) => {
  expect(getBackupReminderTime(range, settings)).toBe('2026-03-31T12:00:00.000Z');
});
