import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';

import { useFailureMessage } from '@/hooks/use-failure-message';
import { useIsOnline } from '@/hooks/use-is-online';
import { useServices } from '@/hooks/use-services';

export interface NoticeRefresh {
  fetchedAt: string | null;
  isOnline: boolean;
  isRefreshing: boolean;
  /** Why the notices may be out of date. */
  failureMessage: string | null;
  refreshNotices(): Promise<void>;
}

export function useNoticeRefresh(): NoticeRefresh {
  const { t } = useTranslation();
  const { notices } = useServices();
  const { fetchedAt, failure } = useStore(notices.store);
  const isOnline = useIsOnline();
  const getFailureMessage = useFailureMessage();
  const [isRefreshing, setIsRefreshing] = useState(false);

  async function refreshNotices(): Promise<void> {
    setIsRefreshing(true);
    await notices.refreshNotices('user');
    setIsRefreshing(false);
  }

  function describeFailure(): string | null {
    if (!isOnline) return getFailureMessage('offline');
    if (failure === null || failure === 'offline') return null;
    return failure === 'storage' ? t('notices.storageFailure') : getFailureMessage(failure);
  }

  return { fetchedAt, isOnline, isRefreshing, failureMessage: describeFailure(), refreshNotices };
}
