import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { SectionHeader } from '@/components/ui/section-header';
import { RadioRow } from '@/components/ui/selection-rows';
import { Sheet } from '@/components/ui/sheet';
import type { CommunityFilterState } from '@/hooks/use-community-filter';
import { useCommunityName } from '@/hooks/use-community-name';
import { useInstalledCommunityIds } from '@/hooks/use-directory-state';
import { usePreference } from '@/hooks/use-preference';
import type { CommunityScope } from '@/types/search.types';

interface CommunityFilterSheetProps {
  filter: CommunityFilterState;
  isOpen: boolean;
  onClose(): void;
}

export function CommunityFilterSheet({
  filter: { scope, setScope, availableIds },
  isOpen,
  onClose,
}: CommunityFilterSheetProps): ReactNode {
  const { t } = useTranslation();
  const getName = useCommunityName();
  const selectedIds = usePreference('communities');
  const installedIds = useInstalledCommunityIds();
  const singleIds = availableIds.length > 1 ? availableIds : [];

  function selectScope(newScope: CommunityScope): void {
    setScope(newScope);
    onClose();
  }

  return (
    <Sheet isOpen={isOpen} onClose={onClose} title={t('search.communityFilter.title')}>
      <RadioRow
        title={t('search.communityFilter.selected')}
        subtitle={selectedIds.map(getName).join(', ')}
        subtitleProps={{ numberOfLines: 2 }}
        isChecked={scope === 'selected'}
        onPress={() => selectScope('selected')}
      />
      <RadioRow
        title={t('search.communityFilter.all')}
        subtitle={t('search.communityFilter.installed', { count: installedIds.length })}
        hasDivider={false}
        isChecked={scope === 'all'}
        onPress={() => selectScope('all')}
      />
      {singleIds.length > 0 && <SectionHeader title={t('search.communityFilter.single')} />}
      {singleIds.map((communityId, index) => (
        <RadioRow
          key={communityId}
          size="picker"
          title={getName(communityId)}
          subtitle={
            installedIds.includes(communityId)
              ? undefined
              : t('search.communityFilter.downloadNeeded')
          }
          subtitleProps={{ color: 'warning' }}
          hasDivider={index < singleIds.length - 1}
          isChecked={typeof scope === 'object' && scope.communityId === communityId}
          onPress={() => selectScope({ communityId })}
        />
      ))}
    </Sheet>
  );
}
