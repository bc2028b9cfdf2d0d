import { getNextSort } from '../domain/arrays';
import type { Purpose } from '../domain/records/purpose';
import type { Trip } from '../domain/records/trip';
import { resolveVehicle, type Vehicle } from '../domain/records/vehicle';
import { getTextKey } from '../domain/textKey';

type TripReferences = Pick<Trip, 'id' | 'purposeId' | 'vehicleId'>;

/** Both lists are in `sort` order. */
interface ReferenceLists {
  purposes: readonly Purpose[];
  vehicles: readonly Vehicle[];
}

interface MergedReferences extends ReferenceLists {
  /** The new references of the trips whose `purposeId` or `vehicleId` must change. */
  changedReferences: TripReferences[];
}

/** Returns the member of `items` with the id or the name of `item`. Without one, appends `item`. */
function findOrAppend<Item extends { id: string; sort: number }>(
  items: Item[],
  item: Item,
  getName: (item: Item) => string,
): Item {
  const match =
    items.find(({ id }) => id === item.id) ??
    items.find((other) => getTextKey(getName(other)) === getTextKey(getName(item)));
  if (match) return match;
  const appendedItem = { ...item, sort: getNextSort(items) };
  items.push(appendedItem);
  return appendedItem;
}

/** Returns the lists of `snapshot` with the purposes and vehicles of `phone` that `retainedTrips` use. */
export function mergeReferences(
  retainedTrips: readonly TripReferences[],
  phone: ReferenceLists,
  snapshot: ReferenceLists & { defaultVehicleId: string | null },
): MergedReferences {
  const purposes = [...snapshot.purposes];
  const vehicles = [...snapshot.vehicles];

  function mapPurposeId(purposeId: string | null): string | null {
    const purpose = phone.purposes.find(({ id }) => id === purposeId);
    return purpose ? findOrAppend(purposes, purpose, ({ label }) => label).id : purposeId;
  }

  function mapVehicleId(vehicleId: string | null): string | null {
    const phoneVehicle = resolveVehicle(phone.vehicles, vehicleId);
    const vehicle = phoneVehicle
      ? findOrAppend(vehicles, phoneVehicle, ({ name }) => name)
      : resolveVehicle(vehicles, snapshot.defaultVehicleId);
    return vehicle && vehicle !== resolveVehicle(vehicles, vehicleId) ? vehicle.id : vehicleId;
  }

  const changedReferences = retainedTrips.flatMap((trip) => {
    const purposeId = mapPurposeId(trip.purposeId);
    const vehicleId = mapVehicleId(trip.vehicleId);
    const isUnchanged = purposeId === trip.purposeId && vehicleId === trip.vehicleId;
    return isUnchanged ? [] : [{ id: trip.id, purposeId, vehicleId }];
  });
  return { purposes, vehicles, changedReferences };
}
