import type { Call, DisconnectCause, TelecomState } from '@/types/telecom.types';

export type FailureCause = Extract<DisconnectCause, 'busy' | 'restricted' | 'error'>;

export function isFailureCause(cause: DisconnectCause): cause is FailureCause {
  return cause === 'busy' || cause === 'restricted' || cause === 'error';
}

export function getPrimaryCall({ calls, primaryCallId }: TelecomState): Call | null {
  return calls.find(({ id }) => id === primaryCallId) ?? calls[0] ?? null;
}

/** A key of the `call.status` translations. */
export type CallStatus = 'incoming' | 'dialing' | 'ongoing' | 'onHold' | 'ending' | 'ended';

export function getCallStatus({ state, connectedAtMs }: Call): CallStatus {
  if (state === 'ringing') return 'incoming';
  if (state === 'holding') return 'onHold';
  if (state === 'disconnecting') return 'ending';
  if (state === 'disconnected') return 'ended';
  return connectedAtMs === null ? 'dialing' : 'ongoing';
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
