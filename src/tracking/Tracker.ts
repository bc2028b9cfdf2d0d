import type { LocationEventHandlers } from '../services/LocationProvider';

/**
 * Every method runs on one serial queue and resolves once its effects are stored. A failed write sets
 * `TrackerStore.failure` and is retried; only `startRecording` and `stopRecording` also reject.
 */
export interface Tracker extends LocationEventHandlers {
  /**
   * Applies expired timeouts, and registers location updates to match the current settings and
   * permissions. The core calls it at each return to the foreground.
   */
  synchronize(): Promise<void>;
  /** Records one drive from now, whether auto-tracking is on or off. */
  startRecording(): Promise<void>;
  /** Ends the current drive now. Resolves to false if it was too short to be saved. */
  stopRecording(): Promise<boolean>;
  /**
   * Runs `task`, which loads or replaces stored data, with no event in between. Then reads the
   * stored tracker state, applies its pending writes, and synchronizes.
   */
  runExclusive<Result>(task: () => Promise<Result>): Promise<Result>;
  /** Waits for the queue, then cancels timers and watches. Location updates stay registered. */
  dispose(): Promise<void>;
}
