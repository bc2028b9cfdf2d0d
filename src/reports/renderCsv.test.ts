import * as fc from 'fast-check';
import { buildReport, buildReportVehicle, buildShowing } from '../../test/helpers/buildReport';
import { parseCsvTrips } from '../../test/helpers/readExports';
import { escapeFormula, unescapeFormula } from './csvColumns';
import { renderCsv } from './renderCsv';

const BUSINESS_DETAILS = {
  clientName: 'Sample Buyer',
  propertyAddress: '72 Birch Lane',
  parkingAmount: '6',
  tollsAmount: '2.35',
  reimbursedAmount: '4',
  reimbursedAt: '2026-07-15',
};

async function exportTrip(fields, options) {
  const [record] = parseCsvTrips(await renderCsv(buildReport([buildShowing(fields)], options)));
  return record;
}

test('writes every field of a trip', async () => {
  const fields = {
    ...BUSINESS_DETAILS,
    id: 'trip-a',
    date: '2026-06-30',
    startTime: '23:50',
    milesOverride: '12.4',
    notes: 'Gate code',
  };

  expect(await exportTrip(fields, { vehicles: [buildReportVehicle('Sedan')] })).toEqual({
    Date: '2026-06-30',
    'Start Time': '23:50',
    'End Date': '2026-07-01',
    'End Time': '00:10',
    'UTC Offset': 'UTC-06:00',
    From: 'Office',
    Via: '',
    To: '418 Alder Court',
    Miles: '12.40',
    Classification: 'Business',
    Commute: 'No',
    Purpose: 'Showing',
    Client: 'Sample Buyer',
    Property: '72 Birch Lane',
    Notes: 'Gate code',
    Vehicle: 'Sedan',
    'Cents per Mile': '72.5',
    'Rate Confirmed': 'Yes',
    Deduction: '8.99',
    Parking: '6.00',
    Tolls: '2.35',
    'Reimbursed Amount': '4.00',
    'Reimbursed Date': '2026-07-15',
    Outstanding: '4.99',
    Source: 'Recorded',
    'Original Miles': '5.00',
    'Estimated Miles': '0.00',
    'Trip ID': 'trip-a',
  });
});

test('starts with a byte order mark and ends each line with CRLF', async () => {
  expect(await renderCsv(buildReport([buildShowing()]))).toMatch(
    /^\ufeffDate,.*\r\n2026-03-10,.*\r\n$/,
  );
});

test('keeps accents, commas, quotes and line breaks', async () => {
  const notes = 'Café, "nº 2"\nsecond line';

  expect((await exportTrip({ notes })).Notes).toBe(notes);
});

test.each(['=1+1', '+1 555 0100', '-5 degrees', '@office', '=1\n+2'])(
  'keeps %j as text',
  async (notes) => {
    expect((await exportTrip({ notes })).Notes).toBe(`'${notes}`);
  },
);

test('unescapeFormula reverses escapeFormula for any text', () => {
  const texts = fc.string({ unit: fc.constantFrom("'", '=', '+', '-', '@', '\t', 'a') });

  fc.assert(
    fc.property(texts, (text) => {
      expect(unescapeFormula(escapeFormula(text))).toBe(text);
    }),
    { seed: 1, numRuns: 500 },
  );
});

test('writes no time for a trip that was imported with a date alone', async () => {
  expect(await exportTrip({ source: 'import', hasTimes: false })).toMatchObject({
    'Start Time': '',
    'End Date': '',
    'End Time': '',
    'UTC Offset': '',
  });
});

test('omits the hidden business details of a personal trip', async () => {
  const record = await exportTrip(
    { ...BUSINESS_DETAILS, status: 'personal' },
    { classification: 'all' },
  );

  expect(Object.values(record).join()).not.toMatch(/Showing|Buyer|Birch|6\.00|2\.35|4\.00|07-15/);
});
