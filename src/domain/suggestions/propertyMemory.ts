import type { LocalDate } from '../dates/localDate';
import { isSameStop } from '../places/isSameStop';
import type { NamedLocation } from '../records/namedLocation';
import { SECOND_SHOWING_PURPOSE_ID, SHOWING_PURPOSE_ID } from '../records/purpose';
import { getEndStop, getStartStop, type Trip } from '../records/trip';
import { getTextKey } from '../textKey';

/** What earlier business trips recorded about the spot where a trip ends. */
export interface PropertyMemory {
  lastVisitDate: LocalDate;
  propertyAddress: string | null;
  clientName: string | null;
  /** The text keys of the clients who have been shown the property. */
  shownClientKeys: string[];
}

/**
 * False for Home and the Office. Any other named `location` may be either of them without being
 * marked so, and counts only where `visit` gave it a property address.
 */
export function isPropertyVisit(visit: Trip, location: NamedLocation | null): boolean {
  if (visit.status !== 'business') return false;
  return !location || (location.role === null && visit.propertyAddress !== null);
}

/**
 * True if `visit` came back to a spot that the user had left earlier that day. The last trip of a
 * tour has the tour's client, but its end is the user's home or office and not a property.
 */
export function isReturnTrip(visit: Trip, sameDayTrips: readonly Trip[]): boolean {
  return sameDayTrips.some(
    (trip) =>
      trip.startedAt <= visit.startedAt && isSameStop(getStartStop(trip), getEndStop(visit)),
  );
}

function findLatestValue(
  visitsNewestFirst: readonly Trip[],
  field: 'clientName' | 'propertyAddress',
): string | null {
  return visitsNewestFirst.find((visit) => visit[field] !== null)?.[field] ?? null;
}

/** Returns null unless one of the visits has a client or a property. */
export function summarizeVisits(visitsNewestFirst: readonly Trip[]): PropertyMemory | null {
  const propertyAddress = findLatestValue(visitsNewestFirst, 'propertyAddress');
  // The units of a building share one spot. Only the one that was visited last is summarized.
  const visits = visitsNewestFirst.filter(
    (visit) =>
      visit.propertyAddress === null ||
      getTextKey(visit.propertyAddress) === getTextKey(propertyAddress ?? ''),
  );
  const [lastVisit] = visits;
  const clientName = findLatestValue(visits, 'clientName');
  if (!lastVisit || (clientName === null && propertyAddress === null)) return null;
  const shownClientKeys = visits
    .filter(
      ({ purposeId }) =>
        purposeId === SHOWING_PURPOSE_ID || purposeId === SECOND_SHOWING_PURPOSE_ID,
    )
    .flatMap((visit) => (visit.clientName === null ? [] : getTextKey(visit.clientName)));
  return { lastVisitDate: lastVisit.localDate, clientName, propertyAddress, shownClientKeys };
}

/** Returns Second Showing if `clientName` has been shown the property, and null otherwise. */
export function suggestPurposeId(memory: PropertyMemory, clientName: string): string | null {
  return memory.shownClientKeys.includes(getTextKey(clientName)) ? SECOND_SHOWING_PURPOSE_ID : null;
}
