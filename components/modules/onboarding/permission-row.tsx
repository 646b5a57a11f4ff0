import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { StatusRow } from '@/components/modules/communities/status-row';
import { AppText } from '@/components/ui/app-text';
import { Button } from '@/components/ui/button';
import { Icon } from '@/components/ui/icon';
import { IconCircle } from '@/components/ui/icon-circle';
import { SPACING, type ColorName } from '@/config/theme';
import { useDialerRole } from '@/hooks/use-dialer-role';
import { usePermission } from '@/hooks/use-permission';
import type { PermissionName } from '@/types/permissions.types';
import type { IconName } from '@/types/ui.types';

const ICONS: Record<PermissionName, IconName> = {
  phone: 'call-outline',
  callLog: 'time-outline',
  contacts: 'people-outline',
  notifications: 'notifications-outline',
};

interface StatusMarkProps {
  icon: IconName;
  color: ColorName;
  label: string;
}

function StatusMark({ icon, color, label }: StatusMarkProps): ReactNode {
  return (
    <View style={styles.mark}>
      <Icon name={icon} color={color} />
      <AppText variant="caption" weight={700} color={color}>
        {label}
      </AppText>
    </View>
  );
}

function PermissionAction({ name }: { name: PermissionName }): ReactNode {
  const { t } = useTranslation();
  const { status, requestPermission } = usePermission(name);
  if (status === 'allowed') {
    return (
      <StatusMark
        icon="checkmark-circle"
        color="success"
        label={t('onboarding.permissions.allowed')}
      />
    );
  }
  const action = status === 'blocked' ? 'settings' : 'allow';
  return (
    <Button
      size="small"
      variant="outline"
      label={t(`onboarding.permissions.${action}`)}
      aria-label={t(`onboarding.permissions.${action}Name`, {
        name: t(`onboarding.permissions.${name}`),
      })}
      onPress={requestPermission}
    />
  );
}

interface PermissionRowProps {
  name: PermissionName;
  hasDivider: boolean;
}

export function PermissionRow({ name, hasDivider }: PermissionRowProps): ReactNode {
  const { t } = useTranslation();
  const { status } = usePermission(name);
  const { role } = useDialerRole();
  const isNeeded = name !== 'callLog' || role === 'held';

  return (
    <StatusRow
      size="threeLine"
      leading={
        <IconCircle
          icon={ICONS[name]}
          tone={isNeeded ? 'primary' : 'neutral'}
          style={styles.icon}
        />
      }
      title={t(`onboarding.permissions.${name}`)}
      subtitle={t(
        isNeeded ? `onboarding.permissions.${name}Detail` : 'onboarding.permissions.needsRole',
      )}
      action={
        isNeeded ? (
          <PermissionAction name={name} />
        ) : (
          <StatusMark
            icon="remove-circle-outline"
            color="textSecondary"
            label={t('onboarding.permissions.notNeeded')}
          />
        )
      }
      hasDivider={hasDivider}
    >
      {isNeeded && (status === 'denied' || status === 'blocked') && (
        <AppText variant="caption" weight={700} color="warning">
          {t(`onboarding.permissions.${status}`)}
        </AppText>
      )}
    </StatusRow>
  );
}

const styles = StyleSheet.create({
  icon: { marginVertical: SPACING.xxl },
  mark: { alignItems: 'center', minWidth: 70 },
});
