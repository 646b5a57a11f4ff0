import { useMemo } from 'react';
import { useWindowDimensions } from 'react-native';
import { Gesture, type PanGesture } from 'react-native-gesture-handler';
import { useSharedValue, withTiming, type SharedValue } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

import { DURATIONS_MS, SIZES } from '@/config/theme';
import { useHaptics } from '@/hooks/use-haptics';

/** A touch becomes a swipe or a scroll once it has moved this far along either axis. */
const ACTIVATION_DISTANCE = 12;

export const SWIPE_TIMING = { duration: DURATIONS_MS.transition };

interface SwipeOptions {
  /** How far the row has moved towards the start of the line. */
  distance: SharedValue<number>;
  /** The sign of a movement along the x axis towards the start of the line. */
  startSign: 1 | -1;
  onRevealChange(isRevealed: boolean): void;
  onFullSwipe(): void;
}

/** A short swipe leaves the row open by `SIZES.swipeAction`; one past half the width is full. */
export function useSwipeGesture({
  distance,
  startSign,
  onRevealChange,
  onFullSwipe,
}: SwipeOptions): PanGesture {
  const { playEffect } = useHaptics();
  const { width } = useWindowDimensions();
  const initialDistance = useSharedValue(0);

  return useMemo(
    () =>
      Gesture.Pan()
        .activeOffsetX([-ACTIVATION_DISTANCE, ACTIVATION_DISTANCE])
        .failOffsetY([-ACTIVATION_DISTANCE, ACTIVATION_DISTANCE])
        .onStart(() => {
          initialDistance.set(distance.get());
          scheduleOnRN(onRevealChange, true);
        })
        .onUpdate(({ translationX }) => {
          const wasFull = distance.get() > width / 2;
          distance.set(Math.max(0, initialDistance.get() + translationX * startSign));
          if (!wasFull && distance.get() > width / 2) scheduleOnRN(playEffect, 'medium');
        })
        .onEnd((_event, isReleased) => {
          // The system cancels the gesture when a call screen opens, which must delete nothing.
          if (isReleased && distance.get() > width / 2) {
            distance.set(withTiming(width, SWIPE_TIMING, () => scheduleOnRN(onFullSwipe)));
          } else if (distance.get() > SIZES.swipeAction / 2) {
            distance.set(withTiming(SIZES.swipeAction, SWIPE_TIMING));
          } else {
            distance.set(withTiming(0, SWIPE_TIMING));
            scheduleOnRN(onRevealChange, false);
          }
        }),
    [distance, initialDistance, onFullSwipe, onRevealChange, playEffect, startSign, width],
  );
}
