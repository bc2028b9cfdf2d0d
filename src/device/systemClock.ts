import type { Clock } from '../services/Clock';
import { getUtcOffsetMinutes } from './systemTimeZone';

export const systemClock: Clock = {
  getTimestamp: () => Date.now(),
  getUtcOffsetMinutes,
  startTimer(delayMs, callback) {
    const timer = setTimeout(callback, delayMs);
    return () => {
      clearTimeout(timer);
    };
  },
};
