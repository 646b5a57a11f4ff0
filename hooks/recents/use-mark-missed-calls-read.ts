import { useFocusEffect, useRoute } from '@react-navigation/native';
import { useCallback, useEffect } from 'react';

import { useServices } from '@/hooks/use-services';
import { runDetached } from '@/utils/report-error';

/**
 * Marks the missed calls as read when the user opens the calling screen, and returns a function
 * that does so when they touch it. That the screen is focused is not enough: it stays focused
 * behind the lock screen, where marking a call would remove its notification unseen.
 */
export function useMarkMissedCallsRead(): () => void {
  const { callLog } = useServices();
  const { params } = useRoute();

  const markRead = useCallback(
    () => runDetached('mark missed calls read', callLog.markMissedCallsRead()),
    [callLog],
  );

  useFocusEffect(markRead);
  // A tap on the missed-call notification changes only the parameters of a focused screen.
  useEffect(() => {
    if (params) markRead();
  }, [params, markRead]);

  return () => {
    if (callLog.store.getState().newMissedCount > 0) markRead();
  };
}
