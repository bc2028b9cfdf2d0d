// The state that the mocked Expo modules share. It is reset before each test.
import { AppState, Platform } from 'react-native';

export const isAndroid = Platform.OS === 'android';

function createPhoneState() {
  return {
    appStateListeners: new Set(),
    grantedKinds: new Set(['foregroundLocation', 'backgroundLocation', 'motion', 'notifications']),
    /** Fields that replace those of a permission's response. */
    responseOverrides: {},
    isPromptAccepted: true,
    promptedKinds: [],
    isLocationServiceEnabled: true,
    isLocationPrecise: true,
    taskExecutors: new Map(),
    /** Task options by task name. Like the platform's, they outlive the JavaScript runtime. */
    registeredTasks: new Map(),
    registrationCount: 0,
    activityListeners: new Set(),
    accelerometerListeners: new Set(),
    channelIds: new Set(),
    actionsByCategory: new Map(),
    scheduledNotifications: new Map(),
    shownNotifications: new Map(),
    responseListeners: new Set(),
    lastResponse: null,
  };
}

export const phone = createPhoneState();

export function addListener(listeners, listener) {
  listeners.add(listener);
  return { remove: () => listeners.delete(listener) };
}

export function setAppState(state) {
  AppState.currentState = state;
  for (const listener of phone.appStateListeners) listener(state);
}

/** Discards everything that lives in the JavaScript runtime. */
export function killRuntime() {
  phone.appStateListeners.clear();
  phone.taskExecutors.clear();
  phone.responseListeners.clear();
  AppState.currentState = 'background';
}

export async function getPermission(kind) {
  const granted = phone.grantedKinds.has(kind);
  const status = granted ? 'granted' : 'undetermined';
  return { granted, status, canAskAgain: true, ...phone.responseOverrides[kind] };
}

export function promptForPermission(kind) {
  phone.promptedKinds.push(kind);
  if (phone.isPromptAccepted) phone.grantedKinds.add(kind);
  return getPermission(kind);
}

export function assertPermission(kind) {
  if (!phone.grantedKinds.has(kind)) throw new Error(`permission ${kind} is not granted`);
}

beforeEach(() => {
  Object.assign(phone, createPhoneState());
  AppState.currentState = 'active';
  AppState.addEventListener.mockImplementation((_type, listener) =>
    addListener(phone.appStateListeners, listener),
  );
});
