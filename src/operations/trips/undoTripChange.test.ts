import { buildMultiLegTrip } from '../../../test/helpers/buildMultiLegTrip';
import { createTestCore } from '../../../test/helpers/createTestCore';
import { classifyTrips } from './classifyTrips';
import { deleteTrips } from './deleteTrips';
import { editTrips } from './editTrips';
import { recordPayment } from './recordPayment';
import { setBusinessDetails } from './setBusinessDetails';
import { splitTrip } from './splitTrip';
import { undoTripChange } from './undoTripChange';

const TRIP = buildMultiLegTrip({ status: 'business', classifiedBy: 'workHours' });
const TRIP_IDS = [TRIP.id];

async function changeTrip(applyChange) {
  const { core } = await createTestCore();
  await core.database.trips.insertTrips([TRIP]);
  return { core, change: await applyChange(core) };
}

describe.each([
  ['a classification', (core) => classifyTrips(core, TRIP_IDS, 'personal'), { status: 'business' }],
  [
    'a bulk edit',
    (core) => setBusinessDetails(core, TRIP_IDS, { clientName: 'Sample Buyer' }),
    { clientName: 'Sample Seller' },
  ],
  [
    'a payment',
    (core) => recordPayment(core, TRIP_IDS, { amount: '2', date: '2026-03-10' }),
    { reimbursedAmount: '3' },
  ],
])('undoing %s', (_, applyChange, conflictingEdit) => {
  test('keeps a later edit of another field', async () => {
    const { core, change } = await changeTrip(applyChange);
    await editTrips(core, TRIP_IDS, () => ({ notes: 'Lockbox' }));

    await undoTripChange(core, change);

    expect(await core.database.trips.findByIds(TRIP_IDS)).toEqual([
      { ...TRIP, notes: 'Lockbox', isUserEdited: true, updatedAt: expect.any(String) },
    ]);
  });

  test('is refused after a later edit of the same field', async () => {
    const { core, change } = await changeTrip(applyChange);
    await editTrips(core, TRIP_IDS, () => conflictingEdit);

    await expect(undoTripChange(core, change)).rejects.toThrow('has changed since');
  });

  test('is refused after the trip is deleted', async () => {
    const { core, change } = await changeTrip(applyChange);
    await deleteTrips(core, TRIP_IDS);

    await expect(undoTripChange(core, change)).rejects.toThrow('no longer in your log');
  });
});

test('undoing a split is refused after an edit of its second part', async () => {
  const { core, change } = await changeTrip((core) => splitTrip(core, TRIP.id, 1));
  await editTrips(core, [change.nextTrips[1].id], () => ({ notes: 'Lockbox' }));

  await expect(undoTripChange(core, change)).rejects.toThrow('has changed since');
});
