import { useIsOnline } from '@/hooks/use-is-online';
import { useQuery } from '@/hooks/use-query';
import { useServices } from '@/hooks/use-services';
import type { UpdateFailure } from '@/types/updates.types';

export interface CatalogRequest {
  isLoading: boolean;
  failure: UpdateFailure | null;
  reloadCatalog(): void;
}

/** Fetches the list of communities on mount, and when the phone goes online or offline. */
export function useCatalog(): CatalogRequest {
  const { updates } = useServices();
  const isOnline = useIsOnline();
  const { data, isLoading, retry } = useQuery('refresh catalog', updates.refreshCatalog, isOnline);
  return { isLoading, failure: data, reloadCatalog: retry };
}
