import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator } from 'react-native';

import { FailureMessage } from '@/components/modules/communities/failure-message';
import { StatusRow } from '@/components/modules/communities/status-row';
import { Button } from '@/components/ui/button';
import type { ColorName } from '@/config/theme';
import { useFailureHaptic } from '@/hooks/communities/use-failure-haptic';
import { useDirectoryUpdate } from '@/hooks/preferences/use-directory-update';
import { useLanguage } from '@/hooks/use-language';
import { useTheme } from '@/hooks/use-theme';
import { useToday } from '@/hooks/use-today';
import type { UpdateSummary } from '@/types/updates.types';
import { formatDayAndTime } from '@/utils/date/format-date';

const SUBTITLE_COLORS: Partial<Record<UpdateSummary['phase'], ColorName>> = {
  skipped: 'warning',
  pending: 'warning',
  failed: 'danger',
};

export function UpdateRow(): ReactNode {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const language = useLanguage();
  const today = useToday();
  const { summary, lastCheckedAt, updateNow } = useDirectoryUpdate();
  const { phase } = summary;
  const isBusy = phase === 'checking' || phase === 'downloading';
  useFailureHaptic();

  function getSubtitle(): string {
    if (phase !== 'current') return t(`preferences.update.${phase}`);
    if (!lastCheckedAt) return t('preferences.update.neverChecked');
    const time = formatDayAndTime(Date.parse(lastCheckedAt), today, language);
    return t('preferences.update.lastChecked', { time });
  }

  return (
    <StatusRow
      icon="sync-outline"
      title={t('preferences.update.title')}
      subtitle={getSubtitle()}
      subtitleProps={{ color: SUBTITLE_COLORS[phase] ?? 'textSecondary' }}
      aria-busy={isBusy}
      onPress={updateNow}
      trailing={isBusy && <ActivityIndicator aria-hidden color={colors.primary} />}
      action={
        phase === 'failed' && (
          <Button
            size="small"
            variant="outline"
            icon="refresh"
            label={t('common.retry')}
            onPress={updateNow}
          />
        )
      }
      note={phase === 'failed' && <FailureMessage failure={summary.failure} />}
    />
  );
}
