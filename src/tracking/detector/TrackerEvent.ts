import type { LocationFix } from '../../services/LocationProvider';

export type TrackerInput =
  | { type: 'fixes'; fixes: readonly LocationFix[] }
  | { type: 'geofenceExit' }
  | { type: 'automotiveActivity' }
  | { type: 'accelerometerMovement' }
  | { type: 'startRecording' }
  | { type: 'stopRecording' }
  | { type: 'tick' };

/** The clock and the settings at the delivery of an event. */
export interface EventContext {
  timestamp: number;
  /** True if auto-tracking is on and has its permission. */
  isAutoTracking: boolean;
  batterySaver: boolean;
}

export type TrackerEvent = TrackerInput & EventContext;
