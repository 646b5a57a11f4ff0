import type { ReactNode } from 'react';
import type { StyleProp, ViewStyle } from 'react-native';

import { SIZES, TONES, type Tone } from '@/config/theme';
import { useTheme } from '@/hooks/use-theme';
import type { IconName } from '@/types/ui.types';

import { Circle } from './circle';
import { Icon } from './icon';

interface IconCircleProps {
  icon: IconName;
  tone?: Tone;
  size?: number;
  style?: StyleProp<ViewStyle>;
}

export function IconCircle({
  icon,
  tone = 'primary',
  size = SIZES.avatar.list,
  style,
}: IconCircleProps): ReactNode {
  const { colors } = useTheme();
  return (
    <Circle size={size} backgroundColor={colors[TONES[tone].background]} style={style}>
      <Icon name={icon} size={size / 2} color={TONES[tone].foreground} />
    </Circle>
  );
}
