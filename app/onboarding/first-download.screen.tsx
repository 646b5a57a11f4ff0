import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { CommunityRow } from '@/components/modules/communities/community-row';
import { OnboardingStep } from '@/components/modules/onboarding/onboarding-step';
import { OverallProgress } from '@/components/modules/onboarding/overall-progress';
import { AppText } from '@/components/ui/app-text';
import { Button } from '@/components/ui/button';
import { Gutter } from '@/components/ui/gutter';
import { SPACING } from '@/config/theme';
import { useCommunityEntries } from '@/hooks/communities/use-community-entries';
import { useFailureHaptic } from '@/hooks/communities/use-failure-haptic';
import { usePreference } from '@/hooks/use-preference';
import { useSavePreferences } from '@/hooks/use-save-preferences';
import { getTotalProgress } from '@/utils/community/community-entries';

export function FirstDownloadScreen(): ReactNode {
  const { t } = useTranslation();
  const savePreferences = useSavePreferences();
  const searchAllCommunities = usePreference('searchAllCommunities');
  const entries = useCommunityEntries().entries.filter(
    ({ isSelected }) => isSelected || searchAllCommunities,
  );
  const isReady = entries.every(({ status }) => status.phase === 'installed');
  const isRunning = entries.some(({ status }) => 'fraction' in status || status.phase === 'queued');
  useFailureHaptic();

  return (
    <OnboardingStep
      step={4}
      title={t(`onboarding.download.${isReady ? 'readyTitle' : 'title'}`)}
      message={t(`onboarding.download.${isReady ? 'readyMessage' : 'message'}`)}
      footer={
        <Button
          label={t('onboarding.download.finish')}
          onPress={() => savePreferences({ isOnboardingComplete: true })}
        />
      }
    >
      <OverallProgress {...getTotalProgress(entries)} />
      {entries.map((entry, index) => (
        <CommunityRow
          key={entry.community.id}
          entry={entry}
          hasDivider={index < entries.length - 1}
        />
      ))}
      {!isReady && (
        <Gutter style={styles.note}>
          <AppText variant="secondary" color="textSecondary" isCentered>
            {t(`onboarding.download.${isRunning ? 'continuesNote' : 'laterNote'}`)}
          </AppText>
        </Gutter>
      )}
    </OnboardingStep>
  );
}

const styles = StyleSheet.create({ note: { marginTop: 'auto', paddingTop: SPACING.lg } });
