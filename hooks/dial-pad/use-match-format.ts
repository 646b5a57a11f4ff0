import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';

import { useFormatNumber } from '@/hooks/use-format-number';
import { useLanguage } from '@/hooks/use-language';
import { useToday } from '@/hooks/use-today';
import type { MatchFormat } from '@/utils/dial-pad/match-lines';
import { memoize } from '@/utils/memoize';

const FORMAT_CACHE_SIZE = 500;

/** Call once for a list, so that its rows need no subscriptions of their own. */
export function useMatchFormat(): MatchFormat {
  const { t } = useTranslation();
  const language = useLanguage();
  const today = useToday();
  const formatNumber = useFormatNumber();
  return useMemo(
    () => ({ t, language, today, formatNumber: memoize(formatNumber, FORMAT_CACHE_SIZE) }),
    [formatNumber, language, t, today],
  );
}
