import { useReducedMotion, type CSSAnimationProperties } from 'react-native-reanimated';

import { DURATIONS_MS } from '@/config/theme';

const FADE_ANIMATION: CSSAnimationProperties = {
  animationName: { from: { opacity: 0 } },
  animationDuration: DURATIONS_MS.reducedMotion,
};

/** Returns `animation`, or a short fade if the user has asked for reduced motion. */
export function useEntryAnimation(animation: CSSAnimationProperties): CSSAnimationProperties {
  return useReducedMotion() ? FADE_ANIMATION : animation;
}
