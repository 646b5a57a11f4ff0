import AsyncStorage from '@react-native-async-storage/async-storage';

import type { CallDependencies } from '@/types/dependencies.types';

import { createHaptics } from './haptics.adapter';
import { createLocale } from './locale.adapter';
import { createTelecom } from './telecom.adapter';

export function createCallDependencies(): CallDependencies {
  return {
    telecom: createTelecom(),
    keyValueStorage: AsyncStorage,
    locale: createLocale(),
    haptics: createHaptics(),
  };
}
