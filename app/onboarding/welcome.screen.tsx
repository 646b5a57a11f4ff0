import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { EmergencyButton } from '@/components/modules/onboarding/emergency-button';
import { WelcomeIllustration } from '@/components/modules/onboarding/welcome-illustration';
import { AppText } from '@/components/ui/app-text';
import { Button } from '@/components/ui/button';
import { Gutter } from '@/components/ui/gutter';
import { Logo } from '@/components/ui/logo';
import { ScrollScreen } from '@/components/ui/scroll-screen';
import { SIZES, SPACING } from '@/config/theme';
import { useLanguageSwitch } from '@/hooks/onboarding/use-language-switch';
import { useTheme } from '@/hooks/use-theme';
import type { OnboardingScreenProps } from '@/types/onboarding.types';

export function WelcomeScreen({ navigation }: OnboardingScreenProps): ReactNode {
  const { t } = useTranslation();
  const { isCompact, isLargeText, gutter } = useTheme();
  const { otherLanguage, switchLanguage } = useLanguageSwitch();
  // Separate texts, because each script has its own font.
  const wordmarkParts = isLargeText
    ? [t('common.appName')]
    : [t('common.appName'), '·', t('common.appName', { lng: otherLanguage })];

  return (
    <ScrollScreen
      trailing={
        <>
          <View accessible style={styles.wordmark}>
            {wordmarkParts.map((part) => (
              <AppText key={part} variant="rowTitle" color="primary">
                {part}
              </AppText>
            ))}
          </View>
          <EmergencyButton />
        </>
      }
      footer={
        <>
          <Button
            label={t('onboarding.welcome.start')}
            onPress={() => navigation.navigate('DialerRole')}
          />
          <Button
            variant="outline"
            icon="globe-outline"
            label={t('onboarding.welcome.continueInLanguage', { lng: otherLanguage })}
            onPress={switchLanguage}
          />
        </>
      }
    >
      <Gutter gap={gutter} style={styles.content}>
        {isLargeText ? (
          <View style={styles.logo}>
            <Logo size={SIZES.avatar.detail} />
          </View>
        ) : (
          <WelcomeIllustration />
        )}
        <View style={styles.text}>
          <AppText
            role="heading"
            variant={isCompact || isLargeText ? 'heading' : 'display'}
            isCentered
          >
            {t('onboarding.welcome.title')}
          </AppText>
          <AppText color="textSecondary" isCentered>
            {t('onboarding.welcome.message')}
          </AppText>
        </View>
      </Gutter>
    </ScrollScreen>
  );
}

const styles = StyleSheet.create({
  wordmark: { flexDirection: 'row', gap: SPACING.sm, paddingHorizontal: SPACING.xs },
  content: { flexGrow: 1, justifyContent: 'center' },
  logo: { alignItems: 'center' },
  text: { gap: SPACING.sm, paddingHorizontal: SPACING.sm },
});
