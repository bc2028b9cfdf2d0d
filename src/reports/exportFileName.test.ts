import { buildReport, buildShowing } from '../../test/helpers/buildReport';
import { getTextKey } from '../domain/textKey';
import { getReportFileName } from './exportFileName';

function getClientFileName(clientName) {
  const selection = { kind: 'client', groupKey: getTextKey(clientName) };
  return getReportFileName(buildReport([buildShowing({ clientName })], { selection }), 'pdf');
}

test.each([
  ['2026-01-01', '2026-12-31', 'Mileage Log 2026.pdf'],
  ['2026-02-01', '2026-02-28', 'Mileage Log February 2026.pdf'],
  ['2026-02-01', '2026-03-15', 'Mileage Log 2026-02-01 to 2026-03-15.pdf'],
])('names the range %s to %s', (startDate, endDate, expectedName) => {
  expect(getReportFileName(buildReport([], { range: { startDate, endDate } }), 'pdf')).toBe(
    expectedName,
  );
});

test('removes path and URI characters from a client name', () => {
  expect(getClientFileName('../Zoë: 100%? #2\\')).toBe('Mileage Log 2026 - Zoë 100 2.pdf');
});

test('keeps a name of 4-byte characters within 255 bytes', () => {
  expect(Buffer.byteLength(getClientFileName('𠮷'.repeat(100)))).toBeLessThanOrEqual(255);
});
