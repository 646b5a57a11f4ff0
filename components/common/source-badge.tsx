import { memo, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Badge } from '@/components/ui/badge';
import { useTheme } from '@/hooks/use-theme';

const SOURCES = {
  contact: { icon: 'person', tone: 'info' },
  listing: { icon: 'book', tone: 'primary' },
  recent: { icon: 'time', tone: 'neutral' },
} as const;

/** Says where a name or a number comes from. */
export const SourceBadge = memo(function SourceBadge({
  source,
}: {
  source: keyof typeof SOURCES;
}): ReactNode {
  const { t } = useTranslation();
  const { palette } = useTheme();
  const { icon, tone } = SOURCES[source];
  return (
    <Badge
      label={t(`common.sources.${source}`)}
      icon={icon}
      tone={palette === 'call' ? 'solid' : tone}
    />
  );
});
