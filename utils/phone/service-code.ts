export type DialAction =
  | { type: 'call' }
  /** `*#*#code#*#*`, which the phone broadcasts to its own apps. */
  | { type: 'specialCode'; code: string }
  /** Changes or unblocks the SIM's PIN, and contains that PIN. */
  | { type: 'simPinCode' };

const CALLER_ID_PREFIX = /^(?:\*67|\*82|#31#|\*31#)(?=\+?\d{7,}$)/;

/** USSD and call forwarding codes are of type `call`: the system runs them as calls. */
export function classifyDialString(dialString: string): DialAction {
  const code = /^\*#\*#(.+)#\*#\*$/.exec(dialString)?.[1];
  if (code) return { type: 'specialCode', code };
  if (/^\*\*0[45].*#$/.test(dialString)) return { type: 'simPinCode' };
  return { type: 'call' };
}

/** Removes a prefix that hides or shows the user's own number for one call. */
export function removeCallerIdPrefix(number: string): string {
  return number.replace(CALLER_ID_PREFIX, '');
}

/** Whether `number`, which has no separators, is like `911`, `1221` or `*2700`. */
export function isShortCode(number: string): boolean {
  return /^\*?\d{2,6}$/.test(number);
}

/** Whether `number`, which has no separators, is a command such as `*100#` and not a party. */
export function isServiceCode(number: string): boolean {
  return /[*#]/.test(removeCallerIdPrefix(number)) && !isShortCode(number);
}
