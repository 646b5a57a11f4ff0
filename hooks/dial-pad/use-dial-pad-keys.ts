import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';

import { useRunAction } from '@/hooks/use-run-action';
import { useServices } from '@/hooks/use-services';
import { useToast } from '@/hooks/use-toast';
import type { KeypadDigit } from '@/types/telecom.types';

export interface DialPadKeys {
  pressKey(digit: KeypadDigit): void;
  longPressKey(digit: KeypadDigit): void;
  pressBackspace(): void;
  clearNumber(): void;
  pressCall(): void;
}

/** The handlers keep their identity while the user types. A failed call shows a toast. */
export function useDialPadKeys(): DialPadKeys {
  const { t } = useTranslation();
  const { dialPad } = useServices();
  const { showToast } = useToast();
  const runAction = useRunAction();

  return useMemo(() => {
    async function callOrRecall(): Promise<void> {
      const result = await dialPad.pressCall();
      if (result === 'noLastNumber') showToast({ message: t('dialPad.noLastNumber') });
    }

    function runCall(action: () => Promise<void>): void {
      void runAction('place call', action, t('dialPad.errors.call'));
    }

    return {
      pressKey: dialPad.pressKey,
      longPressKey: (digit) => runCall(() => dialPad.longPressKey(digit)),
      pressBackspace: dialPad.deleteLastCharacter,
      clearNumber: dialPad.clearNumber,
      pressCall: () => runCall(callOrRecall),
    };
  }, [dialPad, runAction, showToast, t]);
}
