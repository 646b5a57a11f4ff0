import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { AboutFooter } from '@/components/modules/preferences/about-footer';
import { CallerIdSection, CallsSection } from '@/components/modules/preferences/calls-sections';
import { DirectorySection } from '@/components/modules/preferences/directory-section';
import { LanguageSection } from '@/components/modules/preferences/language-section';
import { NoticesSection } from '@/components/modules/preferences/notices-section';
import { RoleStatus } from '@/components/modules/preferences/role-status';
import { ScrollScreen } from '@/components/ui/scroll-screen';

export function PreferencesScreen(): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <ScrollScreen title={t('preferences.title')} onBack={navigation.goBack}>
      <RoleStatus />
      <DirectorySection />
      <LanguageSection />
      <CallerIdSection />
      <CallsSection />
      <NoticesSection />
      <AboutFooter />
    </ScrollScreen>
  );
}
