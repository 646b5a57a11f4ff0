import { createStore, type StoreApi } from 'zustand/vanilla';

import type { CallerIdService } from '@/services/caller-id.service';
import type { CallLogFilter, NamedCall } from '@/types/call-log.types';
import type { Unsubscribe } from '@/types/device.types';
import { reportError } from '@/utils/report-error';
import { createSerialQueue } from '@/utils/serial-queue';

import type { CallLogService } from './call-log.service';

export const RECENTS_PAGE_SIZE = 100;

export interface RecentsListState {
  /** Newest first. A failure keeps the calls that were loaded before it. */
  calls: NamedCall[];
  hasMore: boolean;
  status: 'loading' | 'ready' | 'failed';
}

/** The loaded pages of one filter, with their names. Its methods never reject. */
export interface RecentsList {
  store: StoreApi<RecentsListState>;
  loadNextPage(): Promise<void>;
  /** Reads as many calls again as are loaded, so that the scroll position survives. */
  reloadPages(): Promise<void>;
  /** Loads the first page, and reloads whenever the log or the names change. */
  start(): Unsubscribe;
}

interface RecentsListOptions {
  callLog: Pick<CallLogService, 'store' | 'getPage'>;
  callerId: Pick<CallerIdService, 'store' | 'resolveNumbers'>;
}

export function createRecentsList(
  { callLog, callerId }: RecentsListOptions,
  filter: CallLogFilter,
): RecentsList {
  const store = createStore<RecentsListState>(() => ({
    calls: [],
    hasMore: true,
    status: 'loading',
  }));
  const enqueueLoad = createSerialQueue();
  let queuedReload: Promise<void> | null = null;

  /** Appends pages to `initialCalls` until there are `callCount` calls, or the log ends. */
  async function loadPages(initialCalls: NamedCall[], callCount: number): Promise<void> {
    const calls = [...initialCalls];
    let hasMore = true;
    try {
      while (hasMore && calls.length < callCount) {
        const page = await callLog.getPage({
          filter,
          limit: RECENTS_PAGE_SIZE,
          before: calls.at(-1),
        });
        const callers = await callerId.resolveNumbers(page.entries);
        calls.push(
          ...page.entries.map((entry, index) => ({ ...entry, caller: callers[index] ?? null })),
        );
        hasMore = page.hasMore;
      }
      store.setState({ calls, hasMore, status: 'ready' });
    } catch (error) {
      reportError('load recent calls', error);
      store.setState({ status: 'failed' });
    }
  }

  function loadNextPage(): Promise<void> {
    const callCount = store.getState().calls.length + RECENTS_PAGE_SIZE;
    return enqueueLoad(async () => {
      const { calls, hasMore } = store.getState();
      if (hasMore && calls.length < callCount) await loadPages(calls, callCount);
    });
  }

  function reloadPages(): Promise<void> {
    queuedReload ??= enqueueLoad(() => {
      queuedReload = null;
      return loadPages([], Math.max(store.getState().calls.length, RECENTS_PAGE_SIZE));
    });
    return queuedReload;
  }

  function handleRevision(state: { revision: number }, previousState: { revision: number }): void {
    if (state.revision !== previousState.revision) void reloadPages();
  }

  function start(): Unsubscribe {
    void reloadPages();
    const unsubscribeCallLog = callLog.store.subscribe(handleRevision);
    const unsubscribeCallerId = callerId.store.subscribe(handleRevision);
    return () => {
      unsubscribeCallLog();
      unsubscribeCallerId();
    };
  }

  return { store, loadNextPage, reloadPages, start };
}
