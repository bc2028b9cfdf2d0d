import type { Scenario } from '../Scenario';

export const scenarios: Scenario[] = [
  { name: 'sample-year', hasSampleYear: true },
  {
    name: 'open-failure',
    expectedErrorPattern: /createCore failed/,
    async preparePage(page) {
      // Another tab takes the lock on the database files.
      const url = page.url();
      await page.goto('about:blank');
      const otherPage = await page.context().newPage();
      await otherPage.goto(url);
      await otherPage.evaluate(() => preview.runtime.openCore());
      await page.goto(url);
      await page.getByText('Couldn’t open your log').waitFor();
    },
  },
];
