import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet } from 'react-native';

import { Button } from '@/components/ui/button';
import { Chip } from '@/components/ui/chip';
import { SPACING } from '@/config/theme';
import { useTheme } from '@/hooks/use-theme';
import type { BusinessTypeCount } from '@/types/directory.types';

const MAX_CHIP_COUNT = 20;

interface BusinessTypeChipsProps {
  businessTypes: BusinessTypeCount[];
  selectedType: string | undefined;
  onSelect(businessType: string | undefined): void;
  onShowAll(): void;
}

/** The most frequent types. One that was selected elsewhere moves to the front, where it is visible. */
export function BusinessTypeChips({
  businessTypes,
  selectedType,
  onSelect,
  onShowAll,
}: BusinessTypeChipsProps): ReactNode {
  const { t } = useTranslation();
  const { gutter } = useTheme();
  // `toggleType` keeps `knownType` current, so a difference means a selection made elsewhere.
  const [{ knownType, frontType }, setOrder] = useState({
    knownType: selectedType,
    frontType: selectedType,
  });
  if (selectedType !== knownType) setOrder({ knownType: selectedType, frontType: selectedType });

  const frequentTypes = businessTypes.slice(0, MAX_CHIP_COUNT).map((entry) => entry.businessType);
  const chipTypes = frontType ? [...new Set([frontType, ...frequentTypes])] : frequentTypes;
  if (selectedType && !chipTypes.includes(selectedType)) chipTypes.unshift(selectedType);
  if (chipTypes.length === 0) return null;

  function toggleType(businessType: string): void {
    const newType = businessType === selectedType ? undefined : businessType;
    setOrder({ knownType: newType, frontType });
    onSelect(newType);
  }

  return (
    <ScrollView
      key={frontType}
      horizontal
      keyboardShouldPersistTaps="handled"
      showsHorizontalScrollIndicator={false}
      contentContainerStyle={[styles.chips, { paddingHorizontal: gutter }]}
    >
      {chipTypes.map((businessType) => (
        <Chip
          key={businessType}
          label={businessType}
          isSelected={businessType === selectedType}
          onPress={() => toggleType(businessType)}
        />
      ))}
      {businessTypes.length > MAX_CHIP_COUNT && (
        <Button size="small" variant="text" label={t('search.allTypes')} onPress={onShowAll} />
      )}
    </ScrollView>
  );
}

const styles = StyleSheet.create({ chips: { gap: SPACING.sm, paddingTop: SPACING.xs } });
