import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, type StyleProp, type ViewStyle } from 'react-native';

import { AppText } from '@/components/ui/app-text';
import { getButtonShapeStyle } from '@/components/ui/button-variants';
import { Icon } from '@/components/ui/icon';
import { PressableBase } from '@/components/ui/pressable-base';
import { MAX_CONTROL_FONT_SCALE, RADII, SIZES, SPACING } from '@/config/theme';
import { useDialPadKeys } from '@/hooks/dial-pad/use-dial-pad-keys';
import { useTheme } from '@/hooks/use-theme';

interface CallKeyProps {
  /** Puts the label below the icon. */
  isTall?: boolean;
  style: StyleProp<ViewStyle>;
}

export function CallKey({ isTall = false, style }: CallKeyProps): ReactNode {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const { pressCall } = useDialPadKeys();

  return (
    <PressableBase
      aria-label={t('common.call')}
      feedback="dim"
      haptic="light"
      onPress={pressCall}
      targetStyle={style}
      style={[getButtonShapeStyle('call', colors), isTall ? styles.tall : styles.wide]}
    >
      <Icon name="call" size={SIZES.icon.large} color="onCall" />
      <AppText
        variant={isTall ? 'label' : 'rowTitle'}
        color="onCall"
        maxFontSizeMultiplier={MAX_CONTROL_FONT_SCALE}
      >
        {t('common.call')}
      </AppText>
    </PressableBase>
  );
}

const styles = StyleSheet.create({
  wide: { flexGrow: 1, flexDirection: 'row', gap: SPACING.sm },
  tall: { flexGrow: 1, gap: SPACING.xs, borderRadius: RADII.sheet },
});
