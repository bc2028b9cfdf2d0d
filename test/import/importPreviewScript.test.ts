import { spawnSync } from 'node:child_process';
import { getFixturePath } from './importHelpers';

function runImportPreview(fileName) {
  return spawnSync(process.execPath, ['--run', 'import:preview', '--', getFixturePath(fileName)], {
    encoding: 'utf8',
  });
}

test('prints the trips and skipped rows as JSON', () => {
  const { trips, skippedRows } = JSON.parse(runImportPreview('skippedRows.csv').stdout);

  expect(trips).toMatchObject([
    { date: '2025-04-07', miles: '10', status: 'business', startTime: null },
  ]);
  expect(skippedRows).toContainEqual({ rowNumber: 5, reason: 'No miles.' });
});

test('prints a refusal to standard error and exits with 1', () => {
  expect(runImportPreview('unknownColumns.csv')).toMatchObject({
    status: 1,
    stdout: '',
    stderr: expect.stringContaining('No column was recognized for the date and the miles'),
  });
});
