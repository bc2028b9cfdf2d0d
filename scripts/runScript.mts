// Usage: node scripts/runScript.mts [NODE_OPTION...] ENTRY_PATH [ARGUMENT...]
// Bundles a TypeScript script and runs it. Node cannot resolve the source's imports, which have no
// file extension, and under `--jitless` it cannot load TypeScript at all.
import { spawnSync } from 'node:child_process';
import { mkdirSync, mkdtempSync, rmSync } from 'node:fs';
import { join } from 'node:path';
import { build } from 'esbuild';

const CACHE_DIRECTORY = join(import.meta.dirname, '..', '.cache');

/** Bundled CommonJS packages call `require` for Node's built-in modules. */
const REQUIRE_DEFINITION =
  "const require = process.getBuiltinModule('node:module').createRequire(import.meta.url);";

const commandArguments = process.argv.slice(2);
const entryIndex = commandArguments.findIndex((argument) => !argument.startsWith('-'));
const entryPath = commandArguments[entryIndex];
if (entryPath === undefined) throw new Error('ENTRY_PATH is missing');
const nodeOptions = commandArguments.slice(0, entryIndex);
const scriptArguments = commandArguments.slice(entryIndex + 1);

mkdirSync(CACHE_DIRECTORY, { recursive: true });
const outputDirectory = mkdtempSync(join(CACHE_DIRECTORY, 'script-'));
const bundlePath = join(outputDirectory, 'bundle.mjs');

try {
  await build({
    entryPoints: [entryPath],
    outfile: bundlePath,
    bundle: true,
    platform: 'node',
    format: 'esm',
    external: ['playwright-core', 'expo'],
    banner: { js: REQUIRE_DEFINITION },
    logLevel: 'silent',
  });
  const { status } = spawnSync(process.execPath, [...nodeOptions, bundlePath, ...scriptArguments], {
    stdio: 'inherit',
  });
  process.exitCode = status ?? 1;
} finally {
  rmSync(outputDirectory, { recursive: true });
}
