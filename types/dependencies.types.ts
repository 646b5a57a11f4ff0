import type { AppLifecycle, Clipboard, DeviceLocale, ExternalApps, Haptics } from './device.types';
import type { KeyValueStorage } from './preferences.types';
import type { TelecomModule } from './telecom.types';

/** All that the `call` root gets. It has no database, so a database fault cannot cost a call. */
export interface CallDependencies {
  telecom: TelecomModule;
  keyValueStorage: KeyValueStorage;
  locale: DeviceLocale;
  haptics: Haptics;
  externalApps: ExternalApps;
}

/** Everything outside the app: adapters on a phone, stand-ins in the preview and in tests. */
export interface Dependencies extends CallDependencies {
  clipboard: Clipboard;
  lifecycle: AppLifecycle;
}
