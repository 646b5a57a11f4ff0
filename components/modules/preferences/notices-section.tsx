import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { NotificationsOffBanner } from '@/components/modules/notices/notifications-off-banner';
import { Gutter } from '@/components/ui/gutter';
import { SectionHeader } from '@/components/ui/section-header';

import { PreferenceSwitch } from './preference-switch';

export function NoticesSection(): ReactNode {
  const { t } = useTranslation();
  return (
    <>
      <SectionHeader title={t('preferences.notices.title')} />
      <Gutter>
        <NotificationsOffBanner />
      </Gutter>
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
