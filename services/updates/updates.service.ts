import { createStore, type StoreApi } from 'zustand/vanilla';

import type { LiveMessage } from '@/types/backend.types';
import type { Unsubscribe } from '@/types/device.types';
import type {
  CommunitySelection,
  UpdateFailure,
  UpdatesState,
  UpdateSummary,
} from '@/types/updates.types';
import { getUpdateSummary } from '@/utils/community/community-status';
import { reportError, runDetached } from '@/utils/report-error';
import { createSerialQueue } from '@/utils/serial-queue';

import { createDownloadQueue } from './download-queue';
import { refreshCatalog } from './refresh-catalog';
import type { UpdatesServiceOptions } from './update-context';
import { classifyUpdateError } from './update-error';
import { createUpdatePlanner, type UpdatePlanner } from './update-planner';
import { readTrackedIds, subscribeToTriggers } from './update-schedule';

/** Functions that change the selection resolve once it is saved; their downloads then continue. */
export interface UpdatesService {
  store: StoreApi<UpdatesState>;
  /** Fetches the list of communities into `directory`, on any connection. Null means success. */
  refreshCatalog(): Promise<UpdateFailure | null>;
  /** "Update now". Resolves when the downloads have ended. */
  checkForUpdates(): Promise<UpdateSummary>;
  /**
   * Checks if a day has passed, and resumes unfinished downloads. Resolves when they have ended.
   * It shares the one download queue, so the background task may call it at any time.
   */
  runScheduledUpdate(): Promise<void>;
  handleLiveMessage(message: LiveMessage): void;
  /** Downloads or retries, without selecting. Never rejects: a failure becomes the status. */
  downloadCommunities(communityIds: readonly string[]): Promise<void>;
  /** Starts downloads that are waiting for Wi-Fi. */
  downloadOverMobileData(communityIds: readonly string[]): Promise<void>;
  /** The downloads do not restart by themselves until the next launch. */
  cancelDownloads(communityIds: readonly string[]): Promise<void>;
  /** Downloads what `selection` adds, and deletes what it leaves out. */
  replaceSelection(selection: CommunitySelection): Promise<void>;
  addCommunity(communityId: string): Promise<void>;
  /** Deselects the community, and deletes its listings unless "Search all communities" is on. */
  removeCommunity(communityId: string): Promise<void>;
  /** Turning it off deletes the unselected communities. */
  setSearchAllCommunities(isEnabled: boolean): Promise<void>;
  start(): Unsubscribe;
}

const INITIAL_STATE: UpdatesState = {
  downloads: [],
  downloadFailures: {},
  runningCheckCount: 0,
  checkFailure: null,
  isCheckSkipped: false,
  batchCount: 0,
  snapshotFailure: null,
};

export function createUpdatesService(options: UpdatesServiceOptions): UpdatesService {
  const { directory, preferences, connectivity } = options;
  const store = createStore<UpdatesState>(() => INITIAL_STATE);
  const context = { ...options, store };
  const queue = createDownloadQueue(context);
  const planner = createUpdatePlanner(context, queue);
  // Triggers that arrive together then cause one request, not one each.
  const enqueueScheduledPlan = createSerialQueue();

  async function runScheduledUpdate(): Promise<void> {
    await enqueueScheduledPlan(planner.planScheduledUpdate);
    await queue.runDownloads();
  }

  async function checkForUpdates(): Promise<UpdateSummary> {
    await planner.planRequestedUpdate();
    await queue.runDownloads();
    const selection = preferences.store.getState();
    return getUpdateSummary(selection, directory.store.getState(), store.getState());
  }

  const changeSelection: UpdatePlanner['changeSelection'] = async (getChange) => {
    try {
      await planner.changeSelection(getChange);
    } finally {
      // Also after a failure: the snapshot must lose any listings that were already deleted.
      void queue.runDownloads();
    }
  };

  function start(): Unsubscribe {
    const startUpdate = (): void => runDetached('run scheduled update', runScheduledUpdate());
    const subscriptions = [
      connectivity.store.subscribe(queue.applyWifiPolicy),
      preferences.store.subscribe(queue.applyWifiPolicy),
      ...subscribeToTriggers(context, startUpdate),
    ];
    startUpdate();
    return () => subscriptions.forEach((unsubscribe) => unsubscribe());
  }

  return {
    store,
    start,
    checkForUpdates,
    runScheduledUpdate,
    async refreshCatalog() {
      try {
        await refreshCatalog(context);
        return null;
      } catch (error) {
        reportError('refresh catalog', error);
        return classifyUpdateError(error, connectivity);
      }
    },
    cancelDownloads: planner.cancelDownloads,
    handleLiveMessage({ type, communityId }) {
      if (type !== 'directory' || !readTrackedIds(context).includes(communityId)) return;
      runDetached('apply live update', planner.planAnnouncedUpdate().then(queue.runDownloads));
    },
    downloadCommunities(communityIds) {
      planner.planDownloads(communityIds);
      return queue.runDownloads();
    },
    downloadOverMobileData(communityIds) {
      communityIds.forEach(queue.allowMobileData);
      return queue.runDownloads();
    },
    replaceSelection: (selection) =>
      changeSelection(() => ({
        ...selection,
        requestedIds: selection.communities,
        removedIds: readTrackedIds(context),
      })),
    addCommunity: (communityId) =>
      changeSelection(({ communities }) => ({
        communities: [...new Set([...communities, communityId])],
        requestedIds: [communityId],
      })),
    removeCommunity: (communityId) =>
      changeSelection(({ communities }) => ({
        communities: communities.filter((id) => id !== communityId),
        removedIds: [communityId],
      })),
    setSearchAllCommunities: (searchAllCommunities) =>
      changeSelection(() => ({ searchAllCommunities, removedIds: readTrackedIds(context) })),
  };
}
