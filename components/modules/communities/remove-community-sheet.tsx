import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { ConfirmSheet } from '@/components/ui/confirm-sheet';
import { usePreference } from '@/hooks/use-preference';
import { useRunAction } from '@/hooks/use-run-action';
import { useServices } from '@/hooks/use-services';
import { useToast } from '@/hooks/use-toast';
import type { CommunityEntry } from '@/types/updates.types';

interface RemoveCommunitySheetProps {
  /** The sheet is closed while this is null. */
  entry: CommunityEntry | null;
  onClose(): void;
}

export function RemoveCommunitySheet({ entry, onClose }: RemoveCommunitySheetProps): ReactNode {
  const { t } = useTranslation();
  const { updates } = useServices();
  const { showToast } = useToast();
  const runAction = useRunAction();
  const effectOnListings = usePreference('searchAllCommunities')
    ? 'keepsListings'
    : 'deletesListings';

  async function removeCommunity({ community, name }: CommunityEntry): Promise<void> {
    await updates.removeCommunity(community.id);
    showToast({ message: t('communities.removal.done', { name }), tone: 'success' });
  }

  return (
    <ConfirmSheet
      isDestructive
      isOpen={entry !== null}
      title={t('communities.removal.title', { name: entry?.name })}
      message={t(`communities.removal.${entry?.hasListings ? effectOnListings : 'hasNoListings'}`)}
      confirmLabel={t('communities.actions.remove')}
      onConfirm={() => entry && runAction('remove community', () => removeCommunity(entry))}
      onClose={onClose}
    />
  );
}
