import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useHaptics } from '@/hooks/use-haptics';
import { useRunAction } from '@/hooks/use-run-action';
import { useServices } from '@/hooks/use-services';
import { useToast } from '@/hooks/use-toast';
import type { Contact } from '@/types/contact.types';
import type { Listing } from '@/types/directory.types';
import type { ExportResult } from '@/types/listing-detail.types';

interface ContactExport {
  isSaving: boolean;
  /** The last export's result, until `dismissResult` is called. */
  result: ExportResult | null;
  exportListing(): void;
  mergeInto(contact: Contact): void;
  dismissResult(): void;
}

export function useContactExport(listing: Listing): ContactExport {
  const { t } = useTranslation();
  const { contactExport } = useServices();
  const { showToast } = useToast();
  const haptics = useHaptics();
  const runAction = useRunAction();
  const [isSaving, setIsSaving] = useState(false);
  const [result, setResult] = useState<ExportResult | null>(null);

  function confirmSaved(message: string): void {
    haptics.playEffect('success');
    showToast({ message, tone: 'success' });
  }

  async function runWrite(operation: string, write: () => Promise<void>): Promise<void> {
    setIsSaving(true);
    await runAction(operation, write, t('listing.export.failed'));
    setIsSaving(false);
  }

  return {
    isSaving,
    result,
    exportListing: () =>
      void runWrite('export listing', async () => {
        const newResult = await contactExport.exportListing(listing);
        setResult(newResult);
        if (newResult.type === 'created') confirmSaved(t('listing.export.created'));
      }),
    mergeInto: ({ id, name }) =>
      void runWrite('merge listing', async () => {
        await contactExport.mergeListing(listing, id);
        confirmSaved(t('listing.export.merged', { name }));
      }),
    dismissResult: () => setResult(null),
  };
}
