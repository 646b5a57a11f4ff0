import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Banner } from '@/components/ui/banner';
import { useCommunityEntries } from '@/hooks/communities/use-community-entries';
import { usePreference } from '@/hooks/use-preference';
import { findLeadingStatus } from '@/utils/community/community-entries';

import { DownloadCard } from './download-card';

interface DownloadNeededProps {
  scope?: 'selected' | 'all';
  /** Overrides `scope`. */
  communityIds?: readonly string[];
}

function NoCommunityBanner(): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <Banner
      icon="people-outline"
      title={t('communities.noneSelected.title')}
      message={t('communities.noneSelected.message')}
      action={{
        label: t('communities.noneSelected.action'),
        onPress: () => navigation.navigate('Communities'),
      }}
    />
  );
}

/**
 * Offers to download the communities in scope that have no listings on the phone, or to choose
 * communities if none in scope is selected or installed.
 */
export function DownloadNeeded({
  scope = 'selected',
  communityIds,
}: DownloadNeededProps): ReactNode {
  const { entries, isLoaded } = useCommunityEntries();
  const isOnboardingComplete = usePreference('isOnboardingComplete');
  if (!isLoaded || !isOnboardingComplete) return null;

  const entriesInScope = entries.filter(
    ({ community, isSelected }) =>
      communityIds?.includes(community.id) ?? (scope === 'all' || isSelected),
  );
  if (!entriesInScope.some(({ isSelected, hasListings }) => isSelected || hasListings)) {
    return <NoCommunityBanner />;
  }

  const missingEntries = entriesInScope.filter(({ hasListings }) => !hasListings);
  const status = findLeadingStatus(missingEntries);
  if (!status) return null;

  // A community that nobody asked for is not named among those that are running or have failed.
  const shownEntries = missingEntries.filter(
    (entry) => status.phase === 'downloadNeeded' || entry.status.phase !== 'downloadNeeded',
  );
  return <DownloadCard entries={shownEntries} status={status} />;
}
