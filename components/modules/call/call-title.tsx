import type { ReactNode } from 'react';

import { AppText } from '@/components/ui/app-text';
import { MAX_CONTROL_FONT_SCALE } from '@/config/theme';
import { usePartyTitle } from '@/hooks/call/use-party-title';
import { useTheme } from '@/hooks/use-theme';
import type { Call } from '@/types/telecom.types';

/** A longer title does not fit on two lines of the display style. */
const MAX_DISPLAY_LENGTH = 30;
/** Keeps an international number on one line. */
const MAX_FONT_SCALE = 1.7;

interface CallTitleProps {
  call: Call;
  isSingleLine?: boolean;
}

export function CallTitle({ call, isSingleLine = false }: CallTitleProps): ReactNode {
  const { isCompact, isLargeText } = useTheme();
  const title = usePartyTitle(call);
  const isSmall = isSingleLine || isCompact || isLargeText || title.length > MAX_DISPLAY_LENGTH;
  return (
    <AppText
      role="heading"
      variant={isSmall ? 'heading' : 'display'}
      isCentered
      numberOfLines={isSingleLine ? 1 : 3}
      maxFontSizeMultiplier={isSingleLine || isCompact ? MAX_CONTROL_FONT_SCALE : MAX_FONT_SCALE}
    >
      {title}
    </AppText>
  );
}
