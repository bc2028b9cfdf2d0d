import { screen, waitFor } from '@testing-library/react-native';
import { buildShowing } from '../helpers/buildReport';
import { mockErrorLog } from '../helpers/expectedErrors';
import { pressButton, setSwitch } from '../helpers/formControls';
import { pressDialogButton } from '../helpers/nativeControls';
import { pressExportButton } from '../helpers/pressExportButton';
import { parseCsvTrips } from '../helpers/readExports';
import { renderApp } from '../helpers/renderApp';

const TRIPS = [
  buildShowing({ clientName: 'sample buyer', date: '2026-03-01' }),
  buildShowing({ clientName: 'Sample Seller', date: '2026-03-02' }),
  buildShowing({ clientName: 'Sample Buyer', date: '2026-03-03' }),
];

const renderReports = () => renderApp({ trips: TRIPS, route: 'Reports' });

test('shows progress instead of the buttons while the PDF prints', async () => {
  const { user, services } = await renderReports();
  jest.spyOn(services.printer, 'printToFile').mockReturnValue(new Promise(() => {}));

  await pressButton(user, 'Export PDF');

  expect(await screen.findByRole('progressbar', { name: 'Export progress' })).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: 'CSV' })).toBeNull();
});

test('shares the PDF when a failed export is retried', async () => {
  const { user, services } = await renderReports();
  mockErrorLog(services);
  jest.spyOn(services.printer, 'printToFile').mockRejectedValueOnce(new Error('print timed out'));

  await pressButton(user, 'Export PDF');
  await pressDialogButton(services, 'Try again');

  await waitFor(() => expect(services.sharer.sharedFiles).toHaveLength(1));
});

test('leaves client names out on request', async () => {
  const app = await renderReports();
  await setSwitch(/Leave out client names/, true);

  const { text } = await pressExportButton(app, 'Export PDF');

  expect(text).not.toMatch(/buyer|seller/i);
});

test('exports one client’s trips from the breakdown', async () => {
  const app = await renderReports();
  await pressButton(app.user, 'Clients');
  await pressButton(app.user, 'Sample Buyer, 2 trips · 10.0 mi, $7.26');

  const { fileName, text } = await pressExportButton(app, 'CSV');

  expect(fileName).toBe('Mileage Log 2026 - Sample Buyer.csv');
  expect(parseCsvTrips(text).map((record) => record.Date)).toEqual(['2026-03-01', '2026-03-03']);
});
