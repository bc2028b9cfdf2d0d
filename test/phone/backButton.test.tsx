import { screen } from '@testing-library/react-native';
import { Platform } from 'react-native';
import { buildTrip } from '../helpers/buildTrip';
import { pressButton } from '../helpers/formControls';
import { getCurrentRoute, pressHardwareBack } from '../helpers/nativeControls';
import { renderApp } from '../helpers/renderApp';

const isAndroid = Platform.OS === 'android';

async function renderSelectionMode() {
  const { user } = await renderApp({ trips: [buildTrip()] });
  await pressButton(user, 'Select');
  return user;
}

test('the hardware back button ends selection mode on Android only', async () => {
  await renderSelectionMode();

  await pressHardwareBack();

  expect(screen.queryAllByText('0 selected')).toHaveLength(isAndroid ? 0 : 1);
});

test('a selection on a covered screen does not consume the hardware back button', async () => {
  const user = await renderSelectionMode();
  await pressButton(user, 'Settings');

  await pressHardwareBack();

  expect(getCurrentRoute().name).toBe(isAndroid ? 'Inbox' : 'Settings');
});
