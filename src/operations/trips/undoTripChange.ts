import type { Core } from '../../app/Core';
import type { TripChange } from '../../database/Database';
import { getItemAt } from '../../domain/arrays';
import { type Trip, tripSchema } from '../../domain/records/trip';
import { UserError } from '../../domain/UserError';
import { assertEditable } from './editTrips';

const CONFLICT_MESSAGE = 'This can’t be undone, because the trip has changed since.';
const EDITABLE_FIELDS = tripSchema.keyof().exclude(['isUserEdited', 'updatedAt']).options;

function listChangedFields(before: Trip, after: Trip): (keyof Trip)[] {
  return EDITABLE_FIELDS.filter((field) =>
    field === 'legs'
      ? JSON.stringify(before.legs) !== JSON.stringify(after.legs)
      : before[field] !== after[field],
  );
}

/** Reverses the edit from `previous` to `next`, and keeps the later edits of `stored`. */
function revertEdit(previous: Trip, next: Trip, stored: Trip): Trip {
  const laterFields = listChangedFields(next, stored);
  if (laterFields.length === 0) return previous;
  const editedFields = listChangedFields(previous, next);
  if (editedFields.some((field) => laterFields.includes(field)))
    throw new UserError(CONFLICT_MESSAGE);
  return {
    ...stored,
    ...Object.fromEntries(editedFields.map((field) => [field, previous[field]])),
  };
}

/** Reverses `change` in one write, unless that would discard a later edit. */
export async function undoTripChange(
  core: Core,
  { previousTrips, nextTrips }: TripChange,
): Promise<void> {
  const tripIds = nextTrips.map((trip) => trip.id);
  const isMergeOrSplit = previousTrips.length !== nextTrips.length;
  await core.database.trips.replaceTrips(tripIds, (storedTrips) => {
    assertEditable(storedTrips, tripIds);
    if (!isMergeOrSplit) {
      return storedTrips.map((stored, index) =>
        revertEdit(getItemAt(previousTrips, index), getItemAt(nextTrips, index), stored),
      );
    }
    const hasLaterEdit = storedTrips.some(
      (stored, index) => listChangedFields(getItemAt(nextTrips, index), stored).length > 0,
    );
    if (hasLaterEdit) throw new UserError(CONFLICT_MESSAGE);
    return previousTrips;
  });
}
