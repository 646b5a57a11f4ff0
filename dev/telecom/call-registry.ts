import type { Call, CallLogRow, CallParty, DisconnectCause } from '@/types/telecom.types';
import { CALL_TYPES } from '@/utils/calls/call-log-entry';
import { splitPostDial, WAIT_CHARACTER } from '@/utils/phone/dial-string';

import type { FakeCallerId } from './fake-caller-id';
import { createTelecomError, type Phone } from './phone-state';

type NewCall = Pick<Call, 'number' | 'state'> & Partial<Call>;

export interface CallRegistry {
  /** Throws `ERR_CALL_NOT_FOUND` once the call has ended. */
  getCall(callId: string): Call;
  /** Names the caller. The call is not added. */
  buildCall(fields: NewCall): Call;
  /** Also shows the call screen. */
  addCall(call: Call): void;
  updateCall(callId: string, changes: Partial<Call>): void;
  holdActiveCall(): void;
  /** Holds the call that was active. */
  activateCall(callId: string): void;
  /** Sends `digits` as tones, up to the first wait character. */
  sendPostDialDigits(callId: string, digits: string): void;
  disconnectCall(callId: string, cause: DisconnectCause, description?: string): void;
  logCall(party: CallParty, type: number, connectedAtMs: number | null): void;
}

function getCallType(call: Call, cause: DisconnectCause): number {
  if (cause === 'missed' || cause === 'rejected') return CALL_TYPES[cause];
  return call.isIncoming ? CALL_TYPES.incoming : CALL_TYPES.outgoing;
}

export function createCallRegistry(phone: Phone, callerId: FakeCallerId): CallRegistry {
  const { store } = phone;

  function getCall(callId: string): Call {
    const call = store.getState().calls.find(({ id }) => id === callId);
    if (!call) throw createTelecomError('ERR_CALL_NOT_FOUND', `no call has the id ${callId}`);
    return call;
  }

  function buildCall(fields: NewCall): Call {
    return {
      id: phone.createId(),
      presentation: 'allowed',
      caller: fields.number ? callerId.findCaller(fields.number) : null,
      isLookupPending: false,
      isIncoming: false,
      isConference: false,
      participants: [],
      connectedAtMs: null,
      remainingPostDialDigits: null,
      capabilities: [],
      selectableAccounts: [],
      ...fields,
    };
  }

  function addCall(call: Call): void {
    const calls = [...store.getState().calls, call];
    store.setState({ calls, lastDisconnect: null, isCallScreenVisible: true });
  }

  function updateCall(callId: string, changes: Partial<Call>): void {
    const updatedCall = { ...getCall(callId), ...changes };
    const calls = store.getState().calls.map((call) => (call.id === callId ? updatedCall : call));
    store.setState({ calls });
  }

  function holdActiveCall(): void {
    const activeCall = store.getState().calls.find(({ state }) => state === 'active');
    if (activeCall) updateCall(activeCall.id, { state: 'holding' });
  }

  function activateCall(callId: string): void {
    const connectedAtMs = getCall(callId).connectedAtMs ?? Date.now();
    holdActiveCall();
    updateCall(callId, { state: 'active', connectedAtMs });
  }

  function sendPostDialDigits(callId: string, digits: string): void {
    const [digitsToSend = '', ...laterParts] = digits.split(WAIT_CHARACTER);
    digitsToSend.match(/[\d*#]/g)?.forEach((digit) => phone.recordRequest('dtmf', digit));
    updateCall(callId, { remainingPostDialDigits: laterParts.join(WAIT_CHARACTER) || null });
  }

  function logCall(party: CallParty, type: number, connectedAtMs: number | null): void {
    const startedAtMs = connectedAtMs ?? Date.now();
    const row: CallLogRow = {
      id: phone.createId(),
      number: party.number && splitPostDial(party.number).number,
      presentation: party.presentation,
      type,
      startedAtMs,
      durationSec: connectedAtMs === null ? 0 : Math.ceil((Date.now() - startedAtMs) / 1000),
      region: store.getState().parsingRegions[0] ?? null,
      isNew: true,
    };
    const callLog = [row, ...store.getState().callLog];
    store.setState({ callLog: callLog.sort((a, b) => b.startedAtMs - a.startedAtMs) });
  }

  function disconnectCall(callId: string, cause: DisconnectCause, description?: string): void {
    const call: Call = { ...getCall(callId), state: 'disconnected' };
    const { calls, availableAudioRoutes } = store.getState();
    const idleAudio = { isMuted: false, audioRoute: availableAudioRoutes[0] };
    store.setState({
      ...(calls.length === 1 && idleAudio),
      calls: calls.filter(({ id }) => id !== callId),
      lastDisconnect: {
        call,
        cause,
        disconnectedAtMs: Date.now(),
        label: null,
        description: description ?? null,
      },
    });
    for (const party of call.isConference ? call.participants : [call]) {
      logCall(party, getCallType(call, cause), call.connectedAtMs);
    }
  }

  return {
    getCall,
    buildCall,
    addCall,
    updateCall,
    holdActiveCall,
    activateCall,
    sendPostDialDigits,
    disconnectCall,
    logCall,
  };
}
