import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui/button';
import { ConfirmSheet } from '@/components/ui/confirm-sheet';
import { useContactExport } from '@/hooks/listing/use-contact-export';
import { useLanguage } from '@/hooks/use-language';
import { usePermission } from '@/hooks/use-permission';
import type { Listing } from '@/types/directory.types';
import { getListingName } from '@/utils/listing/listing-text';

import { MergeSheet } from './merge-sheet';

/** The export button, with the sheets that an export can open. */
export function ExportButton({ listing }: { listing: Listing }): ReactNode {
  const { t } = useTranslation();
  const language = useLanguage();
  const { isSaving, result, exportListing, mergeInto, dismissResult } = useContactExport(listing);
  const { status, requestPermission } = usePermission('contacts');
  const isBlocked = status === 'blocked';

  return (
    <>
      <Button
        icon="person-add-outline"
        label={t('listing.export.action')}
        isLoading={isSaving}
        onPress={exportListing}
      />
      <MergeSheet
        listingName={getListingName(listing, language)}
        conflict={result?.type === 'conflict' ? result.conflict : null}
        onMerge={mergeInto}
        onClose={dismissResult}
      />
      <ConfirmSheet
        isOpen={result?.type === 'denied'}
        title={t('listing.export.deniedTitle')}
        message={t('listing.export.deniedMessage')}
        confirmLabel={t(isBlocked ? 'common.openSettings' : 'listing.export.allow')}
        onConfirm={isBlocked ? requestPermission : exportListing}
        onClose={dismissResult}
      />
    </>
  );
}
