import { millisecondsInDay } from 'date-fns/constants';

import type { Notice } from '@/types/notice.types';
import type { Preferences } from '@/types/preferences.types';

const RETENTION_MS = 30 * millisecondsInDay;

/** Keeps the selected communities' notices until 30 days after their end or publish date. */
export function filterVisibleNotices<Item extends Notice>(
  notices: Item[],
  { communities, notifyPromotions }: Pick<Preferences, 'communities' | 'notifyPromotions'>,
  nowMs: number,
): Item[] {
  return notices.filter(
    (notice) =>
      communities.includes(notice.communityId) &&
      (notice.kind !== 'promotion' || notifyPromotions) &&
      Date.parse(notice.endsAt ?? notice.publishedAt) + RETENTION_MS > nowMs,
  );
}
