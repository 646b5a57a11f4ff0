import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { AppText } from '@/components/ui/app-text';
import { Row } from '@/components/ui/row';
import { Sheet } from '@/components/ui/sheet';
import type { BusinessTypeCount } from '@/types/directory.types';
import { getBusinessTypeIcon } from '@/utils/search/business-type-icon';
import { getSortKey } from '@/utils/text/words';

interface BusinessTypeRowsProps {
  businessTypes: BusinessTypeCount[];
  onSelect(businessType: string): void;
}

function BusinessTypeRows({ businessTypes, onSelect }: BusinessTypeRowsProps): ReactNode {
  return businessTypes
    .map((entry) => ({ ...entry, sortKey: getSortKey(entry.businessType) }))
    .sort((first, second) => (first.sortKey < second.sortKey ? -1 : 1))
    .map(({ businessType, listingCount }, index) => (
      <Row
        key={businessType}
        size="picker"
        icon={getBusinessTypeIcon(businessType)}
        title={businessType}
        trailing={
          <AppText variant="secondary" color="textSecondary">
            {listingCount}
          </AppText>
        }
        hasDivider={index < businessTypes.length - 1}
        onPress={() => onSelect(businessType)}
      />
    ));
}

interface BusinessTypeSheetProps extends BusinessTypeRowsProps {
  isOpen: boolean;
  onClose(): void;
}

/** Every business type in alphabetical order, with its number of listings. */
export function BusinessTypeSheet({
  businessTypes,
  onSelect,
  isOpen,
  onClose,
}: BusinessTypeSheetProps): ReactNode {
  const { t } = useTranslation();
  return (
    <Sheet isOpen={isOpen} onClose={onClose} title={t('search.businessTypes')}>
      <BusinessTypeRows
        businessTypes={businessTypes}
        onSelect={(businessType) => {
          onSelect(businessType);
          onClose();
        }}
      />
    </Sheet>
  );
}
