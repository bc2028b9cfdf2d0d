import { readFixture, readTable } from '../../test/import/importHelpers';
import { MAX_IMPORT_BYTES, MAX_IMPORT_ROW_COUNT } from '../domain/limits';
import { readCsvTable } from './readCsvTable';

test.each([
  ['a BOM', '\ufeff"Date",Miles\n3/4/26,5'],
  ['CRLF', 'Date,Miles\r\n3/4/26,5\r\n'],
  ['CR', 'Date,Miles\r3/4/26,5\r'],
  ['mixed line endings', 'Log\r\nDate,Miles\n3/4/26,5\r'],
  ['semicolons below a title with commas', 'Log, March, 2026\nDate;Miles\n3/4/26;5'],
  ['tabs', 'Date\tMiles\n3/4/26\t5'],
  ['padding and blank rows', '\n Date , Miles \n,\n  \n 3/4/26 , 5 \n'],
  ['a summary line above the header', 'Date:,1/5/26,Total miles:,5\nDate,Miles\n3/4/26,5'],
])('reads a file with %s', async (_description, csvText) => {
  expect(await readTable(csvText)).toMatchObject({
    columns: [{ name: 'Date' }, { name: 'Miles' }],
    rows: [{ cells: ['3/4/26', '5'] }],
  });
});

test('numbers rows as a spreadsheet does', async () => {
  const { rows } = await readTable('Log\n\nDate,Miles,Notes\n3/4/26,5,"a\nb"\n\n3/5/26,6,');

  expect(rows.map((row) => row.rowNumber)).toEqual([4, 6]);
});

test('keeps quoted cells whole across chunks', async () => {
  const notes = Array.from(
    { length: 4_000 },
    (_, index) => `${index}, "x"\n${'é'.repeat(1 + (index % 150))}`,
  );
  const lines = notes.map((note) => `3/4/26,5,"${note.replaceAll('"', '""')}"`);

  const { rows } = await readTable(['Date,Miles,Notes', ...lines].join('\r\n'));

  expect(rows.map(({ cells }) => cells[2])).toEqual(notes);
});

test('takes the row above the first trip as a header with unknown names', async () => {
  const { columns } = await readTable(readFixture('unknownColumns.csv'));

  expect(columns.map(({ name }) => name)).toEqual(['When', 'Where to', 'How far', 'Who']);
});

test('keeps the first row of a file without a header', async () => {
  expect((await readTable('3/4/26;5\n3/5/26;6')).rows).toHaveLength(2);
});

test('accepts exactly the row limit', async () => {
  const { rows } = await readTable(`Date,Miles\n${'3/4/26,5\n'.repeat(MAX_IMPORT_ROW_COUNT)}`);

  expect(rows).toHaveLength(MAX_IMPORT_ROW_COUNT);
});

test.each([
  ['an empty file', Buffer.from(''), 'is empty'],
  ['a header alone', Buffer.from('Date,Miles\n'), 'has no trips'],
  ['prose', Buffer.from('Dear Sample Buyer,\nThank you.'), 'has no trips'],
  [
    'an Excel workbook',
    Buffer.from('504b03041400060008000000210062ee9d68', 'hex'),
    'Save As > CSV UTF-8',
  ],
  ['Windows-1252', Buffer.from('Date,Miles,To\n3/4/26,5,Café', 'latin1'), 'Save As > CSV UTF-8'],
  ['UTF-16', Buffer.from('\ufeffDate,Miles\n3/4/26,5', 'utf16le'), 'Save As > CSV UTF-8'],
  [
    'an unclosed quote',
    Buffer.from('Date,Miles,To\n3/4/26,5,"Bank\n3/5/26,6,Gym'),
    'Row 2 has a quotation mark',
  ],
  [
    'an unclosed quote in a long file',
    Buffer.from(`Date,Miles\n3/4/26,5\n"${'3/4/26,5\n'.repeat(40_000)}`),
    'Row 3 has a quotation mark',
  ],
  [
    'one row past the limit',
    Buffer.from(`Date,Miles\n${'3/4/26,5\n'.repeat(MAX_IMPORT_ROW_COUNT + 1)}`),
    '50,000 rows',
  ],
  ['one byte past the limit', Buffer.alloc(MAX_IMPORT_BYTES + 1), '25 MB'],
])('refuses %s', async (_description, bytes, expected) => {
  await expect(readCsvTable(bytes)).rejects.toMatchObject({
    name: 'UserError',
    message: expect.stringContaining(expected),
  });
});
