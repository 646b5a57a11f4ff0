import type { Backend } from './backend.types';
import type { AddressBook } from './contact.types';
import type { AppLifecycle, Clipboard, DeviceLocale, ExternalApps, Haptics } from './device.types';
import type { Files } from './files.types';
import type { Network } from './network.types';
import type { Notifications } from './notifications.types';
import type { RuntimePermissions } from './permissions.types';
import type { KeyValueStorage } from './preferences.types';
import type { Sqlite } from './sqlite.types';
import type { TelecomModule } from './telecom.types';

/** All that the `call` root gets. It has no database, so a database fault cannot cost a call. */
export interface CallDependencies {
  telecom: TelecomModule;
  keyValueStorage: KeyValueStorage;
  locale: DeviceLocale;
  haptics: Haptics;
}

/** Everything outside the app: adapters on a phone, stand-ins in the preview and in tests. */
export interface Dependencies extends CallDependencies {
  addressBook: AddressBook;
  backend: Backend;
  clipboard: Clipboard;
  externalApps: ExternalApps;
  files: Files;
  lifecycle: AppLifecycle;
  network: Network;
  notifications: Notifications;
  runtimePermissions: RuntimePermissions;
  sqlite: Sqlite;
}
