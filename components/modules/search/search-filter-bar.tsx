import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { CommunityFilter } from '@/components/common/community-filter';
import { Gutter } from '@/components/ui/gutter';
import { Segments } from '@/components/ui/segments';
import { SPACING } from '@/config/theme';
import type { SearchFilters } from '@/hooks/search/use-search-filters';
import { useTheme } from '@/hooks/use-theme';
import type { BusinessTypeCount } from '@/types/directory.types';

import { BusinessTypeChips } from './business-type-chips';

const KINDS = ['residential', 'business'] as const;

interface SearchFilterBarProps {
  filters: SearchFilters;
  businessTypes: BusinessTypeCount[];
  onShowAllTypes(): void;
}

export function SearchFilterBar({
  filters,
  businessTypes,
  onShowAllTypes,
}: SearchFilterBarProps): ReactNode {
  const { t } = useTranslation();
  const { isLargeText } = useTheme();
  return (
    <View style={styles.bar}>
      <Gutter gap={SPACING.sm} style={!isLargeText && styles.row}>
        <Segments
          label={t('search.kind')}
          options={KINDS.map((value) => ({ value, label: t(`common.listingKinds.${value}`) }))}
          value={filters.kind}
          onChange={filters.selectKind}
          style={styles.segments}
        />
        <CommunityFilter
          filter={filters.community}
          appearance="pill"
          style={!isLargeText && styles.community}
        />
      </Gutter>
      {filters.kind === 'business' && (
        <BusinessTypeChips
          businessTypes={businessTypes}
          selectedType={filters.businessType}
          onSelect={filters.selectBusinessType}
          onShowAll={onShowAllTypes}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { paddingVertical: SPACING.xs },
  row: { flexDirection: 'row' },
  segments: { flexGrow: 1 },
  community: { minWidth: '37%', maxWidth: '44%' },
});
