import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import Animated from 'react-native-reanimated';

import { RADII, SIZES, SPACING } from '@/config/theme';
import { useTheme } from '@/hooks/use-theme';

import { AppText } from './app-text';
import { Icon } from './icon';
import { PressableBase } from './pressable-base';
import { useTransitionStyle } from './use-transition-style';

interface ChipProps {
  label: string;
  isSelected: boolean;
  onPress(): void;
}

export function Chip({ label, isSelected, onPress }: ChipProps): ReactNode {
  const { colors } = useTheme();
  const transition = useTransitionStyle('backgroundColor');
  const restingColor = isSelected ? colors.primaryContainer : colors.background;

  return (
    <PressableBase
      role="checkbox"
      aria-label={label}
      aria-checked={isSelected}
      feedback="none"
      haptic="selection"
      onPress={onPress}
      style={styles.pill}
    >
      {(isPressed) => (
        <Animated.View
          style={[
            styles.chip,
            transition,
            {
              backgroundColor: isPressed ? colors.surfacePressed : restingColor,
              borderColor: isSelected ? colors.primary : colors.outline,
            },
          ]}
        >
          {isSelected && <Icon name="checkmark" size={SIZES.icon.small} />}
          <AppText
            variant={isSelected ? 'label' : 'secondary'}
            color={isSelected ? 'primary' : 'text'}
            numberOfLines={1}
          >
            {label}
          </AppText>
        </Animated.View>
      )}
    </PressableBase>
  );
}

const styles = StyleSheet.create({
  pill: { borderRadius: RADII.pill },
  chip: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.xs,
    minHeight: SIZES.button.small,
    paddingHorizontal: SPACING.md,
    borderRadius: RADII.pill,
    borderWidth: 1,
  },
});
