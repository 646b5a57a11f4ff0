import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { StyleProp, ViewStyle } from 'react-native';

import { AppText } from '@/components/ui/app-text';
import { Banner } from '@/components/ui/banner';
import { Card } from '@/components/ui/card';
import { ProgressBar } from '@/components/ui/progress-bar';
import { useCommunityEntries } from '@/hooks/communities/use-community-entries';
import { useFailureHaptic } from '@/hooks/communities/use-failure-haptic';
import { usePreference } from '@/hooks/use-preference';
import { findLeadingStatus, getTotalProgress } from '@/utils/community/community-entries';
import { summarizeNames } from '@/utils/community/community-text';

import { DownloadButton } from './download-button';
import { FailureMessage } from './failure-message';
import { STATUS_APPEARANCES } from './status-appearance';
import { StatusRow } from './status-row';

interface DownloadNeededProps {
  scope?: 'selected' | 'all';
  /** Overrides `scope`. */
  communityIds?: readonly string[];
  style?: StyleProp<ViewStyle>;
}

function NoCommunityBanner({ style }: Pick<DownloadNeededProps, 'style'>): ReactNode {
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
      style={style}
    />
  );
}

/** One card for the communities in scope that have no listings on the phone, if there are any. */
export function DownloadNeeded({
  scope = 'selected',
  communityIds,
  style,
}: DownloadNeededProps): ReactNode {
  const { t } = useTranslation();
  const { entries, isLoaded, wasReset } = useCommunityEntries();
  const isOnboardingComplete = usePreference('isOnboardingComplete');
  useFailureHaptic();
  if (!isLoaded || !isOnboardingComplete) return null;
  if (!entries.some(({ isSelected, hasListings }) => isSelected || hasListings)) {
    return <NoCommunityBanner style={style} />;
  }

  const missingEntries = entries.filter(
    ({ community, isSelected, hasListings }) =>
      !hasListings && (communityIds?.includes(community.id) ?? (scope === 'all' || isSelected)),
  );
  const status = findLeadingStatus(missingEntries);
  if (!status) return null;

  // A community that nobody asked for is not named among those that are running or have failed.
  const shownEntries = missingEntries.filter(
    (entry) => status.phase === 'downloadNeeded' || entry.status.phase !== 'downloadNeeded',
  );
  const name = summarizeNames(
    shownEntries.map((entry) => entry.name),
    t,
  );
  const shownIds = shownEntries.map(({ community }) => community.id);
  const hasNote = wasReset || status.phase === 'failed' || 'fraction' in status;

  return (
    <Card hasRows style={style}>
      <StatusRow
        title={name}
        subtitle={t(`communities.status.${status.phase}`)}
        subtitleProps={{ color: STATUS_APPEARANCES[status.phase].textColor }}
        action={
          <DownloadButton
            variant="outline"
            communityIds={shownIds}
            name={name}
            phase={status.phase}
          />
        }
        hasDivider={false}
        note={
          hasNote && (
            <>
              {wasReset && (
                <AppText variant="caption" color="textSecondary">
                  {t('communities.wasReset')}
                </AppText>
              )}
              {status.phase === 'failed' && <FailureMessage failure={status.failure} />}
              {'fraction' in status && (
                <ProgressBar
                  progress={getTotalProgress(shownEntries).fraction}
                  label={t('communities.progressLabel', { name })}
                />
              )}
            </>
          )
        }
      />
    </Card>
  );
}
