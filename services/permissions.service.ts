import { createStore, type StoreApi } from 'zustand/vanilla';

import type { AppLifecycle, Unsubscribe } from '@/types/device.types';
import type {
  PermissionName,
  PermissionStatus,
  PermissionStatuses,
  RuntimePermissions,
} from '@/types/permissions.types';
import type { DialerRole, DialerStatus, TelecomModule } from '@/types/telecom.types';
import { runDetached } from '@/utils/report-error';
import { createSerialQueue } from '@/utils/serial-queue';

export interface PermissionsState extends DialerStatus, PermissionStatuses {
  /** False until the first read; the other fields grant nothing until then. */
  isLoaded: boolean;
  /** After a refusal Android may stop showing its dialog, so screens also offer Settings. */
  wasRoleRefused: boolean;
}

export interface PermissionsService {
  store: StoreApi<PermissionsState>;
  refreshStatuses(): Promise<void>;
  requestDialerRole(): Promise<DialerRole>;
  /**
   * Shows the system's dialog, or opens Settings if the permission is blocked.
   * Without the dialer role, `callLog` is not requested.
   */
  requestPermission(name: PermissionName): Promise<PermissionStatus>;
  /** Reads the statuses now and on each return to the foreground. */
  start(): Unsubscribe;
}

interface PermissionsServiceOptions {
  runtimePermissions: RuntimePermissions;
  telecom: Pick<TelecomModule, 'getDialerStatus' | 'requestDialerRole' | 'openSettings'>;
  lifecycle: AppLifecycle;
}

const INITIAL_STATE: PermissionsState = {
  isLoaded: false,
  wasRoleRefused: false,
  role: 'notHeld',
  canPostCallNotifications: false,
  canUseFullScreenIntent: false,
  phone: 'notRequested',
  callLog: 'notRequested',
  contacts: 'notRequested',
  notifications: 'notRequested',
};

/** Google Play allows only the default phone app to read the call log, whatever is granted. */
export function canReadCallLog({ role, callLog }: PermissionsState): boolean {
  return role === 'held' && callLog === 'allowed';
}

export function createPermissionsService({
  runtimePermissions,
  telecom,
  lifecycle,
}: PermissionsServiceOptions): PermissionsService {
  const store = createStore<PermissionsState>(() => INITIAL_STATE);
  // A system dialog causes two reads at once; the older one must not overwrite the newer.
  const enqueueRead = createSerialQueue();

  async function readStatuses(): Promise<void> {
    const [dialerStatus, phone, callLog, contacts, notifications] = await Promise.all([
      telecom.getDialerStatus(),
      runtimePermissions.getStatus('phone'),
      runtimePermissions.getStatus('callLog'),
      runtimePermissions.getStatus('contacts'),
      runtimePermissions.getStatus('notifications'),
    ]);
    store.setState({ ...dialerStatus, phone, callLog, contacts, notifications, isLoaded: true });
  }

  function refreshStatuses(): Promise<void> {
    return enqueueRead(readStatuses);
  }

  async function requestDialerRole(): Promise<DialerRole> {
    const { role } = await telecom.requestDialerRole();
    // Android grants runtime permissions along with the role.
    await refreshStatuses();
    store.setState({ wasRoleRefused: role === 'notHeld' });
    return role;
  }

  async function requestPermission(name: PermissionName): Promise<PermissionStatus> {
    await refreshStatuses();
    const { role, [name]: status } = store.getState();
    if (name === 'callLog' && role !== 'held') return status;
    if (status === 'blocked') {
      await telecom.openSettings(name === 'notifications' ? 'notifications' : 'appDetails');
      return status;
    }
    const answer = await runtimePermissions.requestPermission(name);
    await refreshStatuses();
    return answer;
  }

  function start(): Unsubscribe {
    runDetached('read permissions', refreshStatuses());
    return lifecycle.addListener((isForeground) => {
      if (isForeground) runDetached('read permissions', refreshStatuses());
    });
  }

  return { store, refreshStatuses, requestDialerRole, requestPermission, start };
}
