import {
  cubicBezier,
  useReducedMotion,
  type CSSTransitionProperties,
} from 'react-native-reanimated';

import { DURATIONS_MS, EASING } from '@/config/theme';

const TIMING_FUNCTION = cubicBezier(...EASING);

/** The style that animates changes of `property`. With reduced motion, only colours animate. */
export function useTransitionStyle(
  property: 'backgroundColor' | 'transform' | 'width',
): CSSTransitionProperties {
  const reducedDurationMs = property === 'backgroundColor' ? DURATIONS_MS.reducedMotion : 0;
  return {
    transitionProperty: property,
    transitionDuration: useReducedMotion() ? reducedDurationMs : DURATIONS_MS.transition,
    transitionTimingFunction: TIMING_FUNCTION,
  };
}
