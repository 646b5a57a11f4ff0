import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Badge } from '@/components/ui/badge';
import { RoundButton } from '@/components/ui/round-button';
import { useCallKeyTarget } from '@/hooks/use-call-key-target';
import { useComposeMessage } from '@/hooks/use-compose-message';
import { useFormatNumber } from '@/hooks/use-format-number';
import { usePlaceCall } from '@/hooks/use-place-call';
import { useTheme } from '@/hooks/use-theme';
import type { ContactPhone } from '@/types/contact.types';
import type { Listing } from '@/types/directory.types';
import { joinDetails } from '@/utils/join-details';
import { findMessageNumber, splitExtension } from '@/utils/listing/contact-card';
import { isolateNumber } from '@/utils/phone/format-number';

import { FieldRow } from './field-row';

const LABEL_ICONS = {
  home: 'call-outline',
  mobile: 'phone-portrait-outline',
  work: 'call-outline',
  fax: 'print-outline',
  other: 'call-outline',
} as const;

interface PhoneRowProps {
  phone: ContactPhone;
  listing?: Listing;
  isPrimary: boolean;
  hasDivider: boolean;
}

export function PhoneRow({ phone, listing, isPrimary, hasDivider }: PhoneRowProps): ReactNode {
  const { t } = useTranslation();
  const { isLargeText } = useTheme();
  const sendMessage = useComposeMessage();
  const placeCall = usePlaceCall();
  const callNumber = (): void => placeCall(phone.number, listing);
  const focusHandlers = useCallKeyTarget(callNumber);
  const formatNumber = useFormatNumber();

  const formattedNumber = formatNumber(phone.number);
  const { number, extension } = splitExtension(formattedNumber);
  const messageNumber = phone.label === 'mobile' ? findMessageNumber([phone]) : null;
  const hasBadge = isPrimary && !messageNumber && !isLargeText;
  const subtitle = joinDetails(
    t(`common.phoneLabels.${phone.label}`),
    extension && t('listing.extension', { digits: extension }),
    isPrimary && !hasBadge && t('listing.primary'),
  );

  return (
    <FieldRow
      {...focusHandlers}
      icon={LABEL_ICONS[phone.label]}
      title={isolateNumber(number)}
      subtitle={subtitle}
      value={formattedNumber}
      trailing={hasBadge && <Badge tone="primary" label={t('listing.primary')} />}
      action={
        messageNumber && (
          <RoundButton
            icon="chatbubble-outline"
            variant="plain"
            label={t('listing.messageNumber', { number })}
            onPress={() => sendMessage(messageNumber)}
          />
        )
      }
      hasDivider={hasDivider}
      onPress={callNumber}
    />
  );
}
