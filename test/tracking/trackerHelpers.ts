import { MINUTE_MS } from '../../src/domain/dates/localDate';
import { updateSettings } from '../../src/operations/settings/updateSettings';
import { closeTestCore, createTestCore } from '../helpers/createTestCore';
import { deliverFixes } from '../helpers/deliverFixes';
import { readTrips } from '../helpers/storedData';
import { buildRoadTrack } from '../helpers/trackSteps';

export async function createTrackingCore(settings = {}) {
  const { core, services } = await createTestCore();
  await updateSettings(core, { autoTracking: true, ...settings });
  return { core, services };
}

export async function restartCore(core) {
  await closeTestCore(core);
  return (await createTestCore(core.services)).core;
}

/** Delivers `steps` from `startMeters` along the road, beginning at the clock's time. */
export function deliverSteps(core, steps, startMeters = 0) {
  return deliverFixes(core, buildRoadTrack(steps, core.services.clock.getTimestamp(), startMeters));
}

/** Advances the clock and runs no code, as on a suspended phone. */
export function suspendForMinutes({ services: { clock } }, minutes) {
  clock.setTimestamp(clock.getTimestamp() + minutes * MINUTE_MS);
}

/** Opens the app after `minutes` without any event, and resolves to the visible trips. */
export async function openAppAfterMinutes(core, minutes = 60) {
  suspendForMinutes(core, minutes);
  await core.services.lifecycle.enterForeground();
  return readTrips(core);
}

/** Resolves to the trips that a new installation stores for `fixes`. */
export async function recordTrips(fixes, settings = {}) {
  const { core } = await createTrackingCore(settings);
  await deliverFixes(core, fixes);
  const trips = await openAppAfterMinutes(core);
  await closeTestCore(core);
  return trips;
}

/** Returns the miles of each leg, grouped by trip: `[['1.24', '0.62'], ['3.11']]`. */
export function getLegMiles(trips) {
  return trips.map((trip) => trip.legs.map((leg) => leg.miles));
}
