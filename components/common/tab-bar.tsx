import type { BottomTabBarProps } from '@react-navigation/bottom-tabs';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Badge } from 'react-native-paper';
import Animated from 'react-native-reanimated';

import { AppText } from '@/components/ui/app-text';
import { Icon } from '@/components/ui/icon';
import { PressableBase } from '@/components/ui/pressable-base';
import { useTransitionStyle } from '@/components/ui/use-transition-style';
import { FONTS, MAX_CONTROL_FONT_SCALE, RADII, SIZES, SPACING, TYPOGRAPHY } from '@/config/theme';
import { useTheme } from '@/hooks/use-theme';
import { useToastOffset } from '@/hooks/use-toast-offset';
import type { TabParamList } from '@/types/navigation.types';

const TABS = {
  DialPad: { icon: 'keypad', labelKey: 'common.tabs.dialPad' },
  Recents: { icon: 'time', labelKey: 'common.tabs.recents' },
  Search: { icon: 'search', labelKey: 'common.tabs.search' },
  Notices: { icon: 'megaphone', labelKey: 'common.tabs.notices' },
} as const;

const INDICATOR = { width: 56, height: 32, compactHeight: 28 };
const BADGE_SIZE = 17;
const MAX_BADGE_COUNT = 99;

interface TabProps {
  name: keyof TabParamList;
  isSelected: boolean;
  badgeCount: number;
  onPress(): void;
}

function Tab({ name, isSelected, badgeCount, onPress }: TabProps): ReactNode {
  const { t } = useTranslation();
  const { colors, isCompact } = useTheme();
  const transition = useTransitionStyle('backgroundColor');
  const { icon, labelKey } = TABS[name];
  const label = t(labelKey);
  const color = isSelected ? 'primary' : 'textSecondary';
  const restingColor = isSelected ? colors.primaryContainer : colors.background;

  return (
    <PressableBase
      role="tab"
      aria-label={badgeCount ? t('common.tabs.withBadge', { label, count: badgeCount }) : label}
      aria-selected={isSelected}
      feedback="none"
      onPress={onPress}
      targetStyle={styles.target}
      style={[styles.tab, !isCompact && styles.regularTab]}
    >
      {(isPressed) => (
        <>
          <Animated.View
            style={[
              styles.indicator,
              transition,
              {
                height: isCompact ? INDICATOR.compactHeight : INDICATOR.height,
                backgroundColor: isPressed ? colors.surfacePressed : restingColor,
              },
            ]}
          >
            <Icon
              name={isSelected ? icon : `${icon}-outline`}
              size={SIZES.icon.tab}
              color={color}
            />
            {badgeCount > 0 && (
              <Badge
                size={BADGE_SIZE}
                allowFontScaling={false}
                style={[
                  styles.badge,
                  { backgroundColor: colors.primary, color: colors.onPrimary, textAlign: 'center' },
                ]}
              >
                {badgeCount > MAX_BADGE_COUNT ? `${MAX_BADGE_COUNT}+` : badgeCount}
              </Badge>
            )}
          </Animated.View>
          <AppText
            variant="caption"
            weight={isSelected ? 700 : 600}
            color={color}
            numberOfLines={1}
            maxFontSizeMultiplier={MAX_CONTROL_FONT_SCALE}
          >
            {label}
          </AppText>
        </>
      )}
    </PressableBase>
  );
}

/** The `tabBar` of the tab navigator. A route's `tabBarBadge` option is a count of new items. */
export function TabBar({ state, descriptors, navigation, insets }: BottomTabBarProps): ReactNode {
  const { colors, isCompact } = useTheme();
  const height = isCompact ? SIZES.tabBar.compact : SIZES.tabBar.regular;
  useToastOffset(height);

  function selectTab({ key, name }: { key: string; name: string }): void {
    const event = navigation.emit({ type: 'tabPress', target: key, canPreventDefault: true });
    const isSelected = state.routes[state.index]?.key === key;
    if (!isSelected && !event.defaultPrevented) navigation.navigate(name);
  }

  return (
    <View
      role="tablist"
      style={[
        styles.bar,
        {
          minHeight: height + insets.bottom,
          paddingBottom: insets.bottom,
          paddingHorizontal: Math.max(insets.left, insets.right),
          backgroundColor: colors.background,
          borderTopColor: colors.divider,
        },
      ]}
    >
      {state.routes.map((route, index) => (
        <Tab
          key={route.key}
          name={route.name as keyof TabParamList}
          isSelected={index === state.index}
          badgeCount={Number(descriptors[route.key]?.options.tabBarBadge ?? 0)}
          onPress={() => selectTab(route)}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { flexDirection: 'row', borderTopWidth: StyleSheet.hairlineWidth },
  target: { flex: 1 },
  tab: { alignItems: 'center', marginHorizontal: SPACING.xs, borderRadius: RADII.tile },
  regularTab: { gap: SPACING.xs },
  indicator: {
    width: INDICATOR.width,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADII.pill,
  },
  badge: {
    position: 'absolute',
    top: -2,
    end: 2,
    fontFamily: FONTS.latin[700],
    fontSize: TYPOGRAPHY.micro.fontSize,
    lineHeight: BADGE_SIZE,
  },
});
