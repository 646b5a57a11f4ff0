import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';

import {
  FallbackAvatar,
  FallbackButton,
  FallbackHandset,
  FallbackText,
} from '@/components/modules/call/fallback-primitives';
import { CALL_GRADIENT, SIZES, SPACING } from '@/config/theme';
import { useCallServices } from '@/hooks/call/use-call-services';
import { usePartyTitle } from '@/hooks/call/use-party-title';
import { useTelecomState } from '@/hooks/call/use-telecom-state';
import type { Call } from '@/types/telecom.types';
import { getCallStatus, getPrimaryCall } from '@/utils/calls/call-state';
import { formatPartyNumber } from '@/utils/calls/party-text';
import { joinDetails } from '@/utils/join-details';
import { runDetached } from '@/utils/report-error';

/** Exceeds the system bars, whose insets are unknown without the safe area provider. */
const SYSTEM_BAR_CLEARANCE = 56;

function CallDescription({ call }: { call: Call }): ReactNode {
  const { t } = useTranslation();
  const { deviceRegions } = useCallServices();
  const title = usePartyTitle(call);
  const { caller, number } = call;
  return (
    <ScrollView contentContainerStyle={styles.description}>
      <FallbackText color="textSecondary">{t(`call.status.${getCallStatus(call)}`)}</FallbackText>
      <FallbackAvatar />
      <FallbackText role="heading" variant="display" numberOfLines={3}>
        {title}
      </FallbackText>
      {caller && (
        <FallbackText color="textSecondary">
          {joinDetails(caller.communityName, number && formatPartyNumber(number, deviceRegions))}
        </FallbackText>
      )}
      {!!caller?.addressLine && <FallbackText>{caller.addressLine}</FallbackText>}
    </ScrollView>
  );
}

/** In the positions of the full screens, so a second tap on Answer does not reach End. */
function Handsets({ call: { id, state } }: { call: Call }): ReactNode {
  const { t } = useTranslation();
  const { telecom } = useCallServices();
  return (
    <View style={[styles.handsets, { direction: 'ltr' }]}>
      <FallbackHandset
        type="disconnect"
        label={t(state === 'ringing' ? 'call.actions.decline' : 'call.actions.end')}
        onPress={() => runDetached('end call', telecom.endCall(id))}
      />
      {state === 'ringing' && (
        <FallbackHandset
          type="connect"
          label={t('call.actions.answer')}
          onPress={() => runDetached('answer call', telecom.answerCall(id))}
        />
      )}
      {state === 'holding' && (
        <FallbackHandset
          type="connect"
          label={t('call.actions.resume')}
          onPress={() => runDetached('resume call', telecom.setCallHeld(id, false))}
        />
      )}
    </View>
  );
}

/** Replaces a call screen that failed to render. */
export function FallbackCallScreen({ onRetry }: { onRetry(): void }): ReactNode {
  const { t } = useTranslation();
  const state = useTelecomState();
  const liveCall = getPrimaryCall(state);
  const call = liveCall ?? state.lastDisconnect?.call;

  return (
    <View style={styles.screen}>
      {call && <CallDescription call={call} />}
      {liveCall && (
        <View style={styles.controls}>
          <FallbackButton label={t('call.actions.showAllControls')} onPress={onRetry} />
          <Handsets key={liveCall.id} call={liveCall} />
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1, paddingVertical: SYSTEM_BAR_CLEARANCE, backgroundColor: CALL_GRADIENT[1] },
  description: { gap: SPACING.sm, padding: SPACING.lg },
  controls: { alignItems: 'center', gap: SPACING.xxl },
  handsets: { flexDirection: 'row', gap: SIZES.callControlColumn + 2 * SPACING.sm },
});
