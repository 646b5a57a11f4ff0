import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Divider } from 'react-native-paper';

import { AppText } from '@/components/ui/app-text';
import { Circle } from '@/components/ui/circle';
import { PressableBase } from '@/components/ui/pressable-base';
import { RADII, SIZES, SPACING } from '@/config/theme';
import { useCommunityName } from '@/hooks/use-community-name';
import { useLanguage } from '@/hooks/use-language';
import { useTheme } from '@/hooks/use-theme';
import type { CachedNotice } from '@/types/notice.types';
import { formatNoticeDates } from '@/utils/notices/notice-dates';

import { DateTile } from './date-tile';
import { NOTICE_APPEARANCES, NoticeLabel } from './notice-label';

export function NoticeRow({
  notice,
  onPress,
}: {
  notice: CachedNotice;
  onPress(): void;
}): ReactNode {
  const { t } = useTranslation();
  const { colors, gutter } = useTheme();
  const getCommunityName = useCommunityName();
  const dates = formatNoticeDates(notice, useLanguage());
  const { title, kind, isRead } = notice;
  const spokenParts = [
    title,
    t(`notices.kinds.${kind}`),
    getCommunityName(notice.communityId),
    dates,
  ];

  return (
    <PressableBase
      aria-label={(isRead ? spokenParts : [t('notices.unread'), ...spokenParts]).join(', ')}
      hasInsetFocusRing
      onPress={onPress}
      targetStyle={{ marginHorizontal: gutter - SPACING.sm }}
      style={styles.row}
    >
      <DateTile
        date={new Date(notice.startsAt ?? notice.publishedAt)}
        tone={isRead ? 'neutral' : NOTICE_APPEARANCES[kind].tone}
      />
      <View style={styles.lines}>
        <NoticeLabel notice={notice} />
        <AppText variant="rowTitle" weight={isRead ? 500 : 700}>
          {title}
        </AppText>
        <AppText
          variant="caption"
          weight={isRead ? 600 : 700}
          color={isRead ? 'textSecondary' : 'text'}
        >
          {dates}
        </AppText>
        {!!notice.body && (
          <AppText variant="secondary" color="textSecondary" numberOfLines={2}>
            {notice.body}
          </AppText>
        )}
        {!isRead && (
          <Circle
            size={SIZES.unreadDot}
            backgroundColor={colors.primary}
            style={styles.unreadDot}
          />
        )}
        <Divider style={styles.divider} />
      </View>
    </PressableBase>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'flex-start',
    gap: SPACING.md,
    paddingHorizontal: SPACING.sm,
    paddingTop: SPACING.lg,
    borderRadius: RADII.tile,
  },
  lines: { flex: 1, gap: SPACING.xs },
  unreadDot: { position: 'absolute', top: SPACING.xs, end: 0 },
  divider: { marginTop: SPACING.md, top: StyleSheet.hairlineWidth },
});
