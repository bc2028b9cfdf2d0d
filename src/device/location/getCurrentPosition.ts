import * as Location from 'expo-location';
import type { Position } from '../../domain/places/geo';
import { applyTimeout } from '../applyTimeout';

const POSITION_TIMEOUT_MS = 20_000;
/** Admits an indoor Wi-Fi position, and excludes approximate location, which is kilometers wide. */
const MAX_ACCURACY_METERS = 100;

export async function getCurrentPosition(): Promise<Position> {
  const { coords } = await applyTimeout(
    Location.getCurrentPositionAsync({ accuracy: Location.Accuracy.High }),
    POSITION_TIMEOUT_MS,
    'getCurrentPositionAsync',
  );
  const { accuracy } = coords;
  if (accuracy === null || accuracy <= 0 || accuracy > MAX_ACCURACY_METERS) {
    throw new Error(`accuracy ${String(accuracy)} is outside 0 to ${MAX_ACCURACY_METERS} m`);
  }
  return { lat: coords.latitude, lng: coords.longitude };
}
