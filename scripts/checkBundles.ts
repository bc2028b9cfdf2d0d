// Exports the release bundles, checks that they contain no development code, and prints their sizes.
import assert from 'node:assert/strict';
import { execFileSync } from 'node:child_process';
import { globSync, readFileSync, statSync } from 'node:fs';
import { getItemAt } from '../src/domain/arrays';

const PLATFORMS = ['ios', 'android'];
const OUTPUT_DIRECTORY = 'dist';
const DEVELOPMENT_PATH_PATTERN =
  /^\/(dev|scripts|test|node_modules\/(dev|react-dom|react-native-web))\/|^\/src\/.*\.test\.tsx?$/;

const platformOptions = PLATFORMS.flatMap((platform) => ['--platform', platform]);
const exportOptions = [...platformOptions, '--source-maps', '--output-dir', OUTPUT_DIRECTORY];
execFileSync(process.execPath, ['scripts/runExpo.js', 'export', ...exportOptions], {
  stdio: ['ignore', 'ignore', 'inherit'],
});

for (const platform of PLATFORMS) {
  const bundlePath = getItemAt(globSync(`${OUTPUT_DIRECTORY}/**/${platform}/*.hbc`), 0);
  const { sources } = JSON.parse(readFileSync(`${bundlePath}.map`, 'utf8')) as {
    sources: string[];
  };
  assert.ok(
    sources.includes('/src/device/createDeviceServices.ts'),
    `the ${platform} source map does not list the device services`,
  );
  assert.deepEqual(
    sources.filter((path) => DEVELOPMENT_PATH_PATTERN.test(path)),
    [],
  );
  const sizeMegabytes = (statSync(bundlePath).size / 1e6).toFixed(2);
  console.log(`${platform}: ${sizeMegabytes} MB of Hermes bytecode, ${sources.length} modules`);
}
