import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { CatalogPlaceholder } from '@/components/modules/communities/catalog-placeholder';
import { CommunityChecklist } from '@/components/modules/onboarding/community-checklist';
import { OnboardingStep } from '@/components/modules/onboarding/onboarding-step';
import { Button } from '@/components/ui/button';
import { useCatalog } from '@/hooks/communities/use-catalog';
import { useCommunityEntries } from '@/hooks/communities/use-community-entries';
import { useDraftSelection } from '@/hooks/onboarding/use-draft-selection';
import { useRunAction } from '@/hooks/use-run-action';
import { useSavePreferences } from '@/hooks/use-save-preferences';
import { useServices } from '@/hooks/use-services';
import type { OnboardingScreenProps } from '@/types/onboarding.types';
import { sumSizeBytes } from '@/utils/community/community-entries';
import { formatSize } from '@/utils/format-size';

export function CommunityPickerScreen({ navigation }: OnboardingScreenProps): ReactNode {
  const { t } = useTranslation();
  const { updates } = useServices();
  const runAction = useRunAction();
  const savePreferences = useSavePreferences();
  const catalog = useCatalog();
  const { entries, hasCatalog } = useCommunityEntries();
  const draft = useDraftSelection(entries);
  const { communities, searchAllCommunities } = draft.selection;

  function getButtonLabel(): string {
    if (communities.length === 0) return t('onboarding.picker.chooseOne');
    const downloads = entries
      .filter(({ community }) => searchAllCommunities || communities.includes(community.id))
      .filter(({ status }) => status.phase !== 'installed');
    if (downloads.length === 0) return t('onboarding.continue');
    const size = formatSize(sumSizeBytes(downloads), t);
    return t('onboarding.picker.download', { count: downloads.length, size });
  }

  async function confirmSelection(): Promise<void> {
    await updates.replaceSelection(draft.selection);
    navigation.navigate('FirstDownload');
  }

  // The app may already be the phone's only dialer, so a missing list must not block the way to it.
  const footer = hasCatalog ? (
    <Button
      label={getButtonLabel()}
      disabled={communities.length === 0}
      onPress={() => runAction('select communities', confirmSelection, t('preferences.saveFailed'))}
    />
  ) : (
    <Button
      variant="outline"
      label={t('onboarding.picker.later')}
      onPress={() => savePreferences({ isOnboardingComplete: true })}
    />
  );

  return (
    <OnboardingStep step={3} title={t('onboarding.picker.title')} footer={footer}>
      {hasCatalog ? (
        <CommunityChecklist entries={entries} {...draft} />
      ) : (
        <CatalogPlaceholder {...catalog} />
      )}
    </OnboardingStep>
  );
}
