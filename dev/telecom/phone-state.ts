import { createStore, type StoreApi } from 'zustand/vanilla';

import type {
  AudioRoute,
  BlockedNumber,
  Call,
  CallDisconnect,
  CallLogRow,
  DialerStatus,
  LaunchRequest,
  PhoneAccount,
  TelecomConfiguration,
  TelecomErrorCode,
  TelecomEvents,
  TelecomModule,
} from '@/types/telecom.types';

/** Something that the app asked of the phone. */
export interface TelecomRequest {
  type:
    | 'call'
    | 'externalDialer'
    | 'voicemail'
    | 'mmiCode'
    | 'specialCode'
    | 'keyTone'
    | 'dtmf'
    | 'phoneAccount'
    | 'replyMessage'
    | 'newContactForm'
    | 'settings';
  value: string;
}

export type TelecomMethodName = Exclude<keyof TelecomModule, 'addListener'>;

export interface PhoneState {
  dialerStatus: DialerStatus;
  /** What the user answers in the role dialog. */
  shouldGrantRole: boolean;
  parsingRegions: string[];
  configuration: TelecomConfiguration | null;
  launchRequest: LaunchRequest | null;
  /** With two or more, each outgoing call waits for a choice. */
  phoneAccounts: PhoneAccount[];
  calls: Call[];
  lastDisconnect: CallDisconnect | null;
  isMuted: boolean;
  audioRoute: AudioRoute;
  availableAudioRoutes: AudioRoute[];
  /** Whether the `call` root is in front of the `main` root. */
  isCallScreenVisible: boolean;
  /** Whether the `call` root has asked to replace the native placeholder. */
  isCallScreenReady: boolean;
  /** While true, the user cancels each request to unlock. */
  isLocked: boolean;
  /** Newest first. */
  callLog: CallLogRow[];
  blockedNumbers: BlockedNumber[];
  /** These methods reject. */
  failingMethods: TelecomMethodName[];
  requests: TelecomRequest[];
  lastId: number;
}

/** What the parts of the telecom stand-in share. */
export interface Phone extends Pick<TelecomModule, 'addListener'> {
  store: StoreApi<PhoneState>;
  createId(): string;
  recordRequest(type: TelecomRequest['type'], value: string): void;
  getListeners<Name extends keyof TelecomEvents>(eventName: Name): TelecomEvents[Name][];
  isRoleHeld(): boolean;
  /** Throws `ERR_ROLE_NOT_HELD` without the dialer role. */
  requireRole(): void;
}

const INITIAL_STATE: PhoneState = {
  dialerStatus: { role: 'notHeld', canPostCallNotifications: true, canUseFullScreenIntent: true },
  shouldGrantRole: true,
  parsingRegions: ['US'],
  configuration: null,
  launchRequest: null,
  phoneAccounts: [],
  calls: [],
  lastDisconnect: null,
  isMuted: false,
  audioRoute: 'earpiece',
  availableAudioRoutes: ['earpiece', 'speaker'],
  isCallScreenVisible: false,
  isCallScreenReady: false,
  isLocked: false,
  callLog: [],
  blockedNumbers: [],
  failingMethods: [],
  requests: [],
  lastId: 0,
};

export function createTelecomError(code: TelecomErrorCode, message: string): Error {
  return Object.assign(new Error(message), { code });
}

export function createPhone(): Phone {
  const store = createStore<PhoneState>(() => INITIAL_STATE);
  const listeners: { [Name in keyof TelecomEvents]: Set<TelecomEvents[Name]> } = {
    onTelecomStateChanged: new Set(),
    onCallLogChanged: new Set(),
    onLaunchRequested: new Set(),
    onHardwareKeyPressed: new Set(),
    onRootResumed: new Set(),
  };

  function isRoleHeld(): boolean {
    return store.getState().dialerStatus.role === 'held';
  }

  return {
    store,
    isRoleHeld,
    requireRole() {
      if (!isRoleHeld()) throw createTelecomError('ERR_ROLE_NOT_HELD', 'the role is not held');
    },
    createId() {
      store.setState(({ lastId }) => ({ lastId: lastId + 1 }));
      return String(store.getState().lastId);
    },
    recordRequest(type, value) {
      store.setState(({ requests }) => ({ requests: [...requests, { type, value }] }));
    },
    getListeners: (eventName) => [...listeners[eventName]],
    addListener(eventName, listener) {
      listeners[eventName].add(listener);
      return { remove: () => void listeners[eventName].delete(listener) };
    },
  };
}
