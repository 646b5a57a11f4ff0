import { useEffect, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Animated, { useReducedMotion, type CSSAnimationProperties } from 'react-native-reanimated';

import { DURATIONS_MS, RADII, SIZES, SPACING } from '@/config/theme';
import { useTheme } from '@/hooks/use-theme';

import { Circle } from './circle';
import { useOwnGutter } from './gutter';

const PULSE: CSSAnimationProperties = {
  animationName: { '50%': { opacity: 0.5 } },
  animationDuration: DURATIONS_MS.skeletonPulse,
  animationIterationCount: 'infinite',
};

/** Placeholder rows. They appear after a short delay, so that a fast load does not flash. */
export function SkeletonRows({ rowCount = 6 }: { rowCount?: number }): ReactNode {
  const { t } = useTranslation();
  const backgroundColor = useTheme().colors.surfacePressed;
  const paddingHorizontal = useOwnGutter();
  const isMotionReduced = useReducedMotion();
  const [isVisible, setIsVisible] = useState(false);

  useEffect(() => {
    const timer = setTimeout(() => setIsVisible(true), DURATIONS_MS.skeletonDelay);
    return () => clearTimeout(timer);
  }, []);

  if (!isVisible) return null;
  return (
    <Animated.View
      accessible
      role="progressbar"
      aria-label={t('common.loading')}
      style={[styles.list, { paddingHorizontal }, !isMotionReduced && PULSE]}
    >
      {Array.from({ length: rowCount }, (_, index) => (
        <View key={index} style={styles.row}>
          <Circle size={SIZES.avatar.list} backgroundColor={backgroundColor} />
          <View style={styles.lines}>
            <View style={[styles.title, { backgroundColor, width: index % 2 ? '58%' : '72%' }]} />
            <View style={[styles.detail, { backgroundColor, width: index % 2 ? '34%' : '48%' }]} />
          </View>
        </View>
      ))}
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  list: { flexShrink: 1, overflow: 'hidden' },
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACING.md, height: SIZES.row.standard },
  lines: { flex: 1, gap: SPACING.sm },
  title: { height: 14, borderRadius: RADII.pill },
  detail: { height: 10, borderRadius: RADII.pill },
});
