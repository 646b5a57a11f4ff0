import { createStore, type StoreApi } from 'zustand/vanilla';

import {
  insertReadMark,
  replaceNotices,
  selectLastFetchTime,
  selectNoticeIds,
  selectNotices,
} from '@/database/user/notice.queries';
import type { ConnectivityService } from '@/services/connectivity.service';
import type { Backend, RequestFailure } from '@/types/backend.types';
import type { CachedNotice, Notice, RefreshTrigger } from '@/types/notice.types';
import { BackendError } from '@/utils/backend-error';
import { reportError, runDetached } from '@/utils/report-error';
import { createSerialQueue } from '@/utils/serial-queue';

import { notifyNewNotices, type NoticeNotifierOptions } from './notice-notifier';

interface NoticesState {
  /** The whole cache; `filterVisibleNotices` selects what to show. */
  notices: CachedNotice[];
  /** ISO 8601; null until the first successful fetch. */
  fetchedAt: string | null;
  /** Why the last refresh failed. */
  failure: RequestFailure | 'storage' | null;
}

export interface NoticesService {
  store: StoreApi<NoticesState>;
  loadNotices(): Promise<void>;
  /** Fetches and notifies. Never rejects: a failure keeps the cache and sets `failure`. */
  refreshNotices(trigger: RefreshTrigger): Promise<void>;
  markNoticeRead(noticeId: string): Promise<void>;
}

interface NoticesServiceOptions extends NoticeNotifierOptions {
  backend: Backend;
  connectivity: ConnectivityService;
}

export function createNoticesService(options: NoticesServiceOptions): NoticesService {
  const { backend, connectivity, notifications, preferences, userDatabase } = options;
  const store = createStore<NoticesState>(() => ({ notices: [], fetchedAt: null, failure: null }));
  const enqueueRefresh = createSerialQueue();

  function dismissNotification(noticeId: string): void {
    runDetached('dismiss notification', notifications.dismissNotification(noticeId));
  }

  async function loadNotices(): Promise<void> {
    const cache = await userDatabase.runRead(async (connection) => ({
      notices: await selectNotices(connection),
      fetchedAt: await selectLastFetchTime(connection),
    }));
    store.setState(cache);
  }

  /** A notice that leaves the cache also leaves the notification shade. */
  async function replaceCache(communityIds: string[], notices: Notice[]): Promise<void> {
    const previousIds = await userDatabase.runRead(selectNoticeIds);
    const fetchedAt = new Date().toISOString();
    await userDatabase.runWrite((connection) =>
      replaceNotices(connection, { communityIds, notices, fetchedAt }),
    );
    const currentIds = new Set(notices.map(({ id }) => id));
    previousIds.filter((id) => !currentIds.has(id)).forEach(dismissNotification);
  }

  async function fetchNotices(): Promise<void> {
    try {
      const communityIds = preferences.store.getState().communities;
      await replaceCache(communityIds, await backend.listNotices(communityIds));
      await loadNotices();
      store.setState({ failure: null });
    } catch (error) {
      if (error instanceof BackendError) {
        store.setState({ failure: await connectivity.classifyFailure(error) });
        return;
      }
      reportError('save notices', error);
      store.setState({ failure: 'storage' });
    }
  }

  function refreshNotices(trigger: RefreshTrigger): Promise<void> {
    return enqueueRefresh(async () => {
      await fetchNotices();
      await notifyNewNotices(options, trigger).catch((error: unknown) =>
        reportError('notify of new notices', error),
      );
    });
  }

  async function markNoticeRead(noticeId: string): Promise<void> {
    const readAt = new Date().toISOString();
    await userDatabase.runWrite((connection) => insertReadMark(connection, noticeId, readAt));
    dismissNotification(noticeId);
    await loadNotices();
  }

  return { store, loadNotices, refreshNotices, markNoticeRead };
}
