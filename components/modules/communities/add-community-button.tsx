import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui/button';
import { useRunAction } from '@/hooks/use-run-action';
import { useServices } from '@/hooks/use-services';
import { useToast } from '@/hooks/use-toast';
import type { CommunityEntry } from '@/types/updates.types';

export function AddCommunityButton({
  entry: { community, name },
}: {
  entry: CommunityEntry;
}): ReactNode {
  const { t } = useTranslation();
  const { updates } = useServices();
  const { showToast } = useToast();
  const runAction = useRunAction();

  async function addCommunity(): Promise<void> {
    await updates.addCommunity(community.id);
    // The row moves to the top of the screen, which can be scrolled out of view.
    showToast({ message: t('communities.added', { name }), tone: 'success' });
  }

  return (
    <Button
      size="small"
      variant="outline"
      label={t('communities.actions.add')}
      aria-label={t('communities.actions.addName', { name })}
      onPress={() => runAction('add community', addCommunity, t('preferences.saveFailed'))}
    />
  );
}
