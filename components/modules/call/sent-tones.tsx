import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { AppText } from '@/components/ui/app-text';
import { useTheme } from '@/hooks/use-theme';
import { isolateNumber } from '@/utils/phone/format-number';

/** As many as fit on the narrowest screen. */
const MAX_VISIBLE_DIGITS = 12;

/** Shows the last of `digits`. */
export function SentTones({ digits }: { digits: string }): ReactNode {
  const { t } = useTranslation();
  const { isCompact } = useTheme();
  const ellipsis = digits.length > MAX_VISIBLE_DIGITS ? '…' : '';
  return (
    <AppText
      aria-label={t('call.sentTones', { digits })}
      variant={isCompact ? 'heading' : 'number'}
      weight={600}
      isCentered
      allowFontScaling={false}
    >
      {isolateNumber(ellipsis + digits.slice(-MAX_VISIBLE_DIGITS))}
    </AppText>
  );
}
