import { useTranslation } from 'react-i18next';

import { useAddToContacts } from '@/hooks/use-add-to-contacts';
import { useNumberBlocking } from '@/hooks/use-number-blocking';
import { usePlaceCall } from '@/hooks/use-place-call';
import { useRunAction } from '@/hooks/use-run-action';
import { useServices } from '@/hooks/use-services';
import { useToast } from '@/hooks/use-toast';
import type { ResolvedCaller } from '@/types/caller-id.types';
import type { UiAction } from '@/types/ui.types';
import { toPartyNumber } from '@/utils/phone/match-number';

import { useOpenCaller } from './use-open-caller';

interface NumberActions {
  call: UiAction;
  message: UiAction;
  /** Opens a known caller's details, or adds an unknown one to the contacts. */
  contact: UiAction;
  copy: UiAction;
  /** Null if this phone cannot block numbers. */
  block: UiAction | null;
}

export function useNumberActions(number: string, caller: ResolvedCaller | null): NumberActions {
  const { t } = useTranslation();
  const { clipboard, externalApps } = useServices().device;
  const { showToast } = useToast();
  const runAction = useRunAction();
  const placeCall = usePlaceCall();
  const addToContacts = useAddToContacts();
  const openCaller = useOpenCaller();
  const partyNumber = toPartyNumber(number) ?? number;
  const { canBlock, isBlocked, toggleBlocked } = useNumberBlocking([partyNumber]);
  const blockLabel = t(isBlocked ? 'recents.blocking.unblock' : 'recents.blocking.block');

  function composeMessage(): void {
    void runAction(
      'compose message',
      () => externalApps.composeMessage(partyNumber),
      t('common.errors.noMessagingApp'),
    );
  }

  async function copyNumber(): Promise<void> {
    const isCopied = await runAction('copy number', () => clipboard.setText(partyNumber));
    if (isCopied) showToast({ message: t('common.copied') });
  }

  return {
    call: { icon: 'call', label: t('common.call'), onPress: () => placeCall(number) },
    message: { icon: 'chatbubble-outline', label: t('common.message'), onPress: composeMessage },
    contact: caller
      ? {
          icon: 'person-outline',
          label: t('recents.actions.viewDetails'),
          onPress: () => openCaller(caller),
        }
      : {
          icon: 'person-add-outline',
          label: t('recents.actions.addToContacts'),
          onPress: () => addToContacts(partyNumber),
        },
    copy: { icon: 'copy-outline', label: t('recents.actions.copy'), onPress: copyNumber },
    block: canBlock
      ? { icon: 'hand-left-outline', label: blockLabel, onPress: toggleBlocked }
      : null,
  };
}
