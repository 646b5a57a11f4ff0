import { useLanguage } from '@/hooks/use-language';
import { useRunAction } from '@/hooks/use-run-action';
import { useSavePreferences } from '@/hooks/use-save-preferences';
import { useServices } from '@/hooks/use-services';
import type { Language } from '@/types/preferences.types';

interface LanguageSwitch {
  otherLanguage: Language;
  /** Restarts without asking, since the first screen has nothing to lose, unless a call is on. */
  switchLanguage(): Promise<void>;
}

export function useLanguageSwitch(): LanguageSwitch {
  const { calls, device } = useServices();
  const savePreferences = useSavePreferences();
  const runAction = useRunAction();
  const otherLanguage = useLanguage() === 'he' ? 'en' : 'he';

  async function switchLanguage(): Promise<void> {
    const isSaved = await savePreferences({ language: otherLanguage });
    if (!isSaved || calls.store.getState().calls.length > 0) return;
    await runAction('restart app', device.locale.restartApp);
  }

  return { otherLanguage, switchLanguage };
}
