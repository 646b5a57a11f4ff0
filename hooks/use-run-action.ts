import { useCallback } from 'react';
import { useTranslation } from 'react-i18next';

import { reportError } from '@/utils/report-error';

import { useToast } from './use-toast';

/**
 * Runs `action`. A failure is logged as `operation` and shown as a toast with `failureMessage`,
 * or with a general message. Never rejects; resolves to whether `action` succeeded.
 */
export type RunAction = (
  operation: string,
  action: () => Promise<unknown>,
  failureMessage?: string,
) => Promise<boolean>;

export function useRunAction(): RunAction {
  const { t } = useTranslation();
  const { showToast } = useToast();

  return useCallback<RunAction>(
    async (operation, action, failureMessage) => {
      try {
        await action();
        return true;
      } catch (error) {
        reportError(operation, error);
        showToast({ message: failureMessage ?? t('common.errors.actionFailed'), tone: 'error' });
        return false;
      }
    },
    [showToast, t],
  );
}
