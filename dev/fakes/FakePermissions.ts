import type {
  PermissionKind,
  Permissions,
  PermissionSnapshot,
  SystemSettingsPage,
} from '../../src/services/Permissions';

export class FakePermissions implements Permissions {
  snapshot: PermissionSnapshot = {
    foregroundLocation: 'granted',
    backgroundLocation: 'granted',
    motion: 'granted',
    notifications: 'granted',
    isLocationServiceEnabled: true,
    isLocationPrecise: true,
    isBatteryOptimized: null,
  };
  /** What the user answers in a system prompt. */
  promptAnswer: 'granted' | 'denied' = 'granted';
  readonly requestedKinds: PermissionKind[] = [];
  readonly openedPages: SystemSettingsPage[] = [];

  getSnapshot(): Promise<PermissionSnapshot> {
    return Promise.resolve(this.snapshot);
  }

  requestPermission(kind: PermissionKind): Promise<void> {
    this.requestedKinds.push(kind);
    if (this.snapshot[kind] === 'undetermined') this.updateSnapshot({ [kind]: this.promptAnswer });
    return Promise.resolve();
  }

  openSystemSettings(page: SystemSettingsPage): Promise<void> {
    this.openedPages.push(page);
    return Promise.resolve();
  }

  updateSnapshot(changes: Partial<PermissionSnapshot>): void {
    this.snapshot = { ...this.snapshot, ...changes };
  }
}
