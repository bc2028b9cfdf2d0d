import type { TrackerStatus } from '../stores/TrackerStore';
import { reduceTrackerEvent } from './detector/reduceTrackerEvent';
import { LATE_DELIVERY_GRACE_MS } from './detector/thresholds';
import { getNextDeadline } from './detector/timeouts';
import type { TrackerInput } from './detector/TrackerEvent';
import { ReminderScheduler } from './effects/ReminderScheduler';
import { SensorRegistration } from './effects/SensorRegistration';
import { SilenceWarningScheduler } from './effects/SilenceWarningScheduler';
import { getRecording } from './getRecording';
import type { StateJournal } from './storage/StateJournal';
import type { TrackerDependencies } from './TrackerDependencies';

/** Passes one event to the detector and carries out the result. Calls must not overlap. */
export class EventProcessor {
  private cancelTimer: (() => void) | null = null;
  private readonly dependencies: TrackerDependencies;
  private readonly journal: StateJournal;
  private readonly enqueueEvent: (input: TrackerInput) => Promise<void>;
  private readonly sensors: SensorRegistration;
  private readonly reminder: ReminderScheduler;
  private readonly silenceWarning: SilenceWarningScheduler;

  constructor(
    dependencies: TrackerDependencies,
    journal: StateJournal,
    enqueueEvent: (input: TrackerInput) => Promise<void>,
  ) {
    this.dependencies = dependencies;
    this.journal = journal;
    this.enqueueEvent = enqueueEvent;
    this.sensors = new SensorRegistration(dependencies, () =>
      enqueueEvent({ type: 'automotiveActivity' }),
    );
    this.reminder = new ReminderScheduler(dependencies);
    this.silenceWarning = new SilenceWarningScheduler(dependencies);
  }

  async processEvent(input: TrackerInput): Promise<void> {
    const { journal, sensors } = this;
    const previousFixAt = journal.state.lastFixAt;
    this.reduceEvent(input);
    // Storage is first, and each step runs whether or not an earlier one failed.
    const failures = [
      await this.runStep('storage', () => journal.flushState()),
      await this.runStep('registration', () => sensors.updateLocationConfiguration(journal.state)),
      await this.runStep('notification', () => this.updateNotifications(previousFixAt)),
    ];
    // Detection is complete without the activity watch, so its failure is only logged.
    await this.runStep('activityWatch', () => sensors.updateActivityWatch(journal.state));
    this.publishStatus(failures.find((failure) => failure !== null) ?? null);
    this.restartTimer();
  }

  /** Applies the timeouts, and registers the location updates again. */
  synchronize(): Promise<void> {
    this.sensors.invalidateConfiguration();
    return this.processEvent({ type: 'tick' });
  }

  dispose(): void {
    this.cancelTimer?.();
    this.sensors.stopActivityWatch();
  }

  private reduceEvent(input: TrackerInput): void {
    const { services, settingsStore, deviceStore } = this.dependencies;
    const { autoTracking, batterySaver } = settingsStore.settings;
    const nextState = reduceTrackerEvent(this.journal.state, {
      ...input,
      timestamp: services.clock.getTimestamp(),
      isAutoTracking: autoTracking && deviceStore.permissions.backgroundLocation === 'granted',
      batterySaver,
    });
    // The journal stores each new object, so an equal state keeps its identity.
    const hasChanged = JSON.stringify(nextState) !== JSON.stringify(this.journal.state);
    if (hasChanged) this.journal.state = nextState;
  }

  private async updateNotifications(previousFixAt: number): Promise<void> {
    await this.reminder.updateEndedReminders(this.journal.takeEndedDrafts(), previousFixAt);
    await this.reminder.updateCurrentReminder(this.journal.state);
    await this.silenceWarning.updateWarning(this.journal.state);
  }

  /** Resolves to `stepName` if `step` fails, and to null otherwise. */
  private async runStep<Name extends string>(
    stepName: Name,
    step: () => Promise<void>,
  ): Promise<Name | null> {
    try {
      await step();
      return null;
    } catch (error) {
      this.dependencies.services.logger.logError(`tracker step ${stepName} failed`, error);
      return stepName;
    }
  }

  private publishStatus(failure: TrackerStatus['failure']): void {
    const { state } = this.journal;
    this.dependencies.trackerStore.updateStatus({
      recording: getRecording(state),
      lastSignalAt: state.lastSignalAt,
      failure,
    });
  }

  private restartTimer(): void {
    const { services, trackerStore } = this.dependencies;
    const { clock } = services;
    this.cancelTimer?.();
    const deadline = getNextDeadline(this.journal.state);
    if (deadline === null && trackerStore.failure !== 'storage') return;
    // Without a future deadline, the timer follows a late batch or retries a failed write.
    const remainingMs = deadline === null ? 0 : deadline - clock.getTimestamp();
    const delayMs = remainingMs > 0 ? remainingMs : LATE_DELIVERY_GRACE_MS;
    this.cancelTimer = clock.startTimer(delayMs, () => void this.enqueueEvent({ type: 'tick' }));
  }
}
