import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/app-text';
import { Icon } from '@/components/ui/icon';
import { SIZES, SPACING } from '@/config/theme';
import { useCommunityName } from '@/hooks/use-community-name';
import type { Notice } from '@/types/notice.types';

export const NOTICE_APPEARANCES = {
  event: { icon: 'calendar-clear', tone: 'primary' },
  promotion: { icon: 'pricetag', tone: 'warning' },
} as const;

/** The notice's kind and community. */
export function NoticeLabel({ notice }: { notice: Notice }): ReactNode {
  const { t } = useTranslation();
  const getCommunityName = useCommunityName();
  const { icon, tone } = NOTICE_APPEARANCES[notice.kind];
  return (
    <View style={styles.label}>
      <Icon name={icon} size={SIZES.icon.badge} color={tone} />
      <AppText variant="caption" weight={700} color={tone}>
        {t(`notices.kinds.${notice.kind}`)}
      </AppText>
      <AppText variant="caption" color="textSecondary">
        ·
      </AppText>
      <AppText variant="caption" color="textSecondary">
        {getCommunityName(notice.communityId)}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  label: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: SPACING.xs,
    paddingEnd: SPACING.lg,
  },
});
