import type { ResolvedCaller } from '@/types/caller-id.types';
import type { Language } from '@/types/preferences.types';
import { getListingName } from '@/utils/listing/listing-text';

export function getCallerName(caller: ResolvedCaller, language: Language): string {
  return caller.source === 'contact'
    ? caller.contact.name
    : getListingName(caller.listing, language);
}
