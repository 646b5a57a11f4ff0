import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Banner } from '@/components/ui/banner';

export function PrivacyNote(): ReactNode {
  const { t } = useTranslation();
  return <Banner icon="shield-checkmark-outline" message={t('preferences.privacy')} />;
}
