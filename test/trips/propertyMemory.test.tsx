import { screen } from '@testing-library/react-native';
import { SAMPLE_PLACES } from '../../dev/fakes/samplePlaces';
import { createStop } from '../../src/domain/records/stop';
import { buildTrip } from '../helpers/buildTrip';
import { fillField, findButton, pressButton } from '../helpers/formControls';
import { goBack, openRoute, performSwipe, waitForRoute } from '../helpers/nativeControls';
import { renderApp } from '../helpers/renderApp';
import { recordStatements } from '../helpers/sqlStatements';
import { readTrips } from '../helpers/storedData';
import { renderTripDetail, submitForm } from '../helpers/tripScreens';

const end = { position: SAMPLE_PLACES.alderCourt.position };
const DETAILS = {
  status: 'business',
  clientName: 'Sample Buyer',
  propertyAddress: '418 Alder Court',
};
const FIRST_VISIT = buildTrip({ ...DETAILS, date: '2026-03-03', purposeId: 'showing', end });

function renderReturnVisit() {
  const trip = buildTrip({ status: 'business', end });
  return renderTripDetail(trip, { trips: [FIRST_VISIT, trip] });
}

test('a return visit takes one swipe and one tap', async () => {
  const trip = buildTrip({ end });
  const app = await renderApp({ trips: [FIRST_VISIT, trip] });

  await performSwipe(`swipe-${trip.id}`, 'right');
  const [, savedTrip] = await submitForm(app);

  expect(savedTrip).toMatchObject({ ...DETAILS, purposeId: 'second-showing' });
});

test('a return visit shows the last visit’s details', async () => {
  await renderReturnVisit();

  expect(screen.getByText('Here Mar 3')).toBeOnTheScreen();
  expect(screen.getByText('Sample Buyer · 418 Alder Court')).toBeOnTheScreen();
  expect(screen.getByLabelText('Client')).toHaveDisplayValue('Sample Buyer');
});

test('a suggestion is not stored unless it is saved', async () => {
  const { core } = await renderReturnVisit();

  await goBack();

  await waitForRoute('Inbox');
  expect((await readTrips(core))[1]).toMatchObject({ clientName: null, purposeId: null });
});

test('typing another client clears the suggested Second Showing', async () => {
  const app = await renderReturnVisit();

  await fillField(app.user, 'Client', 'Sample Investor');

  expect((await submitForm(app))[1]).toMatchObject({
    clientName: 'Sample Investor',
    purposeId: null,
  });
});

test('typing another client keeps the purpose that the user chose', async () => {
  const app = await renderReturnVisit();

  await pressButton(app.user, 'Inspection');
  await fillField(app.user, 'Client', 'Sample Investor');

  expect((await submitForm(app))[1].purposeId).toBe('inspection');
});

test('an earlier client is completed without a database read', async () => {
  const trip = buildTrip({ status: 'business' });
  const { services, user } = await renderApp({ trips: [FIRST_VISIT, trip] });
  // The Inbox keeps reading under Trip Detail until it has the year's total.
  await screen.findByText('10.0 business miles');
  await openRoute('TripDetail', { tripId: trip.id });
  await findButton('Sample Buyer');
  const statements = recordStatements(services);

  await user.type(screen.getByLabelText('Client'), 'buy');
  await pressButton(user, 'Sample Buyer');

  expect(screen.getByLabelText('Client')).toHaveDisplayValue('Sample Buyer');
  expect(statements).toEqual([]);
});

describe('a manual trip to the same place', () => {
  function renderManualVisit() {
    const prefill = { start: createStop({ label: 'Office' }), end: createStop(end), miles: '5' };
    return renderApp({ trips: [FIRST_VISIT], route: 'ManualTrip', params: { prefill } });
  }

  async function saveWithSuggestion(app) {
    await pressButton(app.user, 'Sample Buyer · 418 Alder Court');
    return (await submitForm(app, 'Save trip'))[1];
  }

  test('offers the last visit’s details in one tap', async () => {
    const trip = await saveWithSuggestion(await renderManualVisit());

    expect(trip).toMatchObject({ ...DETAILS, purposeId: 'second-showing' });
  });

  test('keeps the client that the user typed', async () => {
    const app = await renderManualVisit();
    await fillField(app.user, 'Client', 'Sample Investor');

    expect(await saveWithSuggestion(app)).toMatchObject({
      clientName: 'Sample Investor',
      propertyAddress: '418 Alder Court',
      purposeId: null,
    });
  });
});
