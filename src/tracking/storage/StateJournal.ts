import {
  INITIAL_TRACKER_STATE,
  type TrackerState,
  type TripDraft,
} from '../../domain/records/trackerState';
import type { TrackerDependencies } from '../TrackerDependencies';
import { applyPendingWrite } from './applyPendingWrite';

/**
 * Holds the tracker state and is its write-ahead log. The state is stored before any of its
 * `pendingWrites` is applied and again after each one, so a kill repeats at most one write.
 */
export class StateJournal {
  state: TrackerState = INITIAL_TRACKER_STATE;
  private storedState: TrackerState = INITIAL_TRACKER_STATE;
  private readonly endedDrafts: TripDraft[] = [];
  private readonly dependencies: TrackerDependencies;

  constructor(dependencies: TrackerDependencies) {
    this.dependencies = dependencies;
  }

  /** Reads the stored state. Changes that are not stored yet are kept, unless it was deleted. */
  async loadState(): Promise<void> {
    const storedState = await this.dependencies.database.trackerState.getState();
    if (storedState && this.state !== this.storedState) return;
    this.storedState = storedState ?? INITIAL_TRACKER_STATE;
    this.state = this.storedState;
  }

  /** Stores `state` and applies its writes. After a failure, the next call continues from there. */
  async flushState(): Promise<void> {
    // Ending a saved trip changes only the state, so one write serves for both.
    const endsSavedTrip =
      this.state.pendingWrites[0]?.type === 'endTrip' && this.state.draft.isSaved;
    if (!endsSavedTrip) await this.storeState();
    for (const write of this.state.pendingWrites) {
      const { draft } = this.state;
      const nextState = await applyPendingWrite(this.dependencies, this.state, write);
      if (write.type === 'endTrip' && draft.isSaved) this.endedDrafts.push(draft);
      this.state = { ...nextState, pendingWrites: nextState.pendingWrites.slice(1) };
      await this.storeState();
    }
  }

  /** Returns the saved trips that have ended since the last call. */
  takeEndedDrafts(): TripDraft[] {
    return this.endedDrafts.splice(0);
  }

  private async storeState(): Promise<void> {
    if (this.state === this.storedState) return;
    await this.dependencies.database.trackerState.saveState(this.state);
    this.storedState = this.state;
  }
}
