import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { DialerStatusBanner } from '@/components/modules/permissions/dialer-status-banner';
import { Banner } from '@/components/ui/banner';
import { Gutter } from '@/components/ui/gutter';
import { SPACING } from '@/config/theme';
import { useDialerRole } from '@/hooks/use-dialer-role';

export function RoleStatus(): ReactNode {
  const { t } = useTranslation();
  const { role } = useDialerRole();
  return (
    <Gutter gap={SPACING.sm}>
      {role === 'held' && (
        <Banner
          tone="success"
          icon="checkmark-circle"
          title={t('preferences.role.heldTitle')}
          message={t('preferences.role.heldMessage')}
        />
      )}
      <DialerStatusBanner />
    </Gutter>
  );
}
