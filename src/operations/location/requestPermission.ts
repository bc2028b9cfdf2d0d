import type { Core } from '../../app/Core';
import type { PermissionKind } from '../../services/Permissions';

/** Shows the system prompt for `kind`, if there is one. Resolves to whether `kind` is granted. */
export async function requestPermission(core: Core, kind: PermissionKind): Promise<boolean> {
  const { services, deviceStore, tracker } = core;
  await deviceStore.refreshState();
  if (deviceStore.permissions[kind] === 'undetermined') {
    await services.permissions.requestPermission(kind);
    await deviceStore.refreshState();
    await tracker.synchronize();
  }
  return deviceStore.permissions[kind] === 'granted';
}
