import { useNavigation } from '@react-navigation/native';
import { FlashList } from '@shopify/flash-list';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet } from 'react-native';

import { BlockNumberForm } from '@/components/modules/blocked-numbers/block-number-form';
import { BlockedNumberRow } from '@/components/modules/blocked-numbers/blocked-number-row';
import { DirectoryOnlyBanner } from '@/components/modules/permissions/directory-only-banner';
import { AppBar } from '@/components/ui/app-bar';
import { AppText } from '@/components/ui/app-text';
import { EmptyState } from '@/components/ui/empty-state';
import { Gutter } from '@/components/ui/gutter';
import { Screen } from '@/components/ui/screen';
import { SkeletonRows } from '@/components/ui/skeleton-rows';
import { SPACING } from '@/config/theme';
import { useBlockedNumbers } from '@/hooks/use-blocked-numbers';
import { useResolvedCallers } from '@/hooks/use-resolved-callers';

function ListHeader(): ReactNode {
  const { t } = useTranslation();
  return (
    <Gutter gap={SPACING.md} style={styles.header}>
      <BlockNumberForm />
      <AppText variant="secondary" color="textSecondary">
        {t('recents.blocking.explanation')}
      </AppText>
    </Gutter>
  );
}

function ExplainedState({ name }: { name: 'empty' | 'unavailable' }): ReactNode {
  const { t } = useTranslation();
  return (
    <EmptyState
      isInline
      icon="hand-left-outline"
      title={t(`recents.blocking.${name}.title`)}
      message={t(`recents.blocking.${name}.message`)}
    />
  );
}

function BlockedNumberList(): ReactNode {
  const { t } = useTranslation();
  const { status, entries, reloadEntries } = useBlockedNumbers();
  const callers = useResolvedCallers(entries);

  if (status === 'loading') return <SkeletonRows />;
  if (status === 'failed') {
    const action = { icon: 'refresh', label: t('common.retry'), onPress: reloadEntries } as const;
    return (
      <EmptyState
        icon="alert-circle-outline"
        title={t('recents.blocking.failed')}
        action={action}
      />
    );
  }
  if (status === 'unavailable') {
    return (
      <ScrollView contentContainerStyle={styles.grow}>
        <Gutter>
          <DirectoryOnlyBanner />
        </Gutter>
        <ExplainedState name="unavailable" />
      </ScrollView>
    );
  }
  return (
    <FlashList
      data={entries}
      keyExtractor={({ id }) => id}
      keyboardShouldPersistTaps="handled"
      maintainVisibleContentPosition={{ disabled: true }}
      ListHeaderComponent={ListHeader}
      ListEmptyComponent={<ExplainedState name="empty" />}
      renderItem={({ item, index }) => (
        <BlockedNumberRow
          number={item.number}
          caller={callers[index] ?? null}
          hasDivider={index < entries.length - 1}
        />
      )}
    />
  );
}

export function BlockedNumbersScreen(): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <Screen>
      <AppBar title={t('recents.blocking.title')} onBack={navigation.goBack} />
      <BlockedNumberList />
    </Screen>
  );
}

const styles = StyleSheet.create({ header: { marginBottom: SPACING.md }, grow: { flexGrow: 1 } });
