import { MAX_LABEL_LENGTH } from '../../domain/limits';
import { isSameSpot, type Position } from '../../domain/places/geo';
import type { Stop } from '../../domain/records/stop';
import type { Trip } from '../../domain/records/trip';
import { GeocoderError } from '../../services/Geocoder';
import type { TrackerDependencies } from '../TrackerDependencies';

interface LookupResult {
  position: Position;
  address: string | null;
}

interface UnnamedTripQueue {
  getNextTripId(): string | undefined;
  /** Applies `nameStops` to the stored trip, and removes `tripId` from the queue. */
  completeTrip(tripId: string, nameStops: (trip: Trip) => Trip): Promise<void>;
}

function findResult(results: readonly LookupResult[], position: Position) {
  return results.find((result) => isSameSpot(result.position, position));
}

function applyResults(trip: Trip, results: readonly LookupResult[]): Trip {
  function nameStop(stop: Stop): Stop {
    if (stop.label !== null || stop.position === null) return stop;
    const address = findResult(results, stop.position)?.address?.trim();
    return address ? { ...stop, label: address.slice(0, MAX_LABEL_LENGTH) } : stop;
  }
  const legs = trip.legs.map((leg) => ({
    ...leg,
    start: nameStop(leg.start),
    end: nameStop(leg.end),
  }));
  return { ...trip, legs };
}

/**
 * Implements "Name stops automatically". Its requests run one at a time and outside the tracker's
 * queue, because the geocoder has no timeout.
 */
export class StopNamer {
  private status: 'idle' | 'running' | 'failed' | 'disposed' = 'idle';
  private readonly dependencies: TrackerDependencies;
  private readonly queue: UnnamedTripQueue;

  constructor(dependencies: TrackerDependencies, queue: UnnamedTripQueue) {
    this.dependencies = dependencies;
    this.queue = queue;
  }

  /** Starts to work through the queue, and returns without waiting for it. */
  startNaming(): void {
    if (this.status !== 'idle' || this.queue.getNextTripId() === undefined) return;
    this.status = 'running';
    this.nameQueuedTrips().then(
      () => {
        this.finishRun('idle');
      },
      (error: unknown) => {
        this.finishRun('failed');
        // Being offline is expected. The stops stay queued, and show their nearest town meanwhile.
        if (error instanceof GeocoderError || this.status === 'disposed') return;
        this.dependencies.services.logger.logError('nameQueuedTrips failed', error);
      },
    );
  }

  /** Allows another attempt after a failure. */
  clearFailure(): void {
    if (this.status === 'failed') this.status = 'idle';
  }

  dispose(): void {
    this.status = 'disposed';
  }

  private finishRun(status: 'idle' | 'failed'): void {
    if (this.status === 'running') this.status = status;
  }

  private canCallGeocoder(): boolean {
    const { services, settingsStore } = this.dependencies;
    return (
      this.status === 'running' &&
      settingsStore.settings.autoNameStops &&
      services.lifecycle.isForeground()
    );
  }

  private async nameQueuedTrips(): Promise<void> {
    const { database, services } = this.dependencies;
    // One trip ends where the next starts, so each spot is requested once.
    const results: LookupResult[] = [];
    let tripId = this.queue.getNextTripId();
    while (tripId !== undefined && this.canCallGeocoder()) {
      const [trip] = await database.trips.findByIds([tripId]);
      for (const { label, position } of trip?.legs.flatMap((leg) => [leg.start, leg.end]) ?? []) {
        if (label !== null || position === null || findResult(results, position)) continue;
        if (!this.canCallGeocoder()) return;
        const address = await services.geocoder.reverse(position.lat, position.lng);
        results.push({ position, address });
      }
      await this.queue.completeTrip(tripId, (storedTrip) => applyResults(storedTrip, results));
      tripId = this.queue.getNextTripId();
    }
  }
}
