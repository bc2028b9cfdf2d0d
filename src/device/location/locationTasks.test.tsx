import '../../../test/expoMocks/mockExpoModules';
import { GeofencingEventType } from 'expo-location';
import { executeTask, registerTask } from '../../../test/expoMocks/mockTaskManager';
import {
  defineLocationTasks,
  DRIVING_TASK_NAME,
  GEOFENCE_TASK_NAME,
  PRIMARY_TASK_NAME,
} from './locationTasks';

const TASK_NAMES = [PRIMARY_TASK_NAME, DRIVING_TASK_NAME, GEOFENCE_TASK_NAME];
const FIX = { timestamp: 1.5, coords: { latitude: 33, longitude: -96, accuracy: 5, speed: -1 } };
const handlers = { handleFixes: jest.fn(), handleGeofenceExit: jest.fn() };
const logger = { logError: jest.fn() };

beforeEach(() => {
  defineLocationTasks(handlers, logger);
  for (const taskName of TASK_NAMES) registerTask(taskName, {});
});

test.each([PRIMARY_TASK_NAME, DRIVING_TASK_NAME])('%s passes its fixes on', async (taskName) => {
  await executeTask(taskName, { data: { locations: [FIX] } });

  expect(handlers.handleFixes).toHaveBeenCalledWith([FIX]);
});

test('a task settles with its handler', async () => {
  handlers.handleFixes.mockRejectedValueOnce(new Error('disk is full'));

  const execution = executeTask(PRIMARY_TASK_NAME, { data: { locations: [FIX] } });

  await expect(execution).rejects.toThrow('disk is full');
});

test.each(TASK_NAMES)('%s logs an error event and calls no handler', async (taskName) => {
  const error = { code: 0, message: 'location unknown' };

  await executeTask(taskName, { error });

  expect(logger.logError).toHaveBeenCalledWith(expect.stringContaining(taskName), error);
  expect(handlers.handleFixes).not.toHaveBeenCalled();
  expect(handlers.handleGeofenceExit).not.toHaveBeenCalled();
});

test.each([
  ['Exit', 1],
  ['Enter', 0],
])('a geofence %s calls the exit handler %d times', async (eventName, callCount) => {
  await executeTask(GEOFENCE_TASK_NAME, { data: { eventType: GeofencingEventType[eventName] } });

  expect(handlers.handleGeofenceExit).toHaveBeenCalledTimes(callCount);
});
