// Usage: npm run --silent replay -- FILE...
// Passes the fixes of each FILE to the tracker and prints the stored trips, one JSON line per file.
import { readFile } from 'node:fs/promises';
import { z } from 'zod';
import { replayFileSchema, replayTrack } from './replay/replayTrack';

async function readReplayFile(path: string) {
  // Unlike `readFile` with an encoding, `TextDecoder` removes a byte order mark.
  const text = new TextDecoder().decode(await readFile(path));
  return replayFileSchema.parse(JSON.parse(text));
}

function formatError(error: unknown): string {
  if (!(error instanceof z.ZodError)) return error instanceof Error ? error.message : String(error);
  return z.prettifyError({ issues: error.issues.slice(0, 1) });
}

const paths = process.argv.slice(2);
if (paths.length === 0) {
  console.error('Usage: npm run --silent replay -- FILE...');
  process.exitCode = 1;
}
for (const path of paths) {
  try {
    console.log(JSON.stringify({ trips: await replayTrack(await readReplayFile(path)) }));
  } catch (error) {
    console.error(`${path}: ${formatError(error)}`);
    process.exitCode = 1;
    break;
  }
}
