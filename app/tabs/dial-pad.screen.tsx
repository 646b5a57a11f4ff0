import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { TabHeader } from '@/components/common/tab-header';
import { DialPad } from '@/components/modules/dial-pad/dial-pad';
import { Screen } from '@/components/ui/screen';

export function DialPadScreen(): ReactNode {
  const { t } = useTranslation();
  return (
    <Screen isTab>
      <DialPad
        renderHeader={(numberField) => (
          <TabHeader title={t('common.tabs.dialPad')}>{numberField}</TabHeader>
        )}
      />
    </Screen>
  );
}
