import { createTestServices } from '../../test/helpers/createTestCore';
import { failNextOpen } from '../../test/helpers/expectedErrors';
import { startRuntime } from './startRuntime';

let services;
let runtime;

beforeEach(() => {
  services = createTestServices();
});

afterEach(() => runtime.coreState.core?.close());

test('defines the task and notification handlers before the core opens', async () => {
  runtime = startRuntime(services);

  expect(runtime.coreState.status).toBe('opening');
  expect(services.location.getTaskHandlers()).toBeDefined();
  expect(services.notifier.getHandlers()).toBeDefined();
  await runtime.getCore();
});

test('opens the database once for concurrent events', async () => {
  const openConnection = jest.spyOn(services.sqlite, 'openConnection');
  runtime = startRuntime(services);
  const handlers = services.location.getTaskHandlers();

  await Promise.all([handlers.handleFixes([]), handlers.handleGeofenceExit()]);

  expect(openConnection).toHaveBeenCalledTimes(1);
});

test('rejects an event when the database fails to open', async () => {
  failNextOpen(services);
  runtime = startRuntime(services);

  await expect(services.location.getTaskHandlers().handleFixes([])).rejects.toThrow('disk I/O');
});

test('opens the database at the next event after a failure', async () => {
  failNextOpen(services);
  runtime = startRuntime(services);
  await runtime.openCore();
  expect(runtime.coreState.status).toBe('failed');

  await services.location.getTaskHandlers().handleFixes([]);

  expect(runtime.coreState.status).toBe('open');
});

test('opens the database at the next foreground after a failure', async () => {
  failNextOpen(services);
  runtime = startRuntime(services);
  await runtime.openCore();

  await services.lifecycle.enterForeground();

  expect(runtime.coreState.status).toBe('open');
});
