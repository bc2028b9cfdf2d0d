import type { Core } from '../../app/Core';
import { getNextSort } from '../../domain/arrays';
import type { Purpose } from '../../domain/records/purpose';
import { getTextKey } from '../../domain/textKey';

/** Adds a purpose, or restores the archived one that has `label`. */
export async function addPurpose(core: Core, label: string): Promise<void> {
  const { purposes } = core.settingsStore;
  const archivedPurpose = purposes.find(
    (purpose) => purpose.isArchived && getTextKey(purpose.label) === getTextKey(label),
  );
  const id = archivedPurpose?.id ?? core.services.crypto.createUuid();
  await core.database.purposes.saveItems([
    { id, label, builtIn: false, isArchived: false, sort: getNextSort(purposes) },
  ]);
}

export async function renamePurpose(core: Core, purpose: Purpose, label: string): Promise<void> {
  assertNotBuiltIn(purpose);
  await core.database.purposes.saveItems([{ ...purpose, label }]);
}

/** Removes `purpose` from the pickers and named locations. Trips that have it keep it. */
export async function deletePurpose(
  { database, settingsStore }: Core,
  purpose: Purpose,
): Promise<void> {
  assertNotBuiltIn(purpose);
  await database.namedLocations.saveItems(
    settingsStore.namedLocations
      .filter((location) => location.defaultPurposeId === purpose.id)
      .map((location) => ({ ...location, defaultPurposeId: null })),
  );
  if (await database.trips.hasTripWith({ purposeId: purpose.id })) {
    await database.purposes.saveItems([{ ...purpose, isArchived: true }]);
  } else {
    await database.purposes.deleteItems([purpose.id]);
  }
}

function assertNotBuiltIn(purpose: Purpose): void {
  if (purpose.builtIn) throw new Error(`purpose ${purpose.id} is built in and cannot be changed`);
}
