import { useCallback, useEffect, useState } from 'react';
import { useStore } from 'zustand';

import { useIsOnline } from '@/hooks/use-is-online';
import { useServices } from '@/hooks/use-services';
import type { UpdateFailure } from '@/types/updates.types';
import { runDetached } from '@/utils/report-error';

export interface CatalogRequest {
  isLoading: boolean;
  failure: UpdateFailure | null;
  reloadCatalog(): void;
}

/** Fetches the list of communities on mount, and when the phone goes online or offline. */
export function useCatalog(): CatalogRequest {
  const { updates } = useServices();
  const isOnline = useIsOnline();
  const isFetching = useStore(updates.store, (state) => state.catalogRequestCount > 0);
  const failure = useStore(updates.store, (state) => state.catalogFailure);
  const [hasSettled, setHasSettled] = useState(false);

  const reloadCatalog = useCallback(() => {
    const request = updates.refreshCatalog().finally(() => setHasSettled(true));
    runDetached('refresh catalog', request);
  }, [updates]);

  useEffect(() => reloadCatalog(), [reloadCatalog, isOnline]);

  return { isLoading: isFetching || !hasSettled, failure, reloadCatalog };
}
