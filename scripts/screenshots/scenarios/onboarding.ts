import type { Scenario } from '../Scenario';

const STEPS = [
  { name: '1-welcome', title: /Every showing/ },
  { name: '2-privacy', title: /Your log stays/ },
  { name: '3-location', title: /Your location/ },
  { name: '4-always', title: /Keep your phone/ },
  { name: '5-motion', title: /Catch the start/ },
  { name: '6-notifications', title: /Sort each trip/ },
  { name: '7-stop-names', title: /Fill in the address/ },
];

export const scenarios: Scenario[] = STEPS.map(({ name }, stepIndex) => ({
  name,
  settings: { onboarded: false, autoTracking: false },
  async preparePage(page) {
    for (const { title } of STEPS.slice(1, stepIndex + 1)) {
      await page.getByRole('button', { name: /Get started|Continue/ }).click();
      await page.getByRole('heading', { name: title }).waitFor();
    }
  },
}));
