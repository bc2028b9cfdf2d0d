/** `undetermined` means that a request can show the system prompt; `denied` needs system settings. */
export type PermissionStatus = 'granted' | 'denied' | 'undetermined';

export type PermissionKind =
  'foregroundLocation' | 'backgroundLocation' | 'motion' | 'notifications';

export interface PermissionSnapshot extends Record<PermissionKind, PermissionStatus> {
  isLocationServiceEnabled: boolean;
  isLocationPrecise: boolean;
  /** Null on iOS, which has no such setting. */
  isBatteryOptimized: boolean | null;
}

export type SystemSettingsPage = 'app' | 'locationServices' | 'batteryOptimization';

export interface Permissions {
  getSnapshot(): Promise<PermissionSnapshot>;
  /** Shows the system prompt, if the platform still allows one, and resolves when it closes. */
  requestPermission(kind: PermissionKind): Promise<void>;
  openSystemSettings(page: SystemSettingsPage): Promise<void>;
}
