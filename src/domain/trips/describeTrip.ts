// Sentences that tell the user where a trip's classification and miles came from.
import { formatDecimal } from '../numbers/formatNumber';
import type { NamedLocation } from '../records/namedLocation';
import { getEndStop, getEstimatedMiles, getStartStop, type Trip } from '../records/trip';

/** Returns undefined unless a rule classified `trip`. */
export function describeClassificationRule(
  trip: Trip,
  namedLocations: readonly NamedLocation[],
): string | undefined {
  switch (trip.classifiedBy) {
    case 'commute':
      return 'Marked as a commute because it ran between your home and office.';
    case 'workHours':
      return 'Marked business because it started during your work hours.';
    case 'namedLocation': {
      const locationIds = [getStartStop(trip).locationId, getEndStop(trip).locationId];
      const location = namedLocations.find(
        ({ id, defaultStatus }) => locationIds.includes(id) && defaultStatus === trip.status,
      );
      return `Marked ${trip.status} by your default for ${location?.name ?? 'a named location'}.`;
    }
    case 'user':
    case null:
      return undefined;
  }
}

export function describeMiles(trip: Trip): string[] {
  const estimatedMiles = getEstimatedMiles(trip);
  return [
    trip.milesOverride !== null &&
      `You corrected this from ${formatDecimal(trip.distanceMiles, 2)} mi.`,
    estimatedMiles.gt(0) &&
      `${formatDecimal(estimatedMiles, 2)} mi of the recorded distance is estimated, where GPS had gaps.`,
  ].filter((note) => note !== false);
}
