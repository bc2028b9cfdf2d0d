import type { Page } from 'playwright-core';
import type { Scenario } from '../Scenario';

const trips = Array.from({ length: 12 }, (_, index): NonNullable<Scenario['trips']>[number] => ({
  date: `2026-10-${index + 10}`,
  stops: ['office', index % 2 === 0 ? 'alderCourt' : 'birchLane'],
  miles: '12.4',
  status: 'business',
}));

const route: Scenario['route'] = {
  name: 'RecordPayment',
  params: { tripIds: trips.map((_, index) => `trip-${index}`) },
};

function enterAmount(page: Page, amount: string): Promise<void> {
  return page.getByRole('textbox', { name: 'Amount received' }).fill(amount);
}

async function submitAmount(page: Page, amount: string): Promise<void> {
  await enterAmount(page, amount);
  await page.getByRole('button', { name: 'Record payment' }).click();
}

export const scenarios: Scenario[] = [
  { name: 'blank', route, trips },
  { name: 'allocation', route, trips, preparePage: (page) => enterAmount(page, '80') },
  { name: 'above-outstanding', route, trips, preparePage: (page) => submitAmount(page, '250') },
  { name: 'nothing-outstanding', route },
];
