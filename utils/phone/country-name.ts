import { getName, registerLocale } from 'i18n-iso-countries';
import englishNames from 'i18n-iso-countries/langs/en.json';
import hebrewNames from 'i18n-iso-countries/langs/he.json';
import { parsePhoneNumberFromString } from 'libphonenumber-js/max';

import type { Language } from '@/types/preferences.types';

import { toE164 } from './match-number';

registerLocale(englishNames);
registerLocale(hebrewNames);

/** Returns null if `input` belongs to the first of `regions`, or if its country is unknown. */
export function getForeignCountryName(
  input: string,
  regions: readonly string[],
  language: Language,
): string | null {
  const e164 = toE164(input, regions);
  const country = e164 && parsePhoneNumberFromString(e164)?.country;
  if (!country || country === regions[0]) return null;
  return getName(country, language) ?? null;
}
