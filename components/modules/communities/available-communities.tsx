import { Fragment, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { IconCircle } from '@/components/ui/icon-circle';
import { SectionHeader } from '@/components/ui/section-header';
import { useRegionGroups } from '@/hooks/communities/use-region-groups';
import type { CommunityEntry } from '@/types/updates.types';
import { describeContents } from '@/utils/community/community-text';

import { AddCommunityButton } from './add-community-button';
import { StatusRow } from './status-row';

export function AvailableCommunities({
  entries,
}: {
  entries: readonly CommunityEntry[];
}): ReactNode {
  const { t } = useTranslation();
  return useRegionGroups(entries).map((group, groupIndex) => (
    <Fragment key={group.region}>
      {groupIndex === 0 ? (
        <SectionHeader title={t('communities.addTitle')} detail={group.region} />
      ) : (
        <SectionHeader title={group.region} />
      )}
      {group.entries.map((entry, index) => (
        <StatusRow
          key={entry.community.id}
          leading={<IconCircle icon="location-outline" tone="neutral" />}
          title={entry.name}
          subtitle={describeContents(entry.community, t)}
          action={<AddCommunityButton entry={entry} />}
          hasDivider={index < group.entries.length - 1}
        />
      ))}
    </Fragment>
  ));
}
