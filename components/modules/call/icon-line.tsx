import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText, type AppTextProps } from '@/components/ui/app-text';
import { Icon } from '@/components/ui/icon';
import { SPACING, TYPOGRAPHY } from '@/config/theme';
import type { IconName } from '@/types/ui.types';

/** Text after an icon of the same colour and size. */
export function IconLine({
  icon,
  variant = 'body',
  color = 'textSecondary',
  ...textProps
}: AppTextProps & { icon: IconName }): ReactNode {
  return (
    <View style={styles.line}>
      <Icon name={icon} size={TYPOGRAPHY[variant].fontSize + 2} color={color} />
      <AppText variant={variant} weight={600} color={color} style={styles.text} {...textProps} />
    </View>
  );
}

const styles = StyleSheet.create({
  line: { flexDirection: 'row', alignItems: 'center', gap: SPACING.xs, maxWidth: '100%' },
  text: { flexShrink: 1 },
});
