import { UserError } from '../../domain/UserError';
import { GeocoderError } from '../../services/Geocoder';

const MESSAGES: Record<GeocoderError['reason'], string> = {
  unavailable: 'Looking up an address needs the internet. Check your connection and try again.',
  permissionDenied:
    'Looking up an address needs location access. Allow it in your phone’s settings.',
};

/** Runs a request that the user started, and converts its `GeocoderError` to a `UserError`. */
export async function callGeocoder<Result>(sendRequest: () => Promise<Result>): Promise<Result> {
  try {
    return await sendRequest();
  } catch (cause) {
    throw cause instanceof GeocoderError ? new UserError(MESSAGES[cause.reason], { cause }) : cause;
  }
}
