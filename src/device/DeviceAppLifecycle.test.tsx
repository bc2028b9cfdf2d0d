import { waitFor } from '@testing-library/react-native';
import { setAppState } from '../../test/expoMocks/mockPhone';
import { DeviceAppLifecycle } from './DeviceAppLifecycle';

const logger = { logError: jest.fn() };
const lifecycle = new DeviceAppLifecycle(logger);

test('calls the listener only when the app becomes active', () => {
  const listener = jest.fn(async () => {});
  lifecycle.addForegroundListener(listener);

  for (const state of ['inactive', 'background', 'active']) setAppState(state);

  expect(listener).toHaveBeenCalledTimes(1);
});

test('does not call a removed listener', () => {
  const listener = jest.fn(async () => {});
  const removeListener = lifecycle.addForegroundListener(listener);

  removeListener();
  setAppState('active');

  expect(listener).not.toHaveBeenCalled();
});

test('logs the rejection of a listener', async () => {
  const error = new Error('disk is full');
  lifecycle.addForegroundListener(() => Promise.reject(error));

  setAppState('active');

  await waitFor(() => expect(logger.logError).toHaveBeenCalledWith(expect.any(String), error));
});
