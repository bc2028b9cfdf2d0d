import { getExportLabel } from '../records/stop';
import { getStops, type Trip } from '../records/trip';
import { foldText } from '../textKey';

/** iOS types a curly apostrophe, and files have a straight one. */
const APOSTROPHE_PATTERN = /['’]/g;

function normalizeSearchText(text: string): string {
  return foldText(text).replace(APOSTROPHE_PATTERN, '');
}

function getSearchableText(trip: Trip): string {
  const businessTexts = trip.status === 'business' ? [trip.clientName, trip.propertyAddress] : [];
  return [...businessTexts, ...getStops(trip).map(getExportLabel), trip.notes].join('\n');
}

/**
 * Returns a predicate for the trips that have every word of `searchText` in their client, property,
 * stops or notes, whatever its case and accents.
 */
export function createSearchPredicate(searchText: string): (trip: Trip) => boolean {
  const words = normalizeSearchText(searchText).match(/\S+/g);
  if (!words) return () => true;
  return (trip) => {
    const text = normalizeSearchText(getSearchableText(trip));
    return words.every((word) => text.includes(word));
  };
}
