import type { ReactNode } from 'react';
import {
  ScrollView,
  StyleSheet,
  useWindowDimensions,
  View,
  type LayoutChangeEvent,
} from 'react-native';
import { SafeAreaView } from 'react-native-safe-area-context';

import { SPACING } from '@/config/theme';
import { useTheme } from '@/hooks/use-theme';
import { useToastState } from '@/hooks/use-toast';

const MIN_TWO_COLUMN_WIDTH = 600;

interface CallLayoutProps {
  /** Stays in view. Only `children` scroll, when they do not fit. */
  controls: ReactNode;
  children: ReactNode;
}

export function CallLayout({ controls, children }: CallLayoutProps): ReactNode {
  const { gutter, isCompact } = useTheme();
  const { width, height } = useWindowDimensions();
  const hasTwoColumns = width > height && width >= MIN_TWO_COLUMN_WIDTH;
  const setToastOffset = useToastState((state) => state.setBottomOffset);

  /** A toast must never cover Answer or End. */
  function raiseToasts({ nativeEvent }: LayoutChangeEvent): void {
    setToastOffset(Math.min(nativeEvent.layout.height, height / 2));
  }

  return (
    <SafeAreaView style={[styles.fill, hasTwoColumns && styles.columns]}>
      <ScrollView
        style={styles.fill}
        contentContainerStyle={[styles.content, { paddingHorizontal: gutter }]}
      >
        {children}
      </ScrollView>
      <View
        onLayout={raiseToasts}
        style={[
          isCompact ? styles.compactControls : styles.controls,
          { paddingHorizontal: gutter },
          hasTwoColumns && styles.controlsColumn,
        ]}
      >
        {controls}
      </View>
    </SafeAreaView>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  columns: { flexDirection: 'row' },
  content: { flexGrow: 1, paddingVertical: SPACING.sm },
  controls: { gap: SPACING.lg, paddingBottom: SPACING.xxxl },
  compactControls: { gap: SPACING.sm, paddingBottom: SPACING.sm },
  controlsColumn: { flex: 1, justifyContent: 'flex-end' },
});
