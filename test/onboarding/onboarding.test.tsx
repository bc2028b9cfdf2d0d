import { screen, waitFor } from '@testing-library/react-native';
import { Platform } from 'react-native';
import { mockErrorLog } from '../helpers/expectedErrors';
import { expectSwitch, pressButton } from '../helpers/formControls';
import { pressDialogButton, pressHardwareBack, waitForRoute } from '../helpers/nativeControls';
import {
  answerOnboardingStep,
  createFreshInstallServices,
  skipOnboarding,
} from '../helpers/onboarding';
import { renderApp } from '../helpers/renderApp';
import { simulateFullDisk } from '../helpers/sqlStatements';

const isAndroid = Platform.OS === 'android';

const ACCEPTED_STEPS = [
  [/Every showing/, 'Get started'],
  [/Your log stays/, 'Continue'],
  [/Your location/, 'Continue'],
  [/Keep your phone/, 'Continue'],
  [/Catch the start/, 'Continue'],
  [/Sort each trip/, 'Continue'],
  [/Fill in the address/, 'Name stops automatically'],
];

/** Renders a fresh install, and accepts the first `stepCount` steps. */
async function renderOnboarding(stepCount = 0) {
  const services = createFreshInstallServices();
  const app = await renderApp({ services, settings: { onboarded: false } });
  for (const [title, buttonName] of ACCEPTED_STEPS.slice(0, stepCount)) {
    await answerOnboardingStep(app.user, title, buttonName);
  }
  return app;
}

test('says that the backup is the only copy', async () => {
  await renderOnboarding(1);

  expect(await screen.findByText('Your backup is the only copy')).toBeOnTheScreen();
});

test('offers Restore on the first step', async () => {
  const { user } = await renderOnboarding();

  await pressButton(user, 'Restore from a backup');

  await waitForRoute('Restore');
});

test('shows no prompt until its explanation is accepted', async () => {
  const { services } = await renderOnboarding(2);

  await screen.findByRole('heading', { name: /Your location/ });

  expect(services.permissions.requestedKinds).toEqual([]);
});

test('requests foreground location, background location, motion and notifications in order', async () => {
  const { services } = await renderOnboarding(7);

  await waitForRoute('Inbox');

  expect(services.permissions.requestedKinds).toEqual([
    'foregroundLocation',
    'backgroundLocation',
    'motion',
    'notifications',
  ]);
});

test('granting Always turns auto-tracking on', async () => {
  const { services } = await renderOnboarding(7);

  await expectSwitch('Auto-tracking', true);
  expect(services.location.configuration.mode).toBe('armed');
});

test('refusing Always continues with auto-tracking off', async () => {
  const { core, services, user } = await renderOnboarding(3);
  await screen.findByRole('heading', { name: /Keep your phone/ });
  services.permissions.promptAnswer = 'denied';

  await pressButton(user, 'Continue');

  await screen.findByRole('heading', { name: /Catch the start/ });
  expect(core.settingsStore.settings.autoTracking).toBe(false);
});

test('skipping every step requests nothing and consents to nothing', async () => {
  const { core, services, user } = await renderOnboarding();

  await skipOnboarding(user);

  await waitForRoute('Inbox');
  expect(services.permissions.requestedKinds).toEqual([]);
  expect(core.settingsStore.settings).toMatchObject({ autoTracking: false, autoNameStops: false });
});

test('the last step says what is sent to whom', async () => {
  await renderOnboarding(6);

  const disclosure = await screen.findByText(/Each new stop’s location is sent to/);

  expect(disclosure).toHaveTextContent(isAndroid ? /Google/ : /Apple/);
});

test('accepting the last step stores the consent', async () => {
  const { core } = await renderOnboarding(7);

  await waitFor(() => expect(core.settingsStore.settings.autoNameStops).toBe(true));
});

test('a failed save is shown and keeps the last step', async () => {
  const { services, user } = await renderOnboarding(6);
  await screen.findByRole('heading', { name: /Fill in the address/ });
  mockErrorLog(services);
  simulateFullDisk(services);

  await pressButton(user, 'Not now');
  await pressDialogButton(services, 'OK');
  services.sqlite.onStatement = null;

  expect(screen.getByRole('heading', { name: /Fill in the address/ })).toBeOnTheScreen();
});

test('Back skips the Always step if location was skipped', async () => {
  const { user } = await renderOnboarding(2);
  await answerOnboardingStep(user, /Your location/, 'Not now');

  await answerOnboardingStep(user, /Catch the start/, 'Back');

  expect(await screen.findByRole('heading', { name: /Your location/ })).toBeOnTheScreen();
});

test('the hardware back button steps back on Android only', async () => {
  await renderOnboarding(2);
  await screen.findByRole('heading', { name: /Your location/ });

  await pressHardwareBack();

  const expectedTitle = isAndroid ? /Your log stays/ : /Your location/;
  expect(screen.getByRole('heading', { name: expectedTitle })).toBeOnTheScreen();
});
