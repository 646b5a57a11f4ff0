import { FlashList, type FlashListRef } from '@shopify/flash-list';
import { useCallback, useEffect, useMemo, useRef, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, StyleSheet } from 'react-native';

import { Banner } from '@/components/ui/banner';
import { Gutter } from '@/components/ui/gutter';
import { SkeletonRows } from '@/components/ui/skeleton-rows';
import { useKeyboardHeight } from '@/components/ui/use-keyboard-height';
import { MAX_SEARCH_RESULTS } from '@/config/directory-limits';
import { SIZES, SPACING } from '@/config/theme';
import type { SearchFilters } from '@/hooks/search/use-search-filters';
import { useSearchResults } from '@/hooks/search/use-search-results';
import type { SearchListItem } from '@/types/search.types';
import { toSearchListItems } from '@/utils/search/list-items';
import { parseSearchQuery } from '@/utils/text/search-query';

import { NoDirectory } from './no-directory';
import { NoResults } from './no-results';
import { ResultListItem } from './result-list-item';
import { SearchFailure } from './search-failure';
import { SearchHints } from './search-hints';
import { SuggestionCard } from './suggestion-card';

/** Contacts and listings share one row component, so either can reuse the other's views. */
function getItemType(item: SearchListItem): string {
  return item.type === 'header' ? 'header' : 'row';
}

interface SearchResultsProps {
  filters: SearchFilters;
  /** Scrolls with the results. */
  header: ReactNode;
  /** Shown while there is nothing to search for. */
  idleContent: ReactNode;
  onClear(): void;
}

/** One list holds every state, so that its header keeps the D-pad focus from one to the next. */
export function SearchResults({
  filters,
  header,
  idleContent,
  onClear,
}: SearchResultsProps): ReactNode {
  const { t } = useTranslation();
  const { request, community, applySuggestion } = filters;
  const { results, isLoading, hasFailed, retry } = useSearchResults(request);
  const keyboardHeight = useKeyboardHeight();
  const listRef = useRef<FlashListRef<SearchListItem>>(null);

  const items = useMemo(() => (results ? toSearchListItems(results) : []), [results]);
  const text = results?.text ?? '';
  const query = useMemo(() => parseSearchQuery(text), [text]);

  const renderItem = useCallback(
    ({ item }: { item: SearchListItem }) => <ResultListItem item={item} query={query} />,
    [query],
  );

  useEffect(() => listRef.current?.scrollToTop({ animated: false }), [request]);

  const hasItems = items.length > 0;
  const suggestion = hasItems && results?.suggestion;

  function renderEmptyContent(): ReactNode {
    if (community.isDownloadNeeded) return <NoDirectory />;
    if (!request) return idleContent;
    if (hasFailed) return <SearchFailure onRetry={retry} />;
    if (isLoading || !results) return <SkeletonRows />;
    return <NoResults results={results} onApplySuggestion={applySuggestion} onClear={onClear} />;
  }

  return (
    <FlashList
      ref={listRef}
      // Each key press replaces every row, so rows are keyed by index and few are drawn ahead.
      data={items}
      drawDistance={2 * SIZES.row.standard}
      getItemType={getItemType}
      renderItem={renderItem}
      maintainVisibleContentPosition={{ disabled: true }}
      keyboardShouldPersistTaps="handled"
      onScrollBeginDrag={Keyboard.dismiss}
      contentContainerStyle={{ paddingBottom: keyboardHeight }}
      ListHeaderComponent={
        <>
          {header}
          {hasItems && hasFailed && (
            <Gutter style={styles.banner}>
              <SearchFailure isBanner onRetry={retry} />
            </Gutter>
          )}
          {suggestion && (
            <Gutter style={styles.banner}>
              <SuggestionCard suggestion={suggestion} onPress={() => applySuggestion(suggestion)} />
            </Gutter>
          )}
          {!hasItems && renderEmptyContent()}
        </>
      }
      ListFooterComponent={
        hasItems || !isLoading ? (
          <Gutter gap={SPACING.sm} style={styles.footer}>
            {(results?.exact.isLimitReached || results?.similar?.isLimitReached) && (
              <Banner message={t('search.limit', { limit: MAX_SEARCH_RESULTS })} />
            )}
            <SearchHints scope={community.scope} />
          </Gutter>
        ) : null
      }
    />
  );
}

const styles = StyleSheet.create({
  banner: { paddingTop: SPACING.md },
  footer: { paddingTop: SPACING.md, paddingBottom: SPACING.sm },
});
