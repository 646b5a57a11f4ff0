import { createStore, type StoreApi } from 'zustand/vanilla';

import {
  deleteUnusedCommunities,
  replaceCatalog,
  selectCommunities,
} from '@/database/directory/community.queries';
import { deleteListings } from '@/database/directory/install.queries';
import { releaseFreeSpace } from '@/database/directory/storage.queries';
import {
  deleteSubscription,
  saveSubscription,
  selectCommunityIndexes,
} from '@/database/directory/subscription.queries';
import { deleteUnusedWords } from '@/database/directory/vocabulary.queries';
import type { DatabaseTask } from '@/database/transaction';
import type { Community, SubscriptionChanges } from '@/types/directory.types';
import type { Files } from '@/types/files.types';
import type { Sqlite, SqliteConnection } from '@/types/sqlite.types';
import { reportError } from '@/utils/report-error';
import { createSerialQueue } from '@/utils/serial-queue';

import { createDirectoryDatabase, type DirectoryDatabase } from './directory-database';
import {
  getSubscription,
  INITIAL_DIRECTORY_STATE,
  readStoredState,
  type DirectoryState,
} from './directory-state';
import { importDirectory, type InstallOptions } from './import-directory';

export type { DirectoryState };

/** The methods run one at a time, in the order of the calls. */
export interface DirectoryService {
  store: StoreApi<DirectoryState>;
  /** For the services that read the directory. */
  database: DirectoryDatabase;
  /** Fills `store`. Does nothing once it has succeeded. */
  loadDirectory(): Promise<void>;
  saveCommunities(communities: readonly Community[]): Promise<void>;
  /** `store` shows the changes even if saving them fails, as it does on a full disk. */
  updateSubscription(communityId: string, changes: SubscriptionChanges): Promise<void>;
  /**
   * Replaces the community's listings with those of the file, whose checksum the caller has
   * verified, and marks it installed. If it rejects, the installed version stays.
   */
  installCommunity(community: Community, fileUri: string, options?: InstallOptions): Promise<void>;
  /** Deletes the listings and the subscription, and returns their space to the system. */
  removeCommunity(communityId: string): Promise<void>;
}

interface DirectoryServiceOptions {
  sqlite: Sqlite;
  files: Files;
}

async function deleteCommunity(connection: SqliteConnection, communityId: string): Promise<void> {
  const [communityIndex] = await selectCommunityIndexes(connection, [communityId]);
  if (communityIndex !== undefined) await deleteListings(connection, communityIndex);
  await deleteSubscription(connection, communityId);
  await deleteUnusedCommunities(connection);
  await deleteUnusedWords(connection);
}

export function createDirectoryService({
  sqlite,
  files,
}: DirectoryServiceOptions): DirectoryService {
  const store = createStore(() => INITIAL_DIRECTORY_STATE);
  const database = createDirectoryDatabase(sqlite, () =>
    publishListingChange({ subscriptions: {}, wasReset: true }),
  );
  const enqueue = createSerialQueue();

  function publishListingChange(changes: Partial<DirectoryState>): void {
    store.setState(({ revision }) => ({ ...changes, revision: revision + 1 }));
  }

  function enqueueAfterLoad(task?: () => Promise<void>): Promise<void> {
    return enqueue(async () => {
      if (!store.getState().isLoaded) {
        store.setState({ ...(await database.runRead(readStoredState)), isLoaded: true });
      }
      await task?.();
    });
  }

  /** Runs `task` in one transaction, then publishes the changes to the state that it resolves. */
  function changeListings(task: DatabaseTask<Partial<DirectoryState>>): Promise<void> {
    return enqueueAfterLoad(async () => {
      try {
        publishListingChange(await database.runWrite(task));
      } finally {
        await database
          .runMaintenance(releaseFreeSpace)
          .catch((error: unknown) => reportError('release free space', error));
      }
    });
  }

  return {
    store,
    database,
    async loadDirectory() {
      if (!store.getState().isLoaded) await enqueueAfterLoad();
    },
    saveCommunities: (catalog) =>
      enqueueAfterLoad(async () => {
        const communities = await database.runWrite(async (connection) => {
          await replaceCatalog(connection, catalog);
          return selectCommunities(connection);
        });
        store.setState({ communities });
      }),
    updateSubscription: (communityId, changes) =>
      enqueueAfterLoad(() =>
        database.runWrite(async (connection) => {
          const state = store.getState();
          const subscription = { ...getSubscription(state, communityId), ...changes };
          store.setState({
            subscriptions: { ...state.subscriptions, [communityId]: subscription },
          });
          await saveSubscription(connection, subscription);
        }),
      ),
    installCommunity: (community, fileUri, options) =>
      changeListings(async (connection) => {
        const { lastCheckedAt } = getSubscription(store.getState(), community.id);
        const request = { ...options, files, fileUri, community, lastCheckedAt };
        const subscription = await importDirectory(connection, request);
        const { communities, subscriptions } = store.getState();
        const isKnown = communities.some(({ id }) => id === community.id);
        return {
          communities: isKnown ? communities : [...communities, community],
          subscriptions: { ...subscriptions, [community.id]: subscription },
          wasReset: false,
        };
      }),
    removeCommunity: (communityId) =>
      changeListings(async (connection) => {
        await deleteCommunity(connection, communityId);
        const subscriptions = { ...store.getState().subscriptions };
        delete subscriptions[communityId];
        return { communities: await selectCommunities(connection), subscriptions };
      }),
  };
}
