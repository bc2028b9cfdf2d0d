import Big from 'big.js';
import type { Core } from '../../app/Core';
import type { TripChange } from '../../database/Database';
import {
  allocatePayment,
  type Balances,
  computeBalances,
  getReimbursementFields,
  type Payment,
} from '../../domain/money/payment';
import { processInBatches } from '../../domain/processInBatches';
import type { Trip } from '../../domain/records/trip';
import { applyUserEdit } from '../../domain/trips/applyUserEdit';
import { getCurrentInstant } from '../currentTime';

export async function loadBalances(core: Core, tripIds: readonly string[]): Promise<Balances> {
  const trips: Trip[] = [];
  await processInBatches(tripIds, async (batchIds) => {
    trips.push(...(await core.database.trips.findByIds(batchIds)));
  });
  return computeBalances(trips, core.settingsStore.ratePeriods);
}

/** Spreads `payment` over `tripIds`, oldest first, in one write. */
export async function recordPayment(
  core: Core,
  tripIds: readonly string[],
  payment: Payment,
): Promise<TripChange> {
  const amount = new Big(payment.amount);
  const updatedAt = getCurrentInstant(core.services.clock);
  const paidIds = allocatePayment(await loadBalances(core, tripIds), amount).map(
    ({ trip }) => trip.id,
  );
  return core.database.trips.replaceTrips(paidIds, (trips) => {
    // Allocates again, because another write can fall between the read above and this one.
    const allocations = allocatePayment(
      computeBalances(trips, core.settingsStore.ratePeriods),
      amount,
    );
    const allocationsById = new Map(
      allocations.map((allocation) => [allocation.trip.id, allocation]),
    );
    return trips.map((trip) => {
      const allocation = allocationsById.get(trip.id);
      return allocation
        ? applyUserEdit(trip, getReimbursementFields(allocation, payment.date), updatedAt)
        : trip;
    });
  });
}
