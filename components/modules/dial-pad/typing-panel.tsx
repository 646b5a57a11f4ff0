import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import Animated, { cubicBezier, useReducedMotion } from 'react-native-reanimated';

import { Gutter } from '@/components/ui/gutter';
import { DURATIONS_MS, EASING, SIZES, SPACING } from '@/config/theme';
import { useDialPadState } from '@/hooks/dial-pad/use-dial-pad-state';
import type { CommunityFilterState } from '@/hooks/use-community-filter';
import { useDeviceRegions } from '@/hooks/use-device-regions';
import { useTheme } from '@/hooks/use-theme';
import { getSearchNumber } from '@/utils/phone/search-number';

import { MatchList } from './match-list';
import { NumberField } from './number-field';

const RISE_ANIMATION = {
  animationName: { from: { transform: [{ translateY: SPACING.xxxl }] } },
  animationDuration: DURATIONS_MS.transition,
  animationTimingFunction: cubicBezier(...EASING),
};
const FADE_ANIMATION = {
  animationName: { from: { opacity: 0 } },
  animationDuration: DURATIONS_MS.reducedMotion,
};

interface TypingPanelProps {
  filter: CommunityFilterState;
  height: number;
}

/** The typed number and its matches. A service code has no matches. */
export function TypingPanel({ filter, height }: TypingPanelProps): ReactNode {
  const { isCompact } = useTheme();
  const animation = useReducedMotion() ? FADE_ANIMATION : RISE_ANIMATION;
  const [homeRegion = null] = useDeviceRegions();
  const searchNumber = getSearchNumber(useDialPadState('dialString'), homeRegion);

  return (
    <Animated.View style={[styles.panel, animation]}>
      {!isCompact && (
        <Gutter>
          <NumberField />
        </Gutter>
      )}
      {!!searchNumber && (
        <MatchList
          searchNumber={searchNumber}
          filter={filter}
          height={isCompact ? height : height - SIZES.touchTarget}
        />
      )}
    </Animated.View>
  );
}

const styles = StyleSheet.create({ panel: { flex: 1 } });
