import { Mutex } from 'async-mutex';
import * as Location from 'expo-location';
import { Platform } from 'react-native';
import type { Position } from '../domain/places/geo';
import type { AppLifecycle } from '../services/AppLifecycle';
import { type Geocoder, GeocoderError } from '../services/Geocoder';
import { applyTimeout } from './applyTimeout';

/** On Android 13 and later, a failed request never settles. */
const REQUEST_TIMEOUT_MS = 10_000;

export class DeviceGeocoder implements Geocoder {
  private readonly mutex = new Mutex();
  private readonly lifecycle: AppLifecycle;

  constructor(lifecycle: AppLifecycle) {
    this.lifecycle = lifecycle;
  }

  async geocode(address: string): Promise<Position | null> {
    const [match] = await this.enqueueRequest(() => Location.geocodeAsync(address));
    return match ? { lat: match.latitude, lng: match.longitude } : null;
  }

  async reverse(lat: number, lng: number): Promise<string | null> {
    const [match] = await this.enqueueRequest(() =>
      Location.reverseGeocodeAsync({ latitude: lat, longitude: lng }),
    );
    return match ? formatAddress(match) : null;
  }

  private enqueueRequest<Result>(sendRequest: () => Promise<Result>): Promise<Result> {
    return this.mutex.runExclusive(async () => {
      // The app can leave the foreground while a request waits in the queue.
      if (!this.lifecycle.isForeground()) throw new GeocoderError('unavailable');
      // Android requires location permission even for a typed address.
      if (Platform.OS === 'android' && !(await Location.getForegroundPermissionsAsync()).granted) {
        throw new GeocoderError('permissionDenied');
      }
      try {
        return await applyTimeout(sendRequest(), REQUEST_TIMEOUT_MS, 'geocoder request');
      } catch (error) {
        throw new GeocoderError('unavailable', { cause: error });
      }
    });
  }
}

/** Returns null for a match that names neither a street nor a landmark. */
function formatAddress(address: Location.LocationGeocodedAddress): string | null {
  const { streetNumber, street, name, city } = address;
  // On iOS `name` is a landmark. On Android it can be a bare house number or a plus code.
  const landmark = Platform.OS === 'ios' ? name : null;
  const firstLine = street ? [streetNumber, street].filter(Boolean).join(' ') : landmark;
  return firstLine ? [firstLine, city].filter(Boolean).join(', ') : null;
}
