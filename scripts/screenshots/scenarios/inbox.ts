import type { Page } from 'playwright-core';
import { SAMPLE_PLACES } from '../../../dev/fakes/samplePlaces';
import { SAMPLE_TOUR_TRIPS } from '../../../dev/sample/buildSampleTour';
import { shiftLocalDate } from '../../../src/domain/dates/localDate';
import { pressButtons } from '../pageActions';
import type { Scenario } from '../Scenario';

type Trips = NonNullable<Scenario['trips']>;

const TOUR_TRIPS: Trips = SAMPLE_TOUR_TRIPS.map((trip) => ({ ...trip, date: '2026-11-09' }));

function buildBusinessTrips(count: number, miles: string): Trips {
  return Array.from({ length: count }, (_, index) => ({
    date: shiftLocalDate('2026-11-06', -index),
    stops: ['office', 'alderCourt', 'office'],
    status: 'business',
    miles,
  }));
}

const TRIPS: Trips = [{ miles: '12.4' }, ...TOUR_TRIPS, ...buildBusinessTrips(20, '42.25')];

const HINT_TRIPS: Trips = [
  ...['2026-09-01', '2026-09-02', '2026-09-03'].map((date): Trips[number] => ({
    date,
    stops: ['home', 'gym'],
    status: 'personal',
    classifiedBy: 'user',
  })),
  { startTime: '06:40', stops: ['home', 'gym'] },
  {
    startTime: '08:10',
    stops: ['gym', { position: SAMPLE_PLACES.signShop.position, nearestTown: 'Frisco, TX' }],
    isLowSpeed: true,
  },
];

const LONG_STOP = {
  position: SAMPLE_PLACES.alderCourt.position,
  label: '12840 Northwest Meadowbrook Crossing Boulevard, Building C, Unit 2204',
};
const RECENT_BACKUP = { lastBackupAt: '2026-11-09T12:00:00.000Z' };

function holdSwipe(distance: number) {
  return async (page: Page) => {
    const box = await page.getByText('418 Alder Court').boundingBox();
    if (!box) throw new Error('the first card has no bounding box');
    await page.mouse.move(box.x + 40, box.y);
    await page.mouse.down();
    await page.mouse.move(box.x + 40 + distance, box.y, { steps: 10 });
  };
}

/** Makes every query fail, then changes the date so that the Inbox reads again. */
async function failNextRead(page: Page): Promise<void> {
  await page.getByText('No trips to classify').waitFor();
  await page.evaluate(async () => {
    const { clock, sqlite } = preview.services;
    sqlite.onStatement = () => {
      throw new Error('disk I/O error');
    };
    clock.advanceToTimestamp(Date.parse('2026-11-11T15:00:00Z'));
    await (await preview.runtime.getCore()).deviceStore.refreshState();
  });
  await page.getByText('Couldn’t load your trips').waitFor();
}

export const scenarios: Scenario[] = [
  { name: 'trips', trips: TRIPS },
  { name: 'first-use', trips: [{}], settings: { hasSeenSwipeHint: false } },
  { name: 'swipe-business', trips: TRIPS, preparePage: holdSwipe(125) },
  { name: 'swipe-personal', trips: TRIPS, preparePage: holdSwipe(-125) },
  {
    name: 'undo',
    trips: TRIPS,
    async preparePage(page) {
      await pressButtons('Personal')(page);
      await page.getByText('Marked personal').waitFor();
    },
  },
  { name: 'expanded-tour', trips: TOUR_TRIPS, preparePage: pressButtons('4 trips in a row') },
  { name: 'hints', trips: HINT_TRIPS, settings: RECENT_BACKUP },
  {
    name: 'missed-drive',
    trips: [{}, { startTime: '08:10', stops: ['home', 'gym'], status: 'personal' }],
  },
  {
    name: 'selection',
    trips: TRIPS,
    async preparePage(page) {
      await pressButtons('Select')(page);
      await page.getByRole('checkbox', { name: /Alder Court/ }).click();
    },
  },
  {
    name: 'selection-menu',
    trips: TRIPS,
    preparePage: pressButtons('Select', 'Select all', 'More'),
  },
  {
    name: 'selection-client',
    trips: TRIPS,
    preparePage: pressButtons('Select', 'Select all', 'More', 'Set client', 'Save'),
  },
  { name: 'empty' },
  { name: 'permission-banner', permissions: { backgroundLocation: 'denied' } },
  {
    name: 'long-content',
    trips: [{ miles: '988.8', stops: ['office', LONG_STOP] }, ...buildBusinessTrips(140, '499')],
  },
  { name: 'error', preparePage: failNextRead, expectedErrorPattern: /disk I\/O error/ },
  {
    name: 'loading',
    expectedErrorPattern: /disk I\/O error/,
    async preparePage(page) {
      await failNextRead(page);
      await page.evaluate(() => {
        preview.services.sqlite.onStatement = () => new Promise(() => undefined);
      });
      await pressButtons('Retry')(page);
    },
  },
];
