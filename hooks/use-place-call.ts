import { useCallback } from 'react';
import { useTranslation } from 'react-i18next';

import type { Listing } from '@/types/directory.types';

import { useRunAction } from './use-run-action';
import { useServices } from './use-services';

/** Returns a function that calls a saved, logged or listed number. A failure shows a toast. */
export function usePlaceCall(): (number: string, listing?: Listing) => void {
  const { t } = useTranslation();
  const { callRequests, dialer } = useServices();
  const runAction = useRunAction();

  return useCallback(
    (number, listing) => {
      const { dialString, callee } = callRequests.createRequest(number, listing);
      void runAction(
        'place call',
        () => dialer.placeCall(dialString, callee),
        t('dialPad.errors.call'),
      );
    },
    [callRequests, dialer, runAction, t],
  );
}
