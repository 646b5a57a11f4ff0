import { createStore, type StoreApi } from 'zustand/vanilla';

import type { RequestFailure } from '@/types/backend.types';
import type { AppLifecycle, Unsubscribe } from '@/types/device.types';
import type { Network, NetworkState } from '@/types/network.types';
import type { BackendError } from '@/utils/backend-error';
import { reportError } from '@/utils/report-error';

export interface ConnectivityService {
  store: StoreApi<NetworkState>;
  /** Never rejects: if the state cannot be read, resolves with the last known one. */
  refreshState(): Promise<NetworkState>;
  /** Tells a phone that is offline or behind a captive portal from a server that is down. */
  classifyFailure(error: BackendError): Promise<RequestFailure>;
  start(): Unsubscribe;
}

interface ConnectivityServiceOptions {
  network: Network;
  lifecycle: AppLifecycle;
}

export function createConnectivityService({
  network,
  lifecycle,
}: ConnectivityServiceOptions): ConnectivityService {
  // Until the first read, `cellular` neither shows "Offline" nor starts a Wi-Fi-only download.
  const store = createStore<NetworkState>(() => ({ connection: 'cellular', isValidated: true }));

  async function refreshState(): Promise<NetworkState> {
    const stateBeforeRead = store.getState();
    try {
      const state = await network.getState();
      // An event that arrived during the read is newer than its result.
      if (store.getState() === stateBeforeRead) store.setState(state);
    } catch (error) {
      reportError('read network state', error);
    }
    return store.getState();
  }

  async function classifyFailure({ code }: BackendError): Promise<RequestFailure> {
    if (code !== 'unreachable' && code !== 'timeout') return code;
    const { connection, isValidated } = await refreshState();
    if (connection === 'none') return 'offline';
    // A captive portal cannot answer an HTTPS request, so it appears as a failed connection.
    return connection === 'wifi' && !isValidated ? 'blocked' : code;
  }

  function start(): Unsubscribe {
    void refreshState();
    const removeNetworkListener = network.addListener((state) => store.setState(state));
    const removeLifecycleListener = lifecycle.addListener((isForeground) => {
      if (isForeground) void refreshState();
    });
    return () => {
      removeNetworkListener();
      removeLifecycleListener();
    };
  }

  return { store, refreshState, classifyFailure, start };
}
