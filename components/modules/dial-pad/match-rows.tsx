import { useCallback, useEffect, useRef, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';

import { SIZES } from '@/config/theme';
import { useMatchFormat } from '@/hooks/dial-pad/use-match-format';
import { usePlaceCall } from '@/hooks/use-place-call';
import { useServices } from '@/hooks/use-services';
import { useTheme } from '@/hooks/use-theme';
import type { DialPadMatch, DialPadResult } from '@/types/dial-pad.types';
import type { Listing } from '@/types/directory.types';
import { extractDigits } from '@/utils/phone/dial-string';

import { MatchRow } from './match-row';

const SCROLL_BATCH_SIZE = 10;

function getListing({ caller }: DialPadMatch): Listing | undefined {
  return caller?.source === 'listing' ? caller.listing : undefined;
}

interface MatchRowsProps {
  result: DialPadResult;
  /** The height of the visible part of the list. */
  height: number;
  footer: ReactNode;
}

/**
 * Each key press replaces every row, so only the visible ones are rendered until the user scrolls.
 * With 50 rows at most, a recycling list costs more in measuring than it saves.
 */
export function MatchRows({ result, height, footer }: MatchRowsProps): ReactNode {
  const { matches } = result;
  const digits = extractDigits(result.searchNumber);
  const { t } = useTranslation();
  const { dialPad } = useServices();
  const placeCall = usePlaceCall();
  const format = useMatchFormat();
  const rowHeight = SIZES.row[useTheme().isCompact ? 'compact' : 'standard'];
  const scrollRef = useRef<ScrollView>(null);
  const [scrollState, setScrollState] = useState({ digits, batchCount: 0 });
  const isScrolled = scrollState.batchCount > 0;
  if (isScrolled && scrollState.digits !== digits) setScrollState({ digits, batchCount: 0 });

  // A D-pad scrolls by moving to a row that is not wholly visible, so there must be one.
  const visibleCount = Math.floor(Math.max(0, height) / rowHeight) + 1;
  const renderedMatches = matches.slice(
    0,
    visibleCount + scrollState.batchCount * SCROLL_BATCH_SIZE,
  );
  const remainingCount = matches.length - renderedMatches.length;

  const fillNumber = useCallback(
    (match: DialPadMatch) => dialPad.chooseNumber(match.number, getListing(match)),
    [dialPad],
  );
  const callMatch = useCallback(
    (match: DialPadMatch) => placeCall(match.number, getListing(match)),
    [placeCall],
  );

  function handleScroll(offset: number): void {
    const batchCount = Math.ceil((2 * offset) / rowHeight / SCROLL_BATCH_SIZE);
    if (batchCount > scrollState.batchCount) setScrollState({ digits, batchCount });
  }

  useEffect(() => {
    const scrollView = scrollRef.current;
    // The cleanup runs when new digits reset a scrolled list.
    if (isScrolled) return () => scrollView?.scrollTo({ y: 0, animated: false });
  }, [isScrolled]);

  return (
    <ScrollView
      ref={scrollRef}
      role="list"
      aria-label={t('dialPad.matchList')}
      scrollEventThrottle={16}
      onScroll={(event) => handleScroll(event.nativeEvent.contentOffset.y)}
    >
      {renderedMatches.map((match, index) => (
        // An index key updates the mounted rows instead of replacing them.
        <MatchRow
          key={index}
          match={match}
          digits={digits}
          format={format}
          onPress={fillNumber}
          onCallKey={callMatch}
        />
      ))}
      {remainingCount > 0 ? <View style={{ height: remainingCount * rowHeight }} /> : footer}
    </ScrollView>
  );
}
