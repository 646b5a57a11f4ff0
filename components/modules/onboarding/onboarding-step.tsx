import { StackActions, useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/app-text';
import { Gutter } from '@/components/ui/gutter';
import { ScrollScreen } from '@/components/ui/scroll-screen';
import { MAX_CONTROL_FONT_SCALE, RADII, SPACING } from '@/config/theme';
import { useTheme } from '@/hooks/use-theme';

import { EmergencyButton } from './emergency-button';

const STEPS = [1, 2, 3, 4] as const;

interface OnboardingStepProps {
  step: (typeof STEPS)[number];
  illustration?: ReactNode;
  title: string;
  message?: string;
  footer: ReactNode;
  children: ReactNode;
}

function StepIndicator({ step }: Pick<OnboardingStepProps, 'step'>): ReactNode {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const position = { step, stepCount: STEPS.length };
  return (
    <View accessible aria-label={t('onboarding.step', position)} style={styles.indicator}>
      <View style={styles.segments}>
        {STEPS.map((segment) => (
          <View
            key={segment}
            style={[
              styles.segment,
              { backgroundColor: segment <= step ? colors.primary : colors.surfacePressed },
            ]}
          />
        ))}
      </View>
      <AppText
        variant="caption"
        color="textSecondary"
        maxFontSizeMultiplier={MAX_CONTROL_FONT_SCALE}
      >
        {t('onboarding.shortStep', position)}
      </AppText>
    </View>
  );
}

/** The frame of each screen after Welcome. */
export function OnboardingStep({
  step,
  illustration,
  title,
  message,
  footer,
  children,
}: OnboardingStepProps): ReactNode {
  const navigation = useNavigation();
  const { isCompact, isLargeText } = useTheme();

  /** After a restart, the last step is the only one on the stack. */
  function goBack(): void {
    if (navigation.canGoBack()) navigation.goBack();
    else navigation.dispatch(StackActions.replace('Welcome'));
  }

  return (
    <ScrollScreen
      onBack={goBack}
      trailing={
        <>
          <StepIndicator step={step} />
          <EmergencyButton />
        </>
      }
      footer={footer}
    >
      <Gutter gap={SPACING.sm} style={styles.heading}>
        {!isCompact && !isLargeText && illustration}
        <AppText role="heading" variant={isCompact || isLargeText ? 'heading' : 'title'}>
          {title}
        </AppText>
        {!!message && <AppText color="textSecondary">{message}</AppText>}
      </Gutter>
      {children}
    </ScrollScreen>
  );
}

const styles = StyleSheet.create({
  indicator: { alignItems: 'center', gap: SPACING.xs, paddingTop: SPACING.md },
  segments: { flexDirection: 'row', gap: SPACING.xs },
  segment: { width: 28, height: SPACING.xs, borderRadius: RADII.pill },
  heading: { paddingBottom: SPACING.md },
});
