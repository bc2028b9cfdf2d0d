import type { AppLifecycle } from './AppLifecycle';
import type { Clock } from './Clock';
import type { CryptoProvider } from './CryptoProvider';
import type { DateTimePicker } from './DateTimePicker';
import type { Dialogs } from './Dialogs';
import type { FileStore } from './FileStore';
import type { Geocoder } from './Geocoder';
import type { LocationProvider } from './LocationProvider';
import type { Logger } from './Logger';
import type { MotionSensor } from './MotionSensor';
import type { Notifier } from './Notifier';
import type { Permissions } from './Permissions';
import type { Printer } from './Printer';
import type { Sharer } from './Sharer';
import type { Sqlite } from './Sqlite';

/** What `createCore` and the operations need. None of it depends on a screen. */
export interface CoreServices {
  clock: Clock;
  crypto: CryptoProvider;
  files: FileStore;
  geocoder: Geocoder;
  lifecycle: AppLifecycle;
  location: LocationProvider;
  logger: Logger;
  motion: MotionSensor;
  notifier: Notifier;
  permissions: Permissions;
  printer: Printer;
  sharer: Sharer;
  sqlite: Sqlite;
}

/** Everything that an entry point passes to `startApp`. */
export interface Services extends CoreServices {
  clipboard: { readText(): Promise<string> };
  DateTimePicker: DateTimePicker;
  dialogs: Dialogs;
  haptics: { playSelection(): void; playSuccess(): void };
  links: { openUrl(url: string): Promise<void> };
}
