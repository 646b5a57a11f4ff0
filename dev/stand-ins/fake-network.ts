import { createStore, type StoreApi } from 'zustand/vanilla';

import type { ConnectionType, Network, NetworkState } from '@/types/network.types';

export interface FakeNetwork extends Network {
  store: StoreApi<NetworkState>;
  setConnection(connection: ConnectionType): void;
}

export function createFakeNetwork(): FakeNetwork {
  const store = createStore<NetworkState>(() => ({ connection: 'wifi', isValidated: true }));
  return {
    store,
    getState: async () => store.getState(),
    addListener: (listener) => store.subscribe((state) => listener(state)),
    setConnection: (connection) => store.setState({ connection }),
  };
}
