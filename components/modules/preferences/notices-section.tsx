import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Banner } from '@/components/ui/banner';
import { Gutter } from '@/components/ui/gutter';
import { SectionHeader } from '@/components/ui/section-header';
import { SPACING } from '@/config/theme';
import { usePermission } from '@/hooks/use-permission';

import { PreferenceSwitch } from './preference-switch';

function NotificationsOffBanner(): ReactNode {
  const { t } = useTranslation();
  const { status, requestPermission } = usePermission('notifications');
  if (status === null || status === 'allowed') return null;
  const label = t(status === 'blocked' ? 'common.openSettings' : 'preferences.notices.allow');
  return (
    <Gutter style={styles.banner}>
      <Banner
        icon="notifications-off-outline"
        title={t('preferences.notices.deniedTitle')}
        message={t('preferences.notices.deniedMessage')}
        action={{ label, onPress: requestPermission }}
      />
    </Gutter>
  );
}

export function NoticesSection(): ReactNode {
  const { t } = useTranslation();
  return (
    <>
      <SectionHeader title={t('preferences.notices.title')} />
      <NotificationsOffBanner />
      <PreferenceSwitch
        name="notifyEvents"
        icon="calendar-clear-outline"
        title={t('preferences.notices.events')}
        subtitle={t('preferences.notices.eventsDetail')}
      />
      <PreferenceSwitch
        name="notifyPromotions"
        icon="pricetag-outline"
        title={t('preferences.notices.promotions')}
        subtitle={t('preferences.notices.promotionsDetail')}
      />
      <PreferenceSwitch
        name="holdNoticesOnShabbos"
        icon="moon-outline"
        title={t('preferences.notices.shabbos')}
        subtitle={t('preferences.notices.shabbosDetail')}
        hasDivider={false}
      />
    </>
  );
}

const styles = StyleSheet.create({ banner: { paddingVertical: SPACING.xs } });
