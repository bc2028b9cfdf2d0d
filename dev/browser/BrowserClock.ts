import { systemClock } from '../../src/device/systemClock';
import type { Clock } from '../../src/services/Clock';
import { StoredValue } from './StoredValue';

/** A clock that a simulated drive moves forward. It stays ahead after a reload. */
export class BrowserClock implements Clock {
  private readonly offsetMs = new StoredValue('clockOffsetMs', 0);
  private readonly getBaseTimestamp: () => number;

  constructor(getBaseTimestamp: () => number) {
    this.getBaseTimestamp = getBaseTimestamp;
  }

  getTimestamp(): number {
    return this.getBaseTimestamp() + this.offsetMs.value;
  }

  getUtcOffsetMinutes(timestamp: number): number {
    return systemClock.getUtcOffsetMinutes(timestamp);
  }

  startTimer(delayMs: number, callback: () => void): () => void {
    return systemClock.startTimer(delayMs, callback);
  }

  /** Does nothing if `timestamp` has passed. */
  advanceToTimestamp(timestamp: number): void {
    this.offsetMs.setValue(Math.max(this.offsetMs.value, timestamp - this.getBaseTimestamp()));
  }
}
