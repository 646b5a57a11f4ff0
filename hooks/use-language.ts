import { useSyncExternalStore } from 'react';

import { i18n } from '@/locales/i18n';
import type { Unsubscribe } from '@/types/device.types';
import type { Language } from '@/types/preferences.types';

function subscribeToLanguage(onChange: () => void): Unsubscribe {
  i18n.on('languageChanged', onChange);
  return () => i18n.off('languageChanged', onChange);
}

function getLanguage(): Language {
  return i18n.language === 'he' ? 'he' : 'en';
}

/** The interface language, in both React roots. Far cheaper in a row than `useTranslation`. */
export function useLanguage(): Language {
  return useSyncExternalStore(subscribeToLanguage, getLanguage);
}
