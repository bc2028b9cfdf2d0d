import { action, makeObservable, observableRef, observableStruct } from 'mobx';

interface Recording {
  /** Epoch milliseconds. */
  startedAt: number;
  /** A running estimate. The stored distance is computed when the leg closes. */
  miles: number;
}

export interface TrackerStatus {
  /** Null unless a drive is in progress. */
  recording: Recording | null;
  /** When the last location event arrived, in epoch milliseconds. */
  lastSignalAt: number | null;
  /** What failed at its latest attempt: storing an event, or registering location updates. */
  failure: 'storage' | 'registration' | null;
}

/** What screens show of the tracker. Each field notifies only its own observers. */
export class TrackerStore implements TrackerStatus {
  recording: TrackerStatus['recording'] = null;
  lastSignalAt: TrackerStatus['lastSignalAt'] = null;
  failure: TrackerStatus['failure'] = null;

  constructor() {
    makeObservable(this, {
      recording: observableStruct,
      lastSignalAt: observableRef,
      failure: observableRef,
      updateStatus: action,
    });
  }

  updateStatus(changes: Partial<TrackerStatus>): void {
    Object.assign(this, changes);
  }
}
