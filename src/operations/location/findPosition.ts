// The two ways in which a named location gets its position. Each failure has its own `UserError`.
import type { Core } from '../../app/Core';
import type { Position } from '../../domain/places/geo';
import { UserError } from '../../domain/UserError';
import { callGeocoder } from './callGeocoder';
import { requestPermission } from './requestPermission';

export async function geocodeAddress({ services }: Core, address: string): Promise<Position> {
  if (address === '') throw new UserError('Enter an address, or use your current position.');
  const position = await callGeocoder(() => services.geocoder.geocode(address));
  if (!position) throw new UserError('No match for this address. Try adding the city and state.');
  return position;
}

export async function findCurrentPosition(core: Core): Promise<Position> {
  if (!(await requestPermission(core, 'foregroundLocation'))) {
    throw new UserError('Allow location access in your phone’s settings, or type the address.');
  }
  if (!core.deviceStore.permissions.isLocationServiceEnabled) {
    throw new UserError('Turn on location in your phone’s settings, or type the address.');
  }
  try {
    return await core.services.location.getCurrentPosition();
  } catch (cause) {
    throw new UserError('There’s no precise GPS signal here. Step outside, or type the address.', {
      cause,
    });
  }
}
