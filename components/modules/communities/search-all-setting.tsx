import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Card } from '@/components/ui/card';
import { ConfirmSheet } from '@/components/ui/confirm-sheet';
import { usePreference } from '@/hooks/use-preference';
import { useRunAction } from '@/hooks/use-run-action';
import { useServices } from '@/hooks/use-services';
import type { CommunityEntry } from '@/types/updates.types';

import { SearchAllSwitch } from './search-all-switch';

/** Applies the switch at once, but asks first if turning it off would delete listings. */
export function SearchAllSetting({ entries }: { entries: readonly CommunityEntry[] }): ReactNode {
  const { t } = useTranslation();
  const { updates } = useServices();
  const runAction = useRunAction();
  const isEnabled = usePreference('searchAllCommunities');
  const [isConfirming, setIsConfirming] = useState(false);
  const hasOtherListings = entries.some(
    ({ isSelected, hasListings }) => hasListings && !isSelected,
  );

  function saveSetting(isChecked: boolean): void {
    void runAction(
      'set search all communities',
      () => updates.setSearchAllCommunities(isChecked),
      t('preferences.saveFailed'),
    );
  }

  return (
    <Card hasRows>
      <SearchAllSwitch
        entries={entries}
        isChecked={isEnabled}
        onChange={isEnabled && hasOtherListings ? () => setIsConfirming(true) : saveSetting}
      />
      <ConfirmSheet
        isDestructive
        isOpen={isConfirming}
        title={t('communities.searchAll.confirmTitle')}
        message={t('communities.searchAll.confirmMessage')}
        confirmLabel={t('communities.searchAll.confirm')}
        onConfirm={() => saveSetting(false)}
        onClose={() => setIsConfirming(false)}
      />
    </Card>
  );
}
