// A test imports this file before any adapter.
import './mockPhone';

jest.mock('expo-location', () => require('./mockLocation').locationModule);
jest.mock('expo-notifications', () => require('./mockNotifications').notificationsModule);
jest.mock('expo-task-manager', () => require('./mockTaskManager').taskManagerModule);
jest.mock('expo-file-system', () => require('./mockFileSystem').fileSystemModule);
jest.mock('expo-sqlite', () => require('./mockFileSystem').sqliteModule);
jest.mock('expo-sensors', () => {
  const { addListener, phone } = require('./mockPhone');
  return {
    Accelerometer: {
      setUpdateInterval: jest.fn(),
      addListener: (listener) => addListener(phone.accelerometerListeners, listener),
    },
  };
});
jest.mock('expo-battery', () => ({ isBatteryOptimizationEnabledAsync: async () => true }));
jest.mock('expo-document-picker', () => ({ getDocumentAsync: jest.fn() }));
jest.mock('expo-intent-launcher', () => ({
  ...jest.requireActual('expo-intent-launcher'),
  startActivityAsync: jest.fn(),
}));
jest.mock('expo-print', () => ({ printToFileAsync: jest.fn() }));
jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));

afterEach(() => {
  jest.clearAllMocks();
  jest.useRealTimers();
});
