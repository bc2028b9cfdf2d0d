import { screen, waitFor } from '@testing-library/react-native';
import { pressButton } from '../helpers/formControls';
import { pickDateTime } from '../helpers/nativeControls';
import { renderApp } from '../helpers/renderApp';

async function setMondayEnd(time) {
  const app = await renderApp({ route: 'Settings' });
  await pressButton(app.user, /^Work hours/);
  await pressButton(app.user, 'Monday end, 5:00 PM');
  await pickDateTime(app.services, time);
  return app;
}

test('copies the hours of the first workday to the others', async () => {
  const { user } = await setMondayEnd('18:30');

  await pressButton(user, 'Use Monday’s hours for all');
  await pressButton(user, 'Save');

  expect(await screen.findByText('Mon–Fri, 9:00 AM – 6:30 PM')).toBeOnTheScreen();
});

test('says that an end before the start runs past midnight', async () => {
  await setMondayEnd('02:00');

  expect(await screen.findByText('Runs past midnight into Tuesday')).toBeOnTheScreen();
});

test('rejects an end that equals the start', async () => {
  const { user } = await setMondayEnd('09:00');

  await pressButton(user, 'Save');

  expect(await screen.findByText('The start and end can’t be the same time.')).toBeOnTheScreen();
});

test('offers to turn auto-classify on', async () => {
  const { core, user } = await renderApp({ route: 'WorkHours' });

  await pressButton(user, 'Turn it on');

  await waitFor(() => expect(core.settingsStore.settings.autoClassify).toBe(true));
});
