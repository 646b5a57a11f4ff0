import { useTranslation } from 'react-i18next';

import type { Preferences } from '@/types/preferences.types';

import { useRunAction } from './use-run-action';
import { useServices } from './use-services';

/** The returned function shows a failure as a toast, and resolves whether the changes were saved. */
export function useSavePreferences(): (changes: Partial<Preferences>) => Promise<boolean> {
  const { t } = useTranslation();
  const { preferences } = useServices();
  const runAction = useRunAction();
  return (changes) =>
    runAction(
      'save preferences',
      () => preferences.updatePreferences(changes),
      t('preferences.saveFailed'),
    );
}
