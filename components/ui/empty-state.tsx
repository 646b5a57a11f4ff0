import type { ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';

import { BRAND_COLORS, SPACING, type Tone } from '@/config/theme';
import { useTheme } from '@/hooks/use-theme';
import type { IconName, UiAction } from '@/types/ui.types';

import { AppText } from './app-text';
import { Button } from './button';
import { Circle } from './circle';
import { Icon } from './icon';
import { IconCircle } from './icon-circle';
import { useKeyboardHeight } from './use-keyboard-height';

const ILLUSTRATION_SIZE = { regular: 176, compact: 88 };
const MAX_TEXT_WIDTH = 300;

interface IllustrationProps {
  icon: IconName;
  /** A small disc that overlaps the main icon. */
  accent?: { icon: IconName; tone: Tone };
}

function Illustration({ icon, accent }: IllustrationProps): ReactNode {
  const { colors, isCompact, isLargeText } = useTheme();
  const isSmall = useKeyboardHeight() > 0 || isCompact || isLargeText;
  const size = isSmall ? ILLUSTRATION_SIZE.compact : ILLUSTRATION_SIZE.regular;
  return (
    <Circle size={size} backgroundColor={colors.surface} style={{ marginBottom: size / 11 }}>
      <Circle size={size * 0.73} backgroundColor={colors.primaryContainer}>
        <Circle size={size * 0.5} backgroundColor={colors.background}>
          <Icon name={icon} size={size * 0.3} />
        </Circle>
      </Circle>
      <Circle size={size * 0.1} backgroundColor={BRAND_COLORS.gold} style={styles.largeDot} />
      <Circle size={size * 0.06} backgroundColor={BRAND_COLORS.rose} style={styles.smallDot} />
      {accent && (
        <IconCircle
          {...accent}
          size={size * 0.27}
          style={[styles.accent, { borderColor: colors.background }]}
        />
      )}
    </Circle>
  );
}

interface EmptyStateProps extends IllustrationProps {
  title: string;
  message?: string;
  action?: UiAction;
  /** Set inside a list or another scrolling parent. Otherwise the state fills its parent and scrolls. */
  isInline?: boolean;
  /** Further content below the action. */
  children?: ReactNode;
}

export function EmptyState({
  icon,
  accent,
  title,
  message,
  action,
  isInline = false,
  children,
}: EmptyStateProps): ReactNode {
  const { gutter } = useTheme();
  const content = (
    <View style={[styles.content, { padding: gutter }]}>
      <Illustration icon={icon} accent={accent} />
      <AppText role="heading" variant="heading" isCentered>
        {title}
      </AppText>
      {!!message && (
        <AppText color="textSecondary" isCentered style={styles.message}>
          {message}
        </AppText>
      )}
      {action && (
        <Button
          variant="outline"
          {...action}
          style={[styles.action, { marginTop: gutter - SPACING.sm }]}
        />
      )}
      {children}
    </View>
  );
  if (isInline) return content;
  return (
    <ScrollView keyboardShouldPersistTaps="handled" contentContainerStyle={styles.scrollContent}>
      {content}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  scrollContent: { flexGrow: 1 },
  content: { flexGrow: 1, alignItems: 'center', justifyContent: 'center', gap: SPACING.sm },
  message: { maxWidth: MAX_TEXT_WIDTH },
  action: { minWidth: MAX_TEXT_WIDTH / 2, maxWidth: '100%' },
  largeDot: { position: 'absolute', top: '19%', start: '4%' },
  smallDot: { position: 'absolute', top: '29%', end: '1%' },
  accent: { position: 'absolute', bottom: '13%', end: '13%', borderWidth: 3 },
});
