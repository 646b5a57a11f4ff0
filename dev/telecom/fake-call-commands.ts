import type { Call, TelecomModule } from '@/types/telecom.types';
import { CALL_TYPES } from '@/utils/calls/call-log-entry';

import type { CallRegistry } from './call-registry';
import { createFakeConference } from './fake-conference';
import { createTelecomError, type Phone } from './phone-state';

type CallCommands = Pick<
  TelecomModule,
  | 'answerCall'
  | 'endCall'
  | 'declineCallWithMessage'
  | 'setCallHeld'
  | 'swapCalls'
  | 'mergeCalls'
  | 'separateFromConference'
  | 'selectPhoneAccount'
  | 'sendDtmfTone'
  | 'continuePostDial'
  | 'setMicrophoneMuted'
  | 'setAudioRoute'
>;

export function createFakeCallCommands(phone: Phone, registry: CallRegistry): CallCommands {
  const { store } = phone;
  const conference = createFakeConference(phone, registry);

  function getHeldCall(): Call {
    const call = store.getState().calls.find(({ state }) => state === 'holding');
    if (!call) throw createTelecomError('ERR_CALL_NOT_FOUND', 'no call is on hold');
    return call;
  }

  async function endCall(callId: string): Promise<void> {
    const call = store.getState().calls.find(({ id }) => id === callId);
    if (!call) {
      const participant = conference.removeParticipant(callId);
      registry.logCall(participant, CALL_TYPES.outgoing, participant.connectedAtMs);
      return;
    }
    registry.disconnectCall(callId, call.state === 'ringing' ? 'rejected' : 'local');
    // Android resumes the held call when the user ends the other one.
    const [remainingCall, ...otherCalls] = store.getState().calls;
    if (call.state !== 'ringing' && remainingCall?.state === 'holding' && otherCalls.length === 0) {
      registry.activateCall(remainingCall.id);
    }
  }

  return {
    endCall,
    async answerCall(callId) {
      registry.activateCall(callId);
      store.setState({ isCallScreenVisible: true });
    },
    async declineCallWithMessage(callId, message) {
      registry.disconnectCall(callId, 'rejected');
      phone.recordRequest('replyMessage', message);
    },
    async setCallHeld(callId, isHeld) {
      if (isHeld) registry.updateCall(callId, { state: 'holding' });
      else registry.activateCall(callId);
    },
    async swapCalls(callId) {
      const heldCall = getHeldCall();
      registry.updateCall(callId, { state: 'holding' });
      registry.activateCall(heldCall.id);
    },
    mergeCalls: async (callId) => conference.joinCalls(registry.getCall(callId), getHeldCall()),
    async separateFromConference(callId) {
      const call = conference.removeParticipant(callId);
      registry.holdActiveCall();
      registry.addCall({ ...call, state: 'active' });
    },
    async selectPhoneAccount(callId, accountId) {
      if (!registry.getCall(callId).selectableAccounts.some(({ id }) => id === accountId)) {
        throw createTelecomError('ERR_INVALID_ARGUMENT', `no account has the id ${accountId}`);
      }
      registry.updateCall(callId, { state: 'dialing', selectableAccounts: [] });
      phone.recordRequest('phoneAccount', accountId);
    },
    async sendDtmfTone(callId, digit) {
      if (registry.getCall(callId).state !== 'holding') phone.recordRequest('dtmf', digit);
    },
    async continuePostDial(callId, shouldProceed) {
      const digits = registry.getCall(callId).remainingPostDialDigits ?? '';
      registry.sendPostDialDigits(callId, shouldProceed ? digits : '');
    },
    setMicrophoneMuted: async (isMuted) => store.setState({ isMuted }),
    setAudioRoute: async (audioRoute) => store.setState({ audioRoute }),
  };
}
