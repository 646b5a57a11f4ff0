import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { SourceBadge } from '@/components/common/source-badge';
import { AppText } from '@/components/ui/app-text';
import { Avatar } from '@/components/ui/avatar';
import { Badge } from '@/components/ui/badge';
import { SIZES, SPACING } from '@/config/theme';
import { useTheme } from '@/hooks/use-theme';
import type { ContactCard } from '@/types/listing-detail.types';
import { getOtherName } from '@/utils/listing/listing-names';

import { ListingBadges } from './listing-badges';

interface DetailHeaderProps {
  card: ContactCard;
  isBlocked: boolean;
}

export function DetailHeader({ card, isBlocked }: DetailHeaderProps): ReactNode {
  const { t } = useTranslation();
  const { isCompact } = useTheme();
  const { listing } = card;
  const otherName = listing && getOtherName(listing, card.name);
  return (
    <View style={styles.header}>
      <Avatar
        name={card.name}
        isBusiness={listing?.kind === 'business'}
        photoUri={card.photoUri}
        size={isCompact ? SIZES.avatar.favourite : SIZES.avatar.detail}
      />
      <AppText role="heading" variant="heading" isCentered style={styles.name}>
        {card.name}
      </AppText>
      {!!otherName && (
        <AppText color="textSecondary" isCentered>
          {otherName}
        </AppText>
      )}
      <View style={styles.badges}>
        {listing ? <ListingBadges listing={listing} /> : <SourceBadge source="contact" />}
        {isBlocked && <Badge tone="danger" icon="ban" label={t('listing.blocked')} />}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  header: { alignItems: 'center' },
  name: { marginTop: SPACING.md },
  badges: {
    alignSelf: 'stretch',
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'center',
    gap: SPACING.sm,
    marginTop: SPACING.sm,
  },
});
