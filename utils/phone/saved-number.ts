import { splitPostDial, toDialString } from './dial-string';
import { toE164 } from './match-number';

/** Abroad, a national number from home gets its country code. The rest is dialled as saved. */
export function getSavedDialString(savedNumber: string, deviceRegions: readonly string[]): string {
  const dialString = toDialString(savedNumber, deviceRegions[0]) ?? savedNumber;
  const { number, postDial } = splitPostDial(dialString);
  if (!/^\d+$/.test(number) || toE164(number, deviceRegions.slice(0, 1))) return dialString;
  return (toE164(number, deviceRegions) ?? number) + postDial;
}
