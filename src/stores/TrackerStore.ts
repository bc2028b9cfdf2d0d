import { action, makeObservable, observableRef, observableStruct } from 'mobx';

interface Recording {
  /** Epoch milliseconds. */
  startedAt: number;
  /** The length of the trip so far, over all of its legs. */
  miles: number;
}

export interface TrackerStatus {
  /** Null unless a drive is in progress. */
  recording: Recording | null;
  /** When a fix last arrived, in epoch milliseconds. While parked, it lags by up to 5 minutes. */
  lastSignalAt: number | null;
  /** What failed at its latest attempt. If several did, the first in this order. */
  failure: 'storage' | 'registration' | 'notification' | null;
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
