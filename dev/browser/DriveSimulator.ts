import { getItemAt } from '../../src/domain/arrays';
import { computeTimestamp, DAY_MS, MINUTE_MS } from '../../src/domain/dates/localDate';
import { UserError } from '../../src/domain/UserError';
import { getToday } from '../../src/operations/currentTime';
import type { LocationFix } from '../../src/services/LocationProvider';
import { buildShowingsTrack, buildTrack } from '../fakes/buildTrack';
import { SAMPLE_PLACES } from '../fakes/samplePlaces';
import type { PlaceName } from '../sample/buildSampleTrip';
import type { DevServices } from './createDevServices';
import { StoredValue } from './StoredValue';

const DESTINATIONS: PlaceName[] = ['home', 'alderCourt', 'office', 'gardenPath', 'signShop', 'gym'];
const SHOWINGS_START_TIME = '09:30';
/** Longer than the 10 minutes after which a trip ends. */
const PARKED_MS = 11 * MINUTE_MS;
const BATCH_COUNT = 20;
const BATCH_INTERVAL_MS = 200;

/** Delivers generated fixes to the location task in a few seconds, and moves the clock with them. */
export class DriveSimulator {
  private readonly parkedPlace = new StoredValue<PlaceName>('parkedPlace', 'home');
  private readonly services: DevServices;

  constructor(services: DevServices) {
    this.services = services;
    this.setParkedPlace(this.parkedPlace.value);
  }

  async simulateDrive(destination = this.getNextDestination()): Promise<void> {
    const start = SAMPLE_PLACES[this.parkedPlace.value].position;
    await this.deliverFixes(
      buildTrack(start, this.services.clock.getTimestamp() + MINUTE_MS, [
        { type: 'drive', to: SAMPLE_PLACES[destination].position },
        { type: 'stop', durationMs: PARKED_MS },
      ]),
    );
    this.setParkedPlace(destination);
  }

  /** Drives home if necessary, and shows six houses the next morning. */
  async simulateShowings(): Promise<void> {
    if (this.parkedPlace.value !== 'home') await this.simulateDrive('home');
    const { clock } = this.services;
    const utcOffsetMinutes = clock.getUtcOffsetMinutes(clock.getTimestamp());
    const timestamp = computeTimestamp(getToday(clock), SHOWINGS_START_TIME, utcOffsetMinutes);
    const hasPassed = timestamp <= clock.getTimestamp();
    await this.deliverFixes(buildShowingsTrack(hasPassed ? timestamp + DAY_MS : timestamp));
  }

  async deliverFixes(fixes: readonly LocationFix[]): Promise<void> {
    const { clock, lifecycle, location } = this.services;
    if (location.configuration.mode === 'off') {
      throw new UserError('The app isn’t tracking. Turn on auto-tracking in the Inbox first.');
    }
    const batchSize = Math.ceil(fixes.length / BATCH_COUNT);
    for (let index = 0; index < fixes.length; index += batchSize) {
      const interval = new Promise((resolve) => setTimeout(resolve, BATCH_INTERVAL_MS));
      const batch = fixes.slice(index, index + batchSize);
      clock.advanceToTimestamp(getItemAt(batch, -1).timestamp);
      await location.getTaskHandlers().handleFixes(batch);
      // The app reads the date, which the first batch can change, on entering the foreground.
      if (index === 0) await lifecycle.enterForeground();
      await interval;
    }
    await lifecycle.enterForeground();
  }

  private getNextDestination(): PlaceName {
    const index = DESTINATIONS.indexOf(this.parkedPlace.value);
    return getItemAt(DESTINATIONS, (index + 1) % DESTINATIONS.length);
  }

  private setParkedPlace(placeName: PlaceName): void {
    this.parkedPlace.setValue(placeName);
    this.services.location.currentPosition = SAMPLE_PLACES[placeName].position;
  }
}
