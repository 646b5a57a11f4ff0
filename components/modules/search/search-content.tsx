import { memo, useState, type ReactNode } from 'react';

import { FavouritesStrip } from '@/components/common/favourites-strip';
import { EmergencyCard } from '@/components/modules/emergency/emergency-card';
import { useBusinessTypes } from '@/hooks/search/use-business-types';
import type { SearchFilters } from '@/hooks/search/use-search-filters';
import { useTheme } from '@/hooks/use-theme';

import { BrowseByType } from './browse-by-type';
import { BusinessTypeSheet } from './business-type-sheet';
import { SearchFailure } from './search-failure';
import { SearchFilterBar } from './search-filter-bar';
import { SearchResults } from './search-results';

interface SearchContentProps {
  filters: SearchFilters;
  onChangeText(text: string): void;
}

/** Everything below the text field. It is memoized, so that a key press renders only the field. */
export const SearchContent = memo(function SearchContent({
  filters,
  onChangeText,
}: SearchContentProps): ReactNode {
  const { isCompact, isLargeText } = useTheme();
  const { data, hasFailed, retry } = useBusinessTypes(filters.community.communityIds);
  const businessTypes = data ?? [];
  const [isTypeSheetOpen, setIsTypeSheetOpen] = useState(false);
  const openTypeSheet = (): void => setIsTypeSheetOpen(true);

  const isFilterBarFixed = !isCompact && !isLargeText;
  const filterBar = (
    <SearchFilterBar
      filters={filters}
      businessTypes={businessTypes}
      onShowAllTypes={openTypeSheet}
    />
  );

  function clearSearch(): void {
    onChangeText('');
    filters.selectKind(filters.kind);
  }

  return (
    <>
      {isFilterBarFixed && filterBar}
      <SearchResults
        filters={filters}
        header={!isFilterBarFixed && filterBar}
        idleContent={
          hasFailed ? (
            <SearchFailure onRetry={retry} />
          ) : (
            <>
              <EmergencyCard />
              <FavouritesStrip />
              <BrowseByType
                businessTypes={businessTypes}
                onSelect={filters.selectBusinessType}
                onShowAll={openTypeSheet}
              />
            </>
          )
        }
        onClear={clearSearch}
      />
      <BusinessTypeSheet
        businessTypes={businessTypes}
        onSelect={filters.selectBusinessType}
        isOpen={isTypeSheetOpen}
        onClose={() => setIsTypeSheetOpen(false)}
      />
    </>
  );
});
