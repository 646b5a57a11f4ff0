import { Children, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { SPACING } from '@/config/theme';

/** Puts buttons side by side, and stacks them when their labels do not fit on one line. */
export function ButtonGroup({ children }: { children: ReactNode }): ReactNode {
  return (
    <View style={styles.group}>
      {Children.map(children, (child) => child && <View style={styles.item}>{child}</View>)}
    </View>
  );
}

const styles = StyleSheet.create({
  group: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.sm },
  item: { flexGrow: 1, maxWidth: '100%' },
});
