import { SAMPLE_PLACES } from '../../../dev/fakes/samplePlaces';
import { SAMPLE_LOCATIONS } from '../../../dev/sample/sampleLocations';
import { pressButtons } from '../pageActions';
import type { Scenario } from '../Scenario';

const HOUSES = [SAMPLE_PLACES.birchLane, SAMPLE_PLACES.canyonRoad, SAMPLE_PLACES.doverStreet];
const STOPS = ['office', ...HOUSES.map(({ position }) => ({ position })), 'office'] as const;
const TRIPS = ['09:40', '10:20', '11:00', '11:30'].map((startTime, index) => ({
  id: `tour-${index}`,
  date: '2026-11-09',
  startTime,
  stops: STOPS.slice(index, index + 2),
  status: 'business' as const,
}));
const TOUR: Omit<Scenario, 'name'> = {
  trips: TRIPS,
  namedLocations: SAMPLE_LOCATIONS,
  route: { name: 'Tour', params: { tripIds: TRIPS.map((trip) => trip.id) } },
};

export const scenarios: Scenario[] = [
  { ...TOUR, name: 'empty' },
  {
    name: 'card-after-lunch',
    namedLocations: SAMPLE_LOCATIONS,
    trips: TRIPS.map((trip, index) =>
      index === 1
        ? { ...trip, status: 'personal', classifiedBy: 'user' }
        : { ...trip, status: 'unclassified' },
    ),
  },
  {
    ...TOUR,
    name: 'remembered',
    isFullHeight: true,
    preparePage: pressButtons('Sample Buyer'),
    trips: [
      ...TRIPS,
      {
        date: '2026-11-03',
        stops: ['office', 'canyonRoad'],
        status: 'business',
        purposeId: 'showing',
        clientName: 'Sample Buyer',
        propertyAddress: SAMPLE_PLACES.canyonRoad.address,
      },
    ],
  },
  {
    ...TOUR,
    name: 'pasted',
    async preparePage(page) {
      await page.evaluate(
        (text) => {
          preview.services.clipboard.readText = () => Promise.resolve(text);
        },
        HOUSES.map(({ address }) => address).join('\n'),
      );
      await page.getByRole('textbox', { name: 'Client' }).fill('Sample Buyer');
      await pressButtons('Paste addresses')(page);
    },
  },
];
