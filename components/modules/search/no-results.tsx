import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { EmptyState } from '@/components/ui/empty-state';
import type { SearchResults, SearchSuggestion } from '@/types/search.types';

interface NoResultsProps {
  results: SearchResults;
  onApplySuggestion(suggestion: SearchSuggestion): void;
  onClear(): void;
}

export function NoResults({ results, onApplySuggestion, onClear }: NoResultsProps): ReactNode {
  const { t } = useTranslation();
  const { text, suggestion } = results;

  const content = suggestion
    ? {
        title: t(`search.suggestions.${suggestion.type}.title`),
        message: t(`search.suggestions.${suggestion.type}.message`, {
          count: suggestion.resultCount,
        }),
        action: {
          label: t(`search.suggestions.${suggestion.type}.action`),
          onPress: () => onApplySuggestion(suggestion),
        },
      }
    : {
        title: t('search.noResults.title'),
        message: text ? t('search.noResults.message', { text }) : t('search.noResults.typeMessage'),
        action: { label: t('search.noResults.clear'), onPress: onClear },
      };

  return (
    <EmptyState
      isInline
      icon="search-outline"
      accent={{ icon: 'help', tone: 'solid' }}
      {...content}
    />
  );
}
