import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

interface HideableViewProps {
  isHidden: boolean;
  children: ReactNode;
}

/** Fills its parent. Hidden children stay mounted, so that the first key need not mount them. */
export function HideableView({ isHidden, children }: HideableViewProps): ReactNode {
  return <View style={isHidden ? styles.hidden : styles.visible}>{children}</View>;
}

const styles = StyleSheet.create({ visible: { flex: 1 }, hidden: { display: 'none' } });
