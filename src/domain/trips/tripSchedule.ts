// The date and times of a typed or imported trip, as a form holds them.
import type { z } from 'zod';
import {
  computeTimestamp,
  convertToInstant,
  DAY_MS,
  getLocalDate,
  getTimeOfDay,
  type LocalDate,
  MINUTE_MS,
  resolveUtcOffsetMinutes,
  type TimeOfDay,
  type TimeZone,
} from '../dates/localDate';
import type { Trip } from '../records/trip';

const DEFAULT_DURATION_MS = 30 * MINUTE_MS;
const DEFAULT_TIME_STEP_MS = 5 * MINUTE_MS;
/** Enough for the longest allowed trip. A longer overnight span is a mistyped end time. */
const MAX_OVERNIGHT_DURATION_MS = 16 * 60 * MINUTE_MS;

/** A time is null for a trip that was imported without it. */
export interface TripSchedule {
  date: LocalDate;
  startTime: TimeOfDay | null;
  endTime: TimeOfDay | null;
}

export interface TimeSpan {
  startTimestamp: number;
  durationMs: number;
  utcOffsetMinutes: number;
}

function getMsSinceMidnight(time: TimeOfDay): number {
  return computeTimestamp('1970-01-01', time, 0);
}

/** An `endTime` before `startTime` is on the next day. */
function computeDurationMs(startTime: TimeOfDay, endTime: TimeOfDay): number {
  return (getMsSinceMidnight(endTime) - getMsSinceMidnight(startTime) + DAY_MS) % DAY_MS;
}

/** Returns 0 for a start time alone, and null without one. */
export function computeScheduleDurationMs({ startTime, endTime }: TripSchedule): number | null {
  return startTime === null ? null : computeDurationMs(startTime, endTime ?? startTime);
}

export function isOvernight({ startTime, endTime }: TripSchedule): boolean {
  return startTime !== null && endTime !== null && endTime < startTime;
}

function findScheduleError(schedule: TripSchedule): string | null {
  const { startTime, endTime } = schedule;
  if (endTime === null) return null;
  if (startTime === null) return 'Set the start time too.';
  const durationMs = computeDurationMs(startTime, endTime);
  return durationMs === 0 || (isOvernight(schedule) && durationMs > MAX_OVERNIGHT_DURATION_MS)
    ? 'The end time must be after the start time.'
    : null;
}

export function validateSchedule(schedule: TripSchedule, context: z.RefinementCtx): void {
  const message = findScheduleError(schedule);
  if (message !== null) context.addIssue({ code: 'custom', message });
}

/** Returns the end time that keeps the duration of `schedule` when it starts at `nextStartTime`. */
export function shiftEndTime(schedule: TripSchedule, nextStartTime: TimeOfDay): TimeOfDay | null {
  const { startTime, endTime } = schedule;
  // An end time that is not valid yet was chosen ahead of the start time.
  if (!startTime || !endTime || findScheduleError(schedule) !== null) return endTime;
  return getTimeOfDay(getMsSinceMidnight(nextStartTime) + computeDurationMs(startTime, endTime), 0);
}

/** Returns the schedule of a trip that ended just before `timestamp`. */
export function createDefaultSchedule(timestamp: number, timeZone: TimeZone) {
  const utcOffsetMinutes = timeZone.getUtcOffsetMinutes(timestamp);
  const endTimestamp = timestamp - (timestamp % DEFAULT_TIME_STEP_MS);
  const startTimestamp = endTimestamp - DEFAULT_DURATION_MS;
  return {
    date: getLocalDate(startTimestamp, utcOffsetMinutes),
    startTime: getTimeOfDay(startTimestamp, utcOffsetMinutes),
    endTime: getTimeOfDay(endTimestamp, utcOffsetMinutes),
  };
}

export function getTripSchedule(trip: Trip): TripSchedule {
  const hasEndTime = trip.hasTimes && trip.endedAt > trip.startedAt;
  return {
    date: trip.localDate,
    startTime: trip.hasTimes ? getTimeOfDay(trip.startedAt, trip.utcOffsetMinutes) : null,
    endTime: hasEndTime ? getTimeOfDay(trip.endedAt, trip.utcOffsetMinutes) : null,
  };
}

export function hasSameTimes(first: TripSchedule, second: TripSchedule): boolean {
  return first.startTime === second.startTime && first.endTime === second.endTime;
}

/**
 * A trip has one UTC offset, that of its start. Using it for the end too keeps both times as they
 * were typed, also across a daylight saving transition.
 */
export function resolveTimeSpan(
  { date, startTime, endTime }: Record<keyof TripSchedule, string>,
  timeZone: TimeZone,
): TimeSpan {
  const utcOffsetMinutes = resolveUtcOffsetMinutes(date, startTime, timeZone);
  return {
    startTimestamp: computeTimestamp(date, startTime, utcOffsetMinutes),
    durationMs: computeDurationMs(startTime, endTime),
    utcOffsetMinutes,
  };
}

/** Divides `span` equally among `legs`, with no time spent at the stops between them. */
export function distributeLegTimes<Item>(legs: readonly Item[], span: TimeSpan) {
  const getBoundary = (index: number) =>
    convertToInstant(span.startTimestamp + (span.durationMs * index) / legs.length);
  return legs.map((leg, index) => ({
    ...leg,
    startedAt: getBoundary(index),
    endedAt: getBoundary(index + 1),
  }));
}
