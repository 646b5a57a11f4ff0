import { useRoute, type RouteProp } from '@react-navigation/native';
import { useEffect, useEffectEvent } from 'react';
import { useTranslation } from 'react-i18next';

import { useServices } from '@/hooks/use-services';
import { useToast } from '@/hooks/use-toast';
import type { TabParamList } from '@/types/navigation.types';

/** Fills the field with the route's `dialString`, once for each navigation. Never dials. */
export function useRouteNumber(): void {
  const { t } = useTranslation();
  const { dialPad } = useServices();
  const { showToast } = useToast();
  const { params } = useRoute<RouteProp<TabParamList, 'DialPad'>>();

  const fillField = useEffectEvent((text: string) => {
    if (dialPad.replaceNumber(text) === 'tooLong') {
      showToast({ message: t('dialPad.errors.tooLong'), tone: 'error' });
    }
  });

  useEffect(() => {
    if (params) fillField(params.dialString);
  }, [params]);
}
