// The text of the stop lists. Each has a row for the start, then one for the end of each leg.
import { getItemAt } from '../arrays';
import { formatDuration, formatTime } from '../dates/formatDate';
import { formatMiles } from '../numbers/formatNumber';
import { getExportLabel, getNearestTownLabel, getStopLabel, type Stop } from '../records/stop';
import type { Trip } from '../records/trip';
import {
  areLegsConnected,
  computeStopDurationMs,
  getLegMiles,
  hasLegMiles,
  listTripLegs,
  type TripLeg,
} from './tripLegs';

interface StopRow {
  label: string;
  time?: string;
  detail?: string;
}

interface StopSummary {
  stop: Stop;
  departure?: TripLeg;
  // A time that was neither recorded nor entered is undefined.
  arrivalTime?: string;
  departureTime?: string;
  durationText?: string;
  /** Where `departure` starts if not at `stop`, as after a merge or a trip left out of a tour. */
  originLabel?: string;
}

function summarizeStop(arrival: TripLeg, departure: TripLeg | undefined): StopSummary {
  const { trip, end: stop } = arrival;
  const arrivalTime = formatTime(arrival.endedAt, trip.utcOffsetMinutes);
  if (!departure) {
    return trip.hasTimes && trip.endedAt > trip.startedAt ? { stop, arrivalTime } : { stop };
  }
  const isConnected = areLegsConnected(arrival, departure);
  const originLabel = isConnected ? undefined : (departure.start.label ?? 'another place');
  const durationMs = computeStopDurationMs(arrival, departure);
  if (!trip.hasTimes || durationMs === 0) return { stop, departure, originLabel };
  return {
    stop,
    departure,
    originLabel,
    arrivalTime,
    departureTime: formatTime(departure.startedAt, departure.trip.utcOffsetMinutes),
    durationText: isConnected ? formatDuration(durationMs) : undefined,
  };
}

function summarizeStops(trips: readonly Trip[]): StopSummary[] {
  const legs = listTripLegs(trips);
  const departure = getItemAt(legs, 0);
  const { hasTimes, startedAt, utcOffsetMinutes } = departure.trip;
  const departureTime = hasTimes ? formatTime(startedAt, utcOffsetMinutes) : undefined;
  return [
    { stop: departure.start, departure, departureTime },
    ...legs.map((leg, index) => summarizeStop(leg, legs[index + 1])),
  ];
}

function joinParts(parts: readonly (string | false | null | undefined)[]): string | undefined {
  const text = parts.filter(Boolean).join(' · ');
  return text === '' ? undefined : text.charAt(0).toUpperCase() + text.slice(1);
}

/** Returns `2:17–2:22 PM`, with both periods where they differ. */
function formatTimeRange({ arrivalTime, departureTime }: StopSummary): string | undefined {
  if (!arrivalTime || !departureTime || arrivalTime === departureTime) {
    return arrivalTime ?? departureTime;
  }
  return `${arrivalTime.replace(departureTime.slice(-3), '')}–${departureTime}`;
}

/** For Trip Detail. The detail of a row describes the leg that leaves its stop. */
export function getTripStopRows(trip: Trip): StopRow[] {
  return summarizeStops([trip]).map((summary) => {
    const { stop, departure, originLabel } = summary;
    return {
      label: getStopLabel(stop),
      time: formatTimeRange(summary),
      detail: joinParts([
        getNearestTownLabel(stop),
        departure && hasLegMiles(trip) && `${formatMiles(departure.miles)} mi`,
        departure &&
          trip.source === 'auto' &&
          formatDuration(Date.parse(departure.endedAt) - Date.parse(departure.startedAt)),
        originLabel && `from ${originLabel}`,
      ]),
    };
  });
}

export function getTourStopRows(trips: readonly Trip[]): StopRow[] {
  return summarizeStops(trips).map((summary) => {
    const { stop, departure, durationText, originLabel } = summary;
    const miles = departure && getLegMiles(departure.trip, departure);
    const originSuffix = originLabel ? ` from ${originLabel}` : '';
    return {
      label: getStopLabel(stop),
      time: summary.arrivalTime ?? summary.departureTime,
      detail: joinParts([
        durationText ? `stayed ${durationText}` : getNearestTownLabel(stop),
        miles && `drove ${formatMiles(miles)} mi${originSuffix}`,
        departure?.trip.isLowSpeed && 'might not be a drive',
      ]),
    };
  });
}

/** For the Inbox card of one trip or of a tour. */
export function getCardStopRows(trips: readonly Trip[]): (StopRow & { stop: Stop })[] {
  return summarizeStops(trips).map(({ stop, originLabel, ...summary }) => ({
    stop,
    label: getExportLabel(stop),
    time: summary.durationText ?? summary.arrivalTime ?? summary.departureTime,
    detail: originLabel && `Continues from ${originLabel}`,
  }));
}
