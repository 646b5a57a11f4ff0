import { StatusBar } from 'expo-status-bar';
import { useMemo, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import {
  MD3DarkTheme,
  MD3LightTheme,
  ThemeProvider as PaperThemeProvider,
} from 'react-native-paper';
import { SafeAreaProvider } from 'react-native-safe-area-context';

import { DirectionView } from '@/components/ui/direction-view';
import { SheetOverlayContext } from '@/components/ui/sheet';
import { ThemeProvider } from '@/components/ui/theme-provider';
import type { PaletteName } from '@/config/theme';
import { HapticsContext } from '@/hooks/use-haptics';
import { useTheme } from '@/hooks/use-theme';
import { ToastContext, useRootToastStore } from '@/hooks/use-toast';
import type { Haptics } from '@/types/device.types';

import { ToastHost } from './toast-host';

const TOAST_HOST = <ToastHost />;

function ThemedWindow({ children }: { children: ReactNode }): ReactNode {
  const { i18n } = useTranslation();
  const { palette, colors } = useTheme();

  const paperTheme = useMemo(() => {
    const baseTheme = palette === 'light' ? MD3LightTheme : MD3DarkTheme;
    return {
      ...baseTheme,
      colors: { ...baseTheme.colors, ...colors },
    };
  }, [palette, colors]);

  return (
    <PaperThemeProvider theme={paperTheme}>
      <StatusBar style={palette === 'light' ? 'dark' : 'light'} />
      <DirectionView
        direction={i18n.dir()}
        style={[styles.fill, { backgroundColor: colors.background }]}
      >
        <SheetOverlayContext value={TOAST_HOST}>{children}</SheetOverlayContext>
        {TOAST_HOST}
      </DirectionView>
    </PaperThemeProvider>
  );
}

interface UiRootProps {
  haptics: Haptics;
  /** Defaults to the system's light or dark theme. */
  palette?: PaletteName;
  children: ReactNode;
}

/** Everything that the primitives need, for one React root. It uses no navigator and no service. */
export function UiRoot({ haptics, palette, children }: UiRootProps): ReactNode {
  const toastStore = useRootToastStore();
  return (
    <GestureHandlerRootView style={styles.fill}>
      <SafeAreaProvider>
        <HapticsContext value={haptics}>
          <ToastContext value={toastStore}>
            <ThemeProvider palette={palette}>
              <ThemedWindow>{children}</ThemedWindow>
            </ThemeProvider>
          </ToastContext>
        </HapticsContext>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}

const styles = StyleSheet.create({ fill: { flex: 1 } });
