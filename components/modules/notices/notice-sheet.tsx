import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { AppText } from '@/components/ui/app-text';
import { Banner } from '@/components/ui/banner';
import { Button } from '@/components/ui/button';
import { Gutter } from '@/components/ui/gutter';
import { Sheet } from '@/components/ui/sheet';
import { SPACING } from '@/config/theme';
import { useLanguage } from '@/hooks/use-language';
import { useToday } from '@/hooks/use-today';
import type { Notice } from '@/types/notice.types';
import { formatDayAndTime } from '@/utils/date/format-date';
import { formatNoticeSchedule } from '@/utils/notices/notice-dates';

import { NoticeLabel } from './notice-label';

/** Shows `notice` in full. It is closed while there is none. */
export function NoticeSheet({ notice, onClose }: { notice?: Notice; onClose(): void }): ReactNode {
  const { t } = useTranslation();
  const language = useLanguage();
  const today = useToday();
  return (
    <Sheet isOpen={!!notice} title={notice?.title} onClose={onClose}>
      {notice && (
        <Gutter gap={SPACING.lg}>
          <NoticeLabel notice={notice} />
          <Banner icon="calendar-outline" message={formatNoticeSchedule(notice, language)} />
          {!!notice.body && <AppText selectable>{notice.body}</AppText>}
          <AppText variant="caption" color="textSecondary">
            {t('notices.published', {
              day: formatDayAndTime(Date.parse(notice.publishedAt), today, language),
            })}
          </AppText>
          <Button variant="outline" label={t('common.close')} onPress={onClose} />
        </Gutter>
      )}
    </Sheet>
  );
}
