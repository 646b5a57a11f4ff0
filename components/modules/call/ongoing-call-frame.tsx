import { StatusBar } from 'expo-status-bar';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { SafeAreaProvider, SafeAreaView } from 'react-native-safe-area-context';

import { AppText } from '@/components/ui/app-text';
import { Icon } from '@/components/ui/icon';
import { PressableBase } from '@/components/ui/pressable-base';
import { MAX_CONTROL_FONT_SCALE, SIZES, SPACING } from '@/config/theme';
import { useIsRootInFront } from '@/hooks/use-is-root-in-front';
import { useOngoingCall } from '@/hooks/use-ongoing-call';
import { useDeviceRegions } from '@/hooks/use-device-regions';
import { useTheme } from '@/hooks/use-theme';
import type { Call } from '@/types/telecom.types';
import { getCallStatus } from '@/utils/calls/call-state';
import { getPartyTitle } from '@/utils/calls/party-text';

import { CallTimer } from './call-timer';

const TEXT_PROPS = {
  color: 'onCall',
  numberOfLines: 1,
  maxFontSizeMultiplier: MAX_CONTROL_FONT_SCALE,
} as const;

function BarStatus({ call }: { call: Call }): ReactNode {
  const { t } = useTranslation();
  const status = getCallStatus(call);
  if (status === 'ongoing' && call.connectedAtMs !== null) {
    return <CallTimer connectedAtMs={call.connectedAtMs} variant="secondary" color="onCall" />;
  }
  return (
    <AppText variant="secondary" {...TEXT_PROPS}>
      {t(`call.status.${status}`)}
    </AppText>
  );
}

function OngoingCallBar({ call, onPress }: { call: Call; onPress(): void }): ReactNode {
  const { t } = useTranslation();
  const { colors, gutter } = useTheme();
  const isRootInFront = useIsRootInFront();
  const name = getPartyTitle(call, useDeviceRegions(), t);
  return (
    <SafeAreaView edges={['top', 'left', 'right']} style={{ backgroundColor: colors.call }}>
      {isRootInFront && <StatusBar style="light" />}
      <PressableBase
        aria-label={t('call.actions.returnToCall', { name })}
        feedback="dim"
        focusRingColor="onCall"
        hasInsetFocusRing
        onPress={onPress}
        style={[styles.bar, { paddingHorizontal: gutter }]}
      >
        <Icon name="call" size={SIZES.icon.header} color="onCall" />
        <AppText variant="label" {...TEXT_PROPS} style={styles.name}>
          {name}
        </AppText>
        <BarStatus call={call} />
        <Icon name="chevron-forward" size={SIZES.icon.header} color="onCall" />
      </PressableBase>
    </SafeAreaView>
  );
}

/** While a call is on, shows a bar above `children` that returns to the call screen. */
export function OngoingCallFrame({ children }: { children: ReactNode }): ReactNode {
  const { call, returnToCall } = useOngoingCall();
  return (
    <>
      {call && <OngoingCallBar call={call} onPress={returnToCall} />}
      {/* A provider measures the insets of its own frame, so below the bar the top inset is zero. */}
      <SafeAreaProvider>{children}</SafeAreaProvider>
    </>
  );
}

const styles = StyleSheet.create({
  bar: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
    minHeight: SIZES.touchTarget,
  },
  name: { flex: 1 },
});
