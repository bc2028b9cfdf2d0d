import { getErrorMessage } from './errorMessage';
import { UserError } from './UserError';

test('returns the message of a UserError unchanged', () => {
  expect(getErrorMessage(new UserError('Pick a file.'))).toBe('Pick a file.');
});

test('names a full disk that is the cause of another error', () => {
  const error = new Error('write failed', { cause: new Error('database or disk is full') });

  expect(getErrorMessage(error)).toMatch(/out of storage/);
});

test('hides the technical message of any other error', () => {
  expect(getErrorMessage(new TypeError('trip is undefined'))).toMatch(/^Something went wrong/);
});
