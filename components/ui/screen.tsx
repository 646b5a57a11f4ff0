import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { SafeAreaView, type Edge } from 'react-native-safe-area-context';

import { useTheme } from '@/hooks/use-theme';

const TAB_EDGES: Edge[] = ['top', 'left', 'right'];

interface ScreenProps {
  /** Leaves the bottom inset to the tab bar. */
  isTab?: boolean;
  children: ReactNode;
}

/** Fills the window and keeps its children clear of the system bars. */
export function Screen({ isTab = false, children }: ScreenProps): ReactNode {
  const { colors } = useTheme();
  return (
    <SafeAreaView
      edges={isTab ? TAB_EDGES : undefined}
      style={[styles.screen, { backgroundColor: colors.background }]}
    >
      {children}
    </SafeAreaView>
  );
}

const styles = StyleSheet.create({ screen: { flex: 1 } });
