import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Circle } from '@/components/ui/circle';
import { IconCircle } from '@/components/ui/icon-circle';
import { BRAND_COLORS, RADII, SPACING } from '@/config/theme';
import { useTheme } from '@/hooks/use-theme';

/** A phone that shows an incoming call, or a tick once the app holds the dialer role. */
export function RoleIllustration({ isRoleHeld }: { isRoleHeld: boolean }): ReactNode {
  const { colors } = useTheme();
  return (
    <Circle size={200} backgroundColor={colors.surface} style={styles.illustration}>
      <Circle size={148} backgroundColor={colors.primaryContainer} style={styles.halo} />
      <View style={styles.phone}>
        <IconCircle icon="person" size={42} />
        <View style={styles.nameLine} />
        <View style={styles.addressLine} />
        <IconCircle icon={isRoleHeld ? 'checkmark' : 'call'} tone="call" size={34} />
      </View>
      <IconCircle icon="book-outline" tone="warning" style={styles.book} />
      <IconCircle icon="time-outline" tone="info" style={styles.clock} />
    </Circle>
  );
}

const styles = StyleSheet.create({
  illustration: { alignSelf: 'center', marginBottom: SPACING.md },
  halo: { position: 'absolute' },
  phone: {
    width: 96,
    height: 176,
    alignItems: 'center',
    paddingTop: 28,
    borderRadius: RADII.card,
    backgroundColor: BRAND_COLORS.wine,
  },
  nameLine: {
    width: 56,
    height: 7,
    marginTop: SPACING.md,
    borderRadius: RADII.pill,
    backgroundColor: BRAND_COLORS.white,
  },
  addressLine: {
    width: 36,
    height: 5,
    marginTop: SPACING.sm,
    marginBottom: SPACING.xl,
    borderRadius: RADII.pill,
    backgroundColor: BRAND_COLORS.rose,
  },
  book: { position: 'absolute', top: 32, end: -4 },
  clock: { position: 'absolute', bottom: 36, start: -6 },
});
