import type { ReactNode } from 'react';

import type { RowProps } from '@/components/ui/row';
import { SwitchRow } from '@/components/ui/selection-rows';
import { usePreference } from '@/hooks/use-preference';
import { useSavePreferences } from '@/hooks/use-save-preferences';

interface PreferenceSwitchProps extends Pick<
  RowProps,
  'title' | 'subtitle' | 'icon' | 'hasDivider'
> {
  name: 'wifiOnly' | 'notifyEvents' | 'notifyPromotions' | 'holdNoticesOnShabbos';
}

export function PreferenceSwitch({ name, ...rowProps }: PreferenceSwitchProps): ReactNode {
  const isChecked = usePreference(name);
  const savePreferences = useSavePreferences();
  return (
    <SwitchRow
      {...rowProps}
      isChecked={isChecked}
      onChange={(value) => savePreferences({ [name]: value })}
    />
  );
}
