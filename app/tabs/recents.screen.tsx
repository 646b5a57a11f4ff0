import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { TabHeader } from '@/components/common/tab-header';
import { CallLogGate } from '@/components/modules/recents/call-log-gate';
import { FilteredRecents } from '@/components/modules/recents/filtered-recents';
import { Gutter } from '@/components/ui/gutter';
import { Screen } from '@/components/ui/screen';
import { Segments } from '@/components/ui/segments';
import { SPACING } from '@/config/theme';
import { useMarkMissedCallsRead } from '@/hooks/recents/use-mark-missed-calls-read';
import { useRecentsFilter } from '@/hooks/recents/use-recents-filter';
import type { CallLogFilter } from '@/types/call-log.types';

const FILTERS: CallLogFilter[] = ['all', 'incoming', 'outgoing', 'missed'];

function CallLog(): ReactNode {
  const { t } = useTranslation();
  const [filter, setFilter] = useRecentsFilter();
  const markMissedCallsRead = useMarkMissedCallsRead();
  const options = FILTERS.map((value) => ({ value, label: t(`recents.filters.${value}`) }));

  return (
    <View style={styles.fill} onTouchStart={markMissedCallsRead}>
      <Gutter style={styles.filters}>
        <Segments
          label={t('recents.filters.label')}
          options={options}
          value={filter}
          onChange={setFilter}
        />
      </Gutter>
      <FilteredRecents filter={filter} />
    </View>
  );
}

export function RecentsScreen(): ReactNode {
  const { t } = useTranslation();
  return (
    <Screen isTab>
      <TabHeader title={t('common.tabs.recents')} />
      <CallLogGate>
        <CallLog />
      </CallLogGate>
    </Screen>
  );
}

const styles = StyleSheet.create({ fill: { flex: 1 }, filters: { paddingVertical: SPACING.xs } });
