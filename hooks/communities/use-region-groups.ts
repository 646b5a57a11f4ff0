import { useTranslation } from 'react-i18next';

import { useDeviceRegions } from '@/hooks/use-device-regions';
import type { CommunityEntry } from '@/types/updates.types';
import { groupByRegion, type RegionGroup } from '@/utils/community/community-entries';
import { translateRegion } from '@/utils/community/community-text';

/** Groups `entries` under translated region names, starting with the phone's own region. */
export function useRegionGroups(entries: readonly CommunityEntry[]): RegionGroup[] {
  const { t } = useTranslation();
  const [homeCountry] = useDeviceRegions();
  return groupByRegion(entries, homeCountry).map((group) => ({
    ...group,
    region: translateRegion(group.region, t),
  }));
}
