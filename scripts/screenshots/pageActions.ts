import type { Page } from 'playwright-core';

/** Returns a `preparePage` function that clicks the first button with each of `names`, in order. */
export function pressButtons(...names: (string | RegExp)[]) {
  return async (page: Page) => {
    for (const name of names) await page.getByRole('button', { name, exact: true }).first().click();
  };
}
