/** `alarms` lets a reminder come on the minute with the app closed. */
export type PermissionName = 'alarms' | 'camera' | 'location' | 'notifications';

/** `blocked` means that only the phone's settings can grant it now. */
export type PermissionAnswer = 'granted' | 'denied' | 'blocked';

/** No call rejects, since records are made without any permission. A failure counts as denied. */
export interface Permissions {
  /** Never prompts. */
  isGranted(name: PermissionName): Promise<boolean>;
  request(name: PermissionName): Promise<PermissionAnswer>;
  openSettings(): Promise<void>;
}
