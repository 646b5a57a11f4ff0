import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated from 'react-native-reanimated';

import { RADII, SIZES } from '@/config/theme';
import { useDirection } from '@/hooks/use-direction';
import { useTheme } from '@/hooks/use-theme';

import { Circle } from './circle';
import { Icon } from './icon';
import { useTransitionStyle } from './use-transition-style';

const BORDER_WIDTH = 2;
const MARK_SIZE = 24;
const SWITCH = { width: 48, height: 28, checkedThumb: 22, uncheckedThumb: 16 };

/** The marks only draw a state. The row around one has the role and takes the press. */
interface MarkProps {
  isChecked: boolean;
}

export function SwitchMark({ isChecked }: MarkProps): ReactNode {
  const { colors } = useTheme();
  const colorTransition = useTransitionStyle('backgroundColor');
  const thumbTransition = useTransitionStyle('transform');
  const checkedOffset = (SWITCH.width - SWITCH.height) * (useDirection() === 'rtl' ? -1 : 1);

  return (
    <Animated.View
      style={[
        styles.track,
        colorTransition,
        {
          backgroundColor: isChecked ? colors.primary : colors.surface,
          borderColor: isChecked ? colors.primary : colors.outline,
        },
      ]}
    >
      <Animated.View
        style={[
          styles.mark,
          thumbTransition,
          { transform: [{ translateX: isChecked ? checkedOffset : 0 }] },
        ]}
      >
        <Circle
          size={isChecked ? SWITCH.checkedThumb : SWITCH.uncheckedThumb}
          backgroundColor={isChecked ? colors.onPrimary : colors.outline}
        >
          {isChecked && <Icon name="checkmark" size={SIZES.icon.small} />}
        </Circle>
      </Animated.View>
    </Animated.View>
  );
}

export function CheckboxMark({ isChecked }: MarkProps): ReactNode {
  const { colors } = useTheme();
  return (
    <View
      style={[
        styles.mark,
        styles.checkbox,
        isChecked
          ? { borderColor: colors.primary, backgroundColor: colors.primary }
          : { borderColor: colors.outline },
      ]}
    >
      {isChecked && <Icon name="checkmark" size={SIZES.icon.header} color="onPrimary" />}
    </View>
  );
}

export function RadioMark({ isChecked }: MarkProps): ReactNode {
  const { colors } = useTheme();
  const borderColor = isChecked ? colors.primary : colors.outline;
  return (
    <View style={[styles.mark, styles.radio, { borderColor }]}>
      {isChecked && <Circle size={MARK_SIZE / 2} backgroundColor={colors.primary} />}
    </View>
  );
}

const styles = StyleSheet.create({
  track: {
    flexDirection: 'row',
    width: SWITCH.width,
    height: SWITCH.height,
    borderRadius: RADII.pill,
    borderWidth: BORDER_WIDTH,
  },
  mark: { width: MARK_SIZE, height: MARK_SIZE, alignItems: 'center', justifyContent: 'center' },
  checkbox: { borderWidth: BORDER_WIDTH, borderRadius: RADII.checkbox },
  radio: { borderWidth: BORDER_WIDTH, borderRadius: RADII.pill },
});
