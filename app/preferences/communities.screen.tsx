import { useNavigation } from '@react-navigation/native';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { AvailableCommunities } from '@/components/modules/communities/available-communities';
import { CatalogPlaceholder } from '@/components/modules/communities/catalog-placeholder';
import { RemoveCommunitySheet } from '@/components/modules/communities/remove-community-sheet';
import { SearchAllSetting } from '@/components/modules/communities/search-all-setting';
import { TrackedCommunities } from '@/components/modules/communities/tracked-communities';
import { Gutter } from '@/components/ui/gutter';
import { ScrollScreen } from '@/components/ui/scroll-screen';
import { useCatalog } from '@/hooks/communities/use-catalog';
import { useCommunityEntries } from '@/hooks/communities/use-community-entries';
import { useFailureHaptic } from '@/hooks/communities/use-failure-haptic';
import { usePreference } from '@/hooks/use-preference';
import type { CommunityEntry } from '@/types/updates.types';

export function CommunitiesScreen(): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const catalog = useCatalog();
  const { entries, hasCatalog } = useCommunityEntries();
  const searchAllCommunities = usePreference('searchAllCommunities');
  const [entryToRemove, setEntryToRemove] = useState<CommunityEntry | null>(null);
  useFailureHaptic();

  const selectedEntries = entries.filter(({ isSelected }) => isSelected);
  const otherEntries = entries.filter(({ isSelected }) => !isSelected);
  const isTracked = (entry: CommunityEntry): boolean =>
    searchAllCommunities || entry.hasListings || entry.status.phase !== 'downloadNeeded';

  return (
    <ScrollScreen title={t('communities.title')} onBack={navigation.goBack}>
      {hasCatalog && (
        <Gutter>
          <SearchAllSetting entries={entries} />
        </Gutter>
      )}
      <TrackedCommunities
        title={t('communities.yours')}
        detail={t('communities.selectedCount', { selectedCount: selectedEntries.length })}
        entries={selectedEntries}
        onRemove={setEntryToRemove}
      />
      <TrackedCommunities
        title={t('communities.others')}
        detail={t('communities.othersDetail')}
        entries={otherEntries.filter(isTracked)}
        onRemove={searchAllCommunities ? undefined : setEntryToRemove}
      />
      <AvailableCommunities entries={otherEntries.filter((entry) => !isTracked(entry))} />
      {!hasCatalog && <CatalogPlaceholder {...catalog} />}
      <RemoveCommunitySheet entry={entryToRemove} onClose={() => setEntryToRemove(null)} />
    </ScrollScreen>
  );
}
