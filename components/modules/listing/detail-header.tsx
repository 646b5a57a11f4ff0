import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/app-text';
import { Avatar } from '@/components/ui/avatar';
import { SIZES, SPACING } from '@/config/theme';
import { useTheme } from '@/hooks/use-theme';
import type { ContactCard } from '@/types/listing-detail.types';

interface DetailHeaderProps {
  card: ContactCard;
  isBusiness: boolean;
  /** The name in the other language. */
  otherName?: string;
  badges: ReactNode;
}

export function DetailHeader({
  card,
  isBusiness,
  otherName,
  badges,
}: DetailHeaderProps): ReactNode {
  const { isCompact } = useTheme();
  return (
    <View style={styles.header}>
      <Avatar
        name={card.name}
        isBusiness={isBusiness}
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
      <View style={styles.badges}>{badges}</View>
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
