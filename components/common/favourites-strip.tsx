import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/app-text';
import { Avatar } from '@/components/ui/avatar';
import { PressableBase } from '@/components/ui/pressable-base';
import { SectionHeader } from '@/components/ui/section-header';
import { MAX_CONTROL_FONT_SCALE, RADII, SIZES, SPACING } from '@/config/theme';
import { useFavouriteListings } from '@/hooks/use-favourite-listings';
import { useLanguage } from '@/hooks/use-language';
import { useTheme } from '@/hooks/use-theme';
import type { Listing } from '@/types/directory.types';
import { getListingName } from '@/utils/listing/listing-text';
import { getShortName } from '@/utils/listing/listing-names';

const ITEM_WIDTH = 84;

function Favourite({ listing }: { listing: Listing }): ReactNode {
  const navigation = useNavigation();
  const language = useLanguage();
  const { isCompact } = useTheme();
  const name = getListingName(listing, language);

  return (
    <PressableBase
      aria-label={name}
      hasInsetFocusRing
      onPress={() => navigation.navigate('ListingDetail', { listingId: listing.id })}
      style={styles.item}
    >
      <Avatar
        name={name}
        isBusiness={listing.kind === 'business'}
        size={isCompact ? SIZES.avatar.list : SIZES.avatar.favourite}
      />
      <AppText variant="caption" numberOfLines={1} maxFontSizeMultiplier={MAX_CONTROL_FONT_SCALE}>
        {getShortName(listing, language)}
      </AppText>
    </PressableBase>
  );
}

/** Spans the screen's width. Renders nothing without favourites. */
export function FavouritesStrip(): ReactNode {
  const { t } = useTranslation();
  const { gutter } = useTheme();
  const listings = useFavouriteListings();
  if (listings.length === 0) return null;

  return (
    <View>
      <SectionHeader title={t('search.favourites')} />
      <ScrollView
        horizontal
        keyboardShouldPersistTaps="handled"
        showsHorizontalScrollIndicator={false}
        contentContainerStyle={{ paddingHorizontal: gutter - SPACING.sm }}
      >
        {listings.map((listing) => (
          <Favourite key={listing.id} listing={listing} />
        ))}
      </ScrollView>
    </View>
  );
}

const styles = StyleSheet.create({
  item: {
    width: ITEM_WIDTH,
    alignItems: 'center',
    gap: SPACING.xs,
    paddingVertical: SPACING.xs,
    borderRadius: RADII.tile,
  },
});
