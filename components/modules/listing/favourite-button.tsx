import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { RoundButton } from '@/components/ui/round-button';
import { useFavourite } from '@/hooks/listing/use-favourite';

export function FavouriteButton({ listingId }: { listingId: string }): ReactNode {
  const { t } = useTranslation();
  const { isFavourite, toggleFavourite } = useFavourite(listingId);
  return (
    <RoundButton
      icon={isFavourite ? 'star' : 'star-outline'}
      variant={isFavourite ? 'selected' : 'outline'}
      label={t(isFavourite ? 'listing.removeFavourite' : 'listing.addFavourite')}
      haptic="selection"
      onPress={toggleFavourite}
    />
  );
}
