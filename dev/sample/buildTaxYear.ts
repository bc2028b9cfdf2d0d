import { getItemAt } from '../../src/domain/arrays';
import {
  computeTimestamp,
  convertToInstant,
  DAY_MS,
  MINUTE_MS,
} from '../../src/domain/dates/localDate';
import { BUILT_IN_PURPOSES } from '../../src/domain/records/purpose';
import { createStop } from '../../src/domain/records/stop';
import type { Leg, Trip } from '../../src/domain/records/trip';
import type { Vehicle } from '../../src/domain/records/vehicle';
import { createTrip } from '../../src/domain/trips/createTrip';

export const TAX_YEAR = 2026;
const UTC_OFFSET_MINUTES = -360;
const FIRST_TRIP_TIMESTAMP = computeTimestamp(`${TAX_YEAR}-01-01`, '06:00', UTC_OFFSET_MINUTES);
const DRIVING_DAY_MINUTES = 18 * 60;
const TRIP_DURATION_MS = 20 * MINUTE_MS;
const ADDRESSES = ['36 Dover Street', '418 Alder Court', '1905 Canyon Road', '72 Birch Lane'];
const CLIENT_NAMES = [
  'Sample Buyer',
  'Sample Seller',
  'Sample Buyer',
  'Sample Investor',
  'Sample Tenant',
  'Sample Buyer',
  'Sample Seller',
];

function buildVehicle(name: string, sort: number, start: string, end: string): Vehicle {
  const answers = {
    isAvailableOffDuty: true,
    hasOtherVehicle: true,
    hasEvidence: true,
    isEvidenceWritten: true,
  };
  return {
    id: name.toLowerCase(),
    name,
    placedInServiceDate: '2024-03-04',
    isArchived: false,
    sort,
    years: [{ year: TAX_YEAR, startOdometerMiles: start, endOdometerMiles: end, ...answers }],
  };
}

export const TAX_YEAR_VEHICLES = [
  buildVehicle('Sedan', 0, '31200', '54905'),
  buildVehicle('Pickup', 1, '88010', '95340'),
];

function getCyclicItem<Item>(items: readonly Item[], index: number): Item {
  return getItemAt(items, index % items.length);
}

function buildLeg(index: number, tripCount: number): Leg {
  const dayIndex = Math.floor((index * 365) / tripCount);
  const dailyTripCount = Math.ceil(tripCount / 365);
  const minuteOffset = (index % dailyTripCount) * Math.floor(DRIVING_DAY_MINUTES / dailyTripCount);
  const startTimestamp = FIRST_TRIP_TIMESTAMP + dayIndex * DAY_MS + minuteOffset * MINUTE_MS;
  const seasonFactor = 0.6 + 0.7 * Math.sin((Math.PI * dayIndex) / 365);
  return {
    id: `tax-leg-${index}`,
    startedAt: convertToInstant(startTimestamp),
    endedAt: convertToInstant(startTimestamp + TRIP_DURATION_MS),
    start: createStop({ label: index % 3 === 0 ? 'Office' : getCyclicItem(ADDRESSES, index - 1) }),
    end: createStop({ label: getCyclicItem(ADDRESSES, index) }),
    miles: (1 + (seasonFactor * ((index * 7919) % 1500)) / 100).toFixed(2),
    estimatedMiles: index % 13 === 2 ? '0.4' : '0',
  };
}

function buildTrip(index: number, tripCount: number): Trip {
  const leg = buildLeg(index, tripCount);
  const isReimbursed = index % 8 === 1;
  return createTrip({
    id: `tax-trip-${index}`,
    source: (['manual', 'import'] as const)[index % 13] ?? 'auto',
    legs: [leg],
    utcOffsetMinutes: UTC_OFFSET_MINUTES,
    createdAt: leg.endedAt,
    // Personal trips get business details too, which reports must ignore.
    status: index % 9 >= 7 ? 'personal' : 'business',
    classifiedBy: 'user',
    isCommute: index % 9 === 7,
    milesOverride: index % 29 === 4 ? '12.4' : null,
    vehicleId: getCyclicItem([null, 'sedan', 'sedan', 'pickup', 'sedan'], index),
    purposeId: getCyclicItem(BUILT_IN_PURPOSES, index % 13).id,
    clientName: getCyclicItem(CLIENT_NAMES, index),
    propertyAddress: leg.end.label,
    parkingAmount: index % 31 === 3 ? '6' : null,
    tollsAmount: index % 11 === 3 ? '2.35' : null,
    reimbursedAmount: isReimbursed ? '4.5' : null,
    reimbursedAt: isReimbursed ? `${TAX_YEAR}-12-31` : null,
  });
}

/** Returns trips across `TAX_YEAR`, oldest first: two vehicles, commutes, tolls and part payments. */
export function buildTaxYearTrips(tripCount: number): Trip[] {
  return Array.from({ length: tripCount }, (_, index) => buildTrip(index, tripCount));
}
