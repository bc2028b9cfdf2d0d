import type { Page } from 'playwright-core';

/** Clicks the one button whose name contains `name`. */
export function pressButton(page: Page, name: string): Promise<void> {
  return page.getByRole('button', { name }).click();
}

/** Returns a `preparePage` function that clicks the first button with each of `names`, in order. */
export function pressButtons(...names: (string | RegExp)[]) {
  return async (page: Page) => {
    for (const name of names) await page.getByRole('button', { name, exact: true }).first().click();
  };
}
