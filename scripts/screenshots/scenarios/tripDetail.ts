import { SAMPLE_PLACES } from '../../../dev/fakes/samplePlaces';
import { pressButtons } from '../pageActions';
import type { Scenario } from '../Scenario';

type TripOptions = NonNullable<Scenario['trips']>[number];

const TRIP: TripOptions = {
  startTime: '13:05',
  stops: ['office', 'signShop', 'alderCourt'],
  status: 'business',
};
const DETAILS: TripOptions = {
  status: 'business',
  purposeId: 'showing',
  clientName: 'Sample Buyer',
  propertyAddress: '418 Alder Court',
};
const UNNAMED_TRIP: TripOptions = {
  stops: ['office', { position: SAMPLE_PLACES.birchLane.position, nearestTown: 'Frisco, TX' }],
};
const LONG_ADDRESS = '12840 Northwest Meadowbrook Crossing Boulevard, Building C, Unit 2204';

const TRIP_SCENARIOS: Scenario[] = [
  { name: 'return-visit', trips: [TRIP, { ...DETAILS, date: '2026-11-03' }] },
  { name: 'all-purposes', trips: [TRIP], preparePage: pressButtons('More…') },
  {
    name: 'discard-question',
    trips: [TRIP],
    async preparePage(page) {
      await pressButtons('Inspection')(page);
      await page.getByRole('link', { name: 'back' }).click();
    },
  },
  {
    name: 'save-failure',
    trips: [TRIP],
    expectedErrorPattern: /disk is full/,
    async preparePage(page) {
      await pressButtons('Inspection')(page);
      await page.evaluate(() => {
        preview.services.sqlite.onStatement = () => Promise.reject(new Error('disk is full'));
      });
      await pressButtons('Save')(page);
      await page.getByRole('alertdialog').waitFor();
    },
  },
  {
    name: 'all-fields',
    isFullHeight: true,
    vehicles: ['Sedan', 'Pickup'].map((name, sort) => ({
      id: name,
      name,
      sort,
      placedInServiceDate: null,
      isArchived: false,
      years: [],
    })),
    trips: [
      {
        ...TRIP,
        ...DETAILS,
        classifiedBy: 'workHours',
        notes: 'Picked up two signs on the way.',
        milesOverride: '26',
        parkingAmount: '4',
        reimbursedAmount: '6',
        reimbursedAt: '2026-11-10',
      },
    ],
  },
  {
    name: 'long-names',
    isFullHeight: true,
    trips: [
      {
        ...DETAILS,
        miles: '998.5',
        stops: ['office', { position: SAMPLE_PLACES.alderCourt.position, label: LONG_ADDRESS }],
        clientName: 'Sample Buyer and Sample Co-Buyer Family Trust',
        propertyAddress: LONG_ADDRESS,
      },
    ],
  },
  {
    name: 'commute',
    trips: [
      { stops: ['home', 'office'], status: 'personal', classifiedBy: 'commute', isCommute: true },
    ],
  },
  { name: 'low-speed', trips: [{ ...UNNAMED_TRIP, isLowSpeed: true }] },
  {
    name: 'imported',
    isFullHeight: true,
    trips: [{ source: 'import', hasTimes: false, date: '2025-06-02', status: 'personal' }],
  },
  { name: 'recording', trips: [{ status: 'recording' }] },
  { name: 'deleted' },
  { name: 'stop', trips: [UNNAMED_TRIP], preparePage: pressButtons(/Unknown place/) },
  {
    name: 'stop-offline',
    trips: [UNNAMED_TRIP],
    async preparePage(page) {
      await page.evaluate(() => {
        preview.setGeocoderFailure('unavailable');
      });
      await pressButtons(/Unknown place/, /Look up address/)(page);
    },
  },
  {
    name: 'menu',
    trips: [TRIP, { startTime: '09:00' }, { startTime: '14:30' }],
    preparePage: pressButtons('Trip actions'),
  },
  {
    name: 'split',
    trips: [{ ...TRIP, tollsAmount: '2.5' }],
    preparePage: pressButtons('Trip actions', 'Split at a stop'),
  },
];

export const scenarios: Scenario[] = TRIP_SCENARIOS.map((scenario) => ({
  ...scenario,
  route: { name: 'TripDetail', params: { tripId: 'trip-0' } },
}));
