import { useNavigation } from '@react-navigation/native';
import { useState, type ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';

import { AppBar } from '@/components/ui/app-bar';
import { Gutter } from '@/components/ui/gutter';
import { Screen } from '@/components/ui/screen';
import { SIZES, SPACING } from '@/config/theme';
import { useTheme } from '@/hooks/use-theme';
import { useToastOffset } from '@/hooks/use-toast-offset';

/** The scroll offset at which the name has passed under the app bar. */
const NAME_HIDDEN_OFFSET = 80;
const FOOTER_HEIGHT = SIZES.button.regular + 2 * SPACING.md;

interface DetailLayoutProps {
  name: string;
  appBarAction?: ReactNode;
  footer?: ReactNode;
  children: ReactNode;
}

/** The avatar starts between the app bar's buttons, and the name moves into the bar on scrolling. */
export function DetailLayout({
  name,
  appBarAction,
  footer,
  children,
}: DetailLayoutProps): ReactNode {
  const navigation = useNavigation();
  const { colors, isCompact } = useTheme();
  const [isScrolled, setIsScrolled] = useState(false);
  useToastOffset(footer ? FOOTER_HEIGHT : 0);

  return (
    <Screen>
      <View style={[styles.appBar, isScrolled && { backgroundColor: colors.background }]}>
        <AppBar
          title={isScrolled ? name : undefined}
          isScrolled={isScrolled}
          onBack={navigation.goBack}
          trailing={appBarAction}
        />
      </View>
      <ScrollView
        scrollEventThrottle={16}
        onScroll={({ nativeEvent }) =>
          setIsScrolled(nativeEvent.contentOffset.y > NAME_HIDDEN_OFFSET)
        }
        // On a keypad phone the focused row must never scroll under the bar.
        style={!isCompact && styles.underAppBar}
        contentContainerStyle={[styles.content, !isCompact && styles.regularContent]}
      >
        {children}
      </ScrollView>
      {!!footer && (
        <Gutter style={[styles.footer, { borderTopColor: colors.divider }]}>{footer}</Gutter>
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  appBar: { zIndex: 1 },
  underAppBar: { marginTop: -SIZES.appBar },
  content: { paddingBottom: SPACING.md },
  regularContent: { paddingTop: SPACING.xxl },
  footer: { paddingVertical: SPACING.md, borderTopWidth: StyleSheet.hairlineWidth },
});
