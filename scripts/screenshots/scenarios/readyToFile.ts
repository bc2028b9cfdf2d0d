import { TAX_YEAR_VEHICLES } from '../../../dev/sample/buildTaxYear';
import { pressButtons } from '../pageActions';
import type { Scenario } from '../Scenario';

const year = 2026;
const route = { name: 'ReadyToFile', params: { year } } as const;
const SHOWING = { status: 'business', purposeId: 'showing' } as const;
const withProblems = {
  fixedTime: '2027-01-12T15:00:00-06:00',
  vehicles: TAX_YEAR_VEHICLES.map((vehicle) =>
    vehicle.id === 'pickup' ? { ...vehicle, placedInServiceDate: null, years: [] } : vehicle,
  ),
  trips: [
    ...Array.from({ length: 18 }, (_, index) => ({
      ...SHOWING,
      date: `2026-05-${10 + index}`,
      milesOverride: '968',
    })),
    { date: '2026-11-02' },
    { date: '2026-11-03' },
    { date: '2026-11-04', status: 'business' },
    { date: '2026-11-05', status: 'business', vehicleId: 'pickup' },
    { ...SHOWING, date: '2026-11-06' },
    { ...SHOWING, date: '2026-11-06', startTime: '14:00', source: 'manual' },
  ],
} satisfies Partial<Scenario>;

export const scenarios: Scenario[] = [
  { ...withProblems, name: 'problems', route, isFullHeight: true },
  { name: 'no-vehicle', trips: [SHOWING], route },
  { name: 'empty', route },
  { ...withProblems, name: 'year-picker', route, preparePage: pressButtons('2026') },
  {
    ...withProblems,
    name: 'missing-purpose-selected',
    route: { name: 'ProblemTrips', params: { year, kind: 'missingPurpose' } },
    async preparePage(page) {
      await page.getByRole('button', { name: 'Select', exact: true }).click();
      await page.getByRole('checkbox').first().click();
    },
  },
  {
    ...withProblems,
    name: 'overlapping',
    route: { name: 'ProblemTrips', params: { year, kind: 'overlapping' } },
  },
  { name: 'all-fixed', route: { name: 'ProblemTrips', params: { year, kind: 'unclassified' } } },
];
