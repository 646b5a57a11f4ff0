import { memo, type ReactNode } from 'react';
import { StyleSheet, View, type StyleProp, type ViewProps, type ViewStyle } from 'react-native';
import { Divider } from 'react-native-paper';

import { RADII, SIZES, SPACING } from '@/config/theme';
import { useTheme } from '@/hooks/use-theme';
import type { IconName } from '@/types/ui.types';

import { AppText, type AppTextProps } from './app-text';
import { useOwnGutter } from './gutter';
import { Icon } from './icon';
import { PressableBase, type PressableBaseProps } from './pressable-base';
import { useFocusRing } from './use-focus-ring';

/** How far the pressed state and the focus ring extend into the gutter. */
const OVERHANG = SPACING.sm;

export interface RowProps extends Omit<PressableBaseProps, 'children' | 'targetStyle'> {
  title: string;
  titleProps?: AppTextProps;
  subtitle?: string;
  subtitleProps?: AppTextProps;
  /** A bare leading icon. Use `leading` for anything else. */
  icon?: IconName;
  leading?: ReactNode;
  /** Passive content at the end, such as a badge or a chevron. */
  trailing?: ReactNode;
  /** A control at the end. It is outside the row's own target, so that a D-pad can reach it. */
  action?: ReactNode;
  size?: keyof typeof SIZES.row;
  hasDivider?: boolean;
  style?: StyleProp<ViewStyle>;
  /** Further lines below the subtitle. */
  children?: ReactNode;
}

const RowDivider = memo(function RowDivider(): ReactNode {
  return <Divider style={styles.divider} />;
});

/** A screen reader reads the content as one item, which also makes it a stop for the D-pad. */
function PassiveContent({ style, onFocus, onBlur, ...props }: ViewProps): ReactNode {
  const focusRing = useFocusRing({ isInset: true, onFocus, onBlur });
  return <View accessible {...props} {...focusRing.handlers} style={[style, focusRing.style]} />;
}

/** A list row. It is a control only if it has `onPress` or `onLongPress`. */
export function Row({
  title,
  titleProps,
  subtitle,
  subtitleProps,
  icon,
  leading,
  trailing,
  action,
  size = 'standard',
  hasDivider = true,
  style,
  children,
  ...pressableProps
}: RowProps): ReactNode {
  const { isCompact } = useTheme();
  const marginHorizontal = useOwnGutter() - OVERHANG;
  const minHeight = isCompact ? Math.min(SIZES.row[size], SIZES.row.compact) : SIZES.row[size];
  const contentStyle = [styles.content, { minHeight, paddingEnd: action ? 0 : OVERHANG }];
  const divider = hasDivider && <RowDivider />;

  const content = (
    <>
      {icon && <Icon name={icon} size={SIZES.icon.large} style={styles.icon} />}
      {leading}
      <View style={styles.body}>
        <View style={styles.lines}>
          <AppText variant="rowTitle" {...titleProps}>
            {title}
          </AppText>
          {!!subtitle && (
            <AppText variant="secondary" color="textSecondary" {...subtitleProps}>
              {subtitle}
            </AppText>
          )}
          {children}
        </View>
        {trailing}
        {divider}
      </View>
    </>
  );

  return (
    <View style={[styles.row, { marginHorizontal }, style]}>
      {pressableProps.onPress || pressableProps.onLongPress ? (
        <PressableBase
          hasInsetFocusRing
          {...pressableProps}
          targetStyle={styles.target}
          style={contentStyle}
        >
          {content}
        </PressableBase>
      ) : (
        <PassiveContent
          aria-label={pressableProps['aria-label']}
          onFocus={pressableProps.onFocus}
          onBlur={pressableProps.onBlur}
          style={[contentStyle, styles.target]}
        >
          {content}
        </PassiveContent>
      )}
      {!!action && (
        <View style={styles.action}>
          {action}
          {divider}
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row' },
  target: { flex: 1 },
  content: {
    flexGrow: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    paddingStart: OVERHANG,
    borderRadius: RADII.tile,
  },
  icon: { marginEnd: SPACING.xs },
  body: {
    flex: 1,
    alignSelf: 'stretch',
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
  },
  lines: { flex: 1, paddingVertical: SPACING.sm - 1 },
  action: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingStart: SPACING.xs,
    marginEnd: OVERHANG,
  },
  divider: { position: 'absolute', bottom: 0, left: 0, right: 0 },
});
