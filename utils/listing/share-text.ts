import { i18n } from '@/locales/i18n';
import type { ContactPhone } from '@/types/contact.types';
import type { ContactCard } from '@/types/listing-detail.types';
import type { Language } from '@/types/preferences.types';
import { formatNumber, isolateNumber } from '@/utils/phone/format-number';

import { formatFullAddress, splitExtension } from './contact-card';

function formatPhoneLine(phone: ContactPhone, language: Language): string {
  const t = i18n.getFixedT(language);
  // With no region the number keeps its country code, which a recipient abroad needs.
  const { number, extension } = splitExtension(formatNumber(phone.number, []));
  const label = t(`common.phoneLabels.${phone.label}`);
  // Isolates would turn an English SMS into Unicode, which fits less than half the text.
  const line = `${label}: ${i18n.dir(language) === 'rtl' ? isolateNumber(number) : number}`;
  return extension ? `${line} ${t('listing.extension', { digits: extension })}` : line;
}

/** The name, phones, addresses, e-mail addresses and websites as plain text, one on each line. */
export function formatShareText(card: ContactCard, language: Language): string {
  return [
    card.name,
    ...card.phones.map((phone) => formatPhoneLine(phone, language)),
    ...card.addresses.map(formatFullAddress),
    ...card.emails,
    ...card.websites,
  ]
    .filter(Boolean)
    .join('\n');
}
