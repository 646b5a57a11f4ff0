import { useCallback } from 'react';
import { useTranslation } from 'react-i18next';

import { useRunAction } from './use-run-action';
import { useServices } from './use-services';

/** Returns a function that opens the system's new-contact form. A failure shows a toast. */
export function useAddToContacts(): (number: string) => void {
  const { t } = useTranslation();
  const { telecom } = useServices().device;
  const runAction = useRunAction();

  return useCallback(
    (number) =>
      void runAction(
        'open new contact form',
        () => telecom.openNewContactForm(number),
        t('dialPad.errors.noContactsApp'),
      ),
    [telecom, runAction, t],
  );
}
