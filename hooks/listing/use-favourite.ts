import { useStore } from 'zustand';

import { useRunAction } from '@/hooks/use-run-action';
import { useServices } from '@/hooks/use-services';

export function useFavourite(listingId: string): { isFavourite: boolean; toggleFavourite(): void } {
  const { favourites } = useServices();
  const runAction = useRunAction();
  const isFavourite = useStore(favourites.store, (state) => state.listingIds.includes(listingId));
  return {
    isFavourite,
    toggleFavourite: () =>
      void runAction('save favourite', () => favourites.setFavourite(listingId, !isFavourite)),
  };
}
