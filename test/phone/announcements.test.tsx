import { screen, waitFor } from '@testing-library/react-native';
import { AccessibilityInfo, Platform } from 'react-native';
import { buildTrip } from '../helpers/buildTrip';
import { fillField, pressButton } from '../helpers/formControls';
import { renderApp } from '../helpers/renderApp';

beforeEach(() => jest.clearAllMocks());

function expectAnnouncement(message) {
  const { announceForAccessibility, announceForAccessibilityWithOptions } = AccessibilityInfo;
  return waitFor(() =>
    Platform.OS === 'ios'
      ? expect(announceForAccessibilityWithOptions).toHaveBeenCalledWith(message, { queue: true })
      : expect(announceForAccessibility).toHaveBeenCalledWith(message),
  );
}

test('announces a snackbar with its action', async () => {
  const { user } = await renderApp({ trips: [buildTrip()] });

  await pressButton(user, 'Personal');

  await expectAnnouncement(expect.stringMatching(/personal\. Undo is available\.$/));
});

test('announces a field error', async () => {
  const { user } = await renderApp({ route: 'RateCalculator' });

  await fillField(user, 'Miles', '-1');

  await expectAnnouncement(expect.stringMatching(/^Enter 0 to/));
});

test('announces the number of selected trips', async () => {
  const { user } = await renderApp({ trips: [buildTrip()] });
  await pressButton(user, 'Select');

  await user.press(await screen.findByRole('checkbox'));

  await expectAnnouncement('1 selected');
});
