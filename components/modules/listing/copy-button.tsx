import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui/button';
import { Row } from '@/components/ui/row';
import { Sheet } from '@/components/ui/sheet';
import { useCopyText } from '@/hooks/use-copy-text';
import { useFormatNumber } from '@/hooks/use-format-number';
import type { ContactCard } from '@/types/listing-detail.types';
import { formatFullAddress } from '@/utils/listing/contact-card';
import { isolateNumber } from '@/utils/phone/format-number';

/** Lists the values to copy, for a D-pad: React Native reports a held centre key as a short press. */
export function CopyButton({ card }: { card: ContactCard }): ReactNode {
  const { t } = useTranslation();
  const copyText = useCopyText();
  const formatNumber = useFormatNumber();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const numbers = card.phones.map(({ number }) => formatNumber(number));
  const values = [
    ...numbers,
    ...card.addresses.map(formatFullAddress),
    ...card.emails,
    ...card.websites,
  ].filter(Boolean);

  function copyValue(value: string): void {
    setIsSheetOpen(false);
    copyText(value);
  }

  return (
    <>
      <Button
        variant="outline"
        icon="copy-outline"
        label={t('listing.copy')}
        disabled={values.length === 0}
        onPress={() => setIsSheetOpen(true)}
      />
      <Sheet isOpen={isSheetOpen} title={t('listing.copy')} onClose={() => setIsSheetOpen(false)}>
        {values.map((value, index) => (
          <Row
            key={index}
            size="picker"
            icon="copy-outline"
            title={numbers.includes(value) ? isolateNumber(value) : value}
            titleProps={{ weight: 600 }}
            hasDivider={index < values.length - 1}
            onPress={() => copyValue(value)}
          />
        ))}
      </Sheet>
    </>
  );
}
