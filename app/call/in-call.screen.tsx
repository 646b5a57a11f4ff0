import { useState, type ReactNode } from 'react';
import Animated, { useReducedMotion } from 'react-native-reanimated';

import { CallHeader } from '@/components/modules/call/call-header';
import { CallLayout } from '@/components/modules/call/call-layout';
import { LiveCallStatus } from '@/components/modules/call/call-status';
import { InCallControls } from '@/components/modules/call/in-call-controls';
import { OtherCalls } from '@/components/modules/call/other-calls';
import { PostDialSheet } from '@/components/modules/call/post-dial-sheet';
import { SentTones } from '@/components/modules/call/sent-tones';
import { SimSheet } from '@/components/modules/call/sim-sheet';
import { ToneKeypad } from '@/components/modules/call/tone-keypad';
import { DURATIONS_MS } from '@/config/theme';
import { useTones } from '@/hooks/call/use-tones';
import type { Call } from '@/types/telecom.types';
import { canSendTones } from '@/utils/calls/call-state';

const FADE_IN = { from: { opacity: 0 } };

export function InCallScreen({ call }: { call: Call }): ReactNode {
  const { sentDigits, sendTone, clearSentDigits } = useTones(call);
  const [keypadCallId, setKeypadCallId] = useState<string | null>(null);
  const isKeypadVisible = keypadCallId === call.id && canSendTones(call);
  const animationDuration = DURATIONS_MS[useReducedMotion() ? 'reducedMotion' : 'answerCrossFade'];

  function hideKeypad(): void {
    setKeypadCallId(null);
    // The digits can be a PIN.
    clearSentDigits();
  }

  const controls = (
    <>
      {sentDigits !== '' && <SentTones digits={sentDigits} />}
      {isKeypadVisible ? (
        <ToneKeypad call={call} onKeyPress={sendTone} onHide={hideKeypad} />
      ) : (
        <InCallControls call={call} onShowKeypad={() => setKeypadCallId(call.id)} />
      )}
    </>
  );

  return (
    <Animated.View style={{ flex: 1, animationName: FADE_IN, animationDuration }}>
      <CallLayout controls={controls}>
        {!isKeypadVisible && <OtherCalls primaryCall={call} />}
        <CallHeader call={call} isCondensed={isKeypadVisible}>
          <LiveCallStatus call={call} />
        </CallHeader>
      </CallLayout>
      <SimSheet call={call} />
      <PostDialSheet call={call} />
    </Animated.View>
  );
}
