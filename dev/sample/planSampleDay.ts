import { getItemAt } from '../../src/domain/arrays';
import { SECOND_SHOWING_PURPOSE_ID, SHOWING_PURPOSE_ID } from '../../src/domain/records/purpose';
import { offsetPosition } from '../fakes/buildRoadPath';
import { SAMPLE_PLACES } from '../fakes/samplePlaces';
import type { SampleStop, SampleTripOptions } from './buildSampleTrip';
import type { SeededRandom } from './SeededRandom';

const STREET_NAMES =
  'Aspen Bluebonnet Cedar Heron Juniper Laurel Mesquite Pecan Quail Sage Willow'.split(' ');
const STREET_TYPES = ['Court', 'Drive', 'Lane', 'Trail', 'Ridge Road', 'Creek Way', 'Bend'];
const CLIENT_TYPES = ['Buyer', 'Family', 'Seller', 'Investor', 'Renter'];
const LISTING_PURPOSE_IDS = [
  SHOWING_PURPOSE_ID,
  SECOND_SHOWING_PURPOSE_ID,
  'inspection',
  'walk-through',
  'listing-set-up',
  'client-meeting',
  'property-preview',
  'open-house',
];
const ACTIVE_LISTING_COUNT = 30;
const ACTIVE_CLIENT_COUNT = 4;
const DAYS_PER_NEW_CLIENT = 18;
const MAX_TOUR_HOUSE_COUNT = 6;
const GOLDEN_ANGLE_RADIANS = Math.PI * (3 - Math.sqrt(5));

type PlannedTrip = Omit<SampleTripOptions, 'date' | 'startTime'>;
type Visit = Omit<PlannedTrip, 'stops'> & { stop: SampleStop };

const OFFICE_VISIT: Visit = { stop: 'office', status: 'business', purposeId: 'office-meeting' };
const COMMUTE_VISIT: Visit = { stop: 'office', status: 'personal', isCommute: true };
const ERRAND_VISITS: Visit[] = [
  OFFICE_VISIT,
  { stop: 'signShop', status: 'business', purposeId: 'supply-run', notes: 'Picked up yard signs' },
  { stop: 'gym', status: 'personal' },
];

/** Consecutive indexes lie in different directions, 2 to 8 km from the office. */
function createListingVisit(listingIndex: number, clientName: string, purposeId: string): Visit {
  const streetName = getItemAt(STREET_NAMES, listingIndex % STREET_NAMES.length);
  const streetType = getItemAt(STREET_TYPES, listingIndex % STREET_TYPES.length);
  const label = `${100 + ((listingIndex * 137) % 4_900)} ${streetName} ${streetType}`;
  const angleRadians = listingIndex * GOLDEN_ANGLE_RADIANS;
  const radiusMeters = 2_000 + ((listingIndex * 1_777) % 6_000);
  const position = offsetPosition(
    SAMPLE_PLACES.office.position,
    radiusMeters * Math.sin(angleRadians),
    radiusMeters * Math.cos(angleRadians),
  );
  return {
    stop: { label, position },
    status: 'business',
    purposeId,
    clientName,
    propertyAddress: label,
  };
}

function pickClientName(random: SeededRandom, dayIndex: number): string {
  const index =
    Math.floor(dayIndex / DAYS_PER_NEW_CLIENT) + random.getInteger(0, ACTIVE_CLIENT_COUNT - 1);
  return `Sample ${getItemAt(CLIENT_TYPES, index % CLIENT_TYPES.length)} ${index + 1}`;
}

/** Returns `visitCount` visits: perhaps a commute, then tours, single appointments and errands. */
function planVisits(random: SeededRandom, dayIndex: number, visitCount: number): Visit[] {
  const visits = random.getBoolean(0.5) ? [COMMUTE_VISIT] : [];
  let listingIndex = dayIndex + random.getInteger(0, ACTIVE_LISTING_COUNT);
  while (visits.length < visitCount) {
    const isAtListing = typeof visits.at(-1)?.stop === 'object';
    if (isAtListing && random.getBoolean(0.5)) visits.push(random.pickItem(ERRAND_VISITS));
    const isTour = random.getBoolean(0.3);
    const houseCount = isTour ? random.getInteger(3, MAX_TOUR_HOUSE_COUNT) : 1;
    const purposeId = isTour ? SHOWING_PURPOSE_ID : random.pickItem(LISTING_PURPOSE_IDS);
    const clientName = pickClientName(random, dayIndex);
    for (let houseIndex = 0; houseIndex < houseCount; houseIndex += 1) {
      visits.push(createListingVisit(listingIndex + houseIndex, clientName, purposeId));
    }
    listingIndex += houseCount;
  }
  return visits.slice(0, visitCount);
}

/** Returns `tripCount` classified trips that leave home, connect, and return home. */
export function planSampleDay(
  random: SeededRandom,
  dayIndex: number,
  tripCount: number,
): PlannedTrip[] {
  if (tripCount === 0) return [];
  const visits = planVisits(random, dayIndex, Math.max(1, tripCount - 1));
  const { stop: lastStop, ...lastFields } = getItemAt(visits, -1);
  if (tripCount === 1) return [{ ...lastFields, stops: ['home', lastStop, 'home'] }];
  return [
    ...visits.map(({ stop, ...fields }, index) => ({
      ...fields,
      stops: [visits[index - 1]?.stop ?? 'home', stop],
    })),
    { ...lastFields, stops: [lastStop, 'home'] },
  ];
}
