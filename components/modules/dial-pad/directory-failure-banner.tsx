import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Banner } from '@/components/ui/banner';

export function DirectoryFailureBanner(): ReactNode {
  const { t } = useTranslation();
  return (
    <Banner
      tone="warning"
      icon="alert-circle-outline"
      title={t('dialPad.directoryUnavailable.title')}
      message={t('dialPad.directoryUnavailable.message')}
    />
  );
}
