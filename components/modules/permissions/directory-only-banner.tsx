import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { StyleProp, ViewStyle } from 'react-native';

import { Banner } from '@/components/ui/banner';
import { useDialerRole } from '@/hooks/use-dialer-role';
import { useToast } from '@/hooks/use-toast';

/** Renders nothing while the app holds the dialer role. */
export function DirectoryOnlyBanner({ style }: { style?: StyleProp<ViewStyle> }): ReactNode {
  const { t } = useTranslation();
  const { showToast } = useToast();
  const { role, requestRole, openSettings } = useDialerRole();
  if (role === null || role === 'held') return null;

  async function requestRoleOrOfferSettings(): Promise<void> {
    if (await requestRole()) return;
    showToast({
      message: t('preferences.role.refused'),
      action: { label: t('common.openSettings'), onPress: () => openSettings('defaultApps') },
    });
  }

  const isAvailable = role === 'notHeld';
  const action = { label: t('preferences.role.request'), onPress: requestRoleOrOfferSettings };
  return (
    <Banner
      tone="warning"
      title={t('preferences.role.directoryOnlyTitle')}
      message={t(`preferences.role.${isAvailable ? 'directoryOnlyMessage' : 'unavailableMessage'}`)}
      action={isAvailable ? action : undefined}
      style={style}
    />
  );
}
