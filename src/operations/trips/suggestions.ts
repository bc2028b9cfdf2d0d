import type { Core } from '../../app/Core';
import { shiftLocalDate } from '../../domain/dates/localDate';
import type { Trip } from '../../domain/records/trip';
import {
  collectNames,
  findSuggestion,
  type Suggestion,
} from '../../domain/suggestions/suggestions';
import { getToday } from '../currentTime';
import { visitTripMonths } from '../lists/visitTripMonths';

const HISTORY_DAY_COUNT = 365;

export interface Suggestions {
  clients: readonly Suggestion[];
  properties: readonly Suggestion[];
  /** The trips that the suggestions come from, newest first. */
  recentTrips: readonly Trip[];
}

/** Reads the last 12 months. A form calls it once, and `filterSuggestions` at each keystroke. */
export async function loadSuggestions(core: Core): Promise<Suggestions> {
  const endDate = getToday(core.services.clock);
  const range = { startDate: shiftLocalDate(endDate, -HISTORY_DAY_COUNT), endDate };
  const recentTrips: Trip[] = [];
  // One query for the year would block the form just as the user starts to type.
  await visitTripMonths(core, { range }, (trips) => {
    for (const trip of trips) recentTrips.push(trip);
    return 'continue';
  });
  return {
    clients: collectNames(recentTrips, 'clientName'),
    properties: collectNames(recentTrips, 'propertyAddress'),
    recentTrips,
  };
}

/** Resolves to the stored spelling of the client `typedName`, or to `typedName` for a new client. */
export async function resolveClientName(core: Core, typedName: string): Promise<string> {
  const { clients } = await loadSuggestions(core);
  return findSuggestion(clients, typedName)?.text ?? typedName;
}
