import axios from 'axios';

import { NETWORK_TIMEOUT_MS } from '@/config/network';
import { communityListSchema, noticeListSchema } from '@/schema/api.schema';
import type { Backend } from '@/types/backend.types';

import { fetchJson } from './backend/fetch-json';
import { fetchStream } from './backend/fetch-stream';
import { openLiveSocket } from './backend/live-socket';

/** Sorted, so that phones with the same selection share one entry in an HTTP cache. */
function formatCommunitiesQuery(communityIds: string[]): string {
  return `communities=${communityIds.map(encodeURIComponent).sort().join(',')}`;
}

/** Uses no phone-only library, so the preview talks to the server through this code too. */
export function createBackend(apiUrl: string, timeoutMs: number = NETWORK_TIMEOUT_MS): Backend {
  const baseUrl = apiUrl.replace(/\/+$/, '');
  const client = axios.create({ baseURL: baseUrl, timeout: timeoutMs, withCredentials: false });

  return {
    host: new URL(baseUrl).hostname,
    listCommunities: () => fetchJson(client, '/communities', communityListSchema),
    downloadDirectory: (communityId, options) =>
      fetchStream(`${baseUrl}/communities/${encodeURIComponent(communityId)}/directory`, options),
    async listNotices(communityIds) {
      if (communityIds.length === 0) return [];
      return fetchJson(
        client,
        `/notices?${formatCommunitiesQuery(communityIds)}`,
        noticeListSchema,
      );
    },
    subscribeToUpdates(communityIds, listener) {
      if (communityIds.length === 0) return () => undefined;
      const socketUrl = baseUrl.replace(/^http/, 'ws');
      return openLiveSocket(`${socketUrl}/live?${formatCommunitiesQuery(communityIds)}`, listener);
    },
  };
}
