import type { CallerIdentity, TelecomModule } from '@/types/telecom.types';
import { splitPostDial } from '@/utils/phone/dial-string';
import { classifyDialString, isServiceCode } from '@/utils/phone/service-code';

import type { CallRegistry } from './call-registry';
import { createTelecomError, type Phone } from './phone-state';

type Dialing = Pick<
  TelecomModule,
  'placeCall' | 'callVoicemail' | 'handleMmiCode' | 'sendSpecialCode' | 'playKeyTone'
>;

export function createFakeDialing(phone: Phone, registry: CallRegistry): Dialing {
  function startOutgoingCall(number: string | null, callee: CallerIdentity | null): void {
    const { phoneAccounts } = phone.store.getState();
    const selectableAccounts = phoneAccounts.length > 1 ? phoneAccounts : [];
    const state = selectableAccounts.length > 0 ? 'selectingAccount' : 'dialing';
    registry.holdActiveCall();
    const call = registry.buildCall({ number, state, selectableAccounts });
    registry.addCall(
      callee && call.caller?.source !== 'contact' ? { ...call, caller: callee } : call,
    );
  }

  return {
    async placeCall(dialString, callee) {
      if (!dialString) throw createTelecomError('ERR_INVALID_ARGUMENT', 'dialString is empty');
      phone.recordRequest(phone.isRoleHeld() ? 'call' : 'externalDialer', dialString);
      if (!phone.isRoleHeld()) return 'openedExternalDialer';
      // The system shows the result of a service code itself.
      if (!isServiceCode(splitPostDial(dialString).number)) startOutgoingCall(dialString, callee);
      return 'requested';
    },
    async callVoicemail() {
      phone.recordRequest(phone.isRoleHeld() ? 'voicemail' : 'externalDialer', '');
      if (!phone.isRoleHeld()) return 'openedExternalDialer';
      startOutgoingCall(null, null);
      return 'requested';
    },
    async handleMmiCode(dialString) {
      if (!phone.isRoleHeld() || classifyDialString(dialString).type !== 'simPinCode') return false;
      phone.recordRequest('mmiCode', dialString);
      return true;
    },
    async sendSpecialCode(code) {
      phone.requireRole();
      phone.recordRequest('specialCode', code);
    },
    playKeyTone: async (digit) => phone.recordRequest('keyTone', digit),
  };
}
