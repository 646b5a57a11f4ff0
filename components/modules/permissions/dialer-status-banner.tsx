import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { StyleProp, ViewStyle } from 'react-native';

import { Banner } from '@/components/ui/banner';
import { useDialerRole } from '@/hooks/use-dialer-role';

import { DirectoryOnlyBanner } from './directory-only-banner';

/** Says why calls will not show as they should. Renders nothing if they will. */
export function DialerStatusBanner({ style }: { style?: StyleProp<ViewStyle> }): ReactNode {
  const { t } = useTranslation();
  const { missingCallScreenSetting: setting, openSettings } = useDialerRole();
  if (!setting) return <DirectoryOnlyBanner style={style} />;
  return (
    <Banner
      tone="danger"
      icon="warning-outline"
      title={t('preferences.callScreenWarning.title')}
      message={t(`preferences.callScreenWarning.${setting}`)}
      action={{ label: t('common.openSettings'), onPress: () => openSettings(setting) }}
      style={style}
    />
  );
}
