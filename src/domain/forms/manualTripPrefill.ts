import type { LocalDate, TimeOfDay } from '../dates/localDate';
import type { Stop } from '../records/stop';
import type { Trip } from '../records/trip';

type TripDetails = Pick<Trip, 'purposeId' | 'clientName' | 'propertyAddress' | 'notes'>;

/** Initial values of the Manual Trip form, for a repeated trip or a missed drive. */
export interface ManualTripPrefill extends Partial<TripDetails> {
  start: Stop;
  end: Stop;
  date?: LocalDate;
  startTime?: TimeOfDay;
  endTime?: TimeOfDay;
  miles?: string;
  isRoundTrip?: boolean;
  isCommute?: boolean;
  status?: 'business' | 'personal';
}
