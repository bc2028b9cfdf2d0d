import type { Clock } from '../../src/services/Clock';

interface Timer {
  dueAt: number;
  callback: () => void;
}

/** A clock that moves only when told to. */
export class FakeClock implements Clock {
  utcOffsetMinutes = -360;
  private timestamp: number;
  private readonly timers = new Set<Timer>();

  constructor(timestamp: number) {
    this.timestamp = timestamp;
  }

  getTimestamp(): number {
    return this.timestamp;
  }

  getUtcOffsetMinutes(): number {
    return this.utcOffsetMinutes;
  }

  startTimer(delayMs: number, callback: () => void): () => void {
    const timer = { dueAt: this.timestamp + delayMs, callback };
    this.timers.add(timer);
    return () => this.timers.delete(timer);
  }

  /** Sets the time and fires no timer, as for a suspended app. */
  setTimestamp(timestamp: number): void {
    this.timestamp = timestamp;
  }

  /** Advances the time and fires the timers that are due, as for a running app. */
  advanceTime(durationMs: number): void {
    this.timestamp += durationMs;
    for (const timer of [...this.timers].filter(({ dueAt }) => dueAt <= this.timestamp)) {
      this.timers.delete(timer);
      timer.callback();
    }
  }
}
