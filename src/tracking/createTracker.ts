import { Mutex } from 'async-mutex';
import { UserError } from '../domain/UserError';
import type { LocationFix } from '../services/LocationProvider';
import { isAmbiguousDeparture } from './detector/gpsCheck';
import { normalizeFixes } from './detector/normalizeFixes';
import type { TrackerInput } from './detector/TrackerEvent';
import { StopNamer } from './effects/StopNamer';
import { EventProcessor } from './EventProcessor';
import { meetsMinimumDistance, predictDraft } from './recordedTrip';
import { StateJournal } from './storage/StateJournal';
import { closeOrphanedTrips } from './storage/tripWrites';
import type { Tracker } from './Tracker';
import type { TrackerDependencies } from './TrackerDependencies';

/** iOS can send a coarse fix every second, and each accelerometer sample takes 2 s. */
const MIN_ACCELEROMETER_INTERVAL_MS = 30_000;

export function createTracker(dependencies: TrackerDependencies): Tracker {
  const { services, database, settingsStore, trackerStore } = dependencies;
  const mutex = new Mutex();
  const journal = new StateJournal(dependencies);
  const processor = new EventProcessor(dependencies, journal, enqueueEvent);
  const stopNamer = new StopNamer(dependencies, {
    getNextTripId: () => journal.state.unnamedTripIds[0],
    completeTrip: (tripId, nameStops) =>
      enqueueTask(async () => {
        const [nextTripId, ...unnamedTripIds] = journal.state.unnamedTripIds;
        await database.trips.replaceTrips([tripId], (trips) => trips.map(nameStops));
        if (nextTripId === tripId) journal.state = { ...journal.state, unnamedTripIds };
        await journal.flushState();
      }),
  });
  /** True from the first load of the state until `dispose`. */
  let isActive = false;
  let accelerometerSampledAt = 0;

  function enqueueTask(task: () => Promise<void>): Promise<void> {
    return mutex.runExclusive(async () => {
      if (!isActive) return;
      await task();
      stopNamer.startNaming();
    });
  }

  function enqueueEvent(input: TrackerInput): Promise<void> {
    return enqueueTask(() => processor.processEvent(input));
  }

  async function processCommand(input: TrackerInput): Promise<void> {
    await processor.processEvent(input);
    if (trackerStore.failure === 'storage') {
      throw new UserError('This drive couldn’t be saved. Free up some space on your phone.');
    }
  }

  /** In battery saver, reads the accelerometer if `fixes` cannot tell whether the car has left. */
  async function checkAccelerometer(fixes: readonly LocationFix[]): Promise<void> {
    const timestamp = services.clock.getTimestamp();
    if (Math.abs(timestamp - accelerometerSampledAt) < MIN_ACCELEROMETER_INTERVAL_MS) return;
    const point = normalizeFixes(fixes, timestamp).at(-1);
    if (!point || !isAmbiguousDeparture(journal.state, point, timestamp)) return;
    accelerometerSampledAt = timestamp;
    if (await services.motion.detectMovement())
      await enqueueEvent({ type: 'accelerometerMovement' });
  }

  return {
    async handleFixes(fixes) {
      await enqueueEvent({ type: 'fixes', fixes });
      if (settingsStore.settings.batterySaver) await checkAccelerometer(fixes);
    },

    handleGeofenceExit: () => enqueueEvent({ type: 'geofenceExit' }),

    synchronize() {
      stopNamer.clearFailure();
      return enqueueTask(() => processor.synchronize());
    },

    startRecording: () => enqueueTask(() => processCommand({ type: 'startRecording' })),

    async stopRecording() {
      let isSaved = false;
      await enqueueTask(async () => {
        const { state } = journal;
        const isAwaitingMovement = state.startRequest !== null;
        isSaved =
          !isAwaitingMovement && meetsMinimumDistance(predictDraft(state), settingsStore.settings);
        await processCommand({ type: 'stopRecording' });
      });
      return isSaved;
    },

    runExclusive: (task) =>
      mutex.runExclusive(async () => {
        const result = await task();
        await journal.loadState();
        isActive = true;
        await processor.synchronize();
        await closeOrphanedTrips(dependencies, journal.state.draft);
        stopNamer.startNaming();
        return result;
      }),

    dispose: () =>
      mutex.runExclusive(() => {
        isActive = false;
        stopNamer.dispose();
        processor.dispose();
      }),
  };
}
