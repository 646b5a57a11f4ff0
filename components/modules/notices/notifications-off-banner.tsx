import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Banner } from '@/components/ui/banner';
import { usePermission } from '@/hooks/use-permission';

/** Renders nothing while notifications are allowed. */
export function NotificationsOffBanner(): ReactNode {
  const { t } = useTranslation();
  const { status, requestPermission } = usePermission('notifications');
  if (status === null || status === 'allowed') return null;
  return (
    <Banner
      tone="warning"
      icon="notifications-off-outline"
      title={t('notices.notificationsOffTitle')}
      message={t('notices.notificationsOffMessage')}
      action={{
        label: t(status === 'blocked' ? 'common.openSettings' : 'notices.allowNotifications'),
        onPress: requestPermission,
      }}
    />
  );
}
