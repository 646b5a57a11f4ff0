import { useStore } from 'zustand';

import { useQuery, type Query } from '@/hooks/use-query';
import { useServices } from '@/hooks/use-services';

interface StorageUsage {
  listingCount: number;
  sizeBytes: Query<number>;
}

export function useStorageUsage(): StorageUsage {
  const { directory, listings, updates } = useServices();
  const { subscriptions, revision } = useStore(directory.store);
  // The snapshot, which counts too, is written at the end of a batch.
  const batchCount = useStore(updates.store, (state) => state.batchCount);
  return {
    listingCount: Object.values(subscriptions).reduce(
      (sum, subscription) => sum + (subscription?.installedListingCount ?? 0),
      0,
    ),
    sizeBytes: useQuery('measure storage', listings.getStorageBytes, `${revision}:${batchCount}`),
  };
}
