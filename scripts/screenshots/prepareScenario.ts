import type { Page } from 'playwright-core';
import { buildSampleTrip } from '../../dev/sample/buildSampleTrip';
import type { SampleData } from '../../dev/sample/storeSampleData';
import { waitUntilIdle } from '../browser/waitUntilIdle';
import type { Scenario } from './Scenario';

const DEFAULT_FIXED_TIME = '2026-11-10T15:00:00-06:00';

function buildScenarioData(scenario: Scenario, date: string): Partial<SampleData> {
  const { trips = [], namedLocations, vehicles, purposes, ratePeriods, settings } = scenario;
  const samples = trips.map((options, index) =>
    buildSampleTrip({
      id: `trip-${index}`,
      date,
      startTime: '14:05',
      stops: ['office', 'alderCourt'],
      ...options,
    }),
  );
  return {
    trips: samples.map((sample) => sample.trip),
    routes: samples.flatMap((sample) => sample.routes),
    namedLocations,
    vehicles,
    purposes,
    ratePeriods,
    settings: {
      onboarded: true,
      hasSeenSwipeHint: true,
      autoTracking: true,
      autoNameStops: false,
      ...settings,
    },
  };
}

/** Loads the app in `page` and brings it to the state that `scenario` describes. */
export async function prepareScenario(
  page: Page,
  scenario: Scenario,
  fontScale: number,
): Promise<void> {
  const { fixedTime = DEFAULT_FIXED_TIME, permissions, route } = scenario;
  const parameters = new URLSearchParams({ systemBars: '', fixedTime });
  if (fontScale !== 1) parameters.set('fontScale', String(fontScale));
  await page.goto(`/?${parameters.toString()}`);
  await page.evaluate(async () => {
    await preview.runtime.getCore();
    await preview.services.permissions.grantAllPermissions();
  });
  if (scenario.hasSampleYear) await page.evaluate(() => preview.loadSampleYear());
  await page.evaluate(
    (data) => preview.storeData(data),
    buildScenarioData(scenario, fixedTime.slice(0, 10)),
  );
  if (permissions)
    await page.evaluate(
      (changes) => preview.services.permissions.updateSnapshot(changes),
      permissions,
    );

  const initialRouteName = scenario.settings?.onboarded === false ? 'Onboarding' : 'Inbox';
  await page.waitForFunction(
    (name) => preview.navigation.isReady() && preview.navigation.getCurrentRoute()?.name === name,
    initialRouteName,
  );
  if (route) {
    await page.evaluate((payload: object) => {
      preview.navigation.dispatch({ type: 'NAVIGATE', payload });
    }, route);
  }
  await waitUntilIdle(page);
  if (scenario.preparePage) {
    await scenario.preparePage(page);
    await waitUntilIdle(page);
  }
}
