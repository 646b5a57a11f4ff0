import { createStore, type StoreApi } from 'zustand/vanilla';

import type { ExternalApps } from '@/types/device.types';

type ExternalRequest =
  | { type: 'message'; dialString: string; body?: string }
  | { type: 'email'; address: string }
  | { type: 'url'; url: string }
  | { type: 'share'; title: string; text: string };

interface FakeExternalAppsState {
  /** When false, every request is rejected. */
  areAppsInstalled: boolean;
  requests: ExternalRequest[];
}

export interface FakeExternalApps extends ExternalApps {
  store: StoreApi<FakeExternalAppsState>;
}

export function createFakeExternalApps(): FakeExternalApps {
  const store = createStore<FakeExternalAppsState>(() => ({
    areAppsInstalled: true,
    requests: [],
  }));

  async function recordRequest(request: ExternalRequest): Promise<void> {
    const { areAppsInstalled, requests } = store.getState();
    if (!areAppsInstalled) throw new Error(`no app handles a request of type ${request.type}`);
    store.setState({ requests: [...requests, request] });
  }

  return {
    store,
    composeMessage: (dialString, body) => recordRequest({ type: 'message', dialString, body }),
    composeEmail: (address) => recordRequest({ type: 'email', address }),
    openUrl: (url) => recordRequest({ type: 'url', url }),
    shareText: (title, text) => recordRequest({ type: 'share', title, text }),
  };
}
