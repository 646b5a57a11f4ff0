import type { FakeTelecom } from '@/dev/fakeTelecom';

const NAMED_KEYS: Partial<Record<string, string>> = { Backspace: 'backspace', F2: 'call' };

/** Makes the computer's keyboard the phone's keypad, except while a text field has the focus. */
export function forwardKeyboardToPhone(telecom: FakeTelecom): void {
  addEventListener('keydown', ({ key, target, ctrlKey, metaKey, altKey }) => {
    const isTyping = target instanceof HTMLElement && target.matches('input, textarea, select');
    if (isTyping || ctrlKey || metaKey || altKey) return;
    const phoneKey = /^[\p{L}\d*#]$/u.test(key) ? key : NAMED_KEYS[key];
    if (phoneKey) telecom.pressHardwareKey(phoneKey);
  });
}
