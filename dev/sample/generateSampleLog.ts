import { eachDayOfInterval, parseISO } from 'date-fns';
import { getItemAt } from '../../src/domain/arrays';
import {
  convertToLocalDate,
  type DateRange,
  getTimeOfDay,
  type LocalDate,
  MINUTE_MS,
  resolveUtcOffsetMinutes,
  shiftLocalDate,
  type TimeZone,
} from '../../src/domain/dates/localDate';
import { BUNDLED_RATE_PERIODS } from '../../src/domain/money/bundledRates';
import { computeTripAmounts } from '../../src/domain/money/deduction';
import type { Route } from '../../src/domain/records/route';
import type { Trip } from '../../src/domain/records/trip';
import { buildSampleTrip } from './buildSampleTrip';
import { buildSampleVehicles, PICKUP_ID, SEDAN_ID } from './buildSampleVehicles';
import { planSampleDay } from './planSampleDay';
import { SAMPLE_LOCATIONS } from './sampleLocations';
import { SeededRandom } from './SeededRandom';
import type { SampleData } from './storeSampleData';

/** Relative activity from January to December. */
const MONTH_WEIGHTS = [6, 7, 9, 11, 12, 13, 12, 11, 10, 9, 8, 6];
const UNCLASSIFIED_TRIP_COUNT = 6;
/** The stays of a day add up to at most this, so that a busy day ends before the next begins. */
const MAX_DAILY_STAY_MINUTES = 420;
const PAYMENT_DELAY_DAYS = 30;

interface SampleLogOptions {
  seed: number;
  /** Up to about 5,000 for each year of `range`. */
  tripCount: number;
  range: DateRange;
  timeZone: TimeZone;
}

/** Returns each date of `range` with its share of exactly `tripCount` trips. */
function distributeTrips(random: SeededRandom, range: DateRange, tripCount: number) {
  const days = eachDayOfInterval({
    start: parseISO(range.startDate),
    end: parseISO(range.endDate),
  });
  const weights = days.map(
    (day) => getItemAt(MONTH_WEIGHTS, day.getMonth()) * random.getInteger(2, 6),
  );
  let remainingWeight = weights.reduce((sum, weight) => sum + weight, 0);
  let remainingTripCount = tripCount;
  return weights.map((weight, index) => {
    const dayTripCount = Math.round((remainingTripCount * weight) / remainingWeight);
    remainingWeight -= weight;
    remainingTripCount -= dayTripCount;
    return { date: convertToLocalDate(getItemAt(days, index)), dayTripCount };
  });
}

/** Gives a few business trips tolls, parking, a full or part payment, or no purpose. */
function varyDetails(random: SeededRandom, trip: Trip, endDate: LocalDate): Trip {
  if (trip.status !== 'business') return trip;
  if (random.getBoolean(0.05))
    return { ...trip, tollsAmount: random.pickItem(['1.35', '2.1', '3.48']) };
  if (random.getBoolean(0.01)) return { ...trip, parkingAmount: random.pickItem(['4', '6', '12']) };
  if (random.getBoolean(0.005)) return { ...trip, purposeId: null };
  if (!random.getBoolean(0.12)) return trip;
  const reimbursedAt = shiftLocalDate(trip.localDate, PAYMENT_DELAY_DAYS);
  if (reimbursedAt > endDate) return trip;
  const { deduction } = computeTripAmounts(trip, BUNDLED_RATE_PERIODS);
  return {
    ...trip,
    reimbursedAt,
    reimbursedAmount: deduction.times(random.pickItem([1, 1, 0.5])).toFixed(2),
  };
}

/** Returns an agent's log, oldest trip first, for `storeSampleData`. The newest are unclassified. */
export function generateSampleLog({ seed, tripCount, range, timeZone }: SampleLogOptions) {
  const random = new SeededRandom(seed);
  const trips: Trip[] = [];
  const routes: Route[] = [];
  const days = distributeTrips(random, range, tripCount);
  for (const [dayIndex, { date, dayTripCount }] of days.entries()) {
    const vehicleId = random.getBoolean(0.15) ? PICKUP_ID : SEDAN_ID;
    const maxStayMinutes = Math.min(60, Math.floor(MAX_DAILY_STAY_MINUTES / dayTripCount));
    let startTime = `08:${random.getInteger(10, 59)}`;
    const utcOffsetMinutes = resolveUtcOffsetMinutes(date, startTime, timeZone);
    for (const { stops, ...details } of planSampleDay(random, dayIndex, dayTripCount)) {
      const isClassified = trips.length < tripCount - UNCLASSIFIED_TRIP_COUNT;
      const options = { date, startTime, stops, utcOffsetMinutes, vehicleId };
      const sample = buildSampleTrip(isClassified ? { ...options, ...details } : options);
      trips.push(varyDetails(random, sample.trip, range.endDate));
      routes.push(...sample.routes);
      const stayMs = random.getInteger(12, maxStayMinutes) * MINUTE_MS;
      startTime = getTimeOfDay(Date.parse(sample.trip.endedAt) + stayMs, utcOffsetMinutes);
    }
  }
  return {
    trips,
    routes,
    namedLocations: SAMPLE_LOCATIONS,
    vehicles: buildSampleVehicles(trips, range),
    settings: {
      onboarded: true,
      hasSeenSwipeHint: true,
      autoTracking: true,
      autoNameStops: true,
      isHomePrincipalPlaceOfBusiness: false,
      defaultVehicleId: SEDAN_ID,
      agentName: 'Sample Agent',
      brokerageName: 'Sample Realty',
      lastBackupAt: `${shiftLocalDate(range.endDate, -7)}T18:00:00.000Z`,
    },
  } satisfies Partial<SampleData>;
}
