import { useMemo, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { AppText } from '@/components/ui/app-text';
import { Row } from '@/components/ui/row';
import { Sheet } from '@/components/ui/sheet';
import type { BusinessTypeCount } from '@/types/directory.types';
import { getBusinessTypeIcon } from '@/utils/search/business-type-icon';
import { getSortKey } from '@/utils/text/words';

interface BusinessTypeRowProps extends BusinessTypeCount {
  hasDivider: boolean;
  onSelect(businessType: string): void;
}

function BusinessTypeRow({
  businessType,
  listingCount,
  hasDivider,
  onSelect,
}: BusinessTypeRowProps): ReactNode {
  return (
    <Row
      size="picker"
      icon={getBusinessTypeIcon(businessType)}
      title={businessType}
      trailing={
        <AppText variant="secondary" color="textSecondary">
          {listingCount}
        </AppText>
      }
      hasDivider={hasDivider}
      onPress={() => onSelect(businessType)}
    />
  );
}

function sortByName(businessTypes: BusinessTypeCount[]): BusinessTypeCount[] {
  return businessTypes
    .map((entry) => ({ entry, sortKey: getSortKey(entry.businessType) }))
    .sort((first, second) => (first.sortKey < second.sortKey ? -1 : 1))
    .map(({ entry }) => entry);
}

interface BusinessTypeSheetProps {
  businessTypes: BusinessTypeCount[];
  isOpen: boolean;
  onSelect(businessType: string): void;
  onClose(): void;
}

/** Every business type in alphabetical order, with its number of listings. */
export function BusinessTypeSheet({
  businessTypes,
  isOpen,
  onSelect,
  onClose,
}: BusinessTypeSheetProps): ReactNode {
  const { t } = useTranslation();
  const sortedTypes = useMemo(() => sortByName(businessTypes), [businessTypes]);

  function selectType(businessType: string): void {
    onSelect(businessType);
    onClose();
  }

  const rows = sortedTypes.map((entry, index) => (
    <BusinessTypeRow
      key={entry.businessType}
      {...entry}
      hasDivider={index < sortedTypes.length - 1}
      onSelect={selectType}
    />
  ));
  return <Sheet isOpen={isOpen} onClose={onClose} title={t('search.businessTypes')} rows={rows} />;
}
