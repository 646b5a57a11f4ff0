import type { Call, DisconnectCause, TelecomState } from '@/types/telecom.types';

export type FailureCause = Extract<DisconnectCause, 'busy' | 'restricted' | 'error'>;

export function isFailureCause(cause: DisconnectCause): cause is FailureCause {
  return cause === 'busy' || cause === 'restricted' || cause === 'error';
}

export function getPrimaryCall({ calls, primaryCallId }: TelecomState): Call | null {
  return calls.find(({ id }) => id === primaryCallId) ?? calls[0] ?? null;
}
