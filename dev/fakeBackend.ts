import { createStore, type StoreApi } from 'zustand/vanilla';

import type { components } from '@/types/api.generated';
import type { Backend, DownloadOptions, LiveListener, LiveMessage } from '@/types/backend.types';
import { BackendError } from '@/utils/backend-error';
import { formatCommunityId } from '@/utils/community/community-text';
import { formatHexadecimal } from '@/utils/hexadecimal';

import {
  encodeDirectoryFile,
  type FileFault,
  type PublishedDirectory,
} from './backend/directory-file';

type Schemas = components['schemas'];

export type FailureMode =
  /** Waits `delayMs` before each response and between chunks. */
  | 'delay'
  /** Every request gets status 500. */
  | 'serverError'
  /** Every request gets a content filter's status 418. */
  | 'blocked'
  /** A download fails halfway. */
  | 'dropConnection'
  /** A download stops halfway, and continues if the failure mode changes. */
  | 'stall'
  /** One byte of a download differs from the published file. */
  | 'badChecksum'
  | FileFault;

interface FakeBackendState {
  failureMode: FailureMode | null;
  delayMs: number;
  directories: Record<string, PublishedDirectory>;
  notices: Schemas['Notice'][];
  /** The path of each request received, oldest first. */
  requests: string[];
}

export interface FakeBackend extends Backend {
  store: StoreApi<FakeBackendState>;
  setFailureMode(failureMode: FailureMode | null): void;
  /** Publishes `listings` as the community's next version, and creates the community if needed. */
  publishVersion(
    communityId: string,
    listings: Schemas['Listing'][],
    details?: Partial<PublishedDirectory['community']>,
  ): void;
  /** Replaces the notice with the same id, if there is one. */
  publishNotice(notice: Schemas['Notice']): void;
  withdrawNotice(noticeId: string): void;
}

const CHUNK_COUNT = 4;

function createCommunity(id: string): PublishedDirectory['community'] {
  const name = formatCommunityId(id);
  return { id, name, region: 'North America', countryCode: 'US', dataVersion: 0 };
}

/** An in-memory server. Wrap it in `simulateNetwork` to make it unreachable while offline. */
export function createFakeBackend(): FakeBackend {
  const store = createStore<FakeBackendState>(() => ({
    failureMode: null,
    delayMs: 1_000,
    directories: {},
    notices: [],
    requests: [],
  }));
  const subscribers = new Set<{ communityIds: string[]; listener: LiveListener }>();

  function hasFailureMode(failureMode: FailureMode): boolean {
    return store.getState().failureMode === failureMode;
  }

  function broadcastMessage(message: LiveMessage): void {
    for (const { communityIds, listener } of [...subscribers]) {
      if (communityIds.includes(message.communityId)) listener.onMessage(message);
    }
  }

  async function applyDelay(): Promise<void> {
    if (!hasFailureMode('delay')) return;
    await new Promise((resolve) => setTimeout(resolve, store.getState().delayMs));
  }

  async function receiveRequest(path: string): Promise<void> {
    store.setState(({ requests }) => ({ requests: [...requests, path] }));
    await applyDelay();
    if (hasFailureMode('serverError')) throw new BackendError('serverError', 'received status 500');
    if (hasFailureMode('blocked')) throw new BackendError('blocked', 'received status 418');
  }

  function waitWhileStalled(signal: AbortSignal): Promise<void> {
    return new Promise((resolve) => {
      const unsubscribe = store.subscribe(resumeIfPossible);
      function resumeIfPossible(): void {
        if (hasFailureMode('stall') && !signal.aborted) return;
        unsubscribe();
        resolve();
      }
      signal.addEventListener('abort', resumeIfPossible);
      resumeIfPossible();
    });
  }

  async function describeDirectory(directory: PublishedDirectory): Promise<Schemas['Community']> {
    const bytes = encodeDirectoryFile(directory, store.getState().failureMode);
    return {
      ...directory.community,
      listingCount: directory.listings.length,
      sizeBytes: bytes.length,
      sha256: formatHexadecimal(await crypto.subtle.digest('SHA-256', bytes)),
    };
  }

  async function sendFile(bytes: Uint8Array, { signal, onChunk }: DownloadOptions): Promise<void> {
    const chunkSize = Math.ceil(bytes.length / CHUNK_COUNT);
    for (let index = 0; index < CHUNK_COUNT; index += 1) {
      const isHalfway = index === CHUNK_COUNT / 2;
      if (index > 0) await applyDelay();
      if (isHalfway) await waitWhileStalled(signal);
      if (signal.aborted || (isHalfway && hasFailureMode('dropConnection'))) {
        throw new BackendError('connectionDropped', `the connection closed before chunk ${index}`);
      }
      await onChunk(bytes.subarray(index * chunkSize, (index + 1) * chunkSize));
    }
  }

  return {
    store,
    host: 'directory.kolkehila.example',
    setFailureMode: (failureMode) => store.setState({ failureMode }),

    async listCommunities() {
      await receiveRequest('/communities');
      const directories = Object.values(store.getState().directories);
      const communities = await Promise.all(directories.map(describeDirectory));
      return communities.sort((first, second) => first.name.localeCompare(second.name));
    },
    async downloadDirectory(communityId, options) {
      await receiveRequest(`/communities/${communityId}/directory`);
      const { directories, failureMode } = store.getState();
      const directory = directories[communityId];
      if (!directory) throw new BackendError('serverError', 'received status 404');
      const bytes = encodeDirectoryFile(directory, failureMode);
      if (failureMode === 'badChecksum') bytes[0] = 0;
      await sendFile(bytes, options);
    },
    async listNotices(communityIds) {
      if (communityIds.length === 0) return [];
      await receiveRequest(`/notices?communities=${communityIds.join(',')}`);
      return store
        .getState()
        .notices.filter((notice) => communityIds.includes(notice.communityId))
        .sort((first, second) => Date.parse(second.publishedAt) - Date.parse(first.publishedAt));
    },
    subscribeToUpdates(communityIds, listener) {
      const subscriber = { communityIds, listener };
      if (communityIds.length > 0) subscribers.add(subscriber);
      void Promise.resolve().then(() => subscribers.has(subscriber) && listener.onOpen());
      return () => subscribers.delete(subscriber);
    },

    publishVersion(communityId, listings, details) {
      const { directories } = store.getState();
      const previous = directories[communityId]?.community ?? createCommunity(communityId);
      const community = { ...previous, dataVersion: previous.dataVersion + 1, ...details };
      store.setState({ directories: { ...directories, [communityId]: { community, listings } } });
      broadcastMessage({ type: 'directory', communityId, dataVersion: community.dataVersion });
    },
    publishNotice(notice) {
      const otherNotices = store.getState().notices.filter(({ id }) => id !== notice.id);
      store.setState({ notices: [...otherNotices, notice] });
      broadcastMessage({ type: 'notices', communityId: notice.communityId });
    },
    withdrawNotice(noticeId) {
      const { notices } = store.getState();
      const notice = notices.find(({ id }) => id === noticeId);
      if (!notice) throw new Error(`no notice has noticeId ${noticeId}`);
      store.setState({ notices: notices.filter(({ id }) => id !== noticeId) });
      broadcastMessage({ type: 'notices', communityId: notice.communityId });
    },
  };
}
