import type { Position } from '../domain/places/geo';

/** A position as the platform reports it: unsorted, possibly repeated, and not validated. */
export interface LocationFix {
  timestamp: number;
  coords: {
    latitude: number;
    longitude: number;
    /** Meters. An invalid value is negative on iOS and 0 on Android. */
    accuracy: number | null;
    /** Meters per second. An unknown value is -1 on iOS and 0 on Android. */
    speed: number | null;
  };
}

export interface LocationConfiguration {
  /** `armed` is coarse and cheap. `gps` is accurate, for checking for a drive and recording it. */
  mode: 'off' | 'armed' | 'gps';
  batterySaver: boolean;
  /** The center of the geofence around the parked car, or null for no geofence. */
  geofenceCenter: Position | null;
}

/** The background tasks await these handlers, which resolve once the event is stored. */
export interface LocationEventHandlers {
  handleFixes(fixes: readonly LocationFix[]): Promise<void>;
  handleGeofenceExit(): Promise<void>;
}

export interface LocationProvider {
  /** Defines the background tasks. Call it once, synchronously, from the entry module. */
  defineTasks(handlers: LocationEventHandlers): void;
  /** Registers and unregisters platform updates to match `configuration`. Idempotent. */
  applyConfiguration(configuration: LocationConfiguration): Promise<void>;
  /** Rejects if no accurate position arrives in time. */
  getCurrentPosition(): Promise<Position>;
}
