import type { ReactNode } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';

import { SIZES, SPACING } from '@/config/theme';

import { AppText } from './app-text';
import { useOwnGutter } from './gutter';

interface SectionHeaderProps {
  title: string;
  /** A short note at the end, such as a count or a date. */
  detail?: string;
  style?: StyleProp<ViewStyle>;
}

export function SectionHeader({ title, detail, style }: SectionHeaderProps): ReactNode {
  return (
    <View style={[styles.header, { paddingHorizontal: useOwnGutter() }, style]}>
      <AppText role="heading" variant="label" color="primary">
        {title}
      </AppText>
      {!!detail && (
        <AppText variant="caption" color="textSecondary">
          {detail}
        </AppText>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: SPACING.md,
    minHeight: SIZES.sectionHeader,
    paddingTop: SPACING.md,
    paddingBottom: SPACING.xs,
  },
});
