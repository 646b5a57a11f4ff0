import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Button } from '@/components/ui/button';
import { DirectionView } from '@/components/ui/direction-view';
import { SPACING } from '@/config/theme';
import { useCallCommand } from '@/hooks/call/use-call-command';
import { useCallServices } from '@/hooks/call/use-call-services';
import { useTelecomState } from '@/hooks/call/use-telecom-state';
import { useTheme } from '@/hooks/use-theme';
import type { Call } from '@/types/telecom.types';

import { CallControlRow, HandsetControl } from './call-control';
import { EndCallControl } from './end-call-control';
import { ReplyButton } from './reply-button';

export function IncomingCallControls({ call }: { call: Call }): ReactNode {
  const { t } = useTranslation();
  const { isCompact, isLargeText } = useTheme();
  const { endAndAnswerCall } = useCallServices().calls;
  const { calls } = useTelecomState();
  const runCommand = useCallCommand();
  const activeCall = calls.find(({ state }) => state === 'active');
  // A network holds one call at most.
  const willHold = calls.length === 2 && activeCall?.capabilities.includes('hold');
  const buttonSize = isCompact || isLargeText || activeCall ? 'small' : 'regular';

  return (
    <>
      <View style={[styles.secondaryActions, !isCompact && styles.spaced]}>
        {call.capabilities.includes('replyByMessage') && (
          <ReplyButton callId={call.id} size={buttonSize} />
        )}
        {activeCall && (
          <Button
            label={t('call.actions.endAndAnswer')}
            variant="surface"
            size={buttonSize}
            haptic="medium"
            onPress={() =>
              runCommand('answer call', () => endAndAnswerCall(activeCall.id, call.id))
            }
          />
        )}
      </View>
      {/* The native call screen does not mirror these, and they must not swap under a finger. */}
      <DirectionView direction="ltr">
        <CallControlRow isSpread>
          <EndCallControl call={call} />
          <HandsetControl
            type="connect"
            label={t(willHold ? 'call.actions.holdAndAnswer' : 'call.actions.answer')}
            onPress={() => runCommand('answer call', (telecom) => telecom.answerCall(call.id))}
          />
        </CallControlRow>
      </DirectionView>
    </>
  );
}

const styles = StyleSheet.create({
  secondaryActions: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'center',
    columnGap: SPACING.sm,
    rowGap: SPACING.xs,
  },
  spaced: { marginBottom: SPACING.lg },
});
