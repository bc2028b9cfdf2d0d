import { buildShowing } from '../helpers/buildReport';
import { pressButton } from '../helpers/formControls';
import { pressExportButton } from '../helpers/pressExportButton';
import { parsePdfRows } from '../helpers/readExports';
import { renderApp } from '../helpers/renderApp';

test('check 11: Export PDF shares a log of three business trips with totals', async () => {
  const app = await renderApp({
    trips: [
      buildShowing({ date: '2026-03-02', miles: '12.4', clientName: 'Sample Buyer' }),
      buildShowing({
        date: '2026-03-03',
        miles: '8',
        clientName: 'Sample Seller',
        purposeId: 'open-house',
      }),
      buildShowing({
        date: '2026-03-04',
        miles: '4.25',
        purposeId: 'supply-run',
        end: { label: 'Sign shop' },
      }),
    ],
  });
  await pressButton(app.user, 'Reports');

  const file = await pressExportButton(app, 'Export PDF');

  expect(file).toMatchObject({ fileName: 'Mileage Log 2026.pdf', fileType: 'pdf' });
  expect(parsePdfRows(file.text, 'trip')).toEqual([
    ['Mar 2', 'Office → 418 Alder Court', 'Showing', 'Sample Buyer', '', '12.40', '72.5¢', '$8.99'],
    [
      'Mar 3',
      'Office → 418 Alder Court',
      'Open House',
      'Sample Seller',
      '',
      '8.00',
      '72.5¢',
      '$5.80',
    ],
    ['Mar 4', 'Office → Sign shop', 'Supply Run', '', '', '4.25', '72.5¢', '$3.08'],
  ]);
  expect(parsePdfRows(file.text, 'total')).toEqual([['Total', '24.65', '', '$17.87']]);
});
