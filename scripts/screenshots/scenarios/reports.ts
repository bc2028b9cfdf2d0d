import { getYearRange } from '../../../src/domain/dates/localDate';
import { createReportCriteria } from '../../../src/domain/reports/reportCriteria';
import { pressButton } from '../pageActions';
import type { Scenario } from '../Scenario';

const criteria = createReportCriteria(getYearRange(2026));
const LONG_CLIENT_NAME = 'The Sample Buyer and Sample Seller Family Revocable Living Trust';
const SHOWING = { status: 'business', purposeId: 'showing', clientName: 'Sample Buyer' } as const;
const sampleYearReport = { hasSampleYear: true, route: { name: 'Reports' } } as const;
const oneTripReport = { trips: [SHOWING], route: { name: 'Reports' } as const };
const longTrips = Array.from({ length: 168 }, (_, index) => ({
  ...SHOWING,
  date: `2026-0${(index % 9) + 1}-15`,
  milesOverride: '1000',
  tollsAmount: '80',
  clientName: LONG_CLIENT_NAME,
}));

export const scenarios: Scenario[] = [
  { ...sampleYearReport, name: 'year' },
  {
    ...sampleYearReport,
    name: 'year-expanded',
    isFullHeight: true,
    preparePage: (page) => pressButton(page, 'Totals by month'),
  },
  { ...sampleYearReport, name: 'month', preparePage: (page) => pressButton(page, 'Last month') },
  {
    name: 'several-years',
    route: { name: 'Reports' },
    trips: [2023, 2024, 2025, 2026].map((year) => ({
      ...SHOWING,
      date: `${year}-05-04`,
      milesOverride: String((year - 2020) * 150),
    })),
    async preparePage(page) {
      await pressButton(page, 'Custom');
      await pressButton(page, 'From');
      await page.locator('input[type=date]').fill('2023-01-01');
      await pressButton(page, 'Done');
      await pressButton(page, 'Apply range');
    },
  },
  { ...oneTripReport, name: 'custom-range', preparePage: (page) => pressButton(page, 'Custom') },
  {
    ...sampleYearReport,
    name: 'personal',
    isFullHeight: true,
    async preparePage(page) {
      await pressButton(page, 'Trips to include');
      await page.getByRole('radio', { name: 'Personal' }).click();
    },
  },
  {
    name: 'loading',
    preparePage: (page) =>
      page.evaluate(() => {
        preview.services.sqlite.onStatement = () => new Promise(() => undefined);
        preview.navigation.navigate('Reports');
      }),
  },
  {
    name: 'read-failure',
    expectedErrorPattern: /read failed/,
    preparePage: (page) =>
      page.evaluate(() => {
        preview.services.sqlite.onStatement = () => Promise.reject(new Error('disk I/O error'));
        preview.navigation.navigate('Reports');
      }),
  },
  { name: 'empty', route: { name: 'Reports' } },
  { ...oneTripReport, name: 'unconfirmed-rate', fixedTime: '2027-01-12T15:00:00-06:00' },
  { name: 'large-totals', trips: longTrips, route: { name: 'Reports' } },
  {
    ...oneTripReport,
    name: 'export-progress',
    async preparePage(page) {
      await page.evaluate(() => {
        preview.services.printer.printToFile = () => new Promise(() => undefined);
      });
      await pressButton(page, 'Export PDF');
    },
  },
  {
    ...oneTripReport,
    name: 'export-failure',
    expectedErrorPattern: /export failed/,
    async preparePage(page) {
      await page.evaluate(() => {
        preview.services.printer.error = new Error('ENOSPC');
      });
      await pressButton(page, 'Export PDF');
    },
  },
  {
    name: 'breakdown',
    hasSampleYear: true,
    route: { name: 'Breakdown', params: { criteria, kind: 'client' } },
  },
  {
    name: 'breakdown-large-totals',
    trips: longTrips,
    route: { name: 'Breakdown', params: { criteria, kind: 'client' } },
  },
  {
    name: 'breakdown-trips',
    hasSampleYear: true,
    route: { name: 'BreakdownTrips', params: { criteria, kind: 'purpose', groupKey: 'showing' } },
  },
  {
    name: 'breakdown-trips-empty',
    route: { name: 'BreakdownTrips', params: { criteria, kind: 'client', groupKey: null } },
  },
];
