import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { CommunityFilter } from '@/components/common/community-filter';
import { AppText } from '@/components/ui/app-text';
import { Gutter } from '@/components/ui/gutter';
import { MAX_DIAL_PAD_MATCHES } from '@/config/directory-limits';
import { MAX_CONTROL_FONT_SCALE, SIZES, SPACING } from '@/config/theme';
import type { CommunityFilterState } from '@/hooks/use-community-filter';
import { usePreference } from '@/hooks/use-preference';
import type { DialPadResult } from '@/types/dial-pad.types';

interface MatchSummaryProps {
  result: DialPadResult;
  filter: CommunityFilterState;
}

/** The number of matches, and the communities that were searched. */
export function MatchSummary({ result, filter }: MatchSummaryProps): ReactNode {
  const { t } = useTranslation();
  const isOnboardingComplete = usePreference('isOnboardingComplete');

  function describeCount(count: number): string {
    if (count === MAX_DIAL_PAD_MATCHES) return t('dialPad.firstMatches', { limit: count });
    if (result.directoryStatus === 'pending') return t('dialPad.searching');
    if (count === 0) return t('dialPad.noMatches');
    return t('dialPad.matchCount', { count });
  }

  return (
    <Gutter gap={SPACING.md} style={styles.summary}>
      <AppText
        variant="secondary"
        color="textSecondary"
        accessibilityLiveRegion="polite"
        maxFontSizeMultiplier={MAX_CONTROL_FONT_SCALE}
      >
        {describeCount(result.matches.length)}
      </AppText>
      {isOnboardingComplete && <CommunityFilter filter={filter} appearance="text" />}
    </Gutter>
  );
}

const styles = StyleSheet.create({
  summary: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    minHeight: SIZES.touchTarget,
  },
});
