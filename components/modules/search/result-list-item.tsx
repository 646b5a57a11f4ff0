import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { SectionHeader } from '@/components/ui/section-header';
import type { SearchListItem } from '@/types/search.types';
import type { SearchQuery } from '@/utils/text/search-query';

import { ResultRow } from './result-row';

interface ResultListItemProps {
  item: SearchListItem;
  query: SearchQuery;
}

export function ResultListItem({ item, query }: ResultListItemProps): ReactNode {
  const { t } = useTranslation();

  if (item.type === 'contact') {
    return <ResultRow result={item.contact} query={query} hasDivider={!item.isLast} />;
  }
  if (item.type === 'listing') {
    return (
      <ResultRow
        result={item.listing}
        query={query}
        matchedWords={item.matchedWords}
        hasDivider={!item.isLast}
      />
    );
  }

  const countText = item.isPartial
    ? t('search.firstResults', { total: item.resultCount })
    : t('search.resultCount', { count: item.resultCount });
  return (
    <SectionHeader
      title={t(`search.groups.${item.group}`)}
      detail={item.group === 'similar' ? t('search.otherSpellings') : countText}
    />
  );
}
