export type PermissionName = 'camera' | 'location' | 'notifications';

/** `blocked` means that only the phone's settings can grant it now. */
export type PermissionAnswer = 'granted' | 'denied' | 'blocked';

export interface Permissions {
  /** Never prompts. */
  isGranted(name: PermissionName): Promise<boolean>;
  request(name: PermissionName): Promise<PermissionAnswer>;
  openSettings(): Promise<void>;
}
