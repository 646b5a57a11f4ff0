import type { ReactNode } from 'react';

import { useCallServices } from '@/hooks/call/use-call-services';
import { useLanguage } from '@/hooks/use-language';
import { getForeignCountryName } from '@/utils/phone/country-name';

import { IconLine } from './icon-line';

/** Renders nothing for a domestic number. */
export function ForeignCountry({ number }: { number: string | null }): ReactNode {
  const language = useLanguage();
  const { deviceRegions } = useCallServices();
  const countryName = number && getForeignCountryName(number, deviceRegions, language);
  return countryName ? <IconLine icon="globe-outline">{countryName}</IconLine> : null;
}
