// Each form stores a known client under its existing spelling.
import type { Core } from '../../app/Core';
import { getItemAt } from '../../domain/arrays';
import { createManualTrip, type ManualTripOutput } from '../../domain/forms/manualTripForm';
import { getTourEdit, getTourRelabelings, type TourOutput } from '../../domain/forms/tourForm';
import { getTripEdit, type TripEditOutput } from '../../domain/forms/tripEditForm';
import type { Trip } from '../../domain/records/trip';
import type { PropertyMemory } from '../../domain/suggestions/propertyMemory';
import type { Tour } from '../../domain/suggestions/tourStops';
import { getTextKey } from '../../domain/textKey';
import { UserError } from '../../domain/UserError';
import { getCurrentInstant } from '../currentTime';
import { editTrips } from './editTrips';
import { relabelStops } from './relabelStops';
import { resolveClientName } from './suggestions';

/** Retyping the client of `editedTrips` in another letter case is a correction, and is kept. */
async function resolveFormClient(
  core: Core,
  typedName: string | null,
  editedTrips: readonly Trip[],
): Promise<string | null> {
  if (typedName === null) return null;
  const isCurrentClient = editedTrips.some(
    (trip) => getTextKey(trip.clientName ?? '') === getTextKey(typedName),
  );
  return isCurrentClient ? typedName : resolveClientName(core, typedName);
}

export async function addManualTrip(core: Core, output: ManualTripOutput): Promise<Trip> {
  const { clock, crypto } = core.services;
  const clientName = await resolveFormClient(core, output.clientName, []);
  const createdAt = getCurrentInstant(clock);
  const trip = createManualTrip({ ...output, clientName }, crypto.createUuid(), createdAt, clock);
  await core.database.trips.insertTrips([trip]);
  return trip;
}

/** Writes the fields of `output` that differ from `trip`, and nothing if there are none. */
export async function saveTripEdit(
  core: Core,
  trip: Trip,
  memory: PropertyMemory | null,
  output: TripEditOutput,
): Promise<Trip> {
  const edit = getTripEdit(trip, memory, output, core.services.clock);
  if (edit.clientName) edit.clientName = await resolveFormClient(core, edit.clientName, [trip]);
  if (Object.keys(edit).length === 0) return trip;
  const { nextTrips } = await editTrips(core, [trip.id], (storedTrip) => {
    // The miles and times of `edit` are those of the legs of `trip`.
    if (storedTrip.legs.length !== trip.legs.length) {
      throw new UserError('This trip’s stops have changed. Open it again to edit it.');
    }
    return edit;
  });
  return getItemAt(nextTrips, 0);
}

export async function saveTour(core: Core, tour: Tour, output: TourOutput): Promise<void> {
  const clientName = await resolveFormClient(core, output.clientName, tour.trips);
  await relabelStops(core, tour.trips, getTourRelabelings(tour, output), (trip) =>
    getTourEdit(tour, trip, { ...output, clientName }),
  );
}
