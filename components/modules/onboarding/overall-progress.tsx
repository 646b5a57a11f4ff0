import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { AppText } from '@/components/ui/app-text';
import { Gutter } from '@/components/ui/gutter';
import { ProgressBar } from '@/components/ui/progress-bar';
import { SPACING } from '@/config/theme';
import { useTheme } from '@/hooks/use-theme';
import type { TotalProgress } from '@/utils/community/community-entries';
import { formatSizeProgress } from '@/utils/format-size';

import { ProgressRing } from './progress-ring';

/** A ring, or a bar where the ring would push the communities off the screen. */
export function OverallProgress(progress: TotalProgress): ReactNode {
  const { t } = useTranslation();
  const { isCompact, isLargeText } = useTheme();
  if (!isCompact && !isLargeText) return <ProgressRing {...progress} />;
  return (
    <Gutter gap={SPACING.xs} style={styles.bar}>
      <ProgressBar progress={progress.fraction} label={t('onboarding.download.progressLabel')} />
      <AppText variant="label">
        {formatSizeProgress(progress.receivedBytes, progress.totalBytes, t)}
      </AppText>
    </Gutter>
  );
}

const styles = StyleSheet.create({ bar: { paddingVertical: SPACING.xs } });
