import { screen } from '@testing-library/react-native';
import { buildTrip } from '../helpers/buildTrip';
import { fillField, findButton, pressButton } from '../helpers/formControls';
import { pressDialogButton } from '../helpers/nativeControls';
import { renderApp } from '../helpers/renderApp';

const APPRAISAL = {
  id: 'appraisal',
  label: 'Appraisal',
  builtIn: false,
  isArchived: false,
  sort: 10,
};

async function submitNewPurpose(label) {
  const { user } = await renderApp({ route: 'Purposes' });
  await pressButton(user, 'Add a purpose');
  await fillField(user, 'Name', label);
  await pressButton(user, 'Save');
}

/** Resolves to the stored purpose after the deletion, or to undefined. */
async function deleteAppraisal(trips) {
  const { core, services, user } = await renderApp({
    route: 'Purposes',
    purposes: [APPRAISAL],
    trips,
  });
  await pressButton(user, 'Appraisal');
  await pressButton(user, 'Delete purpose');
  await pressDialogButton(services, 'Delete');
  await screen.findByText('None yet');
  return core.settingsStore.purposes.find(({ id }) => id === APPRAISAL.id);
}

test('adds a purpose', async () => {
  await submitNewPurpose('Closing');

  expect(await findButton('Closing')).toBeOnTheScreen();
});

test('rejects an existing purpose in another letter case', async () => {
  await submitNewPurpose('open house');

  expect(await screen.findByText('You already have this purpose.')).toBeOnTheScreen();
});

test('offers no action on a built-in purpose', async () => {
  await renderApp({ route: 'Purposes' });

  await screen.findByText('Showing');
  expect(screen.queryByRole('button', { name: 'Showing' })).toBeNull();
});

test('deletes a purpose that no trip has', async () => {
  expect(await deleteAppraisal([])).toBeUndefined();
});

test('archives a deleted purpose that a trip has', async () => {
  const trip = buildTrip({ status: 'business', purposeId: APPRAISAL.id });

  expect(await deleteAppraisal([trip])).toEqual({ ...APPRAISAL, isArchived: true });
});
