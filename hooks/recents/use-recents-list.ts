import { useEffect, useMemo } from 'react';
import { useStore } from 'zustand';

import { useServices } from '@/hooks/use-services';
import { createRecentsList, type RecentsListState } from '@/services/calls/recents-list';
import type { CallLogFilter, RecentsItem } from '@/types/call-log.types';
import { buildRecentsItems } from '@/utils/calls/recents-items';

interface Recents {
  items: RecentsItem[];
  /** The filter of `items`, which is the previous one while a new one loads. */
  loadedFilter: CallLogFilter;
  status: RecentsListState['status'];
  loadNextPage(): void;
  reloadPages(): void;
}

export function useRecentsList(filter: CallLogFilter): Recents {
  const services = useServices();
  const list = useMemo(() => createRecentsList(services), [services]);
  const { filter: loadedFilter, calls, hasMore, status } = useStore(list.store);
  const deletedEntryIds = useStore(services.callLog.store, (state) => state.deletedEntryIds);

  useEffect(() => list.start(), [list]);
  useEffect(() => void list.selectFilter(filter), [list, filter]);

  const items = useMemo(
    () => buildRecentsItems(calls.filter(({ id }) => !deletedEntryIds.has(id))),
    [calls, deletedEntryIds],
  );

  // Deleting a large group can remove every loaded call while older ones remain.
  const needsNextPage = status === 'ready' && hasMore && items.length === 0;
  useEffect(() => {
    if (needsNextPage) void list.loadNextPage();
  }, [list, needsNextPage]);

  return {
    items,
    loadedFilter,
    status: needsNextPage ? 'loading' : status,
    loadNextPage: list.loadNextPage,
    reloadPages: list.reloadPages,
  };
}
