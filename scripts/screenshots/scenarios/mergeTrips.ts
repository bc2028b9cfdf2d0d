import { pressButtons } from '../pageActions';
import type { Scenario } from '../Scenario';

type TripOptions = NonNullable<Scenario['trips']>[number];

function createScenario(name: string, first: TripOptions, second: TripOptions): Scenario {
  return {
    name,
    trips: [
      { startTime: '13:05', stops: ['office', 'signShop'], status: 'business', ...first },
      { stops: ['signShop', 'alderCourt'], status: 'business', ...second },
    ],
    route: { name: 'MergeTrips', params: { tripIds: ['trip-0', 'trip-1'] } },
  };
}

export const scenarios: Scenario[] = [
  createScenario('result', { tollsAmount: '2.5' }, { tollsAmount: '1.25', purposeId: 'showing' }),
  {
    ...createScenario(
      'conflicts',
      { purposeId: 'supply-run', clientName: 'Sample Seller', milesOverride: '11' },
      { purposeId: 'showing', clientName: 'Sample Buyer', notes: 'Lockbox on the side door.' },
    ),
    isFullHeight: true,
    preparePage: pressButtons('Showing'),
  },
  createScenario('refused', { date: '2026-06-30' }, { date: '2026-07-01' }),
];
