import { getTimeOfDay, getWeekday } from './localDate';
import { findNamedLocation, type NamedLocation } from './namedLocation';
import type { Settings, WorkHours } from './settings';
import { getEndStop, getStartStop, type Trip } from './trip';

type AutoClassification = Pick<Trip, 'status' | 'classifiedBy' | 'isCommute' | 'purposeId'>;

interface ClassificationRules {
  settings: Settings;
  namedLocations: readonly NamedLocation[];
}

export const NO_CLASSIFICATION: AutoClassification = {
  status: 'unclassified',
  classifiedBy: null,
  isCommute: false,
  purposeId: null,
};

/** The named locations at a trip's end and start. The end is first, so that its purpose wins. */
type EndpointLocations = readonly NamedLocation[];

function classifyCommute(
  trip: Trip,
  locations: EndpointLocations,
  settings: Settings,
): AutoClassification | null {
  if (settings.isHomePrincipalPlaceOfBusiness === true || trip.legs.length > 1) return null;
  const roles = locations.map((location) => location.role);
  if (!roles.includes('home') || !roles.includes('office')) return null;
  return { ...NO_CLASSIFICATION, status: 'personal', classifiedBy: 'commute', isCommute: true };
}

function classifyByLocation(locations: EndpointLocations): AutoClassification | null {
  const locationsWithDefault = locations.filter((location) => location.defaultStatus !== null);
  const [first, second = first] = locationsWithDefault;
  if (!first?.defaultStatus) return null;
  if (second?.defaultStatus !== first.defaultStatus) return NO_CLASSIFICATION;
  const purposeId = first.defaultPurposeId ?? second.defaultPurposeId;
  return {
    ...NO_CLASSIFICATION,
    status: first.defaultStatus,
    classifiedBy: 'namedLocation',
    purposeId: first.defaultStatus === 'business' ? purposeId : null,
  };
}

function classifyByWorkHours(
  trip: Trip,
  workHours: readonly WorkHours[],
): AutoClassification | null {
  const tripWeekday = getWeekday(trip.localDate);
  const time = getTimeOfDay(trip.startedAt, trip.utcOffsetMinutes);
  const isWorking = workHours.some(({ weekday, enabled, start, end }) => {
    if (!enabled) return false;
    const passesMidnight = end < start;
    if (weekday === tripWeekday) return time >= start && (passesMidnight || time < end);
    return passesMidnight && (weekday + 1) % 7 === tripWeekday && time < end;
  });
  return isWorking ? { ...NO_CLASSIFICATION, status: 'business', classifiedBy: 'workHours' } : null;
}

/** Returns `trip` classified by the first rule that applies: commute, named location, work hours. */
export function autoClassifyTrip(
  trip: Trip,
  { settings, namedLocations }: ClassificationRules,
): Trip {
  if (!settings.autoClassify || trip.isLowSpeed) return { ...trip, ...NO_CLASSIFICATION };
  const locations = [getEndStop(trip), getStartStop(trip)]
    .map(({ position }) => position && findNamedLocation(namedLocations, position))
    .filter((location) => location !== null);
  const classification =
    classifyCommute(trip, locations, settings) ??
    classifyByLocation(locations) ??
    classifyByWorkHours(trip, settings.workHours) ??
    NO_CLASSIFICATION;
  return { ...trip, ...classification };
}
