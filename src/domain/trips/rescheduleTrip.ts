import {
  computeTimestamp,
  convertToInstant,
  getTimeOfDay,
  type Instant,
  type TimeZone,
} from '../dates/localDate';
import type { Leg, Trip } from '../records/trip';
import type { TripEdit } from './applyUserEdit';
import {
  computeScheduleDurationMs,
  distributeLegTimes,
  getTripSchedule,
  hasSameTimes,
  resolveTimeSpan,
  type TimeSpan,
  type TripSchedule,
} from './tripSchedule';

function shiftLegs(legs: readonly Leg[], shiftMs: number): Leg[] {
  const shiftInstant = (instant: Instant) => convertToInstant(Date.parse(instant) + shiftMs);
  return legs.map((leg) => ({
    ...leg,
    startedAt: shiftInstant(leg.startedAt),
    endedAt: shiftInstant(leg.endedAt),
  }));
}

/** Moves the first start and the last end to `span`. The stops keep their times if those fit in it. */
function fitLegsToSpan(legs: readonly Leg[], span: TimeSpan): Leg[] {
  const fittedLegs = legs.map((leg, index) => ({
    ...leg,
    ...(index === 0 && { startedAt: convertToInstant(span.startTimestamp) }),
    ...(index === legs.length - 1 && {
      endedAt: convertToInstant(span.startTimestamp + span.durationMs),
    }),
  }));
  return fittedLegs.every((leg) => leg.endedAt > leg.startedAt)
    ? fittedLegs
    : distributeLegTimes(legs, span);
}

/** Returns the edit that gives `trip` the date and times of `schedule`. */
export function rescheduleTrip(trip: Trip, schedule: TripSchedule, timeZone: TimeZone): TripEdit {
  const { date } = schedule;
  const storedSchedule = getTripSchedule(trip);
  if (date === storedSchedule.date && hasSameTimes(schedule, storedSchedule)) return {};

  const storedStartTime = getTimeOfDay(trip.startedAt, trip.utcOffsetMinutes);
  const startTime = schedule.startTime ?? storedStartTime;
  const span = resolveTimeSpan(
    { date, startTime, endTime: schedule.endTime ?? startTime },
    timeZone,
  );
  const { utcOffsetMinutes } = span;
  // A trip whose duration is unchanged moves as a whole. Otherwise its stops move only in date.
  const keepsDuration =
    computeScheduleDurationMs(schedule) === computeScheduleDurationMs(storedSchedule);
  const legs = shiftLegs(
    trip.legs,
    computeTimestamp(date, keepsDuration ? startTime : storedStartTime, utcOffsetMinutes) -
      computeTimestamp(trip.localDate, storedStartTime, trip.utcOffsetMinutes),
  );
  return {
    legs: keepsDuration ? legs : fitLegsToSpan(legs, span),
    utcOffsetMinutes,
    hasTimes: schedule.startTime !== null,
  };
}
