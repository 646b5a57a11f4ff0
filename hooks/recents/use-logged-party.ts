import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';

import { useDeviceRegions } from '@/hooks/use-device-regions';
import { useLanguage } from '@/hooks/use-language';
import type { NamedCall } from '@/types/call-log.types';
import { getCallerName } from '@/utils/caller-name';
import { getCallbackNumber } from '@/utils/calls/call-log-entry';
import { formatPartyNumber, getNumberlessTitle } from '@/utils/calls/party-text';

interface LoggedParty {
  /** The name, or else `formattedNumber`. */
  title: string;
  /** What to dial from the country that the phone is in now. Null if the call has no number. */
  number: string | null;
  /** The number, or why the call has none. */
  formattedNumber: string;
}

export function useLoggedParty(call: NamedCall): LoggedParty {
  const { t } = useTranslation();
  const language = useLanguage();
  const regions = useDeviceRegions();

  return useMemo(() => {
    const number = getCallbackNumber(call, regions[0] ?? null);
    const formattedNumber = number
      ? formatPartyNumber(number, regions)
      : getNumberlessTitle(call.presentation, call.direction === 'outgoing', t);
    const name = call.caller && getCallerName(call.caller, language);
    return { title: name || formattedNumber, number, formattedNumber };
  }, [call, language, regions, t]);
}
