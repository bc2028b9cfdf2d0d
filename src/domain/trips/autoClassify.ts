import { getTimeOfDay, getWeekday } from '../dates/localDate';
import { findNamedLocation, type NamedLocation } from '../records/namedLocation';
import type { Settings, WorkHours } from '../records/settings';
import { getEndStop, getStartStop, type Trip } from '../records/trip';
import { isCommuteRoute } from './isCommuteRoute';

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

function classifyCommute(trip: Trip, rules: ClassificationRules): AutoClassification | null {
  const isDirect = trip.legs.length === 1;
  if (!isDirect || !isCommuteRoute(getStartStop(trip), getEndStop(trip), rules)) return null;
  return { ...NO_CLASSIFICATION, status: 'personal', classifiedBy: 'commute', isCommute: true };
}

function classifyByLocation(
  trip: Trip,
  namedLocations: readonly NamedLocation[],
): AutoClassification | null {
  // The end is first, so that its purpose wins.
  const [first, second = first] = [getEndStop(trip), getStartStop(trip)]
    .map(({ position }) => position && findNamedLocation(namedLocations, position))
    .filter((location) => location?.defaultStatus);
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
export function autoClassifyTrip(trip: Trip, rules: ClassificationRules): Trip {
  const { settings, namedLocations } = rules;
  if (!settings.autoClassify || trip.isLowSpeed) return { ...trip, ...NO_CLASSIFICATION };
  const classification =
    classifyCommute(trip, rules) ??
    classifyByLocation(trip, namedLocations) ??
    classifyByWorkHours(trip, settings.workHours) ??
    NO_CLASSIFICATION;
  return { ...trip, ...classification };
}
