import { createStore, type StoreApi } from 'zustand/vanilla';

import type { Unsubscribe } from '@/types/device.types';
import type { TelecomModule, TelecomState } from '@/types/telecom.types';
import { ignoreEndedCall } from '@/utils/calls/call-state';
import { runDetached } from '@/utils/report-error';

const DISCONNECT_TIMEOUT_MS = 2_000;

export interface CallsState extends TelecomState {
  /** False until the telecom module has reported its state. */
  isLoaded: boolean;
}

/** Mirrors the telecom module, which is the one owner of call state. */
export interface CallsService {
  store: StoreApi<CallsState>;
  endAndAnswerCall(endingCallId: string, ringingCallId: string): Promise<void>;
  start(): Unsubscribe;
}

interface CallsServiceOptions {
  telecom: Pick<TelecomModule, 'addListener' | 'getTelecomState' | 'endCall' | 'answerCall'>;
}

const INITIAL_STATE: CallsState = {
  isLoaded: false,
  sequenceNumber: -1,
  calls: [],
  primaryCallId: null,
  canAddCall: false,
  isMuted: false,
  audioRoute: null,
  availableAudioRoutes: [],
  lastDisconnect: null,
};

export function createCallsService({ telecom }: CallsServiceOptions): CallsService {
  const store = createStore<CallsState>(() => INITIAL_STATE);

  /** An event can overtake the response of `getTelecomState`. */
  function applyNewerState(state: TelecomState): void {
    if (state.sequenceNumber <= store.getState().sequenceNumber) return;
    store.setState({ ...state, isLoaded: true });
  }

  /** Also resolves after `DISCONNECT_TIMEOUT_MS`. */
  function waitUntilEnded(callId: string): Promise<void> {
    return new Promise((resolve) => {
      const timer = setTimeout(stopWaiting, DISCONNECT_TIMEOUT_MS);
      const unsubscribe = store.subscribe(checkState);
      checkState(store.getState());

      function checkState({ calls }: CallsState): void {
        if (!calls.some(({ id }) => id === callId)) stopWaiting();
      }

      function stopWaiting(): void {
        clearTimeout(timer);
        unsubscribe();
        resolve();
      }
    });
  }

  async function endAndAnswerCall(endingCallId: string, ringingCallId: string): Promise<void> {
    await telecom.endCall(endingCallId).catch(ignoreEndedCall);
    // Answering earlier would ask the network to hold a call that it is disconnecting.
    await waitUntilEnded(endingCallId);
    await telecom.answerCall(ringingCallId);
  }

  function start(): Unsubscribe {
    const subscription = telecom.addListener('onTelecomStateChanged', applyNewerState);
    runDetached('read call state', telecom.getTelecomState().then(applyNewerState));
    return () => subscription.remove();
  }

  return { store, endAndAnswerCall, start };
}
