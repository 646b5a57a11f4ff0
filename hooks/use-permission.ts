import { useStore } from 'zustand';

import type { PermissionName, PermissionStatus } from '@/types/permissions.types';

import { useRunAction } from './use-run-action';
import { useServices } from './use-services';

interface Permission {
  /** Null until it has been read. */
  status: PermissionStatus | null;
  /** Shows the system's dialog, or opens Settings if the permission is blocked. */
  requestPermission(): void;
}

export function usePermission(name: PermissionName): Permission {
  const { permissions } = useServices();
  const runAction = useRunAction();
  return {
    status: useStore(permissions.store, (state) => (state.isLoaded ? state[name] : null)),
    requestPermission: () =>
      runAction('request permission', () => permissions.requestPermission(name)),
  };
}
