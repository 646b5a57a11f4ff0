import type {
  AudioRoute,
  Call,
  CallState,
  DialerRole,
  HardwareKeyEvent,
  KeypadDigit,
  LaunchRequest,
  PhoneAccount,
} from '@/types/telecom.types';
import { CALL_TYPES } from '@/utils/calls/call-log-entry';
import type { FailureCause } from '@/utils/calls/call-state';
import { splitPostDial } from '@/utils/phone/dial-string';

import type { CallRegistry } from './call-registry';
import { findBlockedEntries } from './fake-blocked-numbers';
import { requestLaunch, setRole } from './fake-system';
import type { Phone, TelecomRequest } from './phone-state';
import { toCallLogRow, type PastCall } from './sample-call-history';

const SIM_ACCOUNTS: PhoneAccount[] = [
  { id: 'sim-1', label: 'Personal' },
  { id: 'sim-2', label: 'Work' },
];

/** Plays the network, the other party and the phone's hardware. Every argument is JSON. */
export interface TelecomDriver {
  setRole(role: DialerRole): void;
  /** A null `number` is withheld. Nothing rings for a blocked number, or without the role. */
  ring(number: string | null): void;
  /** Connects the call that is being dialed, if any. */
  answerRemotely(): void;
  /** Ends the call with `number`, or else the newest call. A ringing call is missed. */
  hangUpRemotely(number?: string): void;
  /** Ends the newest call. `description` is the system's explanation. */
  failCall(cause: FailureCause, description?: string): void;
  setSimCount(simCount: 1 | 2): void;
  /** Audio moves to the first accessory, or to the earpiece if there is none. */
  setAudioAccessories(accessories: ('bluetooth' | 'wiredHeadset')[]): void;
  launch(request: LaunchRequest): void;
  /** `key` is a keypad digit, a letter, `call` or `backspace`. */
  pressHardwareKey(key: string, isLongPress?: boolean): void;
  /** Replaces the call log. */
  setCallHistory(calls: PastCall[]): void;
  /** The values of the app's requests of one type, oldest first. */
  listRequests(type: TelecomRequest['type']): string[];
}

function toKeyEvent(
  key: string,
  fields: Pick<HardwareKeyEvent, 'root' | 'isLongPress'>,
): HardwareKeyEvent {
  if (key === 'call' || key === 'backspace') return { ...fields, type: key, character: null };
  if (/^[\d*#]$/.test(key)) return { ...fields, type: 'digit', character: key as KeypadDigit };
  return { ...fields, type: 'letter', character: key };
}

export function createTelecomDriver(phone: Phone, registry: CallRegistry): TelecomDriver {
  const { store } = phone;

  function findCall(state: CallState): Call | undefined {
    return store.getState().calls.find((call) => call.state === state);
  }

  function pressHardwareKey(key: string, isLongPress = false): void {
    const ringingCall = findCall('ringing');
    if (key === 'call' && ringingCall) {
      registry.activateCall(ringingCall.id);
      store.setState({ isCallScreenVisible: true });
      return;
    }
    const root = store.getState().isCallScreenVisible ? 'call' : 'main';
    const event = toKeyEvent(key, { root, isLongPress });
    const isTone = root === 'call' && event.type === 'digit' && !isLongPress;
    if (isTone && (findCall('dialing') ?? findCall('active'))) phone.recordRequest('dtmf', key);
    phone.getListeners('onHardwareKeyPressed').forEach((listener) => listener(event));
  }

  return {
    pressHardwareKey,
    setRole: (role) => setRole(phone, role),
    launch: (request) => requestLaunch(phone, request),
    ring(number) {
      const presentation = number ? 'allowed' : 'restricted';
      const call = registry.buildCall({ number, presentation, state: 'ringing', isIncoming: true });
      const isBlocked = number !== null && findBlockedEntries(phone, number).length > 0;
      if (isBlocked) registry.logCall(call, CALL_TYPES.blocked, null);
      else if (phone.isRoleHeld()) registry.addCall(call);
    },
    answerRemotely() {
      const call = findCall('dialing');
      if (!call) return;
      registry.activateCall(call.id);
      registry.sendPostDialDigits(call.id, splitPostDial(call.number ?? '').postDial);
    },
    hangUpRemotely(number) {
      const call = store.getState().calls.findLast((other) => !number || other.number === number);
      if (call) registry.disconnectCall(call.id, call.state === 'ringing' ? 'missed' : 'remote');
    },
    failCall(cause, description) {
      const call = store.getState().calls.at(-1);
      if (call) registry.disconnectCall(call.id, cause, description);
    },
    setSimCount: (simCount) => store.setState({ phoneAccounts: SIM_ACCOUNTS.slice(0, simCount) }),
    setAudioAccessories(accessories) {
      const availableAudioRoutes: AudioRoute[] = [...accessories, 'earpiece', 'speaker'];
      store.setState({ availableAudioRoutes, audioRoute: availableAudioRoutes[0] });
    },
    setCallHistory(calls) {
      const lastId = store.getState().lastId + calls.length;
      const nowMs = Date.now();
      const callLog = [...calls]
        .sort((a, b) => a.minutesAgo - b.minutesAgo)
        .map((call, index) => toCallLogRow(call, String(lastId - index), nowMs));
      store.setState({ callLog, lastId });
    },
    listRequests: (type) =>
      store.getState().requests.flatMap((request) => (request.type === type ? request.value : [])),
  };
}
