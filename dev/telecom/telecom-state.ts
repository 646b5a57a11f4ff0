import type { Call, CallCapability, CallState, TelecomState } from '@/types/telecom.types';
import { isFailureCause } from '@/utils/calls/call-state';

import type { Phone, PhoneState } from './phone-state';

const ENDED_SCREEN_DURATION_MS = 2_000;
const FAILED_SCREEN_DURATION_MS = 8_000;

const PRIMARY_CALL_ORDER: CallState[] = [
  'ringing',
  'selectingAccount',
  'connecting',
  'dialing',
  'active',
  'holding',
];

const REPORTED_FIELDS = [
  'calls',
  'lastDisconnect',
  'isMuted',
  'audioRoute',
  'availableAudioRoutes',
] as const;

function getCapabilities(call: Call, calls: Call[]): CallCapability[] {
  if (call.state === 'ringing') return call.number ? ['replyByMessage'] : [];
  if (call.connectedAtMs === null) return ['mute'];
  const canSwap = call.state === 'active' && calls.some(({ state }) => state === 'holding');
  return canSwap ? ['hold', 'mute', 'merge', 'swap'] : ['hold', 'mute'];
}

function toTelecomState(state: PhoneState, sequenceNumber: number): TelecomState {
  const { calls, isMuted, audioRoute, availableAudioRoutes, lastDisconnect } = state;
  const [primaryCall] = PRIMARY_CALL_ORDER.flatMap((callState) =>
    calls.filter((call) => call.state === callState),
  );
  return {
    sequenceNumber,
    calls: calls.map((call) => ({ ...call, capabilities: getCapabilities(call, calls) })),
    primaryCallId: primaryCall?.id ?? null,
    canAddCall: calls.length === 1 && primaryCall?.connectedAtMs !== null,
    isMuted,
    audioRoute,
    availableAudioRoutes,
    lastDisconnect,
  };
}

/**
 * Emits each change of the calls, and closes the call screen some time after the last one.
 * Returns a function that reads the current state.
 */
export function publishTelecomState({ store, getListeners }: Phone): () => TelecomState {
  let sequenceNumber = 0;
  let closeTimer: ReturnType<typeof setTimeout> | undefined;

  function getTelecomState(): TelecomState {
    return toTelecomState(store.getState(), sequenceNumber);
  }

  function scheduleScreenClose({ calls, lastDisconnect, isCallScreenVisible }: PhoneState): void {
    clearTimeout(closeTimer);
    if (calls.length > 0 || !isCallScreenVisible) return;
    const isFailure = lastDisconnect !== null && isFailureCause(lastDisconnect.cause);
    closeTimer = setTimeout(
      () => store.setState({ isCallScreenVisible: false }),
      isFailure ? FAILED_SCREEN_DURATION_MS : ENDED_SCREEN_DURATION_MS,
    );
    // Under Node, the timer must not keep a finished test run alive.
    if (typeof closeTimer === 'object') closeTimer.unref();
  }

  store.subscribe((state, previousState) => {
    const hasChanged = REPORTED_FIELDS.some((field) => state[field] !== previousState[field]);
    if (hasChanged || state.isCallScreenVisible !== previousState.isCallScreenVisible) {
      scheduleScreenClose(state);
    }
    if (!hasChanged) return;
    sequenceNumber += 1;
    getListeners('onTelecomStateChanged').forEach((listener) => listener(getTelecomState()));
  });

  return getTelecomState;
}
