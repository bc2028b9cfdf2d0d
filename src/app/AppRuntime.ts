import { action, makeObservable, observableRef, runInAction } from 'mobx';
import type { Services } from '../services/Services';
import type { Core } from './Core';
import { createCore } from './createCore';

type CoreState =
  { status: 'opening' } | { status: 'open'; core: Core } | { status: 'failed'; error: unknown };

/** `tripId` is null for the tracking warning. */
interface NotificationTap {
  tripId: string | null;
}

/** The state that background tasks share with the screens, which may mount later or never. */
export class AppRuntime {
  readonly services: Services;
  coreState: CoreState = { status: 'opening' };
  /** A tap whose screen has not been opened yet. */
  pendingTap: NotificationTap | null = null;
  private corePromise: Promise<Core> | null = null;

  constructor(services: Services) {
    this.services = services;
    makeObservable(this, {
      coreState: observableRef,
      pendingTap: observableRef,
      setPendingTap: action,
    });
  }

  /** Resolves to the only core. After a rejection, the next call tries to create it again. */
  getCore(): Promise<Core> {
    this.corePromise ??= createCore(this.services).then(
      (core) => {
        this.setCoreState({ status: 'open', core });
        return core;
      },
      (error: unknown) => {
        this.corePromise = null;
        this.setCoreState({ status: 'failed', error });
        throw error;
      },
    );
    return this.corePromise;
  }

  /** Like `getCore`, for a caller that observes the result in `coreState`. It never rejects. */
  async openCore(): Promise<void> {
    try {
      await this.getCore();
    } catch (error) {
      this.services.logger.logError('createCore failed', error);
    }
  }

  setPendingTap(tap: NotificationTap | null): void {
    this.pendingTap = tap;
  }

  private setCoreState(coreState: CoreState): void {
    runInAction(() => {
      this.coreState = coreState;
    });
  }
}
