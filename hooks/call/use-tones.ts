import { useCallback, useEffect, useState } from 'react';

import type { Call, KeypadDigit } from '@/types/telecom.types';
import { canSendTones } from '@/utils/calls/call-state';

import { useCallCommand } from './use-call-command';
import { useCallServices } from './use-call-services';

interface Tones {
  /** The digits sent to this call, from the screen and from hardware keys. */
  sentDigits: string;
  sendTone(digit: KeypadDigit): void;
  clearSentDigits(): void;
}

export function useTones(call: Call): Tones {
  const { telecom } = useCallServices();
  const runCommand = useCallCommand();
  const [digitsByCallId, setDigitsByCallId] = useState<Record<string, string>>({});
  const callId = call.id;
  const isEnabled = canSendTones(call);

  const appendDigit = useCallback(
    (digit: KeypadDigit) =>
      setDigitsByCallId((digits) => ({ ...digits, [callId]: (digits[callId] ?? '') + digit })),
    [callId],
  );

  const sendTone = useCallback(
    (digit: KeypadDigit) =>
      runCommand('send tone', async () => {
        await telecom.sendDtmfTone(callId, digit);
        appendDigit(digit);
      }),
    [appendDigit, callId, runCommand, telecom],
  );

  useEffect(() => {
    if (!isEnabled) return;
    // The telecom module has already sent the tone of a hardware key.
    const subscription = telecom.addListener('onHardwareKeyPressed', (event) => {
      const isTone = event.root === 'call' && event.type === 'digit' && !event.isLongPress;
      if (isTone) appendDigit(event.character);
    });
    return () => subscription.remove();
  }, [appendDigit, isEnabled, telecom]);

  return {
    sentDigits: digitsByCallId[callId] ?? '',
    sendTone,
    clearSentDigits: () => setDigitsByCallId({}),
  };
}
