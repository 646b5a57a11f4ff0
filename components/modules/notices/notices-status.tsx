import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/app-text';
import { Banner } from '@/components/ui/banner';
import { Gutter } from '@/components/ui/gutter';
import { Icon } from '@/components/ui/icon';
import { PressableBase } from '@/components/ui/pressable-base';
import { RADII, SPACING } from '@/config/theme';
import type { NoticeRefresh } from '@/hooks/notices/use-notice-refresh';
import { useLanguage } from '@/hooks/use-language';
import { useTheme } from '@/hooks/use-theme';
import { useToday } from '@/hooks/use-today';
import { formatDayAndTime, formatTime } from '@/utils/date/format-date';

import { NotificationsOffBanner } from './notifications-off-banner';

/** A button as well as a label, because a D-pad cannot pull to refresh. */
function RefreshBar({ refresh }: { refresh: NoticeRefresh }): ReactNode {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const language = useLanguage();
  const today = useToday();

  function describeFreshness(): string {
    if (refresh.isRefreshing || !refresh.fetchedAt) return t('notices.refreshing');
    const fetchedAtMs = Date.parse(refresh.fetchedAt);
    const time =
      fetchedAtMs >= today
        ? formatTime(fetchedAtMs, language)
        : formatDayAndTime(fetchedAtMs, today, language);
    return t('notices.updated', { time });
  }

  return (
    <PressableBase
      aria-busy={refresh.isRefreshing}
      onPress={refresh.refreshNotices}
      style={[styles.bar, { backgroundColor: colors.surface }]}
    >
      <Icon
        name={refresh.isOnline ? 'refresh' : 'cloud-offline-outline'}
        color={refresh.isOnline ? 'primary' : 'textSecondary'}
      />
      <View style={styles.texts}>
        <AppText variant="label" color={refresh.isOnline ? 'primary' : 'text'}>
          {t(refresh.isOnline ? 'notices.refresh' : 'notices.offline')}
        </AppText>
        <AppText variant="secondary" color="textSecondary">
          {describeFreshness()}
        </AppText>
      </View>
    </PressableBase>
  );
}

export function NoticesStatus({ refresh }: { refresh: NoticeRefresh }): ReactNode {
  const { t } = useTranslation();
  return (
    <Gutter gap={SPACING.sm}>
      <RefreshBar refresh={refresh} />
      {refresh.isOnline && refresh.failureMessage !== null && (
        <Banner
          tone="danger"
          icon="alert-circle-outline"
          title={t('notices.refreshFailed')}
          message={refresh.failureMessage}
        />
      )}
      <NotificationsOffBanner />
    </Gutter>
  );
}

const styles = StyleSheet.create({
  bar: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
    marginTop: SPACING.xs,
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.md,
    borderRadius: RADII.sheet,
  },
  texts: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    columnGap: SPACING.sm,
  },
});
