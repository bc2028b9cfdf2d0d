import type { TrackerState } from '../../domain/records/trackerState';
import type { LocationConfiguration } from '../../services/LocationProvider';
import type { TrackerDependencies } from '../TrackerDependencies';

function getLocationMode({ phase, gpsCheck }: TrackerState): LocationConfiguration['mode'] {
  if (phase === 'idle') return 'off';
  return phase === 'armed' && !gpsCheck?.isActive ? 'armed' : 'gps';
}

/** Keeps the location updates and the activity watch in line with the tracker state. */
export class SensorRegistration {
  private appliedConfigurationJson: string | null = null;
  private stopWatch: (() => void) | null = null;
  private readonly dependencies: TrackerDependencies;
  private readonly onAutomotiveActivity: () => Promise<void>;

  constructor(dependencies: TrackerDependencies, onAutomotiveActivity: () => Promise<void>) {
    this.dependencies = dependencies;
    this.onAutomotiveActivity = onAutomotiveActivity;
  }

  /** Makes the next update register again, because the platform can drop a registration. */
  invalidateConfiguration(): void {
    this.appliedConfigurationJson = null;
  }

  async updateLocationConfiguration(state: TrackerState): Promise<void> {
    const { services, settingsStore } = this.dependencies;
    const configuration: LocationConfiguration = {
      mode: getLocationMode(state),
      batterySaver: settingsStore.settings.batterySaver,
      geofenceCenter: state.autoTrackingSince === null ? null : state.geofenceCenter,
    };
    const configurationJson = JSON.stringify(configuration);
    if (configurationJson === this.appliedConfigurationJson) return;
    this.invalidateConfiguration();
    await services.location.applyConfiguration(configuration);
    this.appliedConfigurationJson = configurationJson;
  }

  async updateActivityWatch(state: TrackerState): Promise<void> {
    const { services, deviceStore } = this.dependencies;
    if (state.phase === 'idle' || deviceStore.permissions.motion !== 'granted') {
      this.stopActivityWatch();
    } else if (!this.stopWatch && services.lifecycle.isForeground()) {
      this.stopWatch = await services.motion.watchAutomotiveActivity(this.onAutomotiveActivity);
    }
  }

  stopActivityWatch(): void {
    this.stopWatch?.();
    this.stopWatch = null;
  }
}
