import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import Animated, { cubicBezier } from 'react-native-reanimated';

import { Gutter } from '@/components/ui/gutter';
import { useEntryAnimation } from '@/components/ui/use-entry-animation';
import { DURATIONS_MS, EASING, SIZES, SPACING } from '@/config/theme';
import type { CommunityFilterState } from '@/hooks/use-community-filter';
import { useTheme } from '@/hooks/use-theme';

import { HideableView } from './hideable-view';
import { MatchList } from './match-list';
import { TypedNumberField } from './number-field';

const RISE_ANIMATION = {
  animationName: { from: { transform: [{ translateY: SPACING.xxxl }] } },
  animationDuration: DURATIONS_MS.transition,
  animationTimingFunction: cubicBezier(...EASING),
};

interface TypingPanelProps {
  isHidden: boolean;
  filter: CommunityFilterState;
  height: number;
}

/** The typed number and its matches. */
export function TypingPanel({ isHidden, filter, height }: TypingPanelProps): ReactNode {
  const { isCompact } = useTheme();
  const animation = useEntryAnimation(RISE_ANIMATION);

  return (
    <HideableView isHidden={isHidden}>
      <Animated.View style={[styles.panel, !isHidden && animation]}>
        {!isCompact && (
          <Gutter>
            <TypedNumberField />
          </Gutter>
        )}
        <MatchList filter={filter} height={isCompact ? height : height - SIZES.touchTarget} />
      </Animated.View>
    </HideableView>
  );
}

const styles = StyleSheet.create({ panel: { flex: 1 } });
