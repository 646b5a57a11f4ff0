import { requireNativeModule } from 'expo';

import type { TelecomModule } from '@/types/telecom.types';

/** Throws if the Kotlin module in `modules/telecom` is not part of the build, as in Expo Go. */
export function createTelecom(): TelecomModule {
  return requireNativeModule<TelecomModule>('Telecom');
}
