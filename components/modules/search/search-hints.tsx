import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { DownloadNeeded } from '@/components/modules/communities/download-needed';
import { Banner } from '@/components/ui/banner';
import type { CommunityFilterState } from '@/hooks/use-community-filter';
import { usePermission } from '@/hooks/use-permission';

/** Says what the search does not cover, and how to add it. */
export function SearchHints({ community }: { community: CommunityFilterState }): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { status, requestPermission } = usePermission('contacts');
  const { scope, availableIds } = community;

  return (
    <>
      {availableIds.length === 0 && (
        <Banner
          tone="warning"
          icon="cloud-download-outline"
          title={t('search.noDirectory.title')}
          message={t('search.noDirectory.message')}
          action={{
            label: t('search.noDirectory.action'),
            onPress: () => navigation.navigate('Communities'),
          }}
        />
      )}
      {typeof scope === 'string' ? (
        <DownloadNeeded scope={scope} />
      ) : (
        <DownloadNeeded communityIds={[scope.communityId]} />
      )}
      {status !== null && status !== 'allowed' && (
        <Banner
          tone="info"
          icon="people-outline"
          title={t('search.contactsDenied.title')}
          message={t('search.contactsDenied.message')}
          action={{
            label: t(status === 'blocked' ? 'common.openSettings' : 'search.contactsDenied.action'),
            onPress: requestPermission,
          }}
        />
      )}
    </>
  );
}
