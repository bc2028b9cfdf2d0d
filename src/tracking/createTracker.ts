import { Mutex } from 'async-mutex';
import type { Core } from '../app/Core';
import type { Tracker } from './Tracker';

export function createTracker(_dependencies: Omit<Core, 'tracker' | 'close'>): Tracker {
  const mutex = new Mutex();
  const waitForQueue = () => mutex.waitForUnlock();
  return {
    handleFixes: waitForQueue,
    handleGeofenceExit: waitForQueue,
    synchronize: waitForQueue,
    startRecording: waitForQueue,
    stopRecording: () => Promise.resolve(false),
    runExclusive: (task) => mutex.runExclusive(task),
    dispose: waitForQueue,
  };
}
