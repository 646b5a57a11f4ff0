import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Badge } from '@/components/ui/badge';
import { useCommunityName } from '@/hooks/use-community-name';
import type { Listing } from '@/types/directory.types';

export function ListingBadges({ listing }: { listing: Listing }): ReactNode {
  const { t } = useTranslation();
  const getCommunityName = useCommunityName();
  const { kind, businessType, communityId } = listing;
  return (
    <>
      <Badge
        tone="primary"
        icon={kind === 'business' ? 'briefcase' : 'home'}
        label={t(`listing.kinds.${kind}`)}
      />
      {!!businessType && <Badge icon="pricetag" label={businessType} />}
      <Badge icon="location" label={getCommunityName(communityId)} />
    </>
  );
}
