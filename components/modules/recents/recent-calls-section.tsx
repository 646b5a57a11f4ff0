import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Gutter } from '@/components/ui/gutter';
import { SectionHeader } from '@/components/ui/section-header';
import { useCallsWithNumbers } from '@/hooks/recents/use-calls-with-numbers';

import { CallHistoryCard } from './call-history-card';

const MAX_LISTED_CALL_COUNT = 20;

/** The newest calls with a contact or a listing. Renders nothing if there are none. */
export function RecentCallsSection({ numbers }: { numbers: readonly string[] }): ReactNode {
  const { t } = useTranslation();
  const calls = useCallsWithNumbers(numbers, MAX_LISTED_CALL_COUNT);
  if (calls.length === 0) return null;
  return (
    <View>
      <SectionHeader title={t('recents.recentCalls')} />
      <Gutter>
        <CallHistoryCard calls={calls} />
      </Gutter>
    </View>
  );
}
