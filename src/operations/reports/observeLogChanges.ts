import { reaction } from 'mobx';
import { merge, Observable } from 'rxjs';
import type { Core } from '../../app/Core';

/** Emits at subscription, and after each change to a trip or to another input of a report. */
export function observeLogChanges({
  database,
  settingsStore,
  deviceStore,
}: Core): Observable<void> {
  const storeChanges = new Observable<void>((subscriber) =>
    reaction(
      () => [
        settingsStore.ratePeriods,
        settingsStore.purposes,
        settingsStore.vehicles,
        deviceStore.today,
      ],
      () => {
        subscriber.next();
      },
    ),
  );
  const tripChanges = database.trips.observeRead(() => Promise.resolve());
  return merge(tripChanges, storeChanges);
}
