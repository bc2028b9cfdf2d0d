import { makeObservable, observableRef, runInAction } from 'mobx';
import { combineLatest, firstValueFrom, shareReplay, Subscription } from 'rxjs';
import type { Database } from '../database/Database';
import type { NamedLocation } from '../domain/records/namedLocation';
import type { Purpose } from '../domain/records/purpose';
import type { RatePeriod } from '../domain/records/ratePeriod';
import { DEFAULT_SETTINGS, type Settings } from '../domain/records/settings';
import type { Vehicle } from '../domain/records/vehicle';
import type { Logger } from '../services/Logger';

/** An observable, read-only copy of the settings and of the lists that the Settings screens edit. */
export class SettingsStore {
  settings: Settings = DEFAULT_SETTINGS;
  purposes: readonly Purpose[] = [];
  ratePeriods: readonly RatePeriod[] = [];
  namedLocations: readonly NamedLocation[] = [];
  vehicles: readonly Vehicle[] = [];
  private readonly subscription = new Subscription();

  constructor() {
    makeObservable(this, {
      settings: observableRef,
      purposes: observableRef,
      ratePeriods: observableRef,
      namedLocations: observableRef,
      vehicles: observableRef,
    });
  }

  /** Resolves once the store holds the stored values, and follows every later write. */
  async connectDatabase(database: Database, logger: Logger): Promise<void> {
    const values = combineLatest({
      settings: database.settings.observeSettings(),
      purposes: database.purposes.observeAll(),
      ratePeriods: database.ratePeriods.observeAll(),
      namedLocations: database.namedLocations.observeAll(),
      vehicles: database.vehicles.observeAll(),
    }).pipe(shareReplay({ bufferSize: 1, refCount: true }));
    this.subscription.add(
      values.subscribe({
        next: (value) => runInAction(() => Object.assign(this, value)),
        error: (error: unknown) => {
          logger.logError('SettingsStore subscription failed', error);
        },
      }),
    );
    await firstValueFrom(values);
  }

  dispose(): void {
    this.subscription.unsubscribe();
  }
}
