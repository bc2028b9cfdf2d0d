import { buildVehicle } from '../../test/helpers/buildVehicle';
import { mergeReferences } from './mergeReferences';

const EMPTY_LISTS = { purposes: [], vehicles: [], defaultVehicleId: null };
const trip = { id: 'a', purposeId: null, vehicleId: null };
const sedan = buildVehicle();
const pickup = buildVehicle({ id: 'pickup', name: 'Pickup', sort: 1 });
const closing = { id: 'closing', label: 'Closing', builtIn: false, sort: 10 };

test('adds no purpose or vehicle that the trips do not use', () => {
  const merged = mergeReferences(
    [trip],
    { purposes: [closing], vehicles: [sedan, pickup] },
    { ...EMPTY_LISTS, vehicles: [sedan] },
  );

  expect(merged).toEqual({ purposes: [], vehicles: [sedan], changedReferences: [] });
});

test('maps a purpose and a vehicle that were typed again to those of the snapshot', () => {
  const merged = mergeReferences(
    [{ id: 'a', purposeId: 'retyped', vehicleId: 'retyped' }],
    {
      purposes: [{ ...closing, id: 'retyped' }],
      vehicles: [buildVehicle({ id: 'retyped', name: 'PICKUP' })],
    },
    { ...EMPTY_LISTS, purposes: [closing], vehicles: [sedan, pickup] },
  );

  expect(merged).toEqual({
    purposes: [closing],
    vehicles: [sedan, pickup],
    changedReferences: [{ id: 'a', purposeId: 'closing', vehicleId: 'pickup' }],
  });
});

test('gives the trips of a phone without vehicles the default vehicle of the snapshot', () => {
  const merged = mergeReferences([trip], EMPTY_LISTS, {
    purposes: [],
    vehicles: [sedan, pickup],
    defaultVehicleId: 'pickup',
  });

  expect(merged.changedReferences).toEqual([{ ...trip, vehicleId: 'pickup' }]);
});
