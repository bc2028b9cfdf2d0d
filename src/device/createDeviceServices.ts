import * as Clipboard from 'expo-clipboard';
import * as Crypto from 'expo-crypto';
import { Linking } from 'react-native';
import type { Logger } from '../services/Logger';
import type { Services } from '../services/Services';
import { createDeviceHaptics } from './createDeviceHaptics';
import { DeviceAppLifecycle } from './DeviceAppLifecycle';
import { DeviceDateTimePicker } from './DeviceDateTimePicker';
import { deviceDialogs } from './deviceDialogs';
import { deviceFileStore } from './deviceFileStore';
import { DeviceGeocoder } from './DeviceGeocoder';
import { DeviceMotionSensor } from './DeviceMotionSensor';
import { DevicePermissions } from './DevicePermissions';
import { devicePrinter } from './devicePrinter';
import { DeviceSharer } from './DeviceSharer';
import { deviceSqlite } from './deviceSqlite';
import { DeviceLocationProvider } from './location/DeviceLocationProvider';
import { DeviceNotifier } from './notifications/DeviceNotifier';
import { systemClock } from './systemClock';

/** Returns the phone's services. */
export function createDeviceServices(): Services {
  const logger: Logger = { logError: console.error };
  const lifecycle = new DeviceAppLifecycle(logger);
  return {
    clipboard: { readText: () => Clipboard.getStringAsync() },
    clock: systemClock,
    crypto: {
      createUuid: () => Crypto.randomUUID(),
      computeSha256: (text) => Crypto.digestStringAsync(Crypto.CryptoDigestAlgorithm.SHA256, text),
    },
    DateTimePicker: DeviceDateTimePicker,
    dialogs: deviceDialogs,
    files: deviceFileStore,
    geocoder: new DeviceGeocoder(lifecycle),
    haptics: createDeviceHaptics(logger),
    lifecycle,
    links: {
      async openUrl(url) {
        await Linking.openURL(url);
      },
    },
    location: new DeviceLocationProvider(lifecycle, logger),
    logger,
    motion: new DeviceMotionSensor(lifecycle, logger),
    notifier: new DeviceNotifier(logger),
    permissions: new DevicePermissions(),
    printer: devicePrinter,
    sharer: new DeviceSharer(),
    sqlite: deviceSqlite,
  };
}
