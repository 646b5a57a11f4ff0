import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet } from 'react-native';

import { DirectoryOnlyBanner } from '@/components/modules/permissions/directory-only-banner';
import { EmptyState } from '@/components/ui/empty-state';
import { Gutter } from '@/components/ui/gutter';
import { SkeletonRows } from '@/components/ui/skeleton-rows';
import { useDialerRole } from '@/hooks/use-dialer-role';
import { usePermission } from '@/hooks/use-permission';
import type { UiAction } from '@/types/ui.types';

const ILLUSTRATION = {
  icon: 'time-outline',
  accent: { icon: 'lock-closed', tone: 'solid' },
} as const;

/** Renders `children` if the app may read the call log, and otherwise says how to allow it. */
export function CallLogGate({ children }: { children: ReactNode }): ReactNode {
  const { t } = useTranslation();
  const { role, openSettings } = useDialerRole();
  const { status, requestPermission } = usePermission('callLog');

  if (role === null) return <SkeletonRows />;
  if (role !== 'held') {
    return (
      <ScrollView contentContainerStyle={styles.content}>
        <Gutter>
          <DirectoryOnlyBanner />
        </Gutter>
        <EmptyState
          isInline
          {...ILLUSTRATION}
          title={t('recents.noRole.title')}
          message={t('recents.noRole.message')}
        />
      </ScrollView>
    );
  }
  if (status === 'allowed') return children;

  const action: UiAction =
    status === 'notRequested'
      ? { label: t('recents.denied.allow'), onPress: requestPermission }
      : {
          icon: 'settings-outline',
          label: t('common.openSettings'),
          onPress: () => openSettings('appDetails'),
        };
  return (
    <EmptyState
      {...ILLUSTRATION}
      title={t('recents.denied.title')}
      message={t('recents.denied.message')}
      action={action}
    />
  );
}

const styles = StyleSheet.create({ content: { flexGrow: 1 } });
