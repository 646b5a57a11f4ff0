import { useState } from 'react';
import { useStore } from 'zustand';

import { useLanguage } from '@/hooks/use-language';
import { useRunAction } from '@/hooks/use-run-action';
import { useSavePreferences } from '@/hooks/use-save-preferences';
import { useServices } from '@/hooks/use-services';
import type { Language } from '@/types/preferences.types';

interface LanguageSetting {
  language: Language;
  changeLanguage(language: Language): Promise<void>;
  /** False during a call: a restart also reloads the call screen. */
  isRestartPromptOpen: boolean;
  dismissRestartPrompt(): void;
  restartApp(): void;
}

export function useLanguageSetting(): LanguageSetting {
  const { calls, device } = useServices();
  const language = useLanguage();
  const savePreferences = useSavePreferences();
  const runAction = useRunAction();
  const hasCall = useStore(calls.store, (state) => state.calls.length > 0);
  const [isRestartPending, setIsRestartPending] = useState(false);

  return {
    language,
    async changeLanguage(newLanguage) {
      if (newLanguage === language) return;
      if (await savePreferences({ language: newLanguage })) setIsRestartPending(true);
    },
    isRestartPromptOpen: isRestartPending && !hasCall,
    dismissRestartPrompt: () => setIsRestartPending(false),
    restartApp: () => runAction('restart app', device.locale.restartApp),
  };
}
