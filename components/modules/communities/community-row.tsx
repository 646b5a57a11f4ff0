import type { TFunction } from 'i18next';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { AppText } from '@/components/ui/app-text';
import { IconCircle } from '@/components/ui/icon-circle';
import { ProgressBar } from '@/components/ui/progress-bar';
import { RoundButton } from '@/components/ui/round-button';
import { SPACING } from '@/config/theme';
import type { CommunityEntry } from '@/types/updates.types';
import { describeContents } from '@/utils/community/community-text';
import { formatSizeProgress } from '@/utils/format-size';
import { joinDetails } from '@/utils/join-details';

import { DownloadButton, isCancellable } from './download-button';
import { FailureMessage } from './failure-message';
import { STATUS_APPEARANCES } from './status-appearance';
import { StatusRow } from './status-row';

interface CommunityRowProps {
  entry: CommunityEntry;
  hasDivider?: boolean;
  /** An installed community gets a button for this; in other states the row itself is the button. */
  onRemove?(): void;
  /** Replaces the remove button of an installed community. */
  installedAction?: ReactNode;
}

function describeStatus({ status, community }: CommunityEntry, t: TFunction): string {
  const label = t(`communities.status.${status.phase}`);
  if (status.phase !== 'downloading') return label;
  const { sizeBytes } = community;
  return joinDetails(label, formatSizeProgress(status.fraction * sizeBytes, sizeBytes, t));
}

function DetailLine({ entry }: { entry: CommunityEntry }): ReactNode {
  const { t } = useTranslation();
  const { community, name, status, hasListings } = entry;
  if ('fraction' in status) {
    const label = t('communities.progressLabel', { name });
    return (
      <ProgressBar
        key={status.phase}
        progress={status.fraction}
        label={label}
        style={styles.progress}
      />
    );
  }
  if (community.sizeBytes === 0) return null;
  return (
    <AppText variant="caption" color="textSecondary">
      {status.phase === 'failed' && hasListings
        ? t('communities.savedListingsWork')
        : describeContents(community, t)}
    </AppText>
  );
}

export function CommunityRow({
  entry,
  hasDivider,
  onRemove,
  installedAction,
}: CommunityRowProps): ReactNode {
  const { t } = useTranslation();
  const { community, name, status } = entry;
  const { icon, tone, textColor } = STATUS_APPEARANCES[status.phase];
  const removeLabel = t('communities.actions.removeName', { name });
  const mainAction =
    status.phase === 'installed' ? (
      installedAction
    ) : (
      <DownloadButton communityIds={[community.id]} name={name} phase={status.phase} />
    );
  const removeButton = onRemove && (
    <RoundButton variant="plain" icon="trash-outline" label={removeLabel} onPress={onRemove} />
  );

  return (
    <StatusRow
      size="threeLine"
      leading={<IconCircle icon={icon} tone={tone} />}
      title={name}
      subtitle={describeStatus(entry, t)}
      subtitleProps={{ color: textColor }}
      action={mainAction ?? removeButton}
      isIconAction={!mainAction || isCancellable(status.phase)}
      onPress={mainAction ? onRemove : undefined}
      accessibilityHint={removeLabel}
      note={status.phase === 'failed' && <FailureMessage failure={status.failure} />}
      hasDivider={hasDivider}
    >
      <DetailLine entry={entry} />
    </StatusRow>
  );
}

const styles = StyleSheet.create({ progress: { marginTop: SPACING.sm, marginBottom: SPACING.xs } });
