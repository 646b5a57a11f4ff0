import { createStore, type StoreApi } from 'zustand/vanilla';

import type {
  PermissionAnswer,
  PermissionStatuses,
  RuntimePermissions,
} from '@/types/permissions.types';

interface FakeRuntimePermissionsState extends PermissionStatuses {
  /** What the user answers in each permission dialog. */
  dialogAnswer: PermissionAnswer;
}

export interface FakeRuntimePermissions extends RuntimePermissions {
  store: StoreApi<FakeRuntimePermissionsState>;
}

export function createFakeRuntimePermissions(): FakeRuntimePermissions {
  const store = createStore<FakeRuntimePermissionsState>(() => ({
    phone: 'notRequested',
    callLog: 'notRequested',
    contacts: 'notRequested',
    notifications: 'notRequested',
    dialogAnswer: 'allowed',
  }));
  return {
    store,
    getStatus: async (name) => store.getState()[name],
    async requestPermission(name) {
      const { [name]: status, dialogAnswer } = store.getState();
      if (status === 'allowed' || status === 'blocked') return status;
      store.setState({ [name]: dialogAnswer });
      return dialogAnswer;
    },
  };
}
