import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Banner } from '@/components/ui/banner';
import { EmptyState } from '@/components/ui/empty-state';

interface SearchFailureProps {
  /** Leaves room for the results that were found despite the failure. */
  isBanner?: boolean;
  onRetry(): void;
}

export function SearchFailure({ isBanner = false, onRetry }: SearchFailureProps): ReactNode {
  const { t } = useTranslation();
  const content = {
    icon: 'alert-circle-outline',
    title: t('search.failed.title'),
    message: t('search.failed.message'),
    action: { label: t('common.retry'), icon: 'refresh', onPress: onRetry },
  } as const;
  return isBanner ? <Banner tone="danger" {...content} /> : <EmptyState isInline {...content} />;
}
