import { useTranslation } from 'react-i18next';

import { useRunAction } from './use-run-action';
import { useServices } from './use-services';
import { useToast } from './use-toast';

/** Returns a function that copies text to the clipboard and shows the result in a toast. */
export function useCopyText(): (text: string) => void {
  const { t } = useTranslation();
  const { clipboard } = useServices().device;
  const { showToast } = useToast();
  const runAction = useRunAction();
  return (text) =>
    void runAction('copy text', async () => {
      await clipboard.setText(text);
      showToast({ message: t('common.copied') });
    });
}
