export type PermissionName = 'phone' | 'callLog' | 'contacts' | 'notifications';

/** `blocked` means that Android shows no more dialogs: only Settings can allow the permission. */
export type PermissionStatus = 'notRequested' | 'allowed' | 'denied' | 'blocked';

export type PermissionStatuses = Record<PermissionName, PermissionStatus>;

export type PermissionAnswer = Exclude<PermissionStatus, 'notRequested'>;

export interface RuntimePermissions {
  getStatus(name: PermissionName): Promise<PermissionStatus>;
  /** Shows the system's dialog, unless the permission is already allowed or blocked. */
  requestPermission(name: PermissionName): Promise<PermissionAnswer>;
}
