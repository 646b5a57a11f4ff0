import { useTranslation } from 'react-i18next';

import { useAddToContacts } from '@/hooks/use-add-to-contacts';
import { useComposeMessage } from '@/hooks/use-compose-message';
import { useCopyText } from '@/hooks/use-copy-text';
import { useNumberBlocking } from '@/hooks/use-number-blocking';
import { usePlaceCall } from '@/hooks/use-place-call';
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
  const composeMessage = useComposeMessage();
  const copyText = useCopyText();
  const placeCall = usePlaceCall();
  const addToContacts = useAddToContacts();
  const openCaller = useOpenCaller();
  const partyNumber = toPartyNumber(number) ?? number;
  const { canBlock, isBlocked, toggleBlocked } = useNumberBlocking([partyNumber]);
  const blockLabel = t(isBlocked ? 'recents.blocking.unblock' : 'recents.blocking.block');

  return {
    call: { icon: 'call', label: t('common.call'), onPress: () => placeCall(number) },
    message: {
      icon: 'chatbubble-outline',
      label: t('common.message'),
      onPress: () => composeMessage(partyNumber),
    },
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
    copy: {
      icon: 'copy-outline',
      label: t('recents.actions.copy'),
      onPress: () => copyText(partyNumber),
    },
    block: canBlock
      ? { icon: 'hand-left-outline', label: blockLabel, onPress: toggleBlocked }
      : null,
  };
}
