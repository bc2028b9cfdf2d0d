import type { Instant } from '../dates/localDate';
import type { Trip } from '../records/trip';
import { type LegSummary, summarizeLegs } from './createTrip';

type ManagedField = 'id' | 'source' | 'classifiedBy' | 'isUserEdited' | 'createdAt' | 'updatedAt';

export type TripEdit = Partial<Omit<Trip, ManagedField | keyof LegSummary>>;

/** Returns `trip` with the user's `edit`. An edit that sets `status` makes it the user's decision. */
export function applyUserEdit(trip: Trip, edit: TripEdit, updatedAt: Instant): Trip {
  const editedTrip = { ...trip, ...edit, isUserEdited: true, updatedAt };
  if (edit.status) editedTrip.classifiedBy = edit.status === 'unclassified' ? null : 'user';
  return { ...editedTrip, ...summarizeLegs(editedTrip.legs, editedTrip.utcOffsetMinutes) };
}
