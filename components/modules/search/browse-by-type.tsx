import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { AppText } from '@/components/ui/app-text';
import { Gutter } from '@/components/ui/gutter';
import { Icon } from '@/components/ui/icon';
import { PressableBase } from '@/components/ui/pressable-base';
import { SectionHeader } from '@/components/ui/section-header';
import { RADII, SIZES, SPACING } from '@/config/theme';
import { useTheme } from '@/hooks/use-theme';
import type { BusinessTypeCount } from '@/types/directory.types';
import type { UiAction } from '@/types/ui.types';
import { getBusinessTypeIcon } from '@/utils/search/business-type-icon';

const MAX_TILE_COUNT = 5;

function Tile({ icon, label, onPress }: Required<UiAction>): ReactNode {
  const { colors, isLargeText } = useTheme();
  return (
    <PressableBase
      aria-label={label}
      onPress={onPress}
      targetStyle={[styles.target, { flexBasis: isLargeText ? '45%' : '30%' }]}
      style={[styles.tile, { backgroundColor: colors.surface }]}
    >
      <Icon name={icon} size={SIZES.icon.tab} />
      <AppText variant="caption" weight={700} isCentered numberOfLines={2}>
        {label}
      </AppText>
    </PressableBase>
  );
}

interface BrowseByTypeProps {
  businessTypes: BusinessTypeCount[];
  onSelect(businessType: string): void;
  onShowAll(): void;
}

export function BrowseByType({ businessTypes, onSelect, onShowAll }: BrowseByTypeProps): ReactNode {
  const { t } = useTranslation();
  if (businessTypes.length === 0) return null;

  return (
    <>
      <SectionHeader title={t('search.browseByType')} />
      <Gutter gap={SPACING.sm} style={styles.grid}>
        {businessTypes.slice(0, MAX_TILE_COUNT).map(({ businessType }) => (
          <Tile
            key={businessType}
            icon={getBusinessTypeIcon(businessType)}
            label={businessType}
            onPress={() => onSelect(businessType)}
          />
        ))}
        <Tile icon="grid-outline" label={t('search.allTypes')} onPress={onShowAll} />
      </Gutter>
    </>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', paddingTop: SPACING.xs },
  target: { flexGrow: 1 },
  tile: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.xs,
    minHeight: SIZES.row.detail,
    padding: SPACING.sm,
    borderRadius: RADII.tile,
  },
});
