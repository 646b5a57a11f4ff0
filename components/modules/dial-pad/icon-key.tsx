import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Icon } from '@/components/ui/icon';
import { PressableBase, type PressableBaseProps } from '@/components/ui/pressable-base';
import { RADII, SIZES } from '@/config/theme';
import { useDialPadKeys } from '@/hooks/dial-pad/use-dial-pad-keys';
import { useHaptics } from '@/hooks/use-haptics';
import type { IconName } from '@/types/ui.types';

interface IconKeyProps extends Omit<PressableBaseProps, 'children' | 'style'> {
  icon: IconName;
  label: string;
}

/** A key beside the digits. The whole cell is its target. */
export function IconKey({ icon, label, ...props }: IconKeyProps): ReactNode {
  return (
    <PressableBase
      aria-label={label}
      haptic="light"
      hasInsetFocusRing
      {...props}
      style={styles.key}
    >
      <Icon name={icon} size={SIZES.icon.large} color="textSecondary" />
    </PressableBase>
  );
}

export function BackspaceKey({ targetStyle }: Pick<IconKeyProps, 'targetStyle'>): ReactNode {
  const { t } = useTranslation();
  const haptics = useHaptics();
  const { pressBackspace, clearNumber } = useDialPadKeys();

  return (
    <IconKey
      icon="backspace-outline"
      label={t('dialPad.backspace')}
      accessibilityHint={t('dialPad.backspaceHint')}
      onPress={pressBackspace}
      onLongPress={() => {
        haptics.playEffect('medium');
        clearNumber();
      }}
      targetStyle={targetStyle}
    />
  );
}

const styles = StyleSheet.create({
  key: { flexGrow: 1, alignItems: 'center', justifyContent: 'center', borderRadius: RADII.pill },
});
