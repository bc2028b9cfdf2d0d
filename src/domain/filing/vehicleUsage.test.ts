import { buildFiling, buildReportVehicle, buildShowing } from '../../../test/helpers/buildReport';
import { buildTrip } from '../../../test/helpers/buildTrip';
import { buildVehicle } from '../../../test/helpers/buildVehicle';

const TRIPS = [
  buildShowing({ miles: '100.5' }),
  buildTrip({ status: 'personal', isCommute: true, miles: '20.5' }),
  buildTrip({ status: 'personal', miles: '30' }),
  buildTrip({ miles: '7' }),
];

function computeLine44(vehicles) {
  return buildFiling(TRIPS, { vehicles }).vehicleUsages.map((usage) =>
    [usage.businessMiles, usage.commutingMiles, usage.otherMiles, usage.otherMilesSource].map(
      String,
    ),
  );
}

test('makes lines 44a to 44c add up to the odometer total', () => {
  const sedan = buildReportVehicle('Sedan', { startOdometerMiles: '0', endOdometerMiles: '1000' });

  expect(computeLine44([sedan])).toEqual([['101', '21', '878', 'odometer']]);
});

test('adds up to the odometer total when lines 44a and 44b both round up', () => {
  const sedan = buildReportVehicle('Sedan', { startOdometerMiles: '0', endOdometerMiles: '121' });

  expect(computeLine44([sedan])).toEqual([['101', '20', '0', 'odometer']]);
});

test('takes missing readings from the adjacent years', () => {
  const years = [
    { year: 2025, startOdometerMiles: '0', endOdometerMiles: '500' },
    { year: 2027, startOdometerMiles: '1500', endOdometerMiles: null },
  ];

  expect(computeLine44([buildVehicle({ years })])).toEqual([['101', '21', '878', 'odometer']]);
});

test.each([
  ['no vehicle is entered', []],
  ['a reading is missing', [buildReportVehicle('Sedan', { startOdometerMiles: '0' })]],
  [
    'the odometer total is too low',
    [buildReportVehicle('Sedan', { startOdometerMiles: '0', endOdometerMiles: '110' })],
  ],
])('uses logged personal miles for line 44c when %s', (_, vehicles) => {
  expect(computeLine44(vehicles)).toEqual([['101', '21', '30', 'log']]);
});

test('omits a vehicle that has no trip in the year', () => {
  expect(computeLine44([buildReportVehicle('Sedan'), buildReportVehicle('Pickup')])).toHaveLength(
    1,
  );
});
