import type { Clock } from '../services/Clock';

export const systemClock: Clock = {
  getTimestamp: () => Date.now(),
  // Subtraction, because negating the offset of UTC would give -0.
  getUtcOffsetMinutes: (timestamp) => 0 - new Date(timestamp).getTimezoneOffset(),
  startTimer(delayMs, callback) {
    const timer = setTimeout(callback, delayMs);
    return () => {
      clearTimeout(timer);
    };
  },
};
