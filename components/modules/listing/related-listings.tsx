import { StackActions, useNavigation } from '@react-navigation/native';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Avatar } from '@/components/ui/avatar';
import { Button } from '@/components/ui/button';
import { Gutter } from '@/components/ui/gutter';
import { Icon } from '@/components/ui/icon';
import { Row } from '@/components/ui/row';
import { SectionHeader } from '@/components/ui/section-header';
import { useRelatedListings } from '@/hooks/listing/use-related-listings';
import { useCommunityName } from '@/hooks/use-community-name';
import { useFormatNumber } from '@/hooks/use-format-number';
import { useLanguage } from '@/hooks/use-language';
import type { ContactPhone } from '@/types/contact.types';
import type { Listing, ListingMatch } from '@/types/directory.types';
import { joinDetails } from '@/utils/join-details';
import { getListingName } from '@/utils/listing/listing-text';
import { isolateNumber } from '@/utils/phone/format-number';
import { getListingDialString } from '@/utils/phone/listing-phone';

/** An institution's switchboard can have hundreds of listings. */
const PAGE_SIZE = 10;

function RelatedRow({
  match,
  hasDivider,
}: {
  match: ListingMatch;
  hasDivider: boolean;
}): ReactNode {
  const navigation = useNavigation();
  const formatNumber = useFormatNumber();
  const getCommunityName = useCommunityName();
  const { listing, phone } = match;
  const name = getListingName(listing, useLanguage());
  const number = isolateNumber(
    formatNumber(getListingDialString({ ...phone, extension: undefined })),
  );

  return (
    <Row
      leading={<Avatar name={name} isBusiness={listing.kind === 'business'} />}
      title={name}
      subtitle={joinDetails(getCommunityName(listing.communityId), number)}
      trailing={<Icon name="chevron-forward" color="textSecondary" />}
      hasDivider={hasDivider}
      onPress={() =>
        navigation.dispatch(StackActions.push('ListingDetail', { listingId: listing.id }))
      }
    />
  );
}

interface RelatedListingsProps {
  phones: ContactPhone[];
  ownListing?: Listing;
}

/** Renders nothing if no other listing has one of `phones`. */
export function RelatedListings({ phones, ownListing }: RelatedListingsProps): ReactNode {
  const { t } = useTranslation();
  const matches = useRelatedListings(phones, ownListing);
  const [rowLimit, setRowLimit] = useState(PAGE_SIZE);
  if (matches.length === 0) return null;

  return (
    <>
      <SectionHeader title={t('listing.alsoListed')} />
      {matches.slice(0, rowLimit).map((match, index) => (
        <RelatedRow key={match.listing.id} match={match} hasDivider={index < matches.length - 1} />
      ))}
      {matches.length > rowLimit && (
        <Gutter>
          <Button
            variant="text"
            label={t('listing.showMore')}
            onPress={() => setRowLimit(rowLimit + PAGE_SIZE)}
          />
        </Gutter>
      )}
    </>
  );
}
