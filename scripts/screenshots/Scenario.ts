import type { Page } from 'playwright-core';
import type { SampleTripOptions } from '../../dev/sample/buildSampleTrip';
import type { SampleData } from '../../dev/sample/storeSampleData';
import type { RootStackParamList } from '../../src/app/routes';
import type { PermissionSnapshot } from '../../src/services/Permissions';

type ScenarioRoute = {
  [Name in keyof RootStackParamList]: undefined extends RootStackParamList[Name]
    ? { name: Name; params?: RootStackParamList[Name] }
    : { name: Name; params: RootStackParamList[Name] };
}[keyof RootStackParamList];

/**
 * One state of one screen. Each file in `scenarios/` exports a `scenarios` array. A scenario starts
 * onboarded, with auto-tracking on, every permission granted, and no trips.
 */
export interface Scenario extends Partial<Omit<SampleData, 'trips' | 'routes'>> {
  /** Part of the file name, in kebab case. */
  name: string;
  /** An ISO time. Defaults to Tuesday, November 10, 2026, 3:00 PM in Texas. */
  fixedTime?: string;
  permissions?: Partial<PermissionSnapshot>;
  /** Loads the preview's sample year before the other data. */
  hasSampleYear?: boolean;
  /** Each defaults to an unclassified trip from the office to Alder Court, today at 2:05 PM. */
  trips?: Partial<SampleTripOptions>[];
  /** Opened above the Inbox. */
  route?: ScenarioRoute;
  /** Runs last. Inside `page.evaluate`, the global `preview` has the services and the runtime. */
  preparePage?: (page: Page) => Promise<unknown>;
  /** Extends the screen to show all of its scrolling content. */
  isFullHeight?: boolean;
  /** Matches the console errors that the scenario causes on purpose. */
  expectedErrorPattern?: RegExp;
}
