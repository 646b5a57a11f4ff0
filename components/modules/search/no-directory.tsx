import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { EmptyState } from '@/components/ui/empty-state';

/** Has no action, because `SearchHints` below it offers to download or choose a community. */
export function NoDirectory(): ReactNode {
  const { t } = useTranslation();
  return (
    <EmptyState
      isInline
      icon="book-outline"
      accent={{ icon: 'arrow-down', tone: 'solid' }}
      title={t('search.noDirectory.title')}
      message={t('search.noDirectory.message')}
    />
  );
}
