import type { Position } from '../domain/places/geo';

/**
 * The app's only network call. Each method resolves to null if nothing matches, and rejects with a
 * `GeocoderError` otherwise. Call it only in the foreground, on the user's action or consent.
 */
export interface Geocoder {
  geocode(address: string): Promise<Position | null>;
  /** Resolves to a one-line address such as `418 Alder Court, Frisco`. */
  reverse(lat: number, lng: number): Promise<string | null>;
}

export class GeocoderError extends Error {
  override readonly name = 'GeocoderError';
  readonly reason: 'unavailable' | 'permissionDenied';

  constructor(reason: GeocoderError['reason'], options?: ErrorOptions) {
    super(`geocoder request failed: ${reason}`, options);
    this.reason = reason;
  }
}
