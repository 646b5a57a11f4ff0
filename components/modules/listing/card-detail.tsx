import { useMemo, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { RecentCallsSection } from '@/components/modules/recents/recent-calls-section';
import { Button } from '@/components/ui/button';
import { ButtonGroup } from '@/components/ui/button-group';
import { Gutter } from '@/components/ui/gutter';
import { SPACING } from '@/config/theme';
import { useCardActions } from '@/hooks/listing/use-card-actions';
import { useNumberBlocking } from '@/hooks/use-number-blocking';
import { useTheme } from '@/hooks/use-theme';
import type { ContactCard } from '@/types/listing-detail.types';

import { CopyButton } from './copy-button';
import { DetailHeader } from './detail-header';
import { DetailLayout } from './detail-layout';
import { ExportButton } from './export-button';
import { FavouriteButton } from './favourite-button';
import { FieldCard } from './field-card';
import { ListingNotes } from './listing-notes';
import { QuickActions } from './quick-actions';
import { RelatedListings } from './related-listings';

export function CardDetail({ card }: { card: ContactCard }): ReactNode {
  const { listing } = card;
  const { t } = useTranslation();
  const { isCompact, isLargeText } = useTheme();
  const { shareCard } = useCardActions();
  const numbers = useMemo(() => card.phones.map(({ number }) => number), [card.phones]);
  const { canBlock, isBlocked, toggleBlocked } = useNumberBlocking(numbers);

  // Blocking an emergency organisation would also block its call back.
  const isBlockOffered = canBlock && (isBlocked || !listing?.isEmergency);
  const hasFooter = !isCompact && !isLargeText;
  const buttons = (
    <ButtonGroup>
      <Button
        variant="outline"
        icon="share-social-outline"
        label={t('listing.share')}
        onPress={() => shareCard(card)}
      />
      {isCompact && <CopyButton card={card} />}
      {listing && <ExportButton listing={listing} />}
    </ButtonGroup>
  );

  return (
    <DetailLayout
      name={card.name}
      appBarAction={listing && <FavouriteButton listingId={listing.id} />}
      footer={hasFooter && buttons}
    >
      <Gutter gap={isCompact ? SPACING.md : SPACING.lg}>
        <DetailHeader card={card} isBlocked={isBlocked} />
        <QuickActions card={card} />
        <FieldCard card={card} />
        {!hasFooter && buttons}
        {listing && <ListingNotes listing={listing} />}
      </Gutter>
      <RecentCallsSection numbers={numbers} />
      <RelatedListings phones={card.phones} ownListing={listing} />
      {isBlockOffered && (
        <Gutter style={styles.block}>
          <Button
            variant="plain"
            icon="ban-outline"
            label={t(isBlocked ? 'listing.unblock' : 'listing.block', { count: numbers.length })}
            onPress={toggleBlocked}
          />
        </Gutter>
      )}
    </DetailLayout>
  );
}

const styles = StyleSheet.create({ block: { paddingTop: SPACING.sm } });
