import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { AppText } from '@/components/ui/app-text';
import { Row } from '@/components/ui/row';
import { SectionHeader } from '@/components/ui/section-header';
import { useCommunityEntries } from '@/hooks/communities/use-community-entries';
import { useStorageUsage } from '@/hooks/preferences/use-storage-usage';
import { summarizeNames } from '@/utils/community/community-text';
import { formatSize } from '@/utils/format-size';

import { LinkRow } from './link-row';
import { PreferenceSwitch } from './preference-switch';
import { UpdateRow } from './update-row';

function CommunitiesRow(): ReactNode {
  const { t } = useTranslation();
  const { entries } = useCommunityEntries();
  const names = entries.filter(({ isSelected }) => isSelected).map(({ name }) => name);
  return (
    <LinkRow
      route="Communities"
      icon="people-outline"
      title={t('communities.title')}
      subtitle={summarizeNames(names, t)}
    />
  );
}

function StorageRow(): ReactNode {
  const { t } = useTranslation();
  const { listingCount, sizeBytes } = useStorageUsage();
  return (
    <Row
      icon="server-outline"
      title={t('preferences.directory.storage')}
      subtitle={t('communities.listingCount', { count: listingCount })}
      trailing={
        <AppText variant="rowTitle">
          {sizeBytes.data !== null && formatSize(sizeBytes.data, t)}
          {sizeBytes.hasFailed && t('preferences.directory.storageUnknown')}
        </AppText>
      }
      hasDivider={false}
    />
  );
}

export function DirectorySection(): ReactNode {
  const { t } = useTranslation();
  return (
    <>
      <SectionHeader title={t('preferences.directory.title')} />
      <CommunitiesRow />
      <UpdateRow />
      <PreferenceSwitch
        name="wifiOnly"
        icon="wifi-outline"
        title={t('preferences.directory.wifiOnly')}
        subtitle={t('preferences.directory.wifiOnlyDetail')}
      />
      <StorageRow />
    </>
  );
}
