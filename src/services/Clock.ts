import type { TimeZone } from '../domain/dates/localDate';

export interface Clock extends TimeZone {
  /** Returns the current time in epoch milliseconds. */
  getTimestamp(): number;
  /** Returns a function that cancels the timer. Timers do not fire while the app is suspended. */
  startTimer(delayMs: number, callback: () => void): () => void;
}
