import type { Core } from '../../app/Core';
import type { Position } from '../../domain/places/geo';
import { UserError } from '../../domain/UserError';
import { callGeocoder } from './callGeocoder';

/** Sends `position` to the platform geocoder. Call it only on the user's action. */
export async function lookUpAddress({ services }: Core, position: Position): Promise<string> {
  const address = await callGeocoder(() => services.geocoder.reverse(position.lat, position.lng));
  if (address === null)
    throw new UserError('No address was found for this stop. Type a name instead.');
  return address;
}
