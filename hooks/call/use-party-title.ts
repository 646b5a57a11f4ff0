import { useTranslation } from 'react-i18next';

import type { CallParty } from '@/types/telecom.types';
import { getPartyTitle } from '@/utils/calls/party-text';

import { useCallServices } from './use-call-services';

export function usePartyTitle(party: CallParty): string {
  const { t } = useTranslation();
  return getPartyTitle(party, useCallServices().deviceRegions, t);
}
