// The text of the stop lists of one trip and of a tour.
import { formatDuration, formatTime } from './formatDate';
import { formatMiles } from './formatNumber';
import { isSameStop } from './isSameStop';
import { getExportLabel, getNearestTownLabel, getStopLabel } from './stop';
import { computeStopDurationMs, CONTINUATION_RADIUS_METERS } from './tours';
import { getEndStop, getStartStop, getStops, getTripMiles, type Leg, type Trip } from './trip';
import { getItemAt } from './arrays';

interface StopRow {
  label: string;
  time?: string;
  detail?: string;
}

function joinParts(parts: readonly (string | false | null | undefined)[]): string | undefined {
  const text = parts.filter(Boolean).join(' · ');
  return text === '' ? undefined : text.charAt(0).toUpperCase() + text.slice(1);
}

/** Returns `2:17–2:22 PM`, with both periods where they differ. */
function formatStayTimes(arrivalTime: string, departureTime: string): string {
  if (arrivalTime === departureTime) return arrivalTime;
  return `${arrivalTime.replace(departureTime.slice(-3), '')}–${departureTime}`;
}

/** Omits a time that was neither recorded nor entered. Such a stop or trip has no duration. */
function formatStopTime(trip: Trip, arrival?: Leg, departure?: Leg): string | undefined {
  if (!trip.hasTimes) return undefined;
  const formatInstant = (instant: string) => formatTime(instant, trip.utcOffsetMinutes);
  if (!arrival) return formatInstant(trip.startedAt);
  if (!departure) return trip.endedAt === trip.startedAt ? undefined : formatInstant(trip.endedAt);
  if (arrival.endedAt === departure.startedAt) return undefined;
  return formatStayTimes(formatInstant(arrival.endedAt), formatInstant(departure.startedAt));
}

/** Returns a row for each of `getStops(trip)`. Its detail describes the leg that leaves it. */
export function getTripStopRows(trip: Trip): StopRow[] {
  // An imported trip with several stops has all of its miles on its last leg.
  const hasLegMiles = trip.source === 'auto' || trip.legs.every((leg) => Number(leg.miles) > 0);
  return getStops(trip).map((stop, stopIndex) => {
    const arrival = trip.legs[stopIndex - 1];
    const departure = trip.legs[stopIndex];
    // Merged trips need not meet.
    const hasGap =
      arrival && departure && !isSameStop(stop, departure.start, CONTINUATION_RADIUS_METERS);
    const legParts = departure
      ? [
          hasLegMiles && `${formatMiles(departure.miles)} mi`,
          trip.source === 'auto' &&
            formatDuration(Date.parse(departure.endedAt) - Date.parse(departure.startedAt)),
          hasGap && `from ${getExportLabel(departure.start)}`,
        ]
      : [];
    return {
      label: getStopLabel(stop),
      time: formatStopTime(trip, arrival, departure),
      detail: joinParts([getNearestTownLabel(stop), ...legParts]),
    };
  });
}

/** Returns a row for the start of the first of `trips`, then one for the end of each. */
export function getTourStopRows(trips: readonly Trip[]): StopRow[] {
  const firstTrip = getItemAt(trips, 0);
  return [getStartStop(firstTrip), ...trips.map(getEndStop)].map((stop, stopIndex) => {
    const arrival = trips[stopIndex - 1];
    const departure = trips[stopIndex];
    return {
      label: getStopLabel(stop),
      time: formatTime(
        arrival?.endedAt ?? firstTrip.startedAt,
        (arrival ?? firstTrip).utcOffsetMinutes,
      ),
      detail: joinParts([
        !(arrival && departure) && getNearestTownLabel(stop),
        arrival &&
          departure &&
          `stayed ${formatDuration(computeStopDurationMs(arrival, departure))}`,
        departure && `drove ${formatMiles(getTripMiles(departure))} mi`,
        departure?.isLowSpeed && 'might not be a drive',
      ]),
    };
  });
}
