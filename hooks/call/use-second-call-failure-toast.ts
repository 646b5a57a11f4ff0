import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';

import { useToast } from '@/hooks/use-toast';
import { isFailureCause } from '@/utils/calls/call-state';
import { getPartyTitle } from '@/utils/calls/party-text';
import { joinDetails } from '@/utils/join-details';

import { useCallServices } from './use-call-services';

/** Says why a call failed while another call keeps the screen. */
export function useSecondCallFailureToast(): void {
  const { t } = useTranslation();
  const { calls, deviceRegions } = useCallServices();
  const { showToast } = useToast();

  useEffect(
    () =>
      calls.store.subscribe((state, previousState) => {
        if (!state.lastDisconnect || state.calls.length === 0) return;
        const { call, cause } = state.lastDisconnect;
        if (!isFailureCause(cause) || call.id === previousState.lastDisconnect?.call.id) return;
        const title = getPartyTitle(call, deviceRegions, t);
        showToast({ message: joinDetails(t(`call.failure.${cause}.title`), title), tone: 'error' });
      }),
    [calls, deviceRegions, showToast, t],
  );
}
