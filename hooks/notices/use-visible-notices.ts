import { useMemo } from 'react';
import { useStore } from 'zustand';

import { usePreference } from '@/hooks/use-preference';
import { useServices } from '@/hooks/use-services';
import { useToday } from '@/hooks/use-today';
import type { CachedNotice } from '@/types/notice.types';
import { filterVisibleNotices } from '@/utils/notices/visible-notices';

export function useVisibleNotices(): CachedNotice[] {
  const notices = useStore(useServices().notices.store, (state) => state.notices);
  const communities = usePreference('communities');
  const notifyPromotions = usePreference('notifyPromotions');
  const today = useToday();
  return useMemo(
    () => filterVisibleNotices(notices, { communities, notifyPromotions }, today),
    [notices, communities, notifyPromotions, today],
  );
}
