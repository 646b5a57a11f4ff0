import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { SectionHeader } from '@/components/ui/section-header';
import { RadioRow } from '@/components/ui/selection-rows';
import { usePreference } from '@/hooks/use-preference';
import { useSavePreferences } from '@/hooks/use-save-preferences';
import type { CallerIdOrder } from '@/types/preferences.types';

import { LinkRow } from './link-row';

const CALLER_ID_ORDERS: CallerIdOrder[] = ['contactFirst', 'listingFirst'];

export function CallerIdSection(): ReactNode {
  const { t } = useTranslation();
  const selectedOrder = usePreference('callerIdOrder');
  const savePreferences = useSavePreferences();
  return (
    <>
      <SectionHeader title={t('preferences.callerId.title')} />
      {CALLER_ID_ORDERS.map((callerIdOrder, index) => (
        <RadioRow
          key={callerIdOrder}
          title={t(`preferences.callerId.${callerIdOrder}`)}
          subtitle={t(`preferences.callerId.${callerIdOrder}Detail`)}
          isChecked={callerIdOrder === selectedOrder}
          onPress={() => savePreferences({ callerIdOrder })}
          hasDivider={index === 0}
        />
      ))}
    </>
  );
}

export function CallsSection(): ReactNode {
  const { t } = useTranslation();
  return (
    <>
      <SectionHeader title={t('preferences.calls.title')} />
      <LinkRow
        route="SpeedDial"
        icon="flash-outline"
        title={t('preferences.calls.speedDial')}
        subtitle={t('preferences.calls.speedDialDetail')}
      />
      <LinkRow
        route="BlockedNumbers"
        icon="ban-outline"
        title={t('preferences.calls.blockedNumbers')}
        subtitle={t('preferences.calls.blockedNumbersDetail')}
        hasDivider={false}
      />
    </>
  );
}
