import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Row } from '@/components/ui/row';

const BENEFITS = [
  { key: 'callerId', icon: 'id-card-outline' },
  { key: 'lockScreen', icon: 'lock-closed-outline' },
  { key: 'history', icon: 'time-outline' },
] as const;

export function RoleBenefits(): ReactNode {
  const { t } = useTranslation();
  return BENEFITS.map(({ key, icon }, index) => (
    <Row
      key={key}
      size="picker"
      icon={icon}
      title={t(`onboarding.role.${key}`)}
      subtitle={t(`onboarding.role.${key}Detail`)}
      hasDivider={index < BENEFITS.length - 1}
    />
  ));
}
