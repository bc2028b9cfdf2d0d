import { findNamedLocation, type NamedLocation } from '../records/namedLocation';
import type { Settings } from '../records/settings';
import type { Stop } from '../records/stop';

/** True if a direct drive between `start` and `end`, in either direction, is a commute. */
export function isCommuteRoute(
  start: Stop,
  end: Stop,
  { settings, namedLocations }: { settings: Settings; namedLocations: readonly NamedLocation[] },
): boolean {
  if (settings.isHomePrincipalPlaceOfBusiness === true) return false;
  const roles = [start, end].map(
    ({ position }) => position && findNamedLocation(namedLocations, position)?.role,
  );
  return roles.includes('home') && roles.includes('office');
}
