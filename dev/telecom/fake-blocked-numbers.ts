import type { BlockedNumber, TelecomModule } from '@/types/telecom.types';
import { toE164 } from '@/utils/phone/match-number';

import type { Phone } from './phone-state';

type BlockingMethods = Pick<
  TelecomModule,
  'canBlockNumbers' | 'listBlockedNumbers' | 'blockNumber' | 'unblockNumber'
>;

/** Android compares numbers as entered and in E.164 form. */
export function findBlockedEntries({ store }: Phone, number: string): BlockedNumber[] {
  const { blockedNumbers, parsingRegions } = store.getState();
  const normalizeNumber = (value: string): string => toE164(value, parsingRegions) ?? value;
  return blockedNumbers.filter(
    (entry) => normalizeNumber(entry.number) === normalizeNumber(number),
  );
}

export function createFakeBlockedNumbers(phone: Phone): BlockingMethods {
  const { store } = phone;

  function readEntries(): BlockedNumber[] {
    phone.requireRole();
    return store.getState().blockedNumbers;
  }

  return {
    canBlockNumbers: async () => phone.isRoleHeld(),
    listBlockedNumbers: async () => readEntries(),
    async blockNumber(number) {
      const entries = readEntries();
      if (findBlockedEntries(phone, number).length > 0) return;
      store.setState({ blockedNumbers: [{ id: phone.createId(), number }, ...entries] });
    },
    async unblockNumber(number) {
      const matches = findBlockedEntries(phone, number);
      store.setState({ blockedNumbers: readEntries().filter((entry) => !matches.includes(entry)) });
    },
  };
}
