import { useRoute, type RouteProp } from '@react-navigation/native';
import { useEffect, useRef, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, type TextInput } from 'react-native';

import { TabHeader } from '@/components/common/tab-header';
import { SearchContent } from '@/components/modules/search/search-content';
import { Gutter } from '@/components/ui/gutter';
import { Screen } from '@/components/ui/screen';
import { SearchField } from '@/components/ui/search-field';
import { MAX_QUERY_LENGTH } from '@/config/directory-limits';
import { SPACING } from '@/config/theme';
import { useSearchFilters } from '@/hooks/search/use-search-filters';
import type { TabParamList } from '@/types/navigation.types';

/** Each navigation with a `text` parameter replaces the field's text and focuses the field. */
export function SearchScreen(): ReactNode {
  const { t } = useTranslation();
  const { params } = useRoute<RouteProp<TabParamList, 'Search'>>();
  const [appliedParams, setAppliedParams] = useState(params);
  const [text, setText] = useState(params?.text ?? '');
  const filters = useSearchFilters(text);
  const fieldRef = useRef<TextInput>(null);

  if (params !== appliedParams) {
    setAppliedParams(params);
    if (params) setText(params.text);
  }

  useEffect(() => {
    if (params) fieldRef.current?.focus();
  }, [params]);

  return (
    <Screen isTab>
      <TabHeader title={t('common.tabs.search')} />
      <Gutter style={styles.field}>
        <SearchField
          ref={fieldRef}
          label={t('common.tabs.search')}
          placeholder={t(`search.placeholder.${filters.kind}`)}
          maxLength={MAX_QUERY_LENGTH}
          value={text}
          onChangeText={setText}
        />
      </Gutter>
      <SearchContent filters={filters} onChangeText={setText} />
    </Screen>
  );
}

const styles = StyleSheet.create({ field: { paddingVertical: SPACING.xs } });
