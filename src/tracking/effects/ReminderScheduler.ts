import { getItemAt } from '../../domain/arrays';
import { formatMiles } from '../../domain/numbers/formatNumber';
import type { TrackerState, TripDraft } from '../../domain/records/trackerState';
import { getTripMiles, type Trip } from '../../domain/records/trip';
import { autoClassifyTrip } from '../../domain/trips/autoClassify';
import { LATE_DELIVERY_GRACE_MS, RESUME_TIMEOUT_MS } from '../detector/thresholds';
import {
  createRecordedTrip,
  getDraftTripId,
  meetsMinimumDistance,
  predictDraft,
} from '../recordedTrip';
import { getReminderId } from '../reminderId';
import type { TrackerDependencies } from '../TrackerDependencies';

/** Returns null if `trip` needs no reminder. */
function getReminderTitle(trip: Trip | undefined): string | null {
  if (trip?.status !== 'unclassified' || trip.isLowSpeed) return null;
  return `New trip: ${formatMiles(getTripMiles(trip))} mi — classify it`;
}

function computeFiresAt(lastMovingAt: number, deliveredAt: number): number {
  return Math.max(lastMovingAt + RESUME_TIMEOUT_MS, deliveredAt + LATE_DELIVERY_GRACE_MS);
}

/**
 * A parked phone may run no code, so the reminder is always scheduled as if the latest movement were
 * the last: it is replaced as the drive goes on, and cancelled while the trip would need none.
 */
export class ReminderScheduler {
  private appliedReminderJson: string | null = null;
  private readonly dependencies: TrackerDependencies;

  constructor(dependencies: TrackerDependencies) {
    this.dependencies = dependencies;
  }

  async updateCurrentReminder(state: TrackerState): Promise<void> {
    const draft = predictDraft(state);
    if (!state.trip || draft.legs.length === 0) return;
    const trip =
      state.leg?.isClosed === false ? this.predictTrip(draft) : await this.findTrip(draft);
    const firesAt = computeFiresAt(state.trip.lastMovingAt, state.trip.movementDeliveredAt);
    await this.applyReminder(getDraftTripId(draft), getReminderTitle(trip), firesAt);
  }

  /** Covers the trips that one late batch, of fixes after `previousFixAt`, continued and ended. */
  async updateEndedReminders(drafts: readonly TripDraft[], previousFixAt: number): Promise<void> {
    for (const draft of drafts) {
      const endedAt = Date.parse(getItemAt(draft.legs, -1).endedAt);
      if (endedAt <= previousFixAt) continue;
      const title = getReminderTitle(await this.findTrip(draft));
      const firesAt = computeFiresAt(endedAt, this.dependencies.services.clock.getTimestamp());
      await this.applyReminder(getDraftTripId(draft), title, firesAt);
    }
  }

  private async applyReminder(
    tripId: string,
    title: string | null,
    firesAt: number,
  ): Promise<void> {
    const { clock, notifier } = this.dependencies.services;
    const id = getReminderId(tripId);
    const reminderJson = JSON.stringify(title === null ? { id } : { id, title, firesAt });
    if (reminderJson === this.appliedReminderJson) return;
    const delayMs = firesAt - clock.getTimestamp();
    if (title === null) {
      await notifier.cancelNotification(id);
    } else if (delayMs > 0) {
      const body = 'Was it business or personal?';
      await notifier.scheduleNotification({ id, title, body, delayMs, tripId });
    }
    this.appliedReminderJson = reminderJson;
  }

  private predictTrip(draft: TripDraft): Trip | undefined {
    const { services, settingsStore } = this.dependencies;
    if (!meetsMinimumDistance(draft, settingsStore.settings)) return undefined;
    const trip = createRecordedTrip(draft, settingsStore.settings, services.clock);
    return autoClassifyTrip(trip, settingsStore);
  }

  private async findTrip(draft: TripDraft): Promise<Trip | undefined> {
    const [trip] = await this.dependencies.database.trips.findByIds([getDraftTripId(draft)]);
    return trip;
  }
}
