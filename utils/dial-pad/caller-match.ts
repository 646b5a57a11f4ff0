import type { ResolvedCaller } from '@/types/caller-id.types';
import type { DialPadMatch } from '@/types/dial-pad.types';
import { getListingDialString } from '@/utils/phone/listing-phone';

export function toCallerMatch(
  caller: ResolvedCaller,
  matchedBy: DialPadMatch['matchedBy'],
): DialPadMatch {
  const { source } = caller;
  const id = source === 'contact' ? caller.contact.id : caller.listing.id;
  const number = source === 'contact' ? caller.phone.number : getListingDialString(caller.phone);
  return {
    key: `${source}:${id}:${number}`,
    source,
    number,
    caller,
    matchedBy,
    lastCalledAtMs: null,
  };
}
