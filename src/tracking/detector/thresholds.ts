// The thresholds that more than one part of the tracker uses.
import { MINUTE_MS } from '../../domain/dates/localDate';

/** A fix with a larger accuracy radius can turn GPS on, but adds no distance. */
export const MAX_ACCURACY_METERS = 65;

/** Faster than a brisk walk. Only this speed or more keeps a leg open. */
export const MOVING_SPEED_MPS = 2;
/** Two consecutive samples above this speed start a leg. */
export const START_SPEED_MPS = 4;
/** No car is faster. A fix that implies more is an outlier or follows a flight. */
export const MAX_SPEED_MPS = 70;

/** Time after the last movement at which the leg closes and the trip is saved. */
export const STOP_TIMEOUT_MS = 3 * MINUTE_MS;
/** Time after the last movement until which a new leg joins the same trip. */
export const RESUME_TIMEOUT_MS = 10 * MINUTE_MS;
/** The longest time without fixes that a leg can span. */
export const MAX_GAP_MS = 15 * MINUTE_MS;
/** Time allowed for the next batch, after a late batch whose timeouts have already passed. */
export const LATE_DELIVERY_GRACE_MS = MINUTE_MS;
/** A parked phone stores its state this often, to keep `lastSignalAt` current. */
export const PARKED_WRITE_INTERVAL_MS = 5 * MINUTE_MS;

/** A shorter leg is position noise or a change of parking space, and is not saved. */
export const MIN_LEG_METERS = 80;
/** A phone within this distance of a position has not left it. Equal to the geofence radius. */
export const DEPARTURE_RADIUS_METERS = 150;
