import type { Position } from '../../src/domain/places/geo';
import type {
  LocationConfiguration,
  LocationEventHandlers,
  LocationProvider,
} from '../../src/services/LocationProvider';
import { SAMPLE_PLACES } from './samplePlaces';

export class FakeLocationProvider implements LocationProvider {
  configuration: LocationConfiguration = { mode: 'off', batterySaver: false, geofenceCenter: null };
  /** Null makes `getCurrentPosition` reject. */
  currentPosition: Position | null = SAMPLE_PLACES.home.position;
  private handlers: LocationEventHandlers | null = null;

  defineTasks(handlers: LocationEventHandlers): void {
    this.handlers = handlers;
  }

  applyConfiguration(configuration: LocationConfiguration): Promise<void> {
    this.configuration = configuration;
    return Promise.resolve();
  }

  getCurrentPosition(): Promise<Position> {
    if (!this.currentPosition) return Promise.reject(new Error('currentPosition is null'));
    return Promise.resolve(this.currentPosition);
  }

  /** Returns the handlers that the phone's background tasks would call. */
  getTaskHandlers(): LocationEventHandlers {
    if (!this.handlers) throw new Error('defineTasks has not been called');
    return this.handlers;
  }
}
