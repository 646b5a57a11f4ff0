import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';
import { useShallow } from 'zustand/react/shallow';

import { useServices } from '@/hooks/use-services';
import { useRunAction } from '@/hooks/use-run-action';
import { useToast } from '@/hooks/use-toast';
import type { UpdateSummary } from '@/types/updates.types';
import { getUpdateSummary } from '@/utils/community/community-status';

interface DirectoryUpdate {
  summary: UpdateSummary;
  /** ISO 8601. */
  lastCheckedAt: string | undefined;
  /** Reports the outcome in a toast. */
  updateNow(): void;
}

export function useDirectoryUpdate(): DirectoryUpdate {
  const { t } = useTranslation();
  const { showToast } = useToast();
  const runAction = useRunAction();
  const services = useServices();
  const selection = useStore(services.preferences.store);
  const directory = useStore(services.directory.store);
  const summary = useStore(
    services.updates.store,
    useShallow((updates) => getUpdateSummary(selection, directory, updates)),
  );
  const checkTimes = Object.values(directory.subscriptions).flatMap(
    (subscription) => subscription?.lastCheckedAt ?? [],
  );

  async function checkAndReport(): Promise<void> {
    const { phase } = await services.updates.checkForUpdates();
    const message = t(`preferences.update.${phase}`);
    if (phase === 'current') showToast({ message, tone: 'success' });
    if (phase === 'failed') showToast({ message, tone: 'error' });
    if (phase === 'skipped') showToast({ message });
  }

  return {
    summary,
    lastCheckedAt: checkTimes.sort().at(-1),
    updateNow: () =>
      runAction('check for updates', checkAndReport, t('communities.failures.storageError')),
  };
}
