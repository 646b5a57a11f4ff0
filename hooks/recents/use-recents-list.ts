import { useEffect, useMemo } from 'react';
import { useStore } from 'zustand';

import { useServices } from '@/hooks/use-services';
import { createRecentsList, type RecentsListState } from '@/services/calls/recents-list';
import type { CallLogFilter, RecentsItem } from '@/types/call-log.types';
import { buildRecentsItems } from '@/utils/calls/recents-items';

interface Recents {
  items: RecentsItem[];
  status: RecentsListState['status'];
  loadNextPage(): void;
  reloadPages(): void;
}

export function useRecentsList(filter: CallLogFilter): Recents {
  const services = useServices();
  const list = useMemo(() => createRecentsList(services, filter), [services, filter]);
  const { calls, status } = useStore(list.store);
  const deletedEntryIds = useStore(services.callLog.store, (state) => state.deletedEntryIds);

  useEffect(() => list.start(), [list]);

  const items = useMemo(
    () => buildRecentsItems(calls.filter(({ id }) => !deletedEntryIds.has(id))),
    [calls, deletedEntryIds],
  );
  return { items, status, loadNextPage: list.loadNextPage, reloadPages: list.reloadPages };
}
