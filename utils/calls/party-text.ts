import type { TFunction } from 'i18next';

import type { Call, CallParty, NumberPresentation } from '@/types/telecom.types';
import { splitPostDial } from '@/utils/phone/dial-string';
import { formatNumber, isolateNumber } from '@/utils/phone/format-number';

/** Omits the digits after a pause, which can be a PIN. */
export function formatPartyNumber(number: string, regions: readonly string[]): string {
  return isolateNumber(formatNumber(splitPostDial(number).number, regions));
}

/** The title of a call that has no number. */
export function getNumberlessTitle(
  presentation: NumberPresentation,
  isOutgoing: boolean,
  t: TFunction,
): string {
  if (presentation === 'restricted' || presentation === 'payphone') {
    return t(`call.party.${presentation}`);
  }
  return t(
    isOutgoing && presentation === 'allowed' ? 'call.party.voicemail' : 'call.party.unknown',
  );
}

/** The name of `party`, or else its number, or else why it has none. */
export function getPartyTitle(
  party: CallParty & Partial<Call>,
  regions: readonly string[],
  t: TFunction,
): string {
  if (party.isConference) return t('call.party.conference');
  if (party.caller?.name) return party.caller.name;
  if (party.number) return formatPartyNumber(party.number, regions);
  return getNumberlessTitle(party.presentation, party.isIncoming === false, t);
}
