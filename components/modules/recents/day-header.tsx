import { memo, type ReactNode } from 'react';

import { SectionHeader } from '@/components/ui/section-header';
import { useLanguage } from '@/hooks/use-language';
import { useToday } from '@/hooks/use-today';
import { formatDay } from '@/utils/date/format-date';
import { formatHebrewDate } from '@/utils/date/format-hebrew-date';

export const DayHeader = memo(function DayHeader({
  dayStartMs,
}: {
  dayStartMs: number;
}): ReactNode {
  const language = useLanguage();
  return (
    <SectionHeader
      title={formatDay(dayStartMs, useToday(), language)}
      detail={formatHebrewDate(dayStartMs, language)}
    />
  );
});
