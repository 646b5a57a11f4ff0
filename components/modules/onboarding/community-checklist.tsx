import { Fragment, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { SearchAllSwitch } from '@/components/modules/communities/search-all-switch';
import { PreferenceSwitch } from '@/components/modules/preferences/preference-switch';
import { AppText } from '@/components/ui/app-text';
import { Card } from '@/components/ui/card';
import { Gutter } from '@/components/ui/gutter';
import { SectionHeader } from '@/components/ui/section-header';
import { CheckboxRow } from '@/components/ui/selection-rows';
import { useRegionGroups } from '@/hooks/communities/use-region-groups';
import type { DraftSelection } from '@/hooks/onboarding/use-draft-selection';
import { useConnection } from '@/hooks/use-connection';
import type { CommunityEntry } from '@/types/updates.types';
import { formatSize } from '@/utils/format-size';

interface CommunityChecklistProps extends DraftSelection {
  entries: readonly CommunityEntry[];
}

export function CommunityChecklist({
  entries,
  selection,
  setSelected,
  setSearchAll,
}: CommunityChecklistProps): ReactNode {
  const { t } = useTranslation();
  const groups = useRegionGroups(entries);
  const isOnMobileData = useConnection() === 'cellular';
  return (
    <>
      <Gutter>
        <Card hasRows>
          <SearchAllSwitch
            entries={entries}
            isChecked={selection.searchAllCommunities}
            onChange={setSearchAll}
            hasDivider={isOnMobileData}
          />
          {isOnMobileData && (
            <PreferenceSwitch
              name="wifiOnly"
              title={t('onboarding.picker.wifiOnly')}
              subtitle={t('onboarding.picker.wifiOnlyDetail')}
              hasDivider={false}
            />
          )}
        </Card>
      </Gutter>
      {groups.map((group) => (
        <Fragment key={group.region}>
          <SectionHeader title={group.region} />
          {group.entries.map(({ community, name }, index) => (
            <CheckboxRow
              key={community.id}
              title={name}
              subtitle={t('communities.listingCount', { count: community.listingCount })}
              trailing={
                <AppText variant="secondary" color="textSecondary">
                  {formatSize(community.sizeBytes, t)}
                </AppText>
              }
              isChecked={selection.communities.includes(community.id)}
              onChange={(isChecked) => setSelected(community.id, isChecked)}
              hasDivider={index < group.entries.length - 1}
            />
          ))}
        </Fragment>
      ))}
    </>
  );
}
