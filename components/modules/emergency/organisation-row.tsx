import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';

import { CallButton } from '@/components/common/call-button';
import { Row, type RowProps } from '@/components/ui/row';
import { useCallKeyTarget } from '@/hooks/use-call-key-target';
import { useFormatNumber } from '@/hooks/use-format-number';
import { useLanguage } from '@/hooks/use-language';
import { usePlaceCall } from '@/hooks/use-place-call';
import { usePreference } from '@/hooks/use-preference';
import type { Listing } from '@/types/directory.types';
import { joinDetails } from '@/utils/join-details';
import { toContactCard } from '@/utils/listing/contact-card';
import { isolateNumber } from '@/utils/phone/format-number';

interface OrganisationRowProps extends Pick<RowProps, 'leading' | 'hasDivider' | 'children'> {
  listing: Listing;
  /** Shown before the number. */
  communityName?: string;
}

export function OrganisationRow({
  listing,
  communityName,
  ...rowProps
}: OrganisationRowProps): ReactNode {
  const navigation = useNavigation();
  const placeCall = usePlaceCall();
  const formatNumber = useFormatNumber();
  const canOpenDetail = usePreference('isOnboardingComplete');
  const { name, phones } = toContactCard(listing, useLanguage());
  const number = phones[0]?.number;
  const callNumber = number ? () => placeCall(number, listing) : null;
  const focusHandlers = useCallKeyTarget(callNumber);
  const openDetail = (): void => navigation.navigate('ListingDetail', { listingId: listing.id });

  return (
    <Row
      {...rowProps}
      {...focusHandlers}
      title={name}
      subtitle={joinDetails(communityName, number && isolateNumber(formatNumber(number)))}
      action={callNumber && <CallButton isFilled name={name} onPress={callNumber} />}
      onPress={canOpenDetail ? openDetail : undefined}
    />
  );
}
