// Usage: npm run screenshots -- [FILTER...] [--width 320|390|430] [--font-scale 2] [--full-height] [--url URL]
// Writes screenshots/AREA/NAME-{light,dark}.png for each scenario whose AREA/NAME contains a FILTER.
import { readdir } from 'node:fs/promises';
import { basename } from 'node:path';
import { parseArgs } from 'node:util';
import { launchChromium } from '../browser/launchChromium';
import { withPreviewServer } from '../browser/withPreviewServer';
import { captureScenario } from './captureScenario';
import type { Scenario } from './Scenario';

const DEFAULT_WIDTH = '390';
const VIEWPORTS = [
  { width: 320, height: 693 },
  { width: 390, height: 844 },
  { width: 430, height: 932 },
];
const MAX_FAILURE_LENGTH = 1_500;

async function loadScenarios(): Promise<{ id: string; scenario: Scenario }[]> {
  const fileNames = await readdir('scripts/screenshots/scenarios');
  const scenariosByArea = await Promise.all(
    fileNames.map(async (fileName) => {
      const area = basename(fileName, '.ts');
      // esbuild bundles every file that matches this template.
      const { scenarios } = (await import(`./scenarios/${area}.ts`)) as { scenarios: Scenario[] };
      return scenarios.map((scenario) => ({ id: `${area}/${scenario.name}`, scenario }));
    }),
  );
  return scenariosByArea.flat();
}

const { values: options, positionals: filters } = parseArgs({
  allowPositionals: true,
  options: {
    url: { type: 'string' },
    width: { type: 'string', default: DEFAULT_WIDTH },
    'font-scale': { type: 'string', default: '1' },
    'full-height': { type: 'boolean', default: false },
  },
});

const viewport = VIEWPORTS.find(({ width }) => width === Number(options.width));
if (!viewport) throw new Error(`--width must be 320, 390 or 430, not ${options.width}`);
const fontScale = Number(options['font-scale']);
if (!(fontScale >= 1 && fontScale <= 3)) throw new Error('--font-scale must be from 1 to 3');
const widthSuffix = options.width === DEFAULT_WIDTH ? '' : `-${options.width}`;
const fontScaleSuffix = fontScale === 1 ? '' : `-text${Math.round(fontScale * 100)}`;

const selectedScenarios = (await loadScenarios()).filter(
  ({ id }) => filters.length === 0 || filters.some((filter) => id.includes(filter)),
);
if (selectedScenarios.length === 0) throw new Error(`no scenario matches ${filters.join(' or ')}`);

await withPreviewServer(options.url, async (baseUrl) => {
  await using browser = await launchChromium();
  for (const { id, scenario } of selectedScenarios) {
    const pathPrefix = `screenshots/${id}${widthSuffix}${fontScaleSuffix}`;
    const failures = await captureScenario(browser, scenario, {
      baseUrl,
      viewport,
      fontScale,
      isFullHeight: options['full-height'],
      pathPrefix,
    });
    console.log(`${failures.length === 0 ? 'ok  ' : 'FAIL'} ${pathPrefix}`);
    for (const failure of failures) console.error(failure.slice(0, MAX_FAILURE_LENGTH));
    if (failures.length > 0) process.exitCode = 1;
  }
});
