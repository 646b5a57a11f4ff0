import type { FakeNetwork } from '@/dev/stand-ins/fake-network';
import type { Backend } from '@/types/backend.types';
import type { Unsubscribe } from '@/types/device.types';
import { BackendError } from '@/utils/backend-error';

/** Returns `backend` as a phone on `network` sees it: while offline, nothing gets through. */
export function simulateNetwork<Server extends Backend>(
  backend: Server,
  network: FakeNetwork,
): Server {
  function isOnline(): boolean {
    return network.store.getState().connection !== 'none';
  }

  function checkOnline(): void {
    if (!isOnline()) throw new BackendError('unreachable', 'the simulated network is offline');
  }

  const overrides: Omit<Backend, 'host'> = {
    async listCommunities() {
      checkOnline();
      return backend.listCommunities();
    },
    async listNotices(communityIds) {
      checkOnline();
      return backend.listNotices(communityIds);
    },
    async downloadDirectory(communityId, { signal, onChunk }) {
      checkOnline();
      const connection = new AbortController();
      const removeListener = network.addListener(() => {
        if (!isOnline()) connection.abort();
      });
      try {
        await backend.downloadDirectory(communityId, {
          signal: AbortSignal.any([signal, connection.signal]),
          onChunk,
        });
      } finally {
        removeListener();
      }
    },
    subscribeToUpdates(communityIds, listener) {
      let unsubscribe: Unsubscribe | null = null;
      function reconnectSocket(): void {
        unsubscribe?.();
        unsubscribe = isOnline() ? backend.subscribeToUpdates(communityIds, listener) : null;
      }
      reconnectSocket();
      const removeListener = network.addListener(reconnectSocket);
      return () => {
        removeListener();
        unsubscribe?.();
      };
    },
  };
  return { ...backend, ...overrides };
}
