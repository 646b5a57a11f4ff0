import type { Call, DisconnectCause, TelecomState } from '@/types/telecom.types';

export type FailureCause = Extract<DisconnectCause, 'busy' | 'restricted' | 'error'>;

export function isFailureCause(cause: DisconnectCause): cause is FailureCause {
  return cause === 'busy' || cause === 'restricted' || cause === 'error';
}

export function getPrimaryCall({ calls, primaryCallId }: TelecomState): Call | null {
  return calls.find(({ id }) => id === primaryCallId) ?? calls[0] ?? null;
}

/** Automated menus can take tones before the network reports the call as answered. */
export function canSendTones({ state }: Call): boolean {
  return state === 'active' || state === 'dialing';
}

/** Rethrows `error`, unless it says that the call ended just before a command reached it. */
export function ignoreEndedCall(error: unknown): void {
  const hasEnded = error instanceof Error && 'code' in error && error.code === 'ERR_CALL_NOT_FOUND';
  if (!hasEnded) throw error;
}
