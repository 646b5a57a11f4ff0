import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Card } from '@/components/ui/card';
import { Icon } from '@/components/ui/icon';
import { Row } from '@/components/ui/row';
import type { SearchSuggestion } from '@/types/search.types';

interface SuggestionCardProps {
  suggestion: SearchSuggestion;
  onPress(): void;
}

/** Offers another filter above results that are only contacts or similar names. */
export function SuggestionCard({ suggestion, onPress }: SuggestionCardProps): ReactNode {
  const { t } = useTranslation();
  const { type, resultCount } = suggestion;
  return (
    <Card hasRows>
      <Row
        size="picker"
        title={t(`search.suggestions.${type}.action`)}
        titleProps={{ color: 'primary' }}
        subtitle={t(`search.suggestions.${type}.message`, { count: resultCount })}
        trailing={<Icon name="chevron-forward" />}
        hasDivider={false}
        onPress={onPress}
      />
    </Card>
  );
}
