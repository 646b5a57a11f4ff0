import type { ReactNode } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';

import { SIZES, SPACING, TONES, type Tone } from '@/config/theme';
import type { IconName, UiAction } from '@/types/ui.types';

import { AppText } from './app-text';
import { Button } from './button';
import { Card } from './card';
import { Icon } from './icon';

interface BannerProps {
  tone?: Exclude<Tone, 'solid' | 'call'>;
  icon?: IconName;
  title?: string;
  message?: string;
  action?: UiAction;
  style?: StyleProp<ViewStyle>;
}

export function Banner({
  tone = 'neutral',
  icon = 'information-circle-outline',
  title,
  message,
  action,
  style,
}: BannerProps): ReactNode {
  return (
    <Card tone={tone} style={[styles.banner, action && styles.bannerWithAction, style]}>
      <Icon name={icon} size={SIZES.icon.tab} color={TONES[tone].foreground} />
      <View style={styles.content}>
        {!!title && <AppText variant="rowTitle">{title}</AppText>}
        {!!message && (
          <AppText variant="secondary" color="textSecondary">
            {message}
          </AppText>
        )}
        {action && <Button size="small" {...action} style={styles.action} />}
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  banner: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    paddingVertical: SPACING.md,
  },
  bannerWithAction: { alignItems: 'flex-start', paddingBottom: SPACING.sm },
  content: { flex: 1 },
  action: { alignSelf: 'flex-start', maxWidth: '100%', marginTop: SPACING.xs },
});
