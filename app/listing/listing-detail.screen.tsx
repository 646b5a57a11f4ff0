import { useRoute, type RouteProp } from '@react-navigation/native';
import { useMemo, type ReactNode } from 'react';

import { CardDetail } from '@/components/modules/listing/card-detail';
import { DetailPlaceholder } from '@/components/modules/listing/detail-placeholder';
import { useContact } from '@/hooks/listing/use-contact';
import { useListing } from '@/hooks/listing/use-listing';
import { useLanguage } from '@/hooks/use-language';
import type { RootStackParamList } from '@/types/navigation.types';
import { toContactCard } from '@/utils/listing/contact-card';

function ListingDetail({ listingId }: { listingId: string }): ReactNode {
  const language = useLanguage();
  const { data: listing, isLoading, hasFailed, retry } = useListing(listingId);
  const card = useMemo(() => listing && toContactCard(listing, language), [listing, language]);

  if (card) return <CardDetail card={card} />;
  if (hasFailed) return <DetailPlaceholder state="loadFailed" onRetry={retry} />;
  return <DetailPlaceholder state={isLoading ? 'loading' : 'missingListing'} />;
}

function ContactDetail({ contactId }: { contactId: string }): ReactNode {
  const { contact, isLoading } = useContact(contactId);
  if (contact) return <CardDetail card={contact} />;
  return <DetailPlaceholder state={isLoading ? 'loading' : 'missingContact'} />;
}

export function ListingDetailScreen(): ReactNode {
  const { params } = useRoute<RouteProp<RootStackParamList, 'ListingDetail'>>();
  // The keys discard the previous entry's data when the route's parameters change.
  return 'listingId' in params ? (
    <ListingDetail key={params.listingId} listingId={params.listingId} />
  ) : (
    <ContactDetail key={params.contactId} contactId={params.contactId} />
  );
}
