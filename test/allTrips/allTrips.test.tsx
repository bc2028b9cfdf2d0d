import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { classifyTrips } from '../../src/operations/trips/classifyTrips';
import { buildTrip } from '../helpers/buildTrip';
import { mockErrorLog } from '../helpers/expectedErrors';
import { fillField, findButton, pressButton } from '../helpers/formControls';
import { getCurrentRoute, openRoute, waitForRoute } from '../helpers/nativeControls';
import { renderApp } from '../helpers/renderApp';
import { simulateDiskError } from '../helpers/sqlStatements';

const SEARCH_LABEL = 'Search by client, property, place or note';
const TRIPS = [
  buildTrip({
    id: 'part-paid',
    date: '2026-03-09',
    miles: '12.4',
    status: 'business',
    clientName: 'Sample Buyer',
    reimbursedAmount: '2',
    end: { label: 'Alder' },
  }),
  buildTrip({ date: '2026-03-08', miles: '3', status: 'personal', end: { label: 'Gym' } }),
  buildTrip({ date: '2026-03-07', miles: '7', end: { label: 'Birch' } }),
  buildTrip({
    date: '2026-02-01',
    miles: '10',
    status: 'business',
    reimbursedAmount: '7.25',
    end: { label: 'Dover' },
  }),
];
const LAST_YEAR_TRIP = buildTrip({
  date: '2025-12-30',
  miles: '10',
  status: 'business',
  end: { label: 'Canyon' },
});

function renderAllTrips(trips = TRIPS) {
  return renderApp({ trips, route: 'AllTrips' });
}

function expectDestinations(expected) {
  return waitFor(() => {
    const labels = screen.queryAllByText(/^(Alder|Gym|Birch|Dover|Canyon)$/);
    expect(labels.map((label) => label.props.children)).toEqual(expected);
  });
}

test('shows each month with its miles and deduction', async () => {
  await renderAllTrips();

  expect(await screen.findByRole('heading', { name: 'March, 22.4 mi, $8.99' })).toBeVisible();
  expect(await screen.findByRole('heading', { name: 'February, 10.0 mi, $7.25' })).toBeVisible();
});

test('shows zero totals for an empty log', async () => {
  await renderAllTrips([]);

  expect(await screen.findByRole('heading', { name: 'Total, 0.0 mi, $0.00' })).toBeVisible();
});

test.each([
  ['Business', ['Alder', 'Dover']],
  ['Personal', ['Gym']],
  ['Unclassified', ['Birch']],
  ['Unreimbursed', ['Alder']],
])('the %s chip lists %j', async (chipLabel, expected) => {
  const { user } = await renderAllTrips();

  await pressButton(user, chipLabel);

  await expectDestinations(expected);
});

test('finds a trip by its client', async () => {
  const { user } = await renderAllTrips();

  await fillField(user, SEARCH_LABEL, 'buyer');

  await expectDestinations(['Alder']);
});

test('a search with no match this year offers all dates', async () => {
  const { user } = await renderAllTrips([...TRIPS, LAST_YEAR_TRIP]);
  await fillField(user, SEARCH_LABEL, 'canyon');

  await pressButton(user, 'Search all dates');

  expect(
    await screen.findByRole('heading', { name: 'December 2025, 10.0 mi, $7.00' }),
  ).toBeVisible();
});

test.each([
  ['an empty year', []],
  ['the end of the list', TRIPS],
])('%s leads to last year’s trips in one tap', async (_description, trips) => {
  const { user } = await renderAllTrips([...trips, LAST_YEAR_TRIP]);

  await pressButton(user, 'Show 2025 trips');

  await expectDestinations(['Canyon']);
});

test('the date range picker narrows the list', async () => {
  const { user } = await renderAllTrips();

  await pressButton(user, 'Date range, 2026');
  await pressButton(user, 'Last month');

  await expectDestinations(['Dover']);
});

test('scrolling to the end loads the next page', async () => {
  await renderAllTrips([
    ...Array.from({ length: 45 }, () => buildTrip({ status: 'personal' })),
    TRIPS[3],
  ]);
  await screen.findAllByText('418 Alder Court');

  await fireEvent.scroll(screen.getByTestId('trip-list'), {
    nativeEvent: {
      contentOffset: { x: 0, y: 4_000 },
      contentSize: { width: 400, height: 4_900 },
      layoutMeasurement: { width: 400, height: 900 },
    },
  });

  await expectDestinations(['Dover']);
});

test('a row opens its trip', async () => {
  const { user } = await renderAllTrips();

  await pressButton(user, /^Alder/);

  await waitForRoute('TripDetail');
  expect(getCurrentRoute().params).toEqual({ tripId: 'part-paid' });
});

test('a month’s totals follow a change to a trip', async () => {
  const { core } = await renderAllTrips();
  await screen.findByText('Alder');

  await act(() => classifyTrips(core, ['part-paid'], 'personal'));

  expect(await screen.findByRole('heading', { name: 'March, 22.4 mi, $0.00' })).toBeVisible();
});

test('Select all classifies the matches on pages that are not loaded, and no others', async () => {
  const trips = ['2026-03-01', '2026-02-01'].flatMap((date) =>
    Array.from({ length: 45 }, () => buildTrip({ date, status: 'personal' })),
  );
  const { core, user } = await renderAllTrips([...trips, TRIPS[2]]);
  await pressButton(user, 'Personal');
  await pressButton(user, 'Select');
  await pressButton(user, 'Select all');
  await screen.findByText('90 selected');

  await user.press(screen.getAllByRole('button', { name: /business/i }).at(-1));

  await waitFor(async () =>
    expect(await core.database.trips.countTrips({ statuses: ['business'] })).toBe(90),
  );
});

test('changing the search clears the selection', async () => {
  const { user } = await renderAllTrips();
  await pressButton(user, 'Select');
  await user.press(await screen.findByRole('checkbox', { name: /^Alder/ }));
  await screen.findByRole('checkbox', { checked: true });

  await fillField(user, SEARCH_LABEL, 'alder');

  await expectDestinations(['Alder']);
  expect(screen.getByRole('checkbox', { name: /^Alder/ })).not.toBeChecked();
});

test('a failed read can be retried', async () => {
  const { services, user } = await renderApp({ trips: TRIPS });
  mockErrorLog(services);
  simulateDiskError(services);
  await openRoute('AllTrips');
  const retryButton = await findButton('Retry');
  services.sqlite.onStatement = null;

  await user.press(retryButton);

  await expectDestinations(['Alder', 'Gym', 'Birch', 'Dover']);
});
