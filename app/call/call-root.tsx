import { LinearGradient } from 'expo-linear-gradient';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { ErrorBoundary } from '@/components/common/error-boundary';
import { UiRoot } from '@/components/common/ui-root';
import { CALL_GRADIENT } from '@/config/theme';
import { useSecondCallFailureToast } from '@/hooks/call/use-second-call-failure-toast';
import { useTelecomState } from '@/hooks/call/use-telecom-state';
import { CallProvider } from '@/providers/call.provider';
import type { CallDependencies } from '@/types/dependencies.types';
import { getPrimaryCall } from '@/utils/calls/call-state';

import { CallEndedScreen } from './call-ended.screen';
import { FallbackCallScreen } from './fallback-call.screen';
import { InCallScreen } from './in-call.screen';
import { IncomingCallScreen } from './incoming-call.screen';

function CurrentCallScreen(): ReactNode {
  const state = useTelecomState();
  const call = getPrimaryCall(state);
  useSecondCallFailureToast();

  if (call?.state === 'ringing') return <IncomingCallScreen key={call.id} call={call} />;
  if (call) return <InCallScreen call={call} />;
  return state.lastDisconnect && <CallEndedScreen disconnect={state.lastDisconnect} />;
}

/**
 * The `call` root. It shows over the lock screen and must survive a database fault, so it
 * imports no navigator, contacts, call history or database.
 */
export function CallRoot({ dependencies }: { dependencies: CallDependencies }): ReactNode {
  return (
    <CallProvider dependencies={dependencies}>
      <ErrorBoundary renderFallback={(retry) => <FallbackCallScreen onRetry={retry} />}>
        <UiRoot name="call" dependencies={dependencies}>
          <LinearGradient colors={CALL_GRADIENT} style={styles.background}>
            <CurrentCallScreen />
          </LinearGradient>
        </UiRoot>
      </ErrorBoundary>
    </CallProvider>
  );
}

const styles = StyleSheet.create({ background: { flex: 1 } });
