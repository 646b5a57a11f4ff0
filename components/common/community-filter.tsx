import { memo, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, type StyleProp, type ViewStyle } from 'react-native';

import { AppText } from '@/components/ui/app-text';
import { Icon } from '@/components/ui/icon';
import { PressableBase } from '@/components/ui/pressable-base';
import { MAX_CONTROL_FONT_SCALE, RADII, SIZES, SPACING } from '@/config/theme';
import type { CommunityFilterState } from '@/hooks/use-community-filter';
import { useCommunityName } from '@/hooks/use-community-name';
import { useTheme } from '@/hooks/use-theme';
import { isolateNumber } from '@/utils/phone/format-number';

import { CommunityFilterSheet } from './community-filter-sheet';

const TEXT_PROPS = {
  variant: 'label',
  color: 'primary',
  maxFontSizeMultiplier: MAX_CONTROL_FONT_SCALE,
} as const;

interface CommunityFilterProps {
  filter: CommunityFilterState;
  appearance: 'pill' | 'text';
  style?: StyleProp<ViewStyle>;
}

/** Shows which communities are searched, and opens the sheet that changes them. */
export const CommunityFilter = memo(function CommunityFilter({
  filter,
  appearance,
  style,
}: CommunityFilterProps): ReactNode {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const getName = useCommunityName();
  const [isSheetOpen, setIsSheetOpen] = useState(false);

  const isPill = appearance === 'pill';
  const isAll = filter.scope === 'all';
  const names = filter.communityIds?.map(getName) ?? [t('search.communityFilter.all')];
  const [firstName = t('search.communityFilter.selected'), ...otherNames] = names;

  return (
    <>
      <PressableBase
        aria-label={t('search.communityFilter.label', {
          value: [firstName, ...otherNames].join(', '),
        })}
        onPress={() => setIsSheetOpen(true)}
        targetStyle={[styles.shrinkable, style]}
        style={[styles.shape, isPill && [styles.pill, { backgroundColor: colors.surface }]]}
      >
        {(isAll || !isPill) && <Icon name="location-outline" size={SIZES.icon.small} />}
        <AppText {...TEXT_PROPS} numberOfLines={1} style={styles.shrinkable}>
          {isAll && isPill ? t('search.communityFilter.allShort') : firstName}
        </AppText>
        {otherNames.length > 0 && (
          <AppText {...TEXT_PROPS}>{isolateNumber(`+${otherNames.length}`)}</AppText>
        )}
        <Icon name="chevron-down" size={SIZES.icon.small} />
      </PressableBase>
      <CommunityFilterSheet
        filter={filter}
        isOpen={isSheetOpen}
        onClose={() => setIsSheetOpen(false)}
      />
    </>
  );
});

const styles = StyleSheet.create({
  shrinkable: { flexShrink: 1 },
  shape: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.xs,
    minHeight: SIZES.button.small,
    borderRadius: RADII.pill,
  },
  pill: { minHeight: SIZES.touchTarget, paddingStart: SPACING.md, paddingEnd: SPACING.sm },
});
