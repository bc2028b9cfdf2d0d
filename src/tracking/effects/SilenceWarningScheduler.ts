import { DAY_MS } from '../../domain/dates/localDate';
import type { TrackerState } from '../../domain/records/trackerState';
import { SILENCE_TIMEOUT_DAYS } from '../../domain/trackingHealth';
import { PARKED_WRITE_INTERVAL_MS } from '../detector/thresholds';
import type { TrackerDependencies } from '../TrackerDependencies';

const SILENCE_WARNING_ID = 'tracking-silence';

/** Keeps a warning scheduled 3 days after the last fix, so it fires only if the fixes stop. */
export class SilenceWarningScheduler {
  /** Undefined until this runtime has scheduled or cancelled the warning. */
  private appliedFiresAt: number | null | undefined;
  private readonly dependencies: TrackerDependencies;

  constructor(dependencies: TrackerDependencies) {
    this.dependencies = dependencies;
  }

  async updateWarning({ autoTrackingSince, lastSignalAt }: TrackerState): Promise<void> {
    if (!this.dependencies.settingsStore.settings.autoTracking) {
      await this.cancelWarning();
    } else if (autoTrackingSince !== null) {
      // After a permission is revoked, `autoTrackingSince` is null and the warning stays scheduled.
      const silentSince = Math.max(autoTrackingSince, lastSignalAt ?? 0);
      await this.scheduleWarning(silentSince + SILENCE_TIMEOUT_DAYS * DAY_MS);
    }
  }

  private async cancelWarning(): Promise<void> {
    if (this.appliedFiresAt === null) return;
    await this.dependencies.services.notifier.cancelNotification(SILENCE_WARNING_ID);
    this.appliedFiresAt = null;
  }

  private async scheduleWarning(firesAt: number): Promise<void> {
    const { clock, notifier } = this.dependencies.services;
    const delayMs = firesAt - clock.getTimestamp();
    const isCurrent = Math.abs(firesAt - (this.appliedFiresAt ?? 0)) < PARKED_WRITE_INTERVAL_MS;
    if (isCurrent || delayMs <= 0) return;
    await notifier.scheduleNotification({
      id: SILENCE_WARNING_ID,
      title: 'Your drives may not be recording',
      body: `No location from your phone for ${SILENCE_TIMEOUT_DAYS} days. Tap to check auto-tracking.`,
      delayMs,
      tripId: null,
    });
    this.appliedFiresAt = firesAt;
  }
}
