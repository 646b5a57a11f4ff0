import type { ReactNode } from 'react';

import { AppText } from '@/components/ui/app-text';
import { Circle } from '@/components/ui/circle';
import { SIZES, TONES } from '@/config/theme';
import { useTheme } from '@/hooks/use-theme';

interface KeyBadgeProps {
  digit: string;
  isAssigned: boolean;
}

export function KeyBadge({ digit, isAssigned }: KeyBadgeProps): ReactNode {
  const { colors } = useTheme();
  const { background, foreground } = TONES[isAssigned ? 'solid' : 'neutral'];
  return (
    <Circle size={SIZES.avatar.list} backgroundColor={colors[background]}>
      <AppText variant="heading" color={foreground} allowFontScaling={false}>
        {digit}
      </AppText>
    </Circle>
  );
}
