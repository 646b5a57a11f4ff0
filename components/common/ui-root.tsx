import { StatusBar } from 'expo-status-bar';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { initialWindowMetrics, SafeAreaProvider } from 'react-native-safe-area-context';

import { DirectionView } from '@/components/ui/direction-view';
import { SheetOverlayContext } from '@/components/ui/sheet';
import { ThemeProvider } from '@/components/ui/theme-provider';
import { HapticsContext } from '@/hooks/use-haptics';
import {
  IsRootInFrontContext,
  useIsRootInFront,
  useRootResumption,
} from '@/hooks/use-is-root-in-front';
import { useTheme } from '@/hooks/use-theme';
import { ToastContext, useRootToastStore } from '@/hooks/use-toast';
import type { CallDependencies } from '@/types/dependencies.types';
import type { RootName } from '@/types/telecom.types';

import { ToastHost } from './toast-host';

const TOAST_HOST = <ToastHost />;

function ThemedWindow({ children }: { children: ReactNode }): ReactNode {
  const { i18n } = useTranslation();
  const { palette, colors } = useTheme();
  const isRootInFront = useIsRootInFront();

  return (
    <>
      {isRootInFront && <StatusBar style={palette === 'light' ? 'dark' : 'light'} />}
      <DirectionView
        direction={i18n.dir()}
        style={[styles.fill, { backgroundColor: colors.background }]}
      >
        <SheetOverlayContext value={TOAST_HOST}>{children}</SheetOverlayContext>
        {TOAST_HOST}
      </DirectionView>
    </>
  );
}

interface UiRootProps {
  name: RootName;
  dependencies: Pick<CallDependencies, 'haptics' | 'telecom'>;
  children: ReactNode;
}

/** Everything that the primitives need, for one React root. It uses no navigator and no service. */
export function UiRoot({ name, dependencies, children }: UiRootProps): ReactNode {
  const toastStore = useRootToastStore();
  const isInFront = useRootResumption(dependencies.telecom, name);
  return (
    <GestureHandlerRootView style={styles.fill}>
      {/* Without initial metrics, the first frame is empty. */}
      <SafeAreaProvider initialMetrics={initialWindowMetrics}>
        <HapticsContext value={dependencies.haptics}>
          <ToastContext value={toastStore}>
            <ThemeProvider palette={name === 'call' ? 'call' : undefined}>
              <IsRootInFrontContext value={isInFront}>
                <ThemedWindow>{children}</ThemedWindow>
              </IsRootInFrontContext>
            </ThemeProvider>
          </ToastContext>
        </HapticsContext>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}

const styles = StyleSheet.create({ fill: { flex: 1 } });
