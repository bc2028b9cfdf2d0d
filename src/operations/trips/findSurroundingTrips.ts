import type { Core } from '../../app/Core';
import { type LocalDate, shiftLocalDate } from '../../domain/dates/localDate';
import type { Trip } from '../../domain/records/trip';

/** A trip further away than this is not treated as the previous or next one. */
const SEARCH_DAY_COUNT = 31;

/** Resolves to the trips of `date` in time order. */
export function findDayTrips({ database }: Core, date: LocalDate): Promise<Trip[]> {
  const range = { startDate: date, endDate: date };
  return database.trips.findTrips({ range, order: 'oldestFirst' });
}

/** Resolves to the trips of `date` with the one before and the one after them, in time order. */
export async function findSurroundingTrips(core: Core, date: LocalDate): Promise<Trip[]> {
  const getRange = (startDayOffset: number, endDayOffset: number) => ({
    startDate: shiftLocalDate(date, startDayOffset),
    endDate: shiftLocalDate(date, endDayOffset),
  });
  const { trips } = core.database;
  const results = await Promise.all([
    trips.findTrips({ range: getRange(-SEARCH_DAY_COUNT, -1), order: 'newestFirst', limit: 1 }),
    findDayTrips(core, date),
    trips.findTrips({ range: getRange(1, SEARCH_DAY_COUNT), order: 'oldestFirst', limit: 1 }),
  ]);
  return results.flat();
}
