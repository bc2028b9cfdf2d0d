import { convertToInstant, getLocalDate, type Instant, type LocalDate } from '../domain/localDate';
import type { Clock } from '../services/Clock';

export function getCurrentInstant(clock: Clock): Instant {
  return convertToInstant(clock.getTimestamp());
}

export function getToday(clock: Clock): LocalDate {
  const timestamp = clock.getTimestamp();
  return getLocalDate(timestamp, clock.getUtcOffsetMinutes(timestamp));
}
