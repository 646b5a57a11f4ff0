import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { DownloadNeeded } from '@/components/modules/communities/download-needed';
import { Banner } from '@/components/ui/banner';
import { usePermission } from '@/hooks/use-permission';
import type { CommunityScope } from '@/types/search.types';

/** Says what the search does not cover, and how to add it. */
export function SearchHints({ scope }: { scope: CommunityScope }): ReactNode {
  const { t } = useTranslation();
  const { status, requestPermission } = usePermission('contacts');

  return (
    <>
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
