import { useTranslation } from 'react-i18next';

import type { Language } from '@/types/preferences.types';

/** The interface language. Works in both React roots. */
export function useLanguage(): Language {
  return useTranslation().i18n.language === 'he' ? 'he' : 'en';
}
