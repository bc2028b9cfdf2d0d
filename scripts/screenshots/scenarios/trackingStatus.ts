import type { Page } from 'playwright-core';
import type { TrackerStatus } from '../../../src/stores/TrackerStore';
import type { Scenario } from '../Scenario';

const CHECK_ROUTE = { name: 'TrackingCheck' } as const;
const AUTO_TRACKING_OFF = { autoTracking: false };
const LOCATION_DENIED = { foregroundLocation: 'denied', backgroundLocation: 'denied' } as const;
const LOCATION_NOT_REQUESTED = {
  foregroundLocation: 'undetermined',
  backgroundLocation: 'undetermined',
} as const;

function createStatusSetter(changes: Partial<TrackerStatus>) {
  return (page: Page) =>
    page.evaluate(async (status) => {
      (await preview.runtime.getCore()).trackerStore.updateStatus(status);
    }, changes);
}

export const scenarios: Scenario[] = [
  { name: 'row-off', settings: AUTO_TRACKING_OFF },
  {
    name: 'row-recording',
    trips: [{}],
    preparePage: createStatusSetter({
      recording: { startedAt: Date.parse('2026-11-10T14:49:00-06:00'), miles: 4.2 },
    }),
  },
  {
    name: 'row-explanation',
    settings: AUTO_TRACKING_OFF,
    permissions: LOCATION_NOT_REQUESTED,
    async preparePage(page) {
      await page.getByRole('switch', { name: 'Auto-tracking' }).click();
      await page.getByText('Record drives automatically?').waitFor();
    },
  },
  {
    name: 'banner-not-requested',
    settings: AUTO_TRACKING_OFF,
    permissions: LOCATION_NOT_REQUESTED,
  },
  { name: 'banner-revoked', permissions: LOCATION_DENIED },
  { name: 'banner-services-off', permissions: { isLocationServiceEnabled: false } },
  { name: 'banner-approximate', permissions: { isLocationPrecise: false } },
  { name: 'banner-storage', preparePage: createStatusSetter({ failure: 'storage' }) },
  { name: 'banner-registration', preparePage: createStatusSetter({ failure: 'registration' }) },
  {
    name: 'check-working',
    route: CHECK_ROUTE,
    preparePage: createStatusSetter({ lastSignalAt: Date.parse('2026-11-10T14:31:00-06:00') }),
  },
  {
    name: 'check-problems',
    route: CHECK_ROUTE,
    permissions: { ...LOCATION_DENIED, motion: 'undetermined', isBatteryOptimized: true },
    isFullHeight: true,
  },
  {
    name: 'check-no-signal',
    route: CHECK_ROUTE,
    preparePage: createStatusSetter({ lastSignalAt: Date.parse('2026-11-05T17:12:00-06:00') }),
  },
];
