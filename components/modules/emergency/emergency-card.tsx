import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { AppText } from '@/components/ui/app-text';
import { Card } from '@/components/ui/card';
import { Gutter } from '@/components/ui/gutter';
import { Icon } from '@/components/ui/icon';
import { PressableBase } from '@/components/ui/pressable-base';
import { RADII, SIZES, SPACING } from '@/config/theme';
import { useCommunityName } from '@/hooks/use-community-name';
import { useEmergencyListings } from '@/hooks/use-emergency-listings';
import { useTheme } from '@/hooks/use-theme';

import { OrganisationRow } from './organisation-row';

const MAX_ROW_COUNT = 2;

/** The first volunteer organisations, under a link to all of them. Renders nothing without any. */
export function EmergencyCard(): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { colors } = useTheme();
  const getCommunityName = useCommunityName();
  const listings = useEmergencyListings().data?.slice(0, MAX_ROW_COUNT);
  if (!listings?.length) return null;

  return (
    <Gutter style={styles.container}>
      <PressableBase
        aria-label={t('emergency.organisations')}
        feedback="dim"
        onPress={() => navigation.navigate('Emergency')}
        targetStyle={styles.headerTarget}
        style={[styles.header, { backgroundColor: colors.primary }]}
      >
        <Icon name="medical" size={SIZES.icon.header} color="onPrimary" />
        <AppText variant="rowTitle" color="onPrimary" style={styles.title}>
          {t('emergency.organisations')}
        </AppText>
        <Icon name="chevron-forward" size={SIZES.icon.header} color="onPrimary" />
      </PressableBase>
      <Card hasRows style={styles.rows}>
        {listings.map((listing, index) => (
          <OrganisationRow
            key={listing.id}
            listing={listing}
            communityName={getCommunityName(listing.communityId)}
            hasDivider={index < listings.length - 1}
          />
        ))}
      </Card>
    </Gutter>
  );
}

const styles = StyleSheet.create({
  container: { paddingVertical: SPACING.sm },
  // Keeps the focus ring above the rows.
  headerTarget: { zIndex: 1 },
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
    minHeight: SIZES.touchTarget,
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.sm,
    borderTopLeftRadius: RADII.card,
    borderTopRightRadius: RADII.card,
  },
  title: { flex: 1 },
  rows: { borderTopLeftRadius: 0, borderTopRightRadius: 0 },
});
