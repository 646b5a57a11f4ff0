import type { KeypadDigit } from '@/types/telecom.types';

export type LongPressAction = 'plus' | 'voicemail' | 'pause' | 'wait' | 'speedDial';

export const SPEED_DIAL_DIGITS = ['2', '3', '4', '5', '6', '7', '8', '9'] as const;

const ACTIONS_BY_DIGIT: Partial<Record<KeypadDigit, LongPressAction>> = {
  '0': 'plus',
  '1': 'voicemail',
  '*': 'pause',
  '#': 'wait',
};

export function getLongPressAction(digit: KeypadDigit): LongPressAction {
  return ACTIONS_BY_DIGIT[digit] ?? 'speedDial';
}
