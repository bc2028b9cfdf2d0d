import { makeObservable, observableRef, observableStruct, runInAction } from 'mobx';
import type { LocalDate } from '../domain/dates/localDate';
import { getToday } from '../operations/currentTime';
import type { PermissionSnapshot } from '../services/Permissions';
import type { CoreServices } from '../services/Services';

/** Device state that can change while the app is in the background. */
export class DeviceStore {
  permissions: PermissionSnapshot;
  today: LocalDate;
  private readonly services: CoreServices;

  constructor(services: CoreServices, permissions: PermissionSnapshot) {
    this.services = services;
    this.permissions = permissions;
    this.today = getToday(services.clock);
    makeObservable(this, { permissions: observableStruct, today: observableRef });
  }

  async refreshState(): Promise<void> {
    const permissions = await this.services.permissions.getSnapshot();
    runInAction(() => {
      this.permissions = permissions;
      this.today = getToday(this.services.clock);
    });
  }
}
