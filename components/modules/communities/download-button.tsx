import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui/button';
import { RoundButton } from '@/components/ui/round-button';
import { useServices } from '@/hooks/use-services';
import type { CommunityStatus } from '@/types/updates.types';

interface DownloadButtonProps {
  communityIds: string[];
  /** Names the communities to a screen reader. */
  name: string;
  phase: CommunityStatus['phase'];
  /** The look of the Download button; the others are always outlined. */
  variant?: 'filled' | 'outline';
}

/** In these phases, `DownloadButton` is a Cancel icon. */
export function isCancellable(
  phase: CommunityStatus['phase'],
): phase is 'queued' | 'downloading' | 'installing' {
  return phase === 'queued' || phase === 'downloading' || phase === 'installing';
}

/** The control that starts, retries or cancels the downloads of communities that are in `phase`. */
export function DownloadButton({
  communityIds,
  name,
  phase,
  variant = 'filled',
}: DownloadButtonProps): ReactNode {
  const { t } = useTranslation();
  const { updates } = useServices();
  const buttonProps = {
    size: 'small',
    variant: 'outline',
    onPress: () => updates.downloadCommunities(communityIds),
  } as const;

  if (isCancellable(phase)) {
    return (
      <RoundButton
        variant="plain"
        icon="close"
        label={t('communities.actions.cancelName', { name })}
        onPress={() => updates.cancelDownloads(communityIds)}
      />
    );
  }
  switch (phase) {
    case 'installed':
      return null;
    case 'downloadNeeded':
      return (
        <Button
          {...buttonProps}
          variant={variant}
          label={t('communities.actions.download')}
          aria-label={t('communities.actions.downloadName', { name })}
        />
      );
    case 'updateAvailable':
      return (
        <Button
          {...buttonProps}
          label={t('communities.actions.update')}
          aria-label={t('communities.actions.updateName', { name })}
        />
      );
    case 'failed':
      return (
        <Button
          {...buttonProps}
          icon="refresh"
          label={t('common.retry')}
          aria-label={t('communities.actions.retryName', { name })}
        />
      );
    case 'waitingForWifi':
      return (
        <Button
          {...buttonProps}
          label={t('communities.actions.useMobileData')}
          aria-label={t('communities.actions.useMobileDataName', { name })}
          onPress={() => updates.downloadOverMobileData(communityIds)}
        />
      );
  }
}
