import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Card } from '@/components/ui/card';
import { useCardActions } from '@/hooks/listing/use-card-actions';
import type { ContactCard } from '@/types/listing-detail.types';
import { formatFullAddress } from '@/utils/listing/contact-card';
import { formatWebsite, toMapUrl, toWebsiteUrl } from '@/utils/listing/links';

import { FieldRow, type FieldRowProps } from './field-row';
import { PhoneRow } from './phone-row';

/** The rows of the addresses, e-mail addresses and websites. */
function useLinkRows({ name, addresses, emails, websites }: ContactCard): FieldRowProps[] {
  const { t } = useTranslation();
  const { openMap, sendEmail, openWebsite } = useCardActions();

  const addressRows = addresses.map<FieldRowProps>((address) => {
    const mapUrl = toMapUrl(address, name);
    const locality = formatFullAddress({ ...address, street: '' });
    return {
      icon: 'location-outline',
      title: address.street || locality,
      subtitle: (address.street && locality) || t('listing.address'),
      value: formatFullAddress(address),
      onPress: mapUrl ? () => openMap(mapUrl) : undefined,
    };
  });
  const emailRows = emails.map<FieldRowProps>((email) => ({
    icon: 'mail-outline',
    title: email,
    subtitle: t('listing.email'),
    value: email,
    onPress: () => sendEmail(email),
  }));
  const websiteRows = websites.map<FieldRowProps>((website) => {
    const websiteUrl = toWebsiteUrl(website);
    return {
      icon: 'globe-outline',
      title: formatWebsite(website),
      subtitle: t('listing.website'),
      value: website,
      onPress: websiteUrl ? () => openWebsite(websiteUrl) : undefined,
    };
  });
  return [...addressRows, ...emailRows, ...websiteRows].filter(({ value }) => value);
}

export function FieldCard({ card }: { card: ContactCard }): ReactNode {
  const { phones } = card;
  const linkRows = useLinkRows(card);
  const rowCount = phones.length + linkRows.length;
  if (rowCount === 0) return null;

  return (
    <Card hasRows>
      {phones.map((phone, index) => (
        <PhoneRow
          key={index}
          phone={phone}
          listing={card.listing}
          isPrimary={!!card.listing && index === 0 && phones.length > 1}
          hasDivider={index < rowCount - 1}
        />
      ))}
      {linkRows.map((rowProps, index) => (
        <FieldRow key={index} {...rowProps} hasDivider={index < linkRows.length - 1} />
      ))}
    </Card>
  );
}
