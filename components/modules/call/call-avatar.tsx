import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, { useReducedMotion, type CSSAnimationProperties } from 'react-native-reanimated';

import { Avatar } from '@/components/ui/avatar';
import { Circle } from '@/components/ui/circle';
import { IconCircle } from '@/components/ui/icon-circle';
import { DURATIONS_MS, SIZES, SPACING } from '@/config/theme';
import { useTheme } from '@/hooks/use-theme';
import type { Call } from '@/types/telecom.types';

/** Diameters relative to the avatar's. */
const OUTER_RING_SCALE = 1.57;
const RINGS = [
  { scale: OUTER_RING_SCALE, opacity: 0.04 },
  { scale: 1.29, opacity: 0.07 },
];

const PULSE: CSSAnimationProperties = {
  animationName: { '50%': { transform: [{ scale: 0.88 }] } },
  animationDuration: DURATIONS_MS.ringPulse,
  animationIterationCount: 'infinite',
  animationTimingFunction: 'ease-in-out',
};

function Rings({ avatarSize }: { avatarSize: number }): ReactNode {
  const { colors } = useTheme();
  const isMotionReduced = useReducedMotion();
  return RINGS.map(({ scale, opacity }) => (
    <Animated.View key={scale} style={[styles.layer, !isMotionReduced && PULSE]}>
      <Circle size={avatarSize * scale} backgroundColor={colors.text} style={{ opacity }} />
    </Animated.View>
  ));
}

export function PartyAvatar({ party, size }: { party: Partial<Call>; size?: number }): ReactNode {
  const { caller, isConference } = party;
  if (isConference) return <IconCircle icon="people-outline" tone="solid" size={size} />;
  return (
    <Avatar
      name={caller?.name}
      photoUri={caller?.photoUri}
      isBusiness={caller?.kind === 'business'}
      size={size}
    />
  );
}

interface CallAvatarProps {
  call: Call;
  maxSize: number;
}

/** Takes the height that the caller's text leaves, so it shrinks or hides before the text scrolls. */
export function CallAvatar({ call, maxSize }: CallAvatarProps): ReactNode {
  const hasRings = call.state === 'ringing';
  const scale = hasRings ? OUTER_RING_SCALE : 1;
  const maxHeight = maxSize * scale + (hasRings ? SPACING.xl : SPACING.xxxl);
  const [height, setHeight] = useState(maxHeight);
  const size = Math.min(maxSize, Math.floor((height - SPACING.md) / scale));

  return (
    <View
      style={[styles.slot, { maxHeight }]}
      onLayout={(event) => setHeight(event.nativeEvent.layout.height)}
    >
      {size >= SIZES.avatar.list && (
        <View style={[styles.figure, { height: size * scale }]}>
          {hasRings && <Rings avatarSize={size} />}
          <PartyAvatar party={call} size={size} />
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  slot: { flexGrow: 1, overflow: 'hidden' },
  figure: {
    position: 'absolute',
    bottom: 0,
    width: '100%',
    alignItems: 'center',
    justifyContent: 'center',
  },
  layer: { position: 'absolute' },
});
