import { useNavigation } from '@react-navigation/native';
import { memo, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet } from 'react-native';

import { FavouritesStrip } from '@/components/common/favourites-strip';
import { DownloadNeeded } from '@/components/modules/communities/download-needed';
import { DialerStatusBanner } from '@/components/modules/permissions/dialer-status-banner';
import { AppText } from '@/components/ui/app-text';
import { Button } from '@/components/ui/button';
import { Gutter } from '@/components/ui/gutter';
import { SPACING } from '@/config/theme';
import { useDialerRole } from '@/hooks/use-dialer-role';
import { usePreference } from '@/hooks/use-preference';
import { useTheme } from '@/hooks/use-theme';

import { NumberField } from './number-field';

function SearchByNameButton(): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { role, missingCallScreenSetting } = useDialerRole();
  // The status banner needs this button's space.
  if (role === 'notHeld' || missingCallScreenSetting) return null;

  return (
    <Button
      variant="neutralOutline"
      size="small"
      icon="search-outline"
      label={t('dialPad.searchByName')}
      onPress={() =>
        navigation.navigate('Tabs', { screen: 'Search', params: { text: '' } }, { pop: true })
      }
      style={styles.searchButton}
    />
  );
}

/** Shown while the field is empty. */
export const IdlePanel = memo(function IdlePanel(): ReactNode {
  const { t } = useTranslation();
  const { isCompact } = useTheme();
  const isOnboardingComplete = usePreference('isOnboardingComplete');

  return (
    <ScrollView contentContainerStyle={styles.content}>
      {isOnboardingComplete && (
        <Gutter gap={SPACING.sm}>
          <DialerStatusBanner />
          <DownloadNeeded scope="selected" />
        </Gutter>
      )}
      <Gutter style={styles.prompt}>
        {!isCompact && <NumberField dialString="" />}
        {isOnboardingComplete ? (
          <SearchByNameButton />
        ) : (
          <AppText variant="secondary" color="textSecondary" isCentered>
            {t('dialPad.emergencyHint')}
          </AppText>
        )}
      </Gutter>
      {isOnboardingComplete && <FavouritesStrip />}
    </ScrollView>
  );
});

const styles = StyleSheet.create({
  content: { flexGrow: 1 },
  prompt: { flexGrow: 1, justifyContent: 'center' },
  searchButton: { alignSelf: 'center' },
});
