import { useTranslation } from 'react-i18next';

import { useRunAction } from './use-run-action';
import { useServices } from './use-services';

/** Returns a function that opens the messaging app. A failure shows a toast. */
export function useComposeMessage(): (number: string) => void {
  const { t } = useTranslation();
  const { externalApps } = useServices().device;
  const runAction = useRunAction();
  return (number) =>
    void runAction(
      'compose message',
      () => externalApps.composeMessage(number),
      t('common.errors.noMessagingApp'),
    );
}
