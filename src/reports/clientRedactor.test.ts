import { buildReport, buildShowing, PDF_METADATA } from '../../test/helpers/buildReport';
import { createClientRedactor } from './clientRedactor';
import { getReportFileName } from './exportFileName';
import { renderLogHtml } from './pdf/renderLogHtml';
import { renderCsv } from './renderCsv';

test.each([
  ['Sample Buyer', 'SAMPLE  buyer’s house', '[client]’s house'],
  ['Sample Buyer', 'The Buyers', 'The [client]'],
  ['Sample Buyer', '72 Birch Lane (Buyer)', '72 Birch Lane ([client])'],
  ['Sample Buyer', '72 Birch Lane - Buyer', '72 Birch Lane - [client]'],
  ['Sample Buyer', '72 Birch Lane, Sample Buyer', '72 Birch Lane, [client]'],
  ['Sample Lane', '72 Birch Lane', '72 Birch Lane'],
  ['Sample Café', 'Cafe listing', '[client] listing'],
  ['The Home Team', 'Home', 'Home'],
  ['Al', 'Alder Court', 'Alder Court'],
  ['买家', '买家的房子', '[client]的房子'],
])('with the client %s, exports the place %s as %s', (clientName, label, expectedLabel) => {
  const report = buildReport([buildShowing({ clientName })], { includesClientNames: false });

  expect(createClientRedactor(report).redactPlace(label)).toBe(expectedLabel);
});

test.each([
  undefined,
  { kind: 'client', groupKey: 'secret buyer' },
  { kind: 'property', groupKey: 'secret buyer condo' },
])(
  'leaves the name out of the PDF, the CSV and the file name for the selection %j',
  async (selection) => {
    const trip = buildShowing({
      clientName: 'Secret Buyer',
      propertyAddress: 'Secret Buyer condo',
      end: { label: 'Buyer’s office' },
      notes: 'Call secretbuyer',
    });
    const report = buildReport([trip], { includesClientNames: false, selection });

    const outputs = [
      await renderLogHtml(report, PDF_METADATA),
      await renderCsv(report),
      getReportFileName(report, 'pdf'),
    ];

    expect(report.rows).toHaveLength(1);
    expect(outputs.join()).not.toMatch(/secret|buyer/i);
  },
);
