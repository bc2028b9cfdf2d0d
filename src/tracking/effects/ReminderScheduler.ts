import { autoClassifyTrip } from '../../domain/autoClassify';
import { formatMiles } from '../../domain/formatNumber';
import type { TrackerState, TripDraft } from '../../domain/trackerState';
import { getTripMiles, type Trip } from '../../domain/trip';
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
function getReminderTitle(trip: Trip): string | null {
  if (trip.status !== 'unclassified' || trip.isLowSpeed) return null;
  return `New trip: ${formatMiles(getTripMiles(trip))} mi — classify it`;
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

  async updateReminder(state: TrackerState): Promise<void> {
    const draft = predictDraft(state);
    if (!state.trip || draft.legs.length === 0) return;
    const { clock, notifier } = this.dependencies.services;
    const tripId = getDraftTripId(draft);
    const id = getReminderId(tripId);
    const trip =
      state.leg?.isClosed === false ? this.predictTrip(draft) : await this.findTrip(tripId);
    const title = trip && getReminderTitle(trip);
    const firesAt = Math.max(
      state.trip.lastMovingAt + RESUME_TIMEOUT_MS,
      state.trip.movementDeliveredAt + LATE_DELIVERY_GRACE_MS,
    );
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

  private predictTrip(draft: TripDraft): Trip | null {
    const { services, settingsStore } = this.dependencies;
    if (!meetsMinimumDistance(draft, settingsStore.settings)) return null;
    const trip = createRecordedTrip(draft, settingsStore.settings, services.clock);
    return autoClassifyTrip(trip, settingsStore);
  }

  private async findTrip(tripId: string): Promise<Trip | null> {
    const [trip] = await this.dependencies.database.trips.findByIds([tripId]);
    return trip ?? null;
  }
}
