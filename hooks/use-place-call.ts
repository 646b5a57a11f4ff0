import { useCallback } from 'react';
import { useTranslation } from 'react-i18next';

import { toDialString } from '@/utils/phone/dial-string';

import { useRunAction } from './use-run-action';
import { useServices } from './use-services';

/** Returns a function that calls a saved, logged or listed number. A failure shows a toast. */
export function usePlaceCall(): (number: string) => void {
  const { t } = useTranslation();
  const { dialer, regions } = useServices();
  const runAction = useRunAction();

  return useCallback(
    (number) => {
      const dialString = toDialString(number, regions.getHomeRegion()) ?? number;
      void runAction('place call', () => dialer.placeCall(dialString), t('dialPad.errors.call'));
    },
    [dialer, regions, runAction, t],
  );
}
