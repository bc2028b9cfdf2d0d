import { SAMPLE_LOCATIONS } from '../../../dev/sample/sampleLocations';
import { pressButtons } from '../pageActions';
import type { Scenario } from '../Scenario';

const WITH_HISTORY: Omit<Scenario, 'name'> = {
  route: { name: 'ManualTrip' },
  namedLocations: SAMPLE_LOCATIONS,
  trips: [
    {
      date: '2026-11-03',
      stops: ['office', 'doverStreet'],
      miles: '16.9',
      status: 'business',
      clientName: 'Sample Seller',
    },
  ],
};

export const scenarios: Scenario[] = [
  { name: 'empty', route: { name: 'ManualTrip' } },
  { ...WITH_HISTORY, name: 'suggestions', isFullHeight: true },
  {
    ...WITH_HISTORY,
    name: 'round-trip',
    async preparePage(page) {
      await page.getByRole('textbox', { name: 'From' }).fill('Office');
      await page.getByRole('textbox', { name: 'Miles' }).fill('12.4');
      await pressButtons('36 Dover Street', 'Round trip', 'Open House')(page);
    },
  },
  {
    name: 'long-address',
    route: { name: 'ManualTrip' },
    async preparePage(page) {
      await page
        .getByRole('textbox', { name: 'To', exact: true })
        .fill('12840 Northwest Meadowbrook Crossing Boulevard, Unit 2204');
      await page.getByRole('textbox', { name: 'Miles' }).fill('112.45');
      await pressButtons('Round trip')(page);
    },
  },
  { name: 'date-picker', route: { name: 'ManualTrip' }, preparePage: pressButtons('Pick a date') },
  {
    name: 'errors',
    route: { name: 'ManualTrip' },
    async preparePage(page) {
      await page.getByRole('textbox', { name: 'From' }).fill('Office');
      await page.getByRole('textbox', { name: 'Miles' }).fill('1240');
      await pressButtons('Save trip')(page);
    },
  },
];
