import { cleanup, render, userEvent, waitFor } from '@testing-library/react-native';
import { storeSampleData } from '../../dev/sample/storeSampleData';
import { App } from '../../src/app/App';
import { navigationRef } from '../../src/app/navigationRef';
import { startRuntime } from '../../src/app/startRuntime';
import { createAppServices } from './createAppServices';
import { openRoute } from './nativeControls';

let activeRuntime = null;

/** Unmounts the app and closes its database. Rendering the same `services` again is a relaunch. */
export async function closeApp() {
  await cleanup();
  const core = activeRuntime?.coreState.core;
  activeRuntime = null;
  await core?.close();
}

afterEach(closeApp);

/** Starts the app with no screen, as a background event does. */
export function startHeadlessApp(services = createAppServices()) {
  activeRuntime = startRuntime(services);
  return activeRuntime;
}

/**
 * Renders the whole app, past onboarding unless `settings.onboarded` is false. `sampleData` and
 * then `prepareCore(core)` are applied before the first render; `route` is opened above the Inbox.
 */
export async function renderApp({
  services = createAppServices(),
  prepareCore,
  route,
  params,
  ...sampleData
} = {}) {
  const runtime = startHeadlessApp(services);
  const core = await runtime.getCore();
  await storeSampleData(core, {
    ...sampleData,
    settings: { onboarded: true, ...sampleData.settings },
  });
  await prepareCore?.(core);
  await render(<App runtime={runtime} />);
  await waitFor(() => expect(navigationRef.isReady()).toBe(true));
  if (route) await openRoute(route, params);
  return { core, services, user: userEvent.setup() };
}
