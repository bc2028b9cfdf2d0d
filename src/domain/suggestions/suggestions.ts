import { isSameStop } from '../places/isSameStop';
import type { NamedLocation } from '../records/namedLocation';
import { createStop, type Stop } from '../records/stop';
import { getStops, type Trip } from '../records/trip';
import { getTextKey } from '../textKey';
import { getLegMiles } from '../trips/tripLegs';

const MAX_MATCH_COUNT = 5;

export interface Suggestion {
  text: string;
  /** `getTextKey(text)`, computed once so that a keystroke only compares strings. */
  key: string;
}

export interface PlaceSuggestion extends Suggestion {
  stop: Stop;
}

/** Keeps the first of the `items` that share a text key, and omits those without text. */
export function createSuggestions<Item extends { text: string | null }>(
  items: readonly Item[],
): (Item & Suggestion)[] {
  const suggestionsByKey = new Map<string, Item & Suggestion>();
  // Most texts repeat, and a set lookup costs less than `getTextKey`.
  const seenTexts = new Set<string>();
  for (const item of items) {
    if (!item.text || seenTexts.has(item.text)) continue;
    seenTexts.add(item.text);
    const key = getTextKey(item.text);
    if (!suggestionsByKey.has(key)) suggestionsByKey.set(key, { ...item, text: item.text, key });
  }
  return [...suggestionsByKey.values()];
}

/** Returns the distinct values of `field` among the business trips, most recently used first. */
export function collectNames(
  tripsNewestFirst: readonly Trip[],
  field: 'clientName' | 'propertyAddress',
): Suggestion[] {
  const businessTrips = tripsNewestFirst.filter((trip) => trip.status === 'business');
  return createSuggestions(businessTrips.map((trip) => ({ text: trip[field] })));
}

/** Returns the named locations, then the labelled stops of the trips. */
export function collectPlaces(
  namedLocations: readonly NamedLocation[],
  tripsNewestFirst: readonly Trip[],
): PlaceSuggestion[] {
  const locationStops = namedLocations.map(({ id, name, position }) =>
    createStop({ label: name, position, locationId: id }),
  );
  const stops = [...locationStops, ...tripsNewestFirst.flatMap(getStops)];
  return createSuggestions(stops.map((stop) => ({ text: stop.label, stop })));
}

/**
 * Returns the first few suggestions that complete `text` from the start of any of their words, and
 * none once `text` equals one of them.
 */
export function filterSuggestions<Item extends Suggestion>(
  suggestions: readonly Item[],
  text: string,
): Item[] {
  const prefix = getTextKey(text);
  const wordPrefix = ` ${prefix}`;
  const matches = suggestions.filter(
    ({ key }) => key.startsWith(prefix) || key.includes(wordPrefix),
  );
  return matches.some(({ key }) => key === prefix) ? [] : matches.slice(0, MAX_MATCH_COUNT);
}

/** Returns the suggestion that differs from `text` at most in letter case and spacing. */
export function findSuggestion<Item extends Suggestion>(
  suggestions: readonly Item[],
  text: string,
): Item | null {
  const key = getTextKey(text);
  return suggestions.find((suggestion) => suggestion.key === key) ?? null;
}

function findDirectMiles(tripsNewestFirst: readonly Trip[], start: Stop, end: Stop): string | null {
  for (const trip of tripsNewestFirst) {
    const leg = trip.legs.find(
      (item) => isSameStop(item.start, start) && isSameStop(item.end, end),
    );
    const miles = leg && getLegMiles(trip, leg);
    if (miles) return miles;
  }
  return null;
}

/** Returns the miles of the latest leg from `start` to `end`, or else in the other direction. */
export function findLastDrivenMiles(
  tripsNewestFirst: readonly Trip[],
  start: Stop,
  end: Stop,
): string | null {
  return (
    findDirectMiles(tripsNewestFirst, start, end) ?? findDirectMiles(tripsNewestFirst, end, start)
  );
}
