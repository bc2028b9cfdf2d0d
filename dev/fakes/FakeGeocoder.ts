import { findNearest, type Position } from '../../src/domain/places/geo';
import type { Geocoder, GeocoderError } from '../../src/services/Geocoder';
import { SAMPLE_PLACES } from './samplePlaces';

const MATCH_RADIUS_METERS = 200;
const PLACES = Object.values(SAMPLE_PLACES);

/** Answers from `SAMPLE_PLACES`, with no network. */
export class FakeGeocoder implements Geocoder {
  requestCount = 0;
  /** If set, every request rejects with it. */
  error: GeocoderError | null = null;

  geocode(address: string): Promise<Position | null> {
    const place = PLACES.find((item) => address.toLowerCase().includes(item.address.toLowerCase()));
    return this.sendResponse(place?.position ?? null);
  }

  reverse(lat: number, lng: number): Promise<string | null> {
    const place = findNearest(PLACES, { lat, lng }, () => MATCH_RADIUS_METERS);
    return this.sendResponse(place?.address ?? null);
  }

  private sendResponse<Result>(result: Result): Promise<Result> {
    this.requestCount += 1;
    return this.error ? Promise.reject(this.error) : Promise.resolve(result);
  }
}
