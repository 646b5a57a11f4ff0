import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/app-text';
import { Button } from '@/components/ui/button';
import { Card } from '@/components/ui/card';
import { SPACING } from '@/config/theme';
import { useLanguage } from '@/hooks/use-language';
import { useTheme } from '@/hooks/use-theme';
import { useToday } from '@/hooks/use-today';
import type { CallLogEntry } from '@/types/call-log.types';
import { formatDayAndTime, formatDuration } from '@/utils/date/format-date';

import { DirectionIcon } from './direction-icon';

const COLLAPSED_CALL_COUNT = 3;

function CallHistoryRow({ call }: { call: CallLogEntry }): ReactNode {
  const { t } = useTranslation();
  const { isLargeText } = useTheme();
  const language = useLanguage();
  const time = formatDayAndTime(call.startedAtMs, useToday(), language);
  const duration = call.durationSec > 0 && (
    <AppText variant="secondary" color="textSecondary">
      {formatDuration(call.durationSec, language)}
    </AppText>
  );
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
        {isLargeText && duration}
      </View>
      {!isLargeText && duration}
    </View>
  );
}

/** Lists the first of `calls`, and the rest on request. */
export function CallHistoryCard({ calls }: { calls: readonly CallLogEntry[] }): ReactNode {
  const { t } = useTranslation();
  const [isExpanded, setIsExpanded] = useState(false);
  const listedCalls = isExpanded ? calls : calls.slice(0, COLLAPSED_CALL_COUNT);
  const hiddenCount = calls.length - listedCalls.length;
  return (
    <Card style={styles.card}>
      {listedCalls.map((call) => (
        <CallHistoryRow key={call.id} call={call} />
      ))}
      {hiddenCount > 0 && (
        <Button
          variant="text"
          size="small"
          label={t('recents.showMoreCalls', { count: hiddenCount })}
          onPress={() => setIsExpanded(true)}
          style={styles.moreButton}
        />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: SPACING.md, paddingVertical: SPACING.md },
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACING.md },
  summary: { flex: 1 },
  moreButton: { marginVertical: -SPACING.sm },
});
