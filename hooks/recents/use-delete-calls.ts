import { useCallback, useContext } from 'react';
import { useTranslation } from 'react-i18next';

import { useRunAction } from '@/hooks/use-run-action';
import { useServices } from '@/hooks/use-services';
import { ToastContext, useToast } from '@/hooks/use-toast';
import type { CallLogEntry } from '@/types/call-log.types';

/** Returns a function that deletes calls from the log and offers Undo in a toast. */
export function useDeleteCalls(): (calls: readonly CallLogEntry[]) => void {
  const { t } = useTranslation();
  const { callLog } = useServices();
  const { showToast, hideToast } = useToast();
  const toastStore = useContext(ToastContext);
  const runAction = useRunAction();

  return useCallback(
    (calls) => {
      const deletion = callLog.deleteEntries(calls.map(({ id }) => id));
      const undoAction = { label: t('common.undo'), onPress: deletion.undo };
      showToast({ message: t('recents.deleted', { count: calls.length }), action: undoAction });

      // Leaving the app commits the deletion before the toast times out.
      function withdrawUndo(): void {
        if (toastStore?.getState().toast?.action === undoAction) hideToast();
      }
      void runAction(
        'delete calls',
        () => deletion.result.finally(withdrawUndo),
        t('recents.deleteFailed'),
      );
    },
    [callLog, hideToast, runAction, showToast, t, toastStore],
  );
}
