import { useRoute, type RouteProp } from '@react-navigation/native';
import { useState } from 'react';

import type { CallLogFilter } from '@/types/call-log.types';
import type { TabParamList } from '@/types/navigation.types';

/** The user's choice of filter, until the route asks for one again. */
export function useRecentsFilter(): [CallLogFilter, (filter: CallLogFilter) => void] {
  const { params } = useRoute<RouteProp<TabParamList, 'Recents'>>();
  const [filter, setFilter] = useState<CallLogFilter>(params?.filter ?? 'all');
  const [appliedParams, setAppliedParams] = useState(params);

  if (params !== appliedParams) {
    setAppliedParams(params);
    if (params) setFilter(params.filter);
  }
  return [filter, setFilter];
}
