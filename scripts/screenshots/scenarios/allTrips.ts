import { pressButtons } from '../pageActions';
import type { Scenario } from '../Scenario';

const route = { name: 'AllTrips' } as const;

const trips: Scenario['trips'] = [
  {
    date: '2026-11-10',
    stops: ['office', 'signShop', 'alderCourt'],
    status: 'business',
    purposeId: 'second-showing',
    clientName: 'Sample Buyer',
  },
  { date: '2026-11-09', stops: ['home', 'gym'], status: 'personal' },
  { date: '2026-11-07', stops: ['office', 'birchLane'] },
  {
    date: '2026-11-03',
    stops: ['home', 'birchLane'],
    status: 'business',
    purposeId: 'open-house',
    reimbursedAmount: '2',
  },
  { date: '2026-10-30', status: 'business', purposeId: 'inspection', clientName: 'Sample Buyer' },
  {
    date: '2026-10-30',
    startTime: '08:10',
    stops: ['home', 'office'],
    status: 'personal',
    isCommute: true,
  },
  { date: '2026-10-29', stops: ['office', 'signShop'], status: 'business' },
];

export const scenarios: Scenario[] = [
  { name: 'list', route, trips },
  { name: 'empty', route },
  { name: 'january', route, trips, fixedTime: '2027-01-04T10:00:00-06:00' },
  {
    name: 'search',
    route,
    trips,
    preparePage: (page) => page.getByRole('searchbox').fill('buyer'),
  },
  {
    name: 'no-match',
    route,
    trips,
    preparePage: (page) => page.getByRole('searchbox').fill('Quarry'),
  },
  {
    name: 'date-range',
    route,
    trips,
    preparePage: pressButtons('Date range, 2026'),
  },
  {
    name: 'custom-range',
    route: { ...route, params: { range: { startDate: '2025-10-15', endDate: '2026-11-08' } } },
    trips,
  },
  {
    name: 'unreimbursed',
    route,
    hasSampleYear: true,
    preparePage: pressButtons('Unreimbursed'),
  },
  {
    name: 'selection',
    route,
    trips,
    async preparePage(page) {
      await pressButtons('Select')(page);
      await page.getByRole('checkbox').nth(0).click();
      await page.getByRole('checkbox').nth(2).click();
    },
  },
  {
    name: 'read-failure',
    route,
    expectedErrorPattern: /read failed/,
    async preparePage(page) {
      await page.evaluate(() => {
        preview.services.sqlite.onStatement = () => {
          throw new Error('disk I/O error');
        };
      });
      await pressButtons('Business')(page);
    },
  },
];
