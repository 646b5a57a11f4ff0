import { useTranslation } from 'react-i18next';

import { useAddToContacts } from '@/hooks/use-add-to-contacts';
import { useComposeMessage } from '@/hooks/use-compose-message';
import { useCopyText } from '@/hooks/use-copy-text';
import { useRunAction } from '@/hooks/use-run-action';
import { useServices } from '@/hooks/use-services';
import { useToast } from '@/hooks/use-toast';
import type { UiAction } from '@/types/ui.types';
import { toPartyNumber } from '@/utils/phone/match-number';

export interface NumberOption extends Required<UiAction> {
  detail?: string;
}

/** Paste, and for a non-empty `dialString` also copy, pause and wait. */
export function useEditOptions(dialString: string): NumberOption[] {
  const { t } = useTranslation();
  const { dialPad, device } = useServices();
  const { showToast } = useToast();
  const copyText = useCopyText();
  const runAction = useRunAction();

  async function pasteNumber(): Promise<void> {
    const result = dialPad.enterNumber(await device.clipboard.getText());
    if (result !== 'entered') showToast({ message: t(`dialPad.errors.${result}`), tone: 'error' });
  }

  const pasteOption: NumberOption = {
    label: t('dialPad.options.paste'),
    icon: 'clipboard-outline',
    onPress: () => void runAction('paste number', pasteNumber),
  };
  if (dialString === '') return [pasteOption];
  return [
    pasteOption,
    {
      label: t('dialPad.options.copy'),
      icon: 'copy-outline',
      onPress: () => copyText(dialString),
    },
    {
      label: t('dialPad.options.pause'),
      detail: t('dialPad.options.pauseDetail'),
      icon: 'timer-outline',
      onPress: () => dialPad.appendPostDial('pause'),
    },
    {
      label: t('dialPad.options.wait'),
      detail: t('dialPad.options.waitDetail'),
      icon: 'pause-circle-outline',
      onPress: () => dialPad.appendPostDial('wait'),
    },
  ];
}

/** Add to contacts and send a message. Empty unless `dialString` is someone's number. */
export function usePartyOptions(dialString: string): NumberOption[] {
  const { t } = useTranslation();
  const addToContacts = useAddToContacts();
  const composeMessage = useComposeMessage();
  const partyNumber = toPartyNumber(dialString);
  if (!partyNumber) return [];

  return [
    {
      label: t('dialPad.addToContacts'),
      icon: 'person-add-outline',
      onPress: () => addToContacts(dialString),
    },
    {
      label: t('dialPad.sendMessage'),
      icon: 'chatbubble-outline',
      onPress: () => composeMessage(partyNumber),
    },
  ];
}
