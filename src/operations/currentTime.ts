import {
  convertToInstant,
  getLocalDateIn,
  type Instant,
  type LocalDate,
} from '../domain/dates/localDate';
import type { Clock } from '../services/Clock';

export function getCurrentInstant(clock: Clock): Instant {
  return convertToInstant(clock.getTimestamp());
}

export function getToday(clock: Clock): LocalDate {
  return getLocalDateIn(clock, clock.getTimestamp());
}
