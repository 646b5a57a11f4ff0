import { createStore, type StoreApi } from 'zustand/vanilla';

import type { Unsubscribe } from '@/types/device.types';
import type { TelecomModule, TelecomState } from '@/types/telecom.types';
import { runDetached } from '@/utils/report-error';

export interface CallsState extends TelecomState {
  /** False until the telecom module has reported its state. */
  isLoaded: boolean;
}

/** Mirrors the telecom module, which is the one owner of call state. */
export interface CallsService {
  store: StoreApi<CallsState>;
  start(): Unsubscribe;
}

interface CallsServiceOptions {
  telecom: Pick<TelecomModule, 'addListener' | 'getTelecomState'>;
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

  function start(): Unsubscribe {
    const subscription = telecom.addListener('onTelecomStateChanged', applyNewerState);
    runDetached('read call state', telecom.getTelecomState().then(applyNewerState));
    return () => subscription.remove();
  }

  return { store, start };
}
