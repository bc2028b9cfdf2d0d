import * as Crypto from 'expo-crypto';
import type { Services } from '../../src/services/Services';
import { FakeAppLifecycle } from '../fakes/FakeAppLifecycle';
import { FakeGeocoder } from '../fakes/FakeGeocoder';
import { FakeLocationProvider } from '../fakes/FakeLocationProvider';
import { FakeMotionSensor } from '../fakes/FakeMotionSensor';
import { FakeNotifier } from '../fakes/FakeNotifier';
import { FakePrinter } from '../fakes/FakePrinter';
import { BrowserClock } from './BrowserClock';
import { BrowserDateTimePicker } from './BrowserDateTimePicker';
import { browserDialogs } from './browserDialogs';
import { BrowserFileStore } from './BrowserFileStore';
import { BrowserPermissions } from './BrowserPermissions';
import { BrowserSharer } from './BrowserSharer';
import { BrowserSqlite } from './BrowserSqlite';

export type DevServices = ReturnType<typeof createDevServices>;

/** Returns real SQLite and stand-ins for the rest. An ISO `fixedTime` stops the clock. */
export function createDevServices(fixedTime: string | null) {
  const clock = new BrowserClock(fixedTime === null ? Date.now : () => Date.parse(fixedTime));
  const files = new BrowserFileStore();
  const lifecycle = new FakeAppLifecycle();
  return {
    clipboard: { readText: () => navigator.clipboard.readText() },
    clock,
    crypto: {
      createUuid: () => Crypto.randomUUID(),
      computeSha256: (text) => Crypto.digestStringAsync(Crypto.CryptoDigestAlgorithm.SHA256, text),
    },
    DateTimePicker: BrowserDateTimePicker,
    dialogs: browserDialogs,
    files,
    geocoder: new FakeGeocoder(),
    haptics: { playSelection: () => undefined, playSuccess: () => undefined },
    lifecycle,
    links: {
      openUrl(url) {
        open(url, '_blank', 'noopener');
        return Promise.resolve();
      },
    },
    location: new FakeLocationProvider(),
    logger: { logError: console.error },
    motion: new FakeMotionSensor(),
    notifier: new FakeNotifier(clock),
    permissions: new BrowserPermissions(lifecycle),
    printer: new FakePrinter(files),
    sharer: new BrowserSharer(files),
    sqlite: new BrowserSqlite(files),
  } satisfies Services;
}
