import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/app-text';
import { Card } from '@/components/ui/card';
import { SPACING } from '@/config/theme';
import { useLanguage } from '@/hooks/use-language';
import { useToday } from '@/hooks/use-today';
import type { CallLogEntry } from '@/types/call-log.types';
import { formatDayAndTime, formatDuration } from '@/utils/date/format-date';

import { DirectionIcon } from './direction-icon';

export const MAX_LISTED_CALL_COUNT = 5;

function CallHistoryRow({ call }: { call: CallLogEntry }): ReactNode {
  const { t } = useTranslation();
  const language = useLanguage();
  const time = formatDayAndTime(call.startedAtMs, useToday(), language);
  return (
    <View accessible style={styles.row}>
      <DirectionIcon direction={call.direction} />
      <View style={styles.summary}>
        <AppText variant="label" color={call.direction === 'missed' ? 'danger' : 'text'}>
          {t(`recents.directions.${call.direction}`)}
        </AppText>
        <AppText variant="secondary" color="textSecondary">
          {time}
        </AppText>
      </View>
      {call.durationSec > 0 && (
        <AppText variant="secondary" color="textSecondary">
          {formatDuration(call.durationSec, language)}
        </AppText>
      )}
    </View>
  );
}

/** Lists the first of `calls`, and counts the rest. */
export function CallHistoryCard({ calls }: { calls: readonly CallLogEntry[] }): ReactNode {
  const { t } = useTranslation();
  const unlistedCount = calls.length - MAX_LISTED_CALL_COUNT;
  return (
    <Card style={styles.card}>
      {calls.slice(0, MAX_LISTED_CALL_COUNT).map((call) => (
        <CallHistoryRow key={call.id} call={call} />
      ))}
      {unlistedCount > 0 && (
        <AppText variant="caption" color="textSecondary">
          {t('recents.earlierCalls', { count: unlistedCount })}
        </AppText>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: SPACING.md, paddingVertical: SPACING.md },
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACING.md },
  summary: { flex: 1 },
});
