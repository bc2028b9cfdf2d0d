import type { AppRuntime } from '../src/app/AppRuntime';
import { navigationRef } from '../src/app/navigationRef';
import { getMonthRange, getYearMonth, shiftLocalDate } from '../src/domain/dates/localDate';
import { UserError } from '../src/domain/UserError';
import { getToday } from '../src/operations/currentTime';
import { GeocoderError } from '../src/services/Geocoder';
import type { DevServices } from './browser/createDevServices';
import { DriveSimulator } from './browser/DriveSimulator';
import { buildSampleTour } from './sample/buildSampleTour';
import { generateSampleLog } from './sample/generateSampleLog';
import { type SampleData, storeSampleData } from './sample/storeSampleData';

const SAMPLE_YEAR_TRIP_COUNT = 2_000;

declare global {
  /** Defined in the browser preview only. */
  var preview: Preview;
}

/** What the panel and the browser scripts can do to the previewed app. */
export class Preview {
  readonly services: DevServices;
  readonly runtime: AppRuntime;
  readonly simulator: DriveSimulator;
  readonly navigation = navigationRef;

  constructor(services: DevServices, runtime: AppRuntime) {
    this.services = services;
    this.runtime = runtime;
    this.simulator = new DriveSimulator(services);
  }

  async storeData(data: Partial<SampleData>): Promise<void> {
    await storeSampleData(await this.runtime.getCore(), data);
  }

  /** Fills the empty days since this month last year. Resolves to the number of trips added. */
  async loadSampleYear(): Promise<number> {
    const { clock, permissions } = this.services;
    const { database } = await this.runtime.getCore();
    const today = getToday(clock);
    const { startDate } = getMonthRange(getYearMonth(shiftLocalDate(today, -365)));
    const range = { startDate, endDate: shiftLocalDate(today, -1) };
    const storedTrips = await database.trips.findTrips({ range, order: 'oldestFirst' });
    const storedDates = new Set(storedTrips.map((trip) => trip.localDate));
    const tour = buildSampleTour(range.endDate, clock);
    const log = generateSampleLog({
      seed: 1,
      tripCount: SAMPLE_YEAR_TRIP_COUNT - tour.trips.length,
      range: { startDate, endDate: shiftLocalDate(range.endDate, -1) },
      timeZone: clock,
    });
    const trips = [...log.trips, ...tour.trips].filter((trip) => !storedDates.has(trip.localDate));
    const legIds = new Set(trips.flatMap((trip) => trip.legs.map((leg) => leg.id)));
    const routes = [...log.routes, ...tour.routes].filter(({ id }) => legIds.has(id));
    await permissions.grantAllPermissions();
    await this.storeData({ ...log, trips, routes });
    return trips.length;
  }

  setGeocoderFailure(reason: GeocoderError['reason'] | null): void {
    this.services.geocoder.error = reason && new GeocoderError(reason);
  }

  /** Taps the latest notification, and resolves to its text. */
  async tapNotification(): Promise<string> {
    const { notifier } = this.services;
    const notification = notifier.getShownNotifications().at(-1);
    if (!notification) throw new UserError('No reminder is showing. Simulate a drive first.');
    await notifier.cancelNotification(notification.id);
    await notifier.getHandlers().handleOpen(notification.tripId);
    return notification.title;
  }

  async resetApp(): Promise<void> {
    const { coreState } = this.runtime;
    if (coreState.status === 'open') await coreState.core.close();
    await this.services.sqlite.deleteDatabase();
    localStorage.clear();
    location.reload();
  }
}
