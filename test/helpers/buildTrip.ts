import { computeTimestamp, convertToInstant, MINUTE_MS } from '../../src/domain/dates/localDate';
import { createStop } from '../../src/domain/records/stop';
import { createTrip } from '../../src/domain/trips/createTrip';

let tripCount = 0;

/** Returns an unclassified, recorded trip of one leg. Any other option is a `Trip` field. */
export function buildTrip({
  date = '2026-03-10',
  startTime = '10:00',
  durationMinutes = 20,
  miles = '5',
  start = { label: 'Office' },
  end = { label: '418 Alder Court' },
  utcOffsetMinutes = -360,
  id = `trip-${++tripCount}`,
  ...fields
} = {}) {
  const startTimestamp = computeTimestamp(date, startTime, utcOffsetMinutes);
  const endedAt = convertToInstant(startTimestamp + durationMinutes * MINUTE_MS);
  const leg = {
    id: `${id}-leg`,
    startedAt: convertToInstant(startTimestamp),
    endedAt,
    start: createStop(start),
    end: createStop(end),
    miles,
    estimatedMiles: '0',
  };
  return createTrip({
    id,
    source: 'auto',
    legs: [leg],
    utcOffsetMinutes,
    createdAt: endedAt,
    ...fields,
  });
}
