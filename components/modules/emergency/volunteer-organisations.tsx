import { Fragment, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { DownloadNeeded } from '@/components/modules/communities/download-needed';
import { AppText } from '@/components/ui/app-text';
import { Banner } from '@/components/ui/banner';
import { Gutter } from '@/components/ui/gutter';
import { IconCircle } from '@/components/ui/icon-circle';
import { SectionHeader } from '@/components/ui/section-header';
import { SkeletonRows } from '@/components/ui/skeleton-rows';
import { SPACING } from '@/config/theme';
import { useCommunityName } from '@/hooks/use-community-name';
import { useInstalledCommunityIds } from '@/hooks/use-directory-state';
import { useEmergencyListings } from '@/hooks/use-emergency-listings';
import { usePreference } from '@/hooks/use-preference';
import type { Listing } from '@/types/directory.types';
import { getEmergencyCategory } from '@/utils/listing/emergency-listings';

import { OrganisationRow } from './organisation-row';

const CATEGORY_ICONS = {
  medical: 'medkit-outline',
  safety: 'shield-outline',
  other: 'help-buoy-outline',
} as const;

/** `listings` are sorted by community. */
function OrganisationList({ listings }: { listings: Listing[] }): ReactNode {
  const { t } = useTranslation();
  const getCommunityName = useCommunityName();
  return listings.map((listing, index) => (
    <Fragment key={listing.id}>
      {listing.communityId !== listings[index - 1]?.communityId && (
        <SectionHeader
          title={getCommunityName(listing.communityId)}
          detail={t('emergency.volunteers')}
        />
      )}
      <OrganisationRow
        listing={listing}
        leading={<IconCircle icon={CATEGORY_ICONS[getEmergencyCategory(listing)]} />}
        hasDivider={listing.communityId === listings[index + 1]?.communityId}
      >
        {!!listing.details && (
          <AppText variant="caption" color="textSecondary" numberOfLines={2}>
            {listing.details}
          </AppText>
        )}
      </OrganisationRow>
    </Fragment>
  ));
}

function NoOrganisations(): ReactNode {
  const { t } = useTranslation();
  const installedIds = useInstalledCommunityIds();
  const hasDirectory = usePreference('communities').some((id) => installedIds.includes(id));
  if (hasDirectory) return <Banner message={t('emergency.noneListed')} />;
  return (
    <Banner
      icon="book-outline"
      title={t('emergency.noDirectory.title')}
      message={t('emergency.noDirectory.message')}
    />
  );
}

export function VolunteerOrganisations(): ReactNode {
  const { t } = useTranslation();
  const { data: listings, hasFailed, retry } = useEmergencyListings();

  if (hasFailed) {
    return (
      <Gutter style={styles.banners}>
        <Banner
          tone="danger"
          icon="alert-circle-outline"
          title={t('emergency.failed.title')}
          message={t('emergency.failed.message')}
          action={{ label: t('common.retry'), onPress: retry }}
        />
      </Gutter>
    );
  }
  if (!listings) return <SkeletonRows rowCount={3} />;

  return (
    <>
      <OrganisationList listings={listings} />
      <Gutter gap={SPACING.sm} style={styles.banners}>
        {listings.length === 0 && <NoOrganisations />}
        <DownloadNeeded scope="selected" />
      </Gutter>
    </>
  );
}

const styles = StyleSheet.create({ banners: { paddingTop: SPACING.md } });
