import type { TFunction } from 'i18next';

import type { Community } from '@/types/directory.types';
import { formatSize } from '@/utils/format-size';
import { joinDetails } from '@/utils/join-details';

/** Returns "Boro Park" for `boro-park`. */
export function formatCommunityId(communityId: string): string {
  return communityId.replaceAll('-', ' ').replace(/\b\w/g, (letter) => letter.toUpperCase());
}

/** Returns "Monsey", "Monsey and Lakewood" or "Monsey, Lakewood and 2 more". */
export function summarizeNames(names: readonly string[], t: TFunction): string {
  const [first, second, ...others] = names;
  if (first === undefined) return t('communities.noneSelected.title');
  if (second === undefined) return first;
  if (others.length === 0) return t('communities.twoNames', { first, second });
  return t('communities.moreNames', { first, second, moreCount: others.length });
}

/** Editors name regions freely, so one without a translation is shown as it is. */
export function translateRegion(region: string, t: TFunction): string {
  const translations = new Map(Object.entries(t('communities.regions', { returnObjects: true })));
  return translations.get(region) ?? region;
}

/** Returns "18,250 listings · 3.1 MB". */
export function describeContents({ listingCount, sizeBytes }: Community, t: TFunction): string {
  return joinDetails(
    t('communities.listingCount', { count: listingCount }),
    formatSize(sizeBytes, t),
  );
}
