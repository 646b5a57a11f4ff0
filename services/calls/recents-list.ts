import { createStore, type StoreApi } from 'zustand/vanilla';

import type { CallerIdService } from '@/services/caller-id.service';
import type { CallLogFilter, NamedCall } from '@/types/call-log.types';
import type { Unsubscribe } from '@/types/device.types';
import { reportError } from '@/utils/report-error';
import { createSerialQueue } from '@/utils/serial-queue';

import type { CallLogService } from './call-log.service';

export const RECENTS_PAGE_SIZE = 50;

export interface RecentsListState {
  /** The filter of `calls`. After `selectFilter` it changes once the first page has been read. */
  filter: CallLogFilter;
  /** Newest first. A failure keeps the calls of `filter` that were loaded before it. */
  calls: NamedCall[];
  hasMore: boolean;
  status: 'loading' | 'ready' | 'failed';
}

/** The loaded pages of the call log, with their names. Its methods never reject. */
export interface RecentsList {
  store: StoreApi<RecentsListState>;
  selectFilter(filter: CallLogFilter): Promise<void>;
  loadNextPage(): Promise<void>;
  /** Reads as many calls again as are loaded, so that the scroll position survives. */
  reloadPages(): Promise<void>;
  /** Reloads whenever the log or the names change. */
  start(): Unsubscribe;
}

interface RecentsListOptions {
  callLog: Pick<CallLogService, 'store' | 'getPage'>;
  callerId: Pick<CallerIdService, 'store' | 'resolveNumbers'>;
}

const INITIAL_STATE: RecentsListState = {
  filter: 'all',
  calls: [],
  hasMore: true,
  status: 'loading',
};

export function createRecentsList({ callLog, callerId }: RecentsListOptions): RecentsList {
  const store = createStore<RecentsListState>(() => INITIAL_STATE);
  const enqueueLoad = createSerialQueue();
  let selectedFilter = INITIAL_STATE.filter;
  let queuedReload: Promise<void> | null = null;

  function getLoadedCalls(filter: CallLogFilter): NamedCall[] {
    return store.getState().filter === filter ? store.getState().calls : [];
  }

  /** Appends pages to `initialCalls` until there are `callCount` calls, or the log ends. */
  async function loadPages(
    filter: CallLogFilter,
    initialCalls: NamedCall[],
    callCount: number,
  ): Promise<void> {
    const calls = [...initialCalls];
    let hasMore = true;
    try {
      while (hasMore && calls.length < callCount) {
        const before = calls.at(-1);
        const page = await callLog.getPage({ filter, limit: RECENTS_PAGE_SIZE, before });
        const callers = await callerId.resolveNumbers(page.entries);
        calls.push(
          ...page.entries.map((entry, index) => ({ ...entry, caller: callers[index] ?? null })),
        );
        hasMore = page.hasMore;
      }
      store.setState({ filter, calls, hasMore, status: 'ready' });
    } catch (error) {
      reportError('load recent calls', error);
      store.setState({ filter, calls: getLoadedCalls(filter), status: 'failed' });
    }
  }

  function loadNextPage(): Promise<void> {
    const { filter, calls: shownCalls } = store.getState();
    const callCount = shownCalls.length + RECENTS_PAGE_SIZE;
    return enqueueLoad(async () => {
      const calls = getLoadedCalls(filter);
      const isNeeded = filter === selectedFilter && calls.length < callCount;
      if (isNeeded && store.getState().hasMore) await loadPages(filter, calls, callCount);
    });
  }

  function reloadPages(): Promise<void> {
    if (store.getState().status === 'failed') store.setState({ status: 'loading' });
    queuedReload ??= enqueueLoad(() => {
      queuedReload = null;
      const callCount = Math.max(getLoadedCalls(selectedFilter).length, RECENTS_PAGE_SIZE);
      return loadPages(selectedFilter, [], callCount);
    });
    return queuedReload;
  }

  function selectFilter(filter: CallLogFilter): Promise<void> {
    selectedFilter = filter;
    return reloadPages();
  }

  function handleRevision(state: { revision: number }, previousState: { revision: number }): void {
    if (state.revision !== previousState.revision) void reloadPages();
  }

  function start(): Unsubscribe {
    const unsubscribeCallLog = callLog.store.subscribe(handleRevision);
    const unsubscribeCallerId = callerId.store.subscribe(handleRevision);
    return () => {
      unsubscribeCallLog();
      unsubscribeCallerId();
    };
  }

  return { store, selectFilter, loadNextPage, reloadPages, start };
}
