import { useState, type ReactNode } from 'react';
import { ScrollView, StyleSheet } from 'react-native';

import { SPACING } from '@/config/theme';

import { AppBar, type AppBarProps } from './app-bar';
import { Gutter } from './gutter';
import { Screen } from './screen';

interface ScrollScreenProps extends Omit<AppBarProps, 'isScrolled'> {
  /** Stays below the scrolling content. */
  footer?: ReactNode;
  children: ReactNode;
}

/** A stack screen with an app bar and scrolling content. */
export function ScrollScreen({ footer, children, ...appBarProps }: ScrollScreenProps): ReactNode {
  const [isScrolled, setIsScrolled] = useState(false);
  return (
    <Screen>
      <AppBar {...appBarProps} isScrolled={isScrolled} />
      <ScrollView
        keyboardShouldPersistTaps="handled"
        scrollEventThrottle={16}
        onScroll={(event) => setIsScrolled(event.nativeEvent.contentOffset.y > 0)}
        contentContainerStyle={styles.content}
      >
        {children}
      </ScrollView>
      {!!footer && (
        <Gutter gap={SPACING.sm} style={styles.footer}>
          {footer}
        </Gutter>
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, paddingTop: SPACING.sm, paddingBottom: SPACING.lg },
  footer: { paddingVertical: SPACING.md },
});
