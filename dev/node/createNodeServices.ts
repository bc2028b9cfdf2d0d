import { hash, randomUUID } from 'node:crypto';
import type { CoreServices } from '../../src/services/Services';
import { FakeAppLifecycle } from '../fakes/FakeAppLifecycle';
import { FakeClock } from '../fakes/FakeClock';
import { FakeGeocoder } from '../fakes/FakeGeocoder';
import { FakeLocationProvider } from '../fakes/FakeLocationProvider';
import { FakeMotionSensor } from '../fakes/FakeMotionSensor';
import { FakeNotifier } from '../fakes/FakeNotifier';
import { FakePermissions } from '../fakes/FakePermissions';
import { FakePrinter } from '../fakes/FakePrinter';
import { FakeSharer } from '../fakes/FakeSharer';
import { NodeFileStore } from './NodeFileStore';
import { NodeSqlite } from './NodeSqlite';

interface NodeServiceOptions {
  /** A file path, or `:memory:`. */
  databasePath: string;
  exportDirectory: string;
  /** The initial time of the clock. */
  timestamp: number;
}

/** Returns the services of the tests and scripts: real SQLite and files, and fakes for the rest. */
export function createNodeServices({
  databasePath,
  exportDirectory,
  timestamp,
}: NodeServiceOptions) {
  const clock = new FakeClock(timestamp);
  const files = new NodeFileStore(exportDirectory);
  return {
    clock,
    crypto: {
      createUuid: randomUUID,
      computeSha256: (text) => Promise.resolve(hash('sha256', text)),
    },
    files,
    geocoder: new FakeGeocoder(),
    lifecycle: new FakeAppLifecycle(),
    location: new FakeLocationProvider(),
    logger: { logError: console.error },
    motion: new FakeMotionSensor(),
    notifier: new FakeNotifier(clock),
    permissions: new FakePermissions(),
    printer: new FakePrinter(files),
    sharer: new FakeSharer(),
    sqlite: new NodeSqlite(databasePath, files),
  } satisfies CoreServices;
}
