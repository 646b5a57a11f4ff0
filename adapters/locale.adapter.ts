import { reloadAppAsync } from 'expo';
import { getLocales } from 'expo-localization';
import { I18nManager } from 'react-native';

import type { DeviceLocale } from '@/types/device.types';

/** Android before version 15 reports Hebrew by its withdrawn ISO 639 code, `iw`. */
const HEBREW_LANGUAGE_CODES: (string | null)[] = ['he', 'iw'];

export function createLocale(): DeviceLocale {
  return {
    getLanguage: () => (HEBREW_LANGUAGE_CODES.includes(getLocales()[0].languageCode) ? 'he' : 'en'),
    getRegion: () => getLocales()[0].regionCode,
    setRightToLeft(isRightToLeft) {
      I18nManager.allowRTL(isRightToLeft);
      I18nManager.forceRTL(isRightToLeft);
    },
    restartApp: () => reloadAppAsync('layout direction changed'),
  };
}
