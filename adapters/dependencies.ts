import type { CallDependencies, Dependencies } from '@/types/dependencies.types';

import { createAddressBook } from './address-book.adapter';
import { createBackend } from './backend.adapter';
import { createClipboard } from './clipboard.adapter';
import { createExternalApps } from './external-apps.adapter';
import { createFiles } from './files.adapter';
import { createLifecycle } from './lifecycle.adapter';
import { createNetwork } from './network.adapter';
import { createNotifications } from './notifications.adapter';
import { createRuntimePermissions } from './runtime-permissions.adapter';
import { createSqlite } from './sqlite.adapter';

export function createDependencies(callDependencies: CallDependencies): Dependencies {
  const apiUrl = process.env.EXPO_PUBLIC_API_URL;
  if (!apiUrl) throw new Error('EXPO_PUBLIC_API_URL was not set when the app was bundled');
  return {
    ...callDependencies,
    addressBook: createAddressBook(),
    backend: createBackend(apiUrl),
    clipboard: createClipboard(),
    externalApps: createExternalApps(),
    files: createFiles(),
    lifecycle: createLifecycle(),
    network: createNetwork(),
    notifications: createNotifications(),
    runtimePermissions: createRuntimePermissions(callDependencies.keyValueStorage),
    sqlite: createSqlite(),
  };
}
