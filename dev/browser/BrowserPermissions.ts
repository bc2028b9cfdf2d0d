import type {
  PermissionKind,
  Permissions,
  PermissionSnapshot,
  PermissionStatus,
} from '../../src/services/Permissions';
import type { FakeAppLifecycle } from '../fakes/FakeAppLifecycle';
import { browserDialogs } from './browserDialogs';
import { StoredValue } from './StoredValue';

const PROMPT_TITLES: Record<PermissionKind, string> = {
  foregroundLocation: 'Allow “Mileage” to use your location?',
  backgroundLocation: 'Allow “Mileage” to always use your location?',
  motion: 'Allow “Mileage” to access your motion activity?',
  notifications: 'Allow “Mileage” to send you notifications?',
};

function createSnapshot(status: PermissionStatus): PermissionSnapshot {
  return {
    foregroundLocation: status,
    backgroundLocation: status,
    motion: status,
    notifications: status,
    isLocationServiceEnabled: true,
    isLocationPrecise: true,
    isBatteryOptimized: null,
  };
}

/** Stands in for the system's permission prompts and Settings app. */
export class BrowserPermissions implements Permissions {
  readonly snapshot = new StoredValue('permissions', createSnapshot('undetermined'));
  private readonly lifecycle: FakeAppLifecycle;

  constructor(lifecycle: FakeAppLifecycle) {
    this.lifecycle = lifecycle;
  }

  getSnapshot(): Promise<PermissionSnapshot> {
    return Promise.resolve(this.snapshot.value);
  }

  async requestPermission(kind: PermissionKind): Promise<void> {
    if (this.snapshot.value[kind] !== 'undetermined') return;
    const status = await browserDialogs.showDialog({
      title: PROMPT_TITLES[kind],
      actions: [{ label: 'Allow', value: 'granted' }],
      cancelLabel: 'Don’t Allow',
    });
    this.snapshot.setValue({ ...this.snapshot.value, [kind]: status ?? 'denied' });
  }

  async openSystemSettings(): Promise<void> {
    const isAllowed = await browserDialogs.showDialog({
      title: 'System settings',
      message: 'A phone opens its Settings app here.',
      actions: [{ label: 'Allow everything', value: true }],
    });
    if (isAllowed) await this.grantAllPermissions();
  }

  grantAllPermissions(): Promise<void> {
    return this.updateSnapshot(createSnapshot('granted'));
  }

  /** Applies `changes` as if in the Settings app, and returns to the foreground. */
  async updateSnapshot(changes: Partial<PermissionSnapshot>): Promise<void> {
    this.snapshot.setValue({ ...this.snapshot.value, ...changes });
    await this.lifecycle.enterForeground();
  }
}
