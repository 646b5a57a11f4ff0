import type { ReactNode } from 'react';

import { Avatar } from '@/components/ui/avatar';
import { useLanguage } from '@/hooks/use-language';
import type { ResolvedCaller } from '@/types/caller-id.types';
import { getCallerName } from '@/utils/caller-name';

interface CallerAvatarProps {
  caller: ResolvedCaller | null;
  /** Marks a listing, where no badge names the source. */
  hasSourceMarker?: boolean;
  size?: number;
}

export function CallerAvatar({ caller, hasSourceMarker, size }: CallerAvatarProps): ReactNode {
  const language = useLanguage();
  return (
    <Avatar
      name={caller && getCallerName(caller, language)}
      photoUri={caller?.source === 'contact' ? caller.contact.photoUri : null}
      isBusiness={caller?.source === 'listing' && caller.listing.kind === 'business'}
      hasDirectoryMarker={hasSourceMarker && caller?.source === 'listing'}
      size={size}
    />
  );
}
