import type { ReactNode } from 'react';

import { Icon } from '@/components/ui/icon';
import { SIZES, type ColorName } from '@/config/theme';
import { useDirection } from '@/hooks/use-direction';
import type { CallDirection } from '@/types/call-log.types';
import type { IconName } from '@/types/ui.types';

const ICONS: Record<CallDirection, { name: IconName; color: ColorName; isArrow?: boolean }> = {
  incoming: { name: 'arrow-down-outline', color: 'success', isArrow: true },
  outgoing: { name: 'arrow-up-outline', color: 'info', isArrow: true },
  missed: { name: 'close-circle', color: 'danger' },
  rejected: { name: 'ban-outline', color: 'textSecondary' },
  blocked: { name: 'hand-left-outline', color: 'textSecondary' },
  other: { name: 'call-outline', color: 'textSecondary' },
};

export function DirectionIcon({ direction }: { direction: CallDirection }): ReactNode {
  const { name, color, isArrow } = ICONS[direction];
  const rotate = useDirection() === 'rtl' ? '-45deg' : '45deg';
  return (
    <Icon
      name={name}
      color={color}
      size={SIZES.icon.small}
      style={isArrow && { transform: [{ rotate }] }}
    />
  );
}
