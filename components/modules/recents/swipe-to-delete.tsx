import { useEffect, useLayoutEffect, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, StyleSheet, View } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';
import Animated, { useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';

import { AppText } from '@/components/ui/app-text';
import { Icon } from '@/components/ui/icon';
import { PressableBase } from '@/components/ui/pressable-base';
import { MAX_CONTROL_FONT_SCALE, RADII, SIZES } from '@/config/theme';
import { SWIPE_TIMING, useSwipeGesture } from '@/hooks/recents/use-swipe-gesture';
import { useDirection } from '@/hooks/use-direction';
import { useTheme } from '@/hooks/use-theme';

function DeleteAction({ onPress }: { onPress(): void }): ReactNode {
  const { t } = useTranslation();
  return (
    <View style={[styles.backdrop, { backgroundColor: useTheme().colors.danger }]}>
      <PressableBase
        aria-label={t('recents.actions.delete')}
        feedback="dim"
        focusRingColor="onDanger"
        onPress={() => onPress()}
        targetStyle={styles.actionTarget}
        style={styles.action}
      >
        <Icon name="trash-outline" color="onDanger" size={SIZES.icon.tab} />
        <AppText
          variant="caption"
          weight={700}
          color="onDanger"
          maxFontSizeMultiplier={MAX_CONTROL_FONT_SCALE}
        >
          {t('recents.actions.delete')}
        </AppText>
      </PressableBase>
    </View>
  );
}

function CancelOverlay({ onPress }: { onPress(): void }): ReactNode {
  const { t } = useTranslation();
  return (
    <Pressable
      role="button"
      aria-label={t('common.cancel')}
      onPress={onPress}
      style={StyleSheet.absoluteFill}
    />
  );
}

interface SwipeToDeleteProps {
  /** Changes when the list recycles this row for another item. */
  itemKey: string;
  isRevealed: boolean;
  onRevealChange(isRevealed: boolean): void;
  onDelete(): void;
  children: ReactNode;
}

export function SwipeToDelete({
  itemKey,
  isRevealed,
  onRevealChange,
  onDelete,
  children,
}: SwipeToDeleteProps): ReactNode {
  const { colors } = useTheme();
  const startSign = useDirection() === 'rtl' ? 1 : -1;
  const distance = useSharedValue(0);
  const gesture = useSwipeGesture({ distance, startSign, onRevealChange, onFullSwipe: onDelete });
  const translation = useAnimatedStyle(() => ({
    transform: [{ translateX: distance.get() * startSign }],
  }));

  useLayoutEffect(() => distance.set(0), [distance, itemKey]);
  useEffect(() => {
    if (!isRevealed) distance.set(withTiming(0, SWIPE_TIMING));
  }, [distance, isRevealed]);

  return (
    <View style={styles.container}>
      {isRevealed && <DeleteAction onPress={onDelete} />}
      <GestureDetector gesture={gesture} touchAction="pan-y">
        <Animated.View
          style={[translation, isRevealed && [styles.lifted, { backgroundColor: colors.surface }]]}
        >
          {children}
          {isRevealed && <CancelOverlay onPress={() => onRevealChange(false)} />}
        </Animated.View>
      </GestureDetector>
    </View>
  );
}

const styles = StyleSheet.create({
  container: { overflow: 'hidden' },
  backdrop: { position: 'absolute', inset: 0, alignItems: 'flex-end' },
  actionTarget: { flex: 1, width: SIZES.swipeAction },
  action: { alignItems: 'center' },
  lifted: { borderTopEndRadius: RADII.tile, borderBottomEndRadius: RADII.tile },
});
