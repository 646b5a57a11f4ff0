import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { AppText } from '@/components/ui/app-text';
import { Card } from '@/components/ui/card';
import { ProgressBar } from '@/components/ui/progress-bar';
import { useFailureHaptic } from '@/hooks/communities/use-failure-haptic';
import { useDirectoryState } from '@/hooks/use-directory-state';
import type { CommunityEntry, CommunityStatus } from '@/types/updates.types';
import { getTotalProgress } from '@/utils/community/community-entries';
import { summarizeNames } from '@/utils/community/community-text';

import { DownloadButton, isCancellable } from './download-button';
import { FailureMessage } from './failure-message';
import { STATUS_APPEARANCES } from './status-appearance';
import { StatusRow } from './status-row';

interface DownloadCardProps {
  entries: readonly CommunityEntry[];
  /** The one status that is shown for all of `entries`. */
  status: CommunityStatus;
}

export function DownloadCard({ entries, status }: DownloadCardProps): ReactNode {
  const { t } = useTranslation();
  const wasReset = useDirectoryState((state) => state.wasReset);
  useFailureHaptic();
  const name = summarizeNames(
    entries.map((entry) => entry.name),
    t,
  );
  const hasNote = wasReset || status.phase === 'failed' || 'fraction' in status;

  return (
    <Card hasRows>
      <StatusRow
        title={name}
        subtitle={t(`communities.status.${status.phase}`)}
        subtitleProps={{ color: STATUS_APPEARANCES[status.phase].textColor }}
        action={
          <DownloadButton
            variant="outline"
            communityIds={entries.map(({ community }) => community.id)}
            name={name}
            phase={status.phase}
          />
        }
        isIconAction={isCancellable(status.phase)}
        hasDivider={false}
        note={
          hasNote && (
            <>
              {wasReset && (
                <AppText variant="caption" color="textSecondary">
                  {t('communities.wasReset')}
                </AppText>
              )}
              {status.phase === 'failed' && <FailureMessage failure={status.failure} />}
              {'fraction' in status && (
                <ProgressBar
                  progress={getTotalProgress(entries).fraction}
                  label={t('communities.progressLabel', { name })}
                />
              )}
            </>
          )
        }
      />
    </Card>
  );
}
